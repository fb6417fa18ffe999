import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import { describeEndedTransfers } from '../../services/notifications/describeNotification';
import type { ServerSession } from '../../services/sessions/ServerSession';
import type { TransferQueue } from '../../services/transfers/TransferQueue';
import { isTransferActive, type TransferProgress } from '../../services/transfers/transferTypes';
import type { NotificationStore } from '../notificationStore';

/** Reports a connection that is lost for good, and the end of the transfer queue. */
export function postSessionNotifications(
  session: ServerSession,
  transferQueue: TransferQueue,
  { postEvent }: NotificationStore,
): Disposable {
  const { profileId } = session;
  /** The transfers since the queue was last idle. A finished one can leave the queue early. */
  const batch = new Map<number, TransferProgress>();

  function handleTransfers({ transfers }: { transfers: TransferProgress[] }): void {
    for (const transfer of transfers) {
      if (isTransferActive(transfer) || batch.has(transfer.id)) batch.set(transfer.id, transfer);
    }
    if (transfers.some(isTransferActive)) return;
    const text = describeEndedTransfers(
      [...batch.values()].filter((other) => !isTransferActive(other)),
    );
    batch.clear();
    if (text !== null) postEvent({ kind: 'transfer', profileId, text });
  }

  const disposables = new DisposableStore();
  disposables.addSubscription(transferQueue.store.subscribe(handleTransfers));
  disposables.addSubscription(
    session.store.subscribe(({ isLost }, previous) => {
      if (isLost && !previous.isLost)
        postEvent({
          kind: 'connectionLoss',
          profileId,
          text: 'Connection lost. Alerts have stopped.',
        });
    }),
  );
  return disposables;
}
