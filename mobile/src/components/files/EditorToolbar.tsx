import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { EditorCommand, EditorStatus } from '../../types/editorPage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';

interface EditorToolbarProps {
  status: EditorStatus;
  /** Null while the search field is hidden. */
  searchText: string | null;
  onSearchTextChange(text: string | null): void;
  onCommand(command: EditorCommand): void;
}

export function EditorToolbar({
  status,
  searchText,
  onSearchTextChange,
  onCommand,
}: EditorToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const style = [styles.toolbar, !isKeyboardVisible && { paddingBottom: bottom + space.xs }];
  const { canUndo, canRedo, matchCount, matchNumber } = status;

  if (searchText === null) {
    return (
      <Row style={[style, styles.commands]}>
        <IconButton
          icon="rotate-ccw"
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => onCommand('undo')}
        />
        <IconButton
          icon="rotate-cw"
          label="Redo"
          isDisabled={!canRedo}
          onPress={() => onCommand('redo')}
        />
        <IconButton icon="chevrons-left" label="Outdent" onPress={() => onCommand('outdent')} />
        <IconButton icon="chevrons-right" label="Indent" onPress={() => onCommand('indent')} />
        <IconButton icon="search" label="Search" onPress={() => onSearchTextChange('')} />
      </Row>
    );
  }
  return (
    <Column gap="xs" style={style}>
      <SearchField
        label="Search the file"
        autoFocus
        value={searchText}
        onChangeText={onSearchTextChange}
        submitBehavior="submit"
        onSubmitEditing={() => onCommand('findNext')}
      />
      <Row gap="xs">
        <AppText variant="caption" tone="muted" style={styles.count}>
          {matchCount > 0 ? `${matchNumber || '–'} of ${matchCount}` : searchText && 'No matches'}
        </AppText>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          isDisabled={matchCount === 0}
          onPress={() => onCommand('findPrevious')}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          isDisabled={matchCount === 0}
          onPress={() => onCommand('findNext')}
        />
        <IconButton icon="x" label="Close search" onPress={() => onSearchTextChange(null)} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  commands: { justifyContent: 'space-around' },
  count: { flex: 1, paddingLeft: space.sm },
}));
