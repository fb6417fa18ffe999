import { DisposableStore, type Disposable } from '../services/DisposableStore';
import { formatCount } from '../services/formatValues';
import { isConnectionStep, type ServerSession } from '../services/sessions/ServerSession';
import type { TransferQueue } from '../services/transfers/TransferQueue';
import { isTransferActive } from '../services/transfers/transferTypes';
import type { PlatformAdapters } from '../types/adapters';
import type { BackgroundActivity } from '../types/systemAdapters';
import type { AppLockStore } from './appLockStore';
import type { DeviceStore } from './deviceStore';

interface Dependencies {
  adapters: PlatformAdapters;
  device: DeviceStore;
  appLock: AppLockStore;
}

export type BackgroundActivityReporter = ReturnType<typeof createBackgroundActivity>;

/** Runs the background service while a session is connected or is being retried. */
export function createBackgroundActivity({
  adapters: { backgroundService, localNotifications },
  device,
  appLock,
}: Dependencies) {
  const transferQueues = new Map<ServerSession, TransferQueue>();
  let reportedActivity: BackgroundActivity | null = null;
  let hasRequestedPermission = false;

  /** It names no server, because a notification shows on the lock screen. */
  function describeActivity(): BackgroundActivity | null {
    const sessionCount = [...transferQueues.keys()].filter(({ store }) => {
      const { hasConnected, status, isRetryScheduled } = store.getState();
      return (
        hasConnected && (status === 'connected' || isConnectionStep(status) || isRetryScheduled)
      );
    }).length;
    if (sessionCount === 0) return null;
    const transferCount = [...transferQueues.values()]
      .flatMap(({ store }) => store.getState().transfers)
      .filter(isTransferActive).length;
    return {
      title: formatCount(sessionCount, 'open session'),
      text:
        transferCount > 0
          ? `${formatCount(transferCount, 'transfer')} in progress`
          : 'Shells and forwarded ports stay open',
    };
  }

  function reportActivity(): void {
    const activity = describeActivity();
    if (activity && !hasRequestedPermission && device.store.getState().isForeground)
      void requestPermission();
    if (activity?.title === reportedActivity?.title && activity?.text === reportedActivity?.text)
      return;
    reportedActivity = activity;
    // Android refuses to start a service from the background. The next foreground retries.
    backgroundService.setActivity(activity).catch(() => (reportedActivity = null));
  }

  /** The first connection is when notifications become useful: its alerts start with it. */
  async function requestPermission(): Promise<void> {
    hasRequestedPermission = true;
    await appLock.runWithoutLocking(localNotifications.requestPermission);
    // A notification that was posted without the permission stays hidden until it is posted again.
    if (reportedActivity) await backgroundService.setActivity(reportedActivity).catch(() => {});
  }

  function watchSession(session: ServerSession, transferQueue: TransferQueue): Disposable {
    transferQueues.set(session, transferQueue);
    const disposables = new DisposableStore();
    disposables.addSubscription(() => {
      transferQueues.delete(session);
      reportActivity();
    });
    disposables.addSubscription(session.store.subscribe(reportActivity));
    disposables.addSubscription(transferQueue.store.subscribe(reportActivity));
    return disposables;
  }

  device.store.subscribe(reportActivity);
  return { watchSession };
}
