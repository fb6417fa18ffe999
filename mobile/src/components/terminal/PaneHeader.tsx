import { View } from 'react-native';
import { useStore } from 'zustand';

import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const PANE_HEADER_HEIGHT = MIN_TOUCH_SIZE;
const MIN_TITLE_WIDTH = 90;

interface PaneHeaderProps {
  group: PaneGroup;
  pane: TerminalPane;
  paneNumber: number;
  width: number;
  isFocused: boolean;
}

interface HeaderAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function usePaneTitle({ shell, store }: TerminalPane): string {
  const remoteTitle = useStore(store, (state) => state.title);
  const tmuxSessionName = useStore(shell.store, (state) => state.tmuxSessionName);
  if (tmuxSessionName !== null) return `tmux · ${tmuxSessionName}`;
  return ('title' in shell.launch && shell.launch.title) || remoteTitle || 'shell';
}

export function PaneHeader({ group, pane, paneNumber, width, isFocused }: PaneHeaderProps) {
  const styles = useStyles();
  const title = usePaneTitle(pane);
  const paneCount = useStore(group.store, (state) => state.panes.length);
  const isMaximized = useStore(group.store, (state) => state.isMaximized);
  const isCrowded = useStore(group.store, (state) => state.isCrowded);
  const isAlone = isMaximized || isCrowded;
  const isOrdinary = useStore(
    pane.shell.store,
    ({ status, shellId }) => status === 'running' && shellId === null,
  );
  const tone = isFocused ? 'text' : 'muted';

  const allActions: (HeaderAction | false)[] = [
    {
      icon: 'columns',
      label: `Split and other actions for pane ${paneNumber}`,
      onPress: () => group.showSheet({ kind: 'paneMenu' }),
    },
    isAlone && {
      icon: 'chevron-right',
      label: 'Next pane',
      onPress: () => group.focusAdjacentPane(1),
    },
    paneCount > 1 &&
      !isCrowded && {
        icon: isMaximized ? 'minimize-2' : 'maximize-2',
        label: isMaximized ? 'Show all panes' : `Maximise pane ${paneNumber}`,
        onPress: () => group.toggleMaximized(),
      },
    { icon: 'x', label: `Close pane ${paneNumber}`, onPress: () => void group.closePane(pane.id) },
  ];
  // The pane menu has whatever does not fit. The width is 0 before the first layout.
  const capacity =
    width > 0 ? Math.max(1, Math.floor((width - MIN_TITLE_WIDTH) / MIN_TOUCH_SIZE)) : undefined;
  const actions = allActions.filter((action) => action !== false).slice(0, capacity);

  return (
    <View style={[styles.header, isFocused && styles.focused]}>
      <Touchable
        label={`Pane ${paneNumber}, ${title}`}
        accessibilityHint={`${isOrdinary ? 'Ends with the connection. ' : ''}Opens the keyboard`}
        aria-selected={isFocused}
        onPress={() => {
          group.focusPane(pane.id);
          pane.focusInput('show');
        }}
        style={[styles.control, styles.title]}
      >
        <AppText
          variant="micro"
          tone={tone}
          isMonospace
          isBold={isFocused}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
        >
          {isAlone ? `${paneNumber}/${paneCount}` : paneNumber} {title}
        </AppText>
        {isOrdinary && (
          <AppText variant="micro" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
            Ends with the connection
          </AppText>
        )}
      </Touchable>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          label={label}
          onPress={() => {
            group.focusPane(pane.id);
            onPress();
          }}
          style={[styles.control, styles.button]}
        >
          <Icon name={icon} size={15} tone={tone} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    height: PANE_HEADER_HEIGHT,
    flexDirection: 'row',
    backgroundColor: colors.card,
  },
  focused: { boxShadow: `inset 0 -2px 0 ${colors.primary}` },
  control: { justifyContent: 'center' },
  title: { flex: 1, paddingLeft: space.sm },
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
}));
