import { Linking } from 'react-native';

import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

/** Returns a function that opens the configured desktop address, or else the Workspace guide. */
export function useOpenDesktopPage(): () => void {
  const navigation = useAppNavigation();
  const { adapters, notices } = useRuntime();
  const { desktopUrl } = adapters.buildSettings;
  return () =>
    desktopUrl
      ? void Linking.openURL(desktopUrl).catch(notices.showError)
      : navigation.navigate('WorkspaceGuide');
}
