import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useKeyboardStore } from '../../hooks/useStores';
import { MAX_PANE_COUNT, type PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { MenuSheet } from '../ui/MenuSheet';
import { usePaneTitle } from './PaneHeader';

interface PaneMenuProps {
  group: PaneGroup;
  pane: TerminalPane;
  onDismiss(): void;
}

export function PaneMenu({ group, pane, onDismiss }: PaneMenuProps) {
  const { panes, isMaximized, isCrowded } = useStore(group.store);
  const title = usePaneTitle(pane);
  const { keyboard } = useRuntime();
  const isKeyBarHidden = useKeyboardStore((state) => state.isKeyBarHidden);
  const canSplit = panes.length < MAX_PANE_COUNT;
  return (
    <MenuSheet
      title={`Pane ${group.getPaneNumber(pane.id)} of ${panes.length}${canSplit ? '' : ', the most that fit'}`}
      subtitle={title}
      onDismiss={onDismiss}
      items={[
        canSplit && {
          label: 'Split down',
          icon: 'server',
          onPress: () => group.splitPane('column'),
        },
        canSplit && {
          label: 'Split right',
          icon: 'columns',
          onPress: () => group.splitPane('row'),
        },
        panes.length > 1 && {
          label: 'Next pane',
          icon: 'chevron-right',
          onPress: () => group.focusAdjacentPane(1),
        },
        panes.length > 1 &&
          !isCrowded && {
            label: isMaximized ? 'Show all panes' : 'Maximise',
            icon: isMaximized ? 'minimize-2' : 'maximize-2',
            onPress: () => group.toggleMaximized(),
          },
        { label: 'Paste', icon: 'clipboard', onPress: () => pane.pasteClipboard() },
        { label: 'Select all', icon: 'align-left', onPress: () => pane.selectAll() },
        {
          label: 'Shells on this server',
          icon: 'list',
          onPress: () => group.showSheet({ kind: 'persistentShells' }),
        },
        isKeyBarHidden && {
          label: 'Compose',
          icon: 'edit-3',
          onPress: () => group.toggleComposing(),
        },
        isKeyBarHidden && {
          label: 'Show key bar',
          icon: 'command',
          onPress: keyboard.toggleKeyBar,
        },
        {
          label: 'Close pane',
          icon: 'x',
          isDestructive: true,
          onPress: () => void group.closePane(pane.id),
        },
      ]}
    />
  );
}
