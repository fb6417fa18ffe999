import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useOpenPage, useServerWeb } from '../../hooks/useWebServices';
import { isServerHost, parseWebLink } from '../../services/discovery/links';
import { MenuSheet } from '../ui/MenuSheet';

interface LinkMenuProps {
  profileId: string;
  url: string;
  onDismiss(): void;
}

/** The actions for a URL from a server. Only http and https URLs can be opened. */
export function LinkMenu({ profileId, url, onDismiss }: LinkMenuProps) {
  const { notices } = useRuntime();
  const serverWeb = useServerWeb(profileId);
  const openPage = useOpenPage();
  const link = parseWebLink(url);

  function copyUrl() {
    Clipboard.setStringAsync(url)
      .then(() => notices.showNotice({ text: 'Link copied', tone: 'success' }))
      .catch(notices.showError);
  }

  return (
    <MenuSheet
      title="Link"
      subtitle={url}
      items={[
        link !== null && {
          label: 'Open via forward',
          description: 'In the app, through this SSH connection',
          icon: 'globe',
          onPress: () =>
            void serverWeb?.resolveLink(link).then((request) => openPage(profileId, request)),
        },
        link !== null &&
          !isServerHost(link.host, []) && {
            label: 'Open in browser',
            description: 'Directly from this device',
            icon: 'external-link',
            onPress: () => void Linking.openURL(url).catch(notices.showError),
          },
        { label: 'Copy', icon: 'copy', onPress: copyUrl },
      ]}
      onDismiss={onDismiss}
    />
  );
}
