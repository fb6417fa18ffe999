import { getErrorCode } from '../../types/errors';
import { describeConnectionError } from '../sessions/describeConnectionError';
import { ConnectionError } from '../sessions/openConnection';
import { describeTelemetryError } from '../telemetry/describeTelemetryError';

export interface ScanFailure {
  /** The server was left alone because it needs the user. */
  isSkipped: boolean;
  text: string;
}

const SKIP_REASONS: Record<string, string> = {
  interactionRequired: 'Needs you to sign in',
  loginRejectedEarlier: 'Sign-in was rejected earlier',
};

export function isWithoutGpus(error: unknown): boolean {
  return ['toolNotFound', 'noGpus', 'shellUnavailable'].includes(getErrorCode(error) ?? '');
}

export function describeScanError(error: unknown, profileId: string): ScanFailure {
  if (!(error instanceof ConnectionError)) {
    return { isSkipped: false, text: describeTelemetryError(error).title };
  }
  const skipReason = SKIP_REASONS[error.code];
  const text = skipReason ?? describeConnectionError(error, profileId).title;
  return {
    isSkipped: skipReason !== undefined,
    text: error.hop.id === profileId ? text : `${text} (jump host ${error.hop.name})`,
  };
}
