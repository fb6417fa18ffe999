import { useEffect } from 'react';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';

/** Shows a notice when a hidden pane asks for attention. Its Open action needs the navigator. */
export function AttentionNotices() {
  const { attention, notices, profiles, sessions } = useRuntime();
  const openServer = useOpenServer();

  useEffect(
    () =>
      attention.onAttention(({ profileId, paneId, message }) => {
        function openPane() {
          sessions.getServices(profileId)?.terminals.focusPane(paneId);
          openServer(profileId, 'Terminal');
        }
        notices.showNotice({
          text: `${profiles.findProfile(profileId)?.name}: ${message || 'A terminal needs you.'}`,
          action: { label: 'Open', onPress: openPane },
        });
      }),
    [attention, notices, profiles, sessions, openServer],
  );
  return null;
}
