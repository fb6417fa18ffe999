import { equalBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import { CodedError } from '../../types/errors';
import type { HourCycle } from '../../types/hourCycle';
import type { KeyCertificate, SshKey } from '../../types/sshKey';
import { formatDate, formatTime } from '../formatDates';
import { decodeKeyBlob, WireReader } from './wireFormat';

const TYPE_SUFFIX = '-cert-v01@openssh.com';
const USER_CERTIFICATE_TYPE = 1;
/** The largest time that `Date` holds. "Forever" is 2^64 - 1 seconds. */
const MAX_TIMESTAMP = 8.64e15;

function readPrincipals(reader: WireReader): string[] {
  const principals = [];
  while (reader.remainingByteCount > 0) principals.push(reader.readText());
  return principals;
}

/** The layout is that of PROTOCOL.certkeys in OpenSSH. The server checks the signature. */
function readCertificate(bytes: Uint8Array, key: SshKey): KeyCertificate {
  const reader = new WireReader(bytes);
  const keyReader = new WireReader(decodeKeyBlob(key.publicKey));
  const isSameType = reader.readText() === keyReader.readText() + TYPE_SUFFIX;
  reader.readString(); // Nonce
  const keyFields = keyReader.readBytes(keyReader.remainingByteCount);
  if (!isSameType || !equalBytes(reader.readBytes(keyFields.length), keyFields)) {
    throw new CodedError('certificateOfOtherKey', `Certified key differs: keyId=${key.id}`);
  }
  reader.readUnsigned(8); // Serial number
  const type = reader.readUnsigned(4);
  if (type !== USER_CERTIFICATE_TYPE) {
    throw new CodedError('certificateOfHost', `Not a user certificate: type=${type}`);
  }
  const identity = reader.readText();
  const principals = readPrincipals(new WireReader(reader.readString()));
  const validFrom = Math.min(reader.readUnsigned(8) * 1000, MAX_TIMESTAMP);
  const validUntil = reader.readUnsigned(8) * 1000;
  // Critical options, extensions, a reserved field, the authority's key and its signature.
  for (let index = 0; index < 5; index += 1) reader.readString();
  return {
    base64: base64.encode(bytes.subarray(0, bytes.length - reader.remainingByteCount)),
    identity,
    principals,
    validFrom,
    expiresAt: validUntil > MAX_TIMESTAMP ? null : validUntil,
  };
}

/** Reads the text of a `-cert.pub` file, also with the line breaks that a mail or a terminal adds. */
export function parseCertificate(text: string, key: SshKey): KeyCertificate {
  const encodedText = /-cert-v01@openssh\.com\s+([\w+/=\s]+)/.exec(text)?.[1];
  if (!encodedText) throw new CodedError('certificateNotFound', 'Text has no certificate line');
  // A comment may follow, so whole base64 groups are decoded and the fields say where they end.
  const digits = /^[A-Za-z\d+/]*/.exec(encodedText.replace(/\s/g, ''))?.[0] ?? '';
  const usableLength = digits.length % 4 === 1 ? digits.length - 1 : digits.length;
  const paddedText = digits.slice(0, usableLength).padEnd(Math.ceil(usableLength / 4) * 4, 'A');
  try {
    return readCertificate(base64.decode(paddedText).subarray(0, (usableLength * 3) >> 2), key);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new CodedError('certificateCorrupt', error.message);
  }
}

export function isCertificateExpired({ expiresAt }: KeyCertificate, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export function describeValidity(
  certificate: KeyCertificate,
  hourCycle: HourCycle,
  now: number,
): string {
  const { validFrom, expiresAt } = certificate;
  const formatLimit = (timestamp: number) =>
    `${formatDate(timestamp)}, ${formatTime(timestamp, hourCycle)}`;
  if (validFrom > now) return `Not valid until ${formatLimit(validFrom)}`;
  if (expiresAt === null) return 'Never expires';
  return `${isCertificateExpired(certificate, now) ? 'Expired' : 'Expires'} ${formatLimit(expiresAt)}`;
}
