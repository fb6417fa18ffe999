import type { LocalNotification, NotificationTarget } from '../../types/notifications';
import type { ServerProfile } from '../../types/profile';
import type { JobRecord } from '../jobs/jobRecord';
import { JOB_STATE_LABELS } from '../jobs/jobStatus';
import type { TransferProgress } from '../transfers/transferTypes';

/** `text` says what happened. It holds no arguments, file names or terminal text. */
export interface NotifiableEvent extends NotificationTarget {
  text: string;
}

/** `chain` is the server with its jump hosts first. */
export function describeNotification(
  { text, ...target }: NotifiableEvent,
  chain: ServerProfile[] | null,
  isAppLockEnabled: boolean,
): LocalNotification {
  const server = chain?.at(-1);
  return !server || isAppLockEnabled || chain?.some(({ requireBiometric }) => requireBiometric)
    ? { title: 'Tensorside', body: 'Open the app to see what happened.', target }
    : { title: server.name, body: text, target };
}

/** A name can end in an option that tells two runs apart, as in "eval.py --suite mmlu". */
export function describeEndedJob({ name, state }: JobRecord): string {
  return `${name.split(' ', 1)[0]}: ${JOB_STATE_LABELS[state]}`;
}

/** Null when the user cancelled all of them. */
export function describeEndedTransfers(transfers: TransferProgress[]): string | null {
  const endedTransfers = transfers.filter(({ status }) => status !== 'cancelled');
  const [first] = endedTransfers;
  if (!first) return null;
  const failedCount = endedTransfers.filter(
    ({ status, failures }) => status === 'failed' || failures.length > 0,
  ).length;
  const { length } = endedTransfers;
  if (length > 1)
    return failedCount > 0
      ? `${failedCount} of ${length} transfers failed`
      : `${length} transfers finished`;
  return `${first.direction === 'upload' ? 'Upload' : 'Download'} ${failedCount > 0 ? 'failed' : 'finished'}`;
}
