import { formatCount } from '../services/formatValues';
import type { AppLock } from '../services/appLock/AppLock';
import { isTransferActive } from '../services/transfers/transferTypes';
import type { BackgroundActivity } from '../types/systemAdapters';
import type { FeatureContext } from './coreStores';
import type { createFileStores } from './fileStores';

type BackgroundContext = FeatureContext &
  ReturnType<typeof createFileStores> & { appLock: AppLock };

/** Runs the background service while a session is connected or may reconnect. */
export function startBackgroundActivity({
  adapters: { backgroundService },
  sessions,
  files,
  device,
  appLock,
}: BackgroundContext): void {
  let reportedActivity: BackgroundActivity | null = null;
  let hasRequestedPermission = false;

  /** It names no server, because a notification shows on the lock screen. */
  function describeActivity(): BackgroundActivity | null {
    const sessionCount = sessions.getSessions().filter(({ store }) => {
      const { hasConnected, status } = store.getState();
      return hasConnected && status !== 'error';
    }).length;
    if (sessionCount === 0) return null;
    const transferCount = Object.values(files.workspaces.getState())
      .flatMap((workspace) => workspace?.transferQueue.store.getState().transfers ?? [])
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
    if (activity?.title === reportedActivity?.title && activity?.text === reportedActivity?.text)
      return;
    reportedActivity = activity;
    // Android refuses to start a service from the background. The next foreground retries.
    backgroundService.setActivity(activity).catch(() => (reportedActivity = null));
    if (activity && !hasRequestedPermission) void requestPermission();
  }

  async function requestPermission(): Promise<void> {
    hasRequestedPermission = true;
    await appLock.runWithoutLocking(backgroundService.requestPermission);
    // A notification that was posted without the permission stays hidden until it is posted again.
    if (reportedActivity) await backgroundService.setActivity(reportedActivity).catch(() => {});
  }

  sessions.createScope((session) => {
    const { transferQueue } = files.workspaces.getState()[session.profileId]!;
    const subscriptions = [
      session.store.subscribe(reportActivity),
      transferQueue.store.subscribe(reportActivity),
    ];
    return { dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
  });
  sessions.store.subscribe(reportActivity);
  device.subscribe(reportActivity);
  backgroundService.onDisconnectRequest(() =>
    sessions.getSessions().forEach(({ profileId }) => sessions.closeSession(profileId)),
  );
}
