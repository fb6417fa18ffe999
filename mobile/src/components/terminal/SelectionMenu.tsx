import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';

/** Floats over a pane after a long-press. */
export function SelectionMenu({ pane }: { pane: TerminalPane }) {
  const styles = useStyles();
  const menu = useStore(pane.store, (state) => state.selectionMenu);
  if (!menu) return null;
  return (
    <View style={[styles.container, { [menu.edge]: space.md }]}>
      <View role="toolbar" aria-label="Selection" style={styles.menu}>
        {menu.hasText && (
          <Button variant="plain" label="Copy" onPress={() => pane.copySelection()} />
        )}
        <Button variant="plain" label="Paste" onPress={() => pane.pasteClipboard()} />
        <Button variant="plain" label="Select all" onPress={() => pane.selectAll()} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  menu: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: '0 4px 12px #00000040',
  },
}));
