import { View } from 'react-native';

import { useOpenRemotePath } from '../../hooks/useOpenRemotePath';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices } from '../../hooks/useSession';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { SelectionMenuState } from '../../types/terminalPage';
import { Button } from '../ui/Button';

interface SelectionMenuProps {
  profileId: string;
  pane: TerminalPane;
  menu: SelectionMenuState;
}

/** Floats over a pane after a long-press. */
export function SelectionMenu({ profileId, pane, menu: { hasText, path } }: SelectionMenuProps) {
  const styles = useStyles();
  const { notices } = useRuntime();
  const terminals = useSessionServices(profileId)?.terminals;
  const openRemotePath = useOpenRemotePath();
  const openPath = (printedPath: string) =>
    terminals
      ?.resolvePath(pane, printedPath)
      .then((absolutePath) => openRemotePath(profileId, absolutePath))
      .catch(notices.showError);

  return (
    <View role="toolbar" aria-label="Selection" style={styles.menu}>
      {path !== null && <Button variant="plain" label="Open" onPress={() => openPath(path)} />}
      {hasText && <Button variant="plain" label="Copy" onPress={() => pane.copySelection()} />}
      <Button variant="plain" label="Paste" onPress={() => pane.pasteClipboard()} />
      <Button variant="plain" label="Select all" onPress={() => pane.selectAll()} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    alignSelf: 'center',
    marginHorizontal: space.xs,
    marginVertical: space.md,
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
