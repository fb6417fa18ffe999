import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation, useOpenServer } from './useAppNavigation';
import { useRuntime } from './useRuntime';
import { useDeviceStore } from './useStores';

/** Opens the screen of a tapped notification, once the app is unlocked. */
export function useNotificationTaps(): void {
  const { notifications, profiles, sessions, appLock, notices } = useRuntime();
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const target = useStore(notifications.tapStore, (state) => state.target);
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  // A tap arrives before the foreground event, at which a delayed lock engages.
  const isForeground = useDeviceStore((state) => state.isForeground);

  useEffect(() => {
    if (!target || isLocked || !isForeground) return;
    notifications.tapStore.setState({ target: null });
    const { kind, profileId, subjectId = '' } = target;
    if (kind === 'attention') sessions.getServices(profileId)?.terminals.focusPane(subjectId);
    if (!profiles.findProfile(profileId)) notices.showNotice({ text: 'That server was deleted.' });
    else if (kind === 'alert') navigation.navigate('Alerts', { profileId });
    else if (kind === 'jobEnd') navigation.navigate('Job', { profileId, jobId: subjectId });
    else openServer(profileId, kind === 'transfer' ? 'Files' : 'Terminal');
  }, [
    target,
    isLocked,
    isForeground,
    notifications,
    profiles,
    sessions,
    notices,
    navigation,
    openServer,
  ]);
}
