import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import type { TmuxController } from '../../services/terminal/TmuxController';
import type { TmuxAction } from '../../services/terminal/tmuxStatus';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import type { KeyDefinition } from './KeyButton';
import { KeyRow } from './KeyRow';

const ACTION_KEYS: (Omit<KeyDefinition, 'onPress'> & { action: TmuxAction })[] = [
  { action: 'newWindow', label: 'New tmux window', caption: 'New', icon: 'plus' },
  {
    action: 'previousWindow',
    label: 'Previous tmux window',
    caption: 'Prev',
    icon: 'chevron-left',
  },
  { action: 'nextWindow', label: 'Next tmux window', caption: 'Next', icon: 'chevron-right' },
  { action: 'splitRight', label: 'Split tmux pane right', caption: 'Split', icon: 'columns' },
  { action: 'splitDown', label: 'Split tmux pane down', caption: 'Stack', icon: 'server' },
  { action: 'detach', label: 'Detach from tmux', caption: 'Detach', icon: 'log-out' },
];

export function useShowTmuxError(): (error: unknown) => void {
  const { notices } = useRuntime();
  return (error) => notices.showError(error, { feature: 'tmux' });
}

interface TmuxBarProps {
  group: PaneGroup;
  pane: TerminalPane;
  tmux: TmuxController;
}

export function TmuxBar({ group, pane, tmux }: TmuxBarProps) {
  const showTmuxError = useShowTmuxError();
  const isInTmux = useStore(pane.shell.store, (state) => state.tmuxSession !== null);
  useEffect(() => void tmux.refreshStatus('background'), [tmux]);
  const showSessions = () => group.showSheet({ kind: 'tmuxSessions' });

  if (!isInTmux) {
    return (
      <Row style={styles.hint}>
        <AppText variant="caption" tone="muted" style={styles.hintText}>
          This pane is not in tmux.
        </AppText>
        <Button variant="plain" icon="layers" label="tmux sessions" onPress={showSessions} />
      </Row>
    );
  }
  const actionKeys = ACTION_KEYS.map(({ action, ...key }) => ({
    ...key,
    onPress: () => void tmux.runAction(pane, action).catch(showTmuxError),
  }));
  return (
    <KeyRow
      keys={[
        { label: 'tmux sessions', caption: 'List', icon: 'layers', onPress: showSessions },
        ...actionKeys,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingLeft: space.sm },
  hintText: { flex: 1 },
});
