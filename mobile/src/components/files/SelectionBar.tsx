import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '../../hooks/useBackButton';
import { useWindowWidth } from '../../hooks/useBreakpoint';
import type { FileActions } from '../../hooks/useFileActions';
import type { FilePanel } from '../../services/files/FilePanel';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface SelectionBarProps {
  panel: FilePanel;
  actions: FileActions;
  /** False while the panels are mounted but hidden. */
  isVisible: boolean;
}

// Below this, the buttons for a single entry leave room only for the count.
const MIN_WIDTH_FOR_FULL_LABEL = 380;

export function SelectionBar({ panel, actions, isVisible }: SelectionBarProps) {
  const selectedNames = useStore(panel.store, (state) => state.selectedNames);
  useBackButton(isVisible && selectedNames.size > 0, () => panel.setSelection([]));
  const isNarrow = useWindowWidth() < MIN_WIDTH_FOR_FULL_LABEL;
  if (selectedNames.size === 0) return null;
  const { side } = panel;
  const [onlyEntry] = selectedNames.size === 1 ? panel.getSelectedEntries() : [];

  return (
    <Row style={styles.bar}>
      <IconButton
        icon="x"
        label="Clear selection"
        size={18}
        tone="muted"
        onPress={() => panel.setSelection([])}
      />
      <AppText isBold numberOfLines={1} style={styles.count}>
        {onlyEntry && isNarrow ? '1' : `${selectedNames.size} selected`}
      </AppText>
      {side === 'local' && onlyEntry?.kind === 'file' && (
        <IconButton icon="share" label="Share" onPress={() => actions.shareLocalFile(onlyEntry)} />
      )}
      {onlyEntry && (
        <IconButton
          icon="edit-2"
          label="Rename"
          onPress={() => actions.renameEntry(side, onlyEntry)}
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
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingRight: space.sm, paddingVertical: space.sm },
  count: { flex: 1 },
});
