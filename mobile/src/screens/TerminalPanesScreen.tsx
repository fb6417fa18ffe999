import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ComposeBox } from '../components/terminal/ComposeBox';
import { KeyBar } from '../components/terminal/KeyBar';
import { PaneGrid } from '../components/terminal/PaneGrid';
import { TerminalSheets } from '../components/terminal/TerminalSheets';
import { Button } from '../components/ui/Button';
import { StateView } from '../components/ui/StateView';
import { ServiceChips } from '../components/web/ServiceChips';
import { useIsHeightCompact } from '../hooks/useIsHeightCompact';
import { useSessionServices } from '../hooks/useSession';
import { useWindowId } from '../hooks/useWindowId';
import type { PaneGroup } from '../services/terminal/PaneGroup';
import type { ServerTerminals } from '../services/terminal/ServerTerminals';
import type { ServerToolProps } from '../types/navigation';

type ServerPanesProps = ServerToolProps & { server: ServerTerminals };

function GroupPanes({
  profileId,
  isVisible,
  server,
  group,
}: ServerPanesProps & { group: PaneGroup }) {
  const pane = useStore(group.store, () => group.getFocusedPane());
  const isComposing = useStore(
    group.store,
    (state) => state.isComposing && state.accessory !== 'search',
  );
  // A sheet stays open when a rotation puts another tool in front, since it may hold typed text.
  const isScreenFocused = useIsFocused();
  return (
    <>
      {pane ? (
        <>
          <PaneGrid profileId={profileId} group={group} isVisible={isVisible} />
          {isComposing && (
            <ComposeBox profileId={profileId} group={group} pane={pane} isVisible={isVisible} />
          )}
          <KeyBar group={group} pane={pane} tmux={server.tmux} />
        </>
      ) : (
        <StateView
          icon="terminal"
          title="No open terminals"
          message="Open a shell to work on this server."
        >
          <Button label="New terminal" icon="plus" onPress={() => group.splitPane('column')} />
          <Button
            label="Shells on this server"
            variant="secondary"
            onPress={() => group.showSheet({ kind: 'persistentShells' })}
          />
        </StateView>
      )}
      {isScreenFocused && (
        <TerminalSheets profileId={profileId} group={group} pane={pane} tmux={server.tmux} />
      )}
    </>
  );
}

function WindowPanes(props: ServerPanesProps) {
  const { server } = props;
  const windowId = useWindowId();
  const group = useStore(server.store, ({ groups }) => groups[windowId]);
  useEffect(() => void server.openGroup(windowId), [server, windowId]);
  return group ? <GroupPanes {...props} group={group} /> : null;
}

/** Only a view: the shells belong to the session and keep running while this is unmounted. */
export function TerminalPanesScreen({ profileId, isVisible }: ServerToolProps) {
  const server = useSessionServices(profileId)?.terminals;
  const isCompact = useIsHeightCompact();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      enabled={isVisible}
      style={styles.screen}
    >
      {!isCompact && <ServiceChips profileId={profileId} />}
      {server && <WindowPanes profileId={profileId} isVisible={isVisible} server={server} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
