import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useAppNavigation, useOpenServer } from '../hooks/useAppNavigation';
import { useBackButton } from '../hooks/useBackButton';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useRuntime } from '../hooks/useRuntime';
import { useWindowStore } from '../hooks/useStores';

/** Applies the navigation that is not addressed to one window. Mount it in the active one. */
export function ActiveWindowNavigation() {
  const { store } = useRuntime().windows;
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const serverRequest = useWindowStore((state) => state.serverRequest);
  const hasOtherWindows = useWindowStore(({ windowIds }) => windowIds.length > 1);

  useNotificationTaps();
  useEffect(() => {
    if (!serverRequest) return;
    store.setState({ serverRequest: null });
    openServer(serverRequest.profileId, serverRequest.tool);
  }, [serverRequest, store, openServer]);

  // Android Back goes to the listeners of every window, starting with the newest.
  useBackButton(hasOtherWindows, () =>
    navigation.canGoBack() ? navigation.goBack() : BackHandler.exitApp(),
  );
  return null;
}
