import { z } from 'zod';

import { CodedError, getErrorCode, type ErrorCode } from '../../types/errors';
import { formatHostAndPort } from '../profiles/formatAddress';
import { ConnectionError } from '../sessions/openConnection';

// Any other message may quote a command, its output, a path, a stored value or a server's text.
const CODES_WITH_LOGGED_MESSAGE: ErrorCode[] = [
  // The operating system reports these before a byte is exchanged.
  'dnsFailure',
  'connectionRefused',
  'hostUnreachable',
  // The storage layer names the key and the kind of fault, never a value.
  'recordUnreadable',
];

// `error.name` is writable, so the logged name comes from this table.
const ERROR_CLASSES = {
  ZodError: z.ZodError,
  SyntaxError,
  TypeError,
  RangeError,
  ReferenceError,
};

function getErrorClassName(error: unknown): string | undefined {
  return Object.entries(ERROR_CLASSES).find(([, errorClass]) => error instanceof errorClass)?.[0];
}

/** The technical facts of `error` that are safe to store and share, as `name=value` fields. */
export function summarizeError(error: unknown, operation?: string): string {
  const code = getErrorCode(error);
  const isMessageLogged = error instanceof CodedError && CODES_WITH_LOGGED_MESSAGE.includes(code);
  const fields = {
    code,
    class: getErrorClassName(error),
    operation,
    address: error instanceof ConnectionError ? formatHostAndPort(error.hop) : undefined,
    message: isMessageLogged ? error.message : undefined,
  };
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join(' ');
}
