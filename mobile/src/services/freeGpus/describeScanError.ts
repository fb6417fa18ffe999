import { getErrorCode, type ErrorCode } from '../../types/errors';
import { describeError } from '../describeError';
import { ConnectionError } from '../sessions/openConnection';

export interface ScanFailure {
  /** The server was left alone because it needs the user. */
  isSkipped: boolean;
  text: string;
}

const SKIP_CODES: ErrorCode[] = ['interactionRequired', 'loginPreviouslyRejected'];

export function isWithoutGpus(error: unknown): boolean {
  return ['toolNotFound', 'noGpus', 'shellUnavailable'].includes(getErrorCode(error));
}

export function describeScanError(error: unknown, profileId: string): ScanFailure {
  if (!(error instanceof ConnectionError)) {
    return { isSkipped: false, text: describeError(error, { feature: 'telemetry' }).title };
  }
  const text = describeError(error, { feature: 'freeGpus' }).title;
  return {
    isSkipped: SKIP_CODES.includes(error.code),
    text: error.hop.id === profileId ? text : `${text} (jump host ${error.hop.name})`,
  };
}
