import { ERROR_TEXTS } from './errorTexts';

/** To add a code, add its text to its feature's file in `errorTexts/`. */
export type ErrorCode = keyof typeof ERROR_TEXTS;

/** An error whose `code` selects the text shown to the user. `message` is technical. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_TEXTS, code);
}

/** Returns `unknown` for anything without one of the app's codes, such as a library's error. */
export function getErrorCode(error: unknown): ErrorCode {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && isErrorCode(error.code) ? error.code : 'unknown';
}
