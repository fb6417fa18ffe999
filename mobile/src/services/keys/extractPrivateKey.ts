import { CodedError, type ErrorCode } from '../../types/errors';

/** The largest key that OpenSSH creates, RSA with 16384 bits, takes 13 KiB. */
export const MAX_KEY_FILE_BYTES = 64 * 1024;

const BEGIN_MARKER = /-----BEGIN ((?:[A-Z]+ )?PRIVATE KEY)-----/;
const ENCRYPTION_HEADER = /(Proc-Type|DEK-Info): *([\w,-]+)/g;
const PUBLIC_KEY = /(?:ssh-|ecdsa-sha2-)\S{1,60} AAAA|BEGIN (?:[A-Z\d]+ )?PUBLIC KEY/;

function getErrorCodeForText(text: string): ErrorCode {
  if (text.includes('\0')) return 'notPlainText';
  if (text.includes('PuTTY-User-Key-File')) return 'keyIsPutty';
  return PUBLIC_KEY.test(text) ? 'keyIsPublic' : 'keyNotFound';
}

/** Returns the first private key in `text` as a clean PEM block, whatever whitespace it came with. */
export function extractPrivateKey(text: string): string {
  if (text.length > MAX_KEY_FILE_BYTES) {
    throw new CodedError('keyFileTooLarge', `Key text is too long: length=${text.length}`);
  }
  const begin = BEGIN_MARKER.exec(text);
  if (!begin) throw new CodedError(getErrorCodeForText(text), 'Text has no private key block');
  const endMarker = `-----END ${begin[1]}-----`;
  const endIndex = text.indexOf(endMarker, begin.index);
  if (endIndex < 0) throw new CodedError('keyCorrupt', `Key has no end marker: label=${begin[1]}`);

  const content = text.slice(begin.index + begin[0].length, endIndex);
  const headers = [...content.matchAll(ENCRYPTION_HEADER)].map(
    ([, name, value]) => `${name}: ${value}`,
  );
  const base64 = content.replace(ENCRYPTION_HEADER, '').replace(/\s/g, '');
  if (!/^[A-Za-z\d+/]+={0,2}$/.test(base64)) {
    throw new CodedError('keyCorrupt', `Key body is not base64: label=${begin[1]}`);
  }
  const headerLines = headers.length > 0 ? [...headers, ''] : [];
  return [begin[0], ...headerLines, ...(base64.match(/.{1,64}/g) ?? []), endMarker, ''].join('\n');
}
