import * as Clipboard from 'expo-clipboard';

import { useRuntime } from '../../hooks/useRuntime';
import { MenuSheet } from '../ui/MenuSheet';

interface LinkMenuProps {
  profileId: string;
  url: string;
  onDismiss(): void;
}

/** The actions for a URL in the terminal. */
export function LinkMenu({ url, onDismiss }: LinkMenuProps) {
  const { notices } = useRuntime();
  function copyUrl() {
    Clipboard.setStringAsync(url)
      .then(() => notices.showNotice({ text: 'Link copied', tone: 'success' }))
      .catch(notices.showError);
  }
  return (
    <MenuSheet
      title="Link"
      subtitle={url}
      items={[{ label: 'Copy', icon: 'copy', onPress: copyUrl }]}
      onDismiss={onDismiss}
    />
  );
}
