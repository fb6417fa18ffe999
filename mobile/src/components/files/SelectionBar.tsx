import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '../../hooks/useBackButton';
import type { FileActions } from '../../hooks/useFileActions';
import { describeEntries } from '../../services/files/describeDeletion';
import type { FilePanel } from '../../services/files/FilePanel';
import { joinPath } from '../../services/files/paths';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { Row } from '../ui/Stack';
import { listLocationItems } from './listLocationItems';

interface SelectionBarProps {
  panel: FilePanel;
  actions: FileActions;
  /** False while the panels are mounted but hidden. */
  isVisible: boolean;
}

// Below this, the buttons leave room only for the count.
const MIN_WIDTH_FOR_FULL_LABEL = 370;

function listMenuItems(panel: FilePanel, actions: FileActions): MenuItem[] {
  const { side } = panel;
  const { saveToDirectory } = actions;
  const entries = panel.getSelectedEntries();
  const paths = entries.map(({ name }) => joinPath(panel.getDirectory(), name));
  const [[entry], [path]] = [entries, paths];
  const items: MenuItem[] = [];
  if (entry && path && entries.length === 1) {
    items.push({
      label: 'Rename',
      icon: 'edit-2',
      onPress: () => actions.renameEntry(side, entry),
    });
    if (side === 'remote')
      items.push(...listLocationItems(actions, path, entry.kind === 'directory'));
    else if (entry.kind === 'file')
      items.push({ label: 'Share', icon: 'share', onPress: () => actions.shareLocalFile(path) });
  } else if (side === 'remote') {
    items.push({ label: 'Copy paths', icon: 'copy', onPress: () => actions.copyPaths(paths) });
  }
  if (side === 'local' && saveToDirectory)
    items.push({ label: 'Save to a folder', icon: 'save', onPress: () => saveToDirectory(paths) });
  return items;
}

export function SelectionBar({ panel, actions, isVisible }: SelectionBarProps) {
  const selectedNames = useStore(panel.store, (state) => state.selectedNames);
  useBackButton(isVisible && selectedNames.size > 0, () => panel.setSelection([]));
  const [isNarrow, setIsNarrow] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (selectedNames.size === 0) return null;
  const { side } = panel;
  const menuItems = listMenuItems(panel, actions);

  return (
    <Row
      style={styles.bar}
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < MIN_WIDTH_FOR_FULL_LABEL)
      }
    >
      <IconButton
        icon="x"
        label="Clear selection"
        size={18}
        tone="muted"
        onPress={() => panel.setSelection([])}
      />
      <AppText isBold numberOfLines={1} style={styles.count}>
        {isNarrow ? selectedNames.size : `${selectedNames.size} selected`}
      </AppText>
      {menuItems.length > 0 && (
        <IconButton
          icon="more-horizontal"
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <IconButton
        icon="trash-2"
        label="Delete"
        tone="error"
        onPress={() => actions.deleteEntries(side, panel.getSelectedEntries())}
      />
      <Button
        label={side === 'remote' ? 'Download' : 'Upload'}
        icon={side === 'remote' ? 'download' : 'upload'}
        onPress={() => actions.transferEntries(side, panel.getSelectedEntries())}
      />
      {isMenuOpen && (
        <MenuSheet
          title={describeEntries(panel.getSelectedEntries())}
          subtitle={side === 'remote' ? panel.getDirectory() : undefined}
          items={menuItems}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // It shares a line with the transfer where both fit.
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    gap: 0,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  count: { flex: 1 },
});
