import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { space } from '../../theme/tokens';
import { NoticeSlot } from '../prompts/NoticeSlot';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { SelectionMenu } from './SelectionMenu';

interface PaneOverlaysProps {
  profileId: string;
  pane: TerminalPane;
  showsNotices: boolean;
}

/** Everything that floats over a pane's text, in one column so that nothing overlaps. */
export function PaneOverlays({ profileId, pane, showsNotices }: PaneOverlaysProps) {
  const menu = useStore(pane.store, (state) => state.selectionMenu);
  const historyStatus = useStore(pane.history.store, (state) => state.status);
  const needsAttention = useStore(pane.shell.attention.store, ({ request }) => request !== null);
  const selectionMenu = menu && <SelectionMenu profileId={profileId} pane={pane} menu={menu} />;
  return (
    <View style={styles.overlays}>
      {showsNotices && <NoticeSlot kind="content" />}
      {needsAttention && (
        <View style={[styles.corner, styles.passive]}>
          <Chip icon="bell" tone="warning" label="Needs you" />
        </View>
      )}
      {menu?.edge === 'top' && selectionMenu}
      <View style={[styles.spacer, styles.passive]} />
      {menu?.edge === 'bottom' && selectionMenu}
      {historyStatus !== 'live' && (
        <View style={styles.corner}>
          <Button
            variant={historyStatus === 'shown' ? 'primary' : 'secondary'}
            icon={historyStatus === 'shown' ? 'arrow-down' : 'x'}
            label={historyStatus === 'shown' ? 'Back to live' : 'Loading history…'}
            onPress={() => pane.history.showLiveScreen()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  corner: { alignSelf: 'flex-end', margin: space.sm },
  spacer: { flex: 1 },
  passive: { pointerEvents: 'none' },
});
