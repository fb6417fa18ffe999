import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsHeightCompact } from '../../hooks/useIsHeightCompact';
import { useKeyboardStore } from '../../hooks/useStores';
import { arrangeKeys } from '../../services/terminal/arrangeKeys';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import type { TmuxController } from '../../services/terminal/TmuxController';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { KeyModifiers, SpecialKey } from '../../types/terminalPage';
import type { KeyDefinition } from './KeyButton';
import { KeyRow } from './KeyRow';
import { SearchBar } from './SearchBar';
import { TmuxBar } from './TmuxBar';

const ARROW_ICONS = {
  Left: 'arrow-left',
  Down: 'arrow-down',
  Up: 'arrow-up',
  Right: 'arrow-right',
} as const;
const FUNCTION_KEYS = [
  'F1',
  'F2',
  'F3',
  'F4',
  'F5',
  'F6',
  'F7',
  'F8',
  'F9',
  'F10',
  'F11',
  'F12',
] as const;

interface KeyBarProps {
  group: PaneGroup;
  /** The focused pane. */
  pane: TerminalPane;
  tmux: TmuxController;
}

export function KeyBar({ group, pane, tmux }: KeyBarProps) {
  const styles = useStyles();
  const modifiers = useStore(group.store, (state) => state.modifiers);
  const accessory = useStore(group.store, (state) => state.accessory);
  const isComposing = useStore(group.store, (state) => state.isComposing);
  const isCompact = useIsHeightCompact();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const isHidden = useKeyboardStore((state) => state.isKeyBarHidden);
  if (isHidden && accessory !== 'search') return null;

  function toggleModifier(name: keyof KeyModifiers) {
    group.toggleModifier(name);
    // A modifier usually precedes a letter.
    if (!modifiers[name]) pane.focusInput('show');
  }

  const createKey = (key: SpecialKey, label: string = key, caption?: string): KeyDefinition => ({
    label,
    caption,
    onPress: () => pane.pressKey(key),
  });
  const typingKeys: KeyDefinition[] = [
    createKey('Escape', 'Escape', 'Esc'),
    createKey('Tab'),
    { label: 'Ctrl', isSelected: modifiers.ctrl, onPress: () => toggleModifier('ctrl') },
    { label: 'Alt', isSelected: modifiers.alt, onPress: () => toggleModifier('alt') },
    { label: 'Ctrl-C', caption: '^C', tone: 'error', onPress: () => pane.typeText('\x03') },
    ...['|', '~', '/'].map((label) => ({ label, onPress: () => pane.typeText(label) })),
  ];
  const toolKeys: KeyDefinition[] = [
    { label: 'Snippets', icon: 'zap', onPress: () => group.showSheet({ kind: 'snippets' }) },
    { label: 'Search scrollback', icon: 'search', onPress: () => group.toggleAccessory('search') },
  ];
  const arrowKeys = (['Left', 'Down', 'Up', 'Right'] as const).map((key) => ({
    ...createKey(key, `${key} arrow`),
    icon: ARROW_ICONS[key],
    isRepeating: true,
  }));

  const keys: KeyDefinition[] = [
    ...typingKeys,
    ...arrowKeys,
    {
      label: 'tmux',
      isSelected: accessory === 'tmux',
      onPress: () => group.toggleAccessory('tmux'),
    },
    ...toolKeys,
    {
      label: 'Compose',
      icon: 'edit-3',
      isSelected: isComposing,
      onPress: () => group.toggleComposing(),
    },
    {
      label: 'More keys',
      icon: 'more-horizontal',
      isSelected: accessory === 'functionKeys',
      onPress: () => group.toggleAccessory('functionKeys'),
    },
  ];
  const columnCount = Math.floor((width - 2 * space.xs) / MIN_TOUCH_SIZE);
  const { rows, overflowKeys } = arrangeKeys(keys, columnCount, isCompact ? 1 : 2);
  const extraKeys: KeyDefinition[] = [
    { label: 'Paste', icon: 'clipboard', onPress: () => pane.pasteClipboard() },
    createKey('Home'),
    createKey('End'),
    { ...createKey('PageUp', 'Page Up', 'PgUp'), isRepeating: true },
    { ...createKey('PageDown', 'Page Down', 'PgDn'), isRepeating: true },
    { ...createKey('Delete', 'Delete', 'Del'), isRepeating: true },
    createKey('BackTab', 'Shift-Tab', '⇧Tab'),
  ];
  const functionKeys = FUNCTION_KEYS.map((key) => createKey(key));
  const accessoryRows = isCompact
    ? [[...extraKeys, ...functionKeys], overflowKeys]
    : [functionKeys, [...overflowKeys, ...extraKeys]];

  return (
    <View
      style={[styles.bar, isComposing && styles.underComposeBox]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      {accessory === 'functionKeys' && (
        <View style={styles.accessory}>
          {accessoryRows.map((rowKeys, index) => (
            <KeyRow key={index} keys={rowKeys} hasWideKeys />
          ))}
        </View>
      )}
      {accessory === 'tmux' && (
        <View style={styles.accessory}>
          <TmuxBar group={group} pane={pane} tmux={tmux} />
        </View>
      )}
      {accessory === 'search' ? (
        <SearchBar key={pane.id} pane={pane} onClose={() => group.toggleAccessory('search')} />
      ) : (
        rows.map((rowKeys, index) => <KeyRow key={index} keys={rowKeys} />)
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    padding: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  underComposeBox: { borderTopWidth: 0, paddingTop: 0 },
  accessory: {
    marginBottom: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
