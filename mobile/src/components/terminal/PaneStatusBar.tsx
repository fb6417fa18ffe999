import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import type { PaneShell } from '../../services/terminal/PaneShell';
import { isShellLive, type ShellState } from '../../services/terminal/shellState';
import { Button } from '../ui/Button';
import { HeldInputBar } from './HeldInputBar';
import { PaneBar } from './PaneBar';

const RESTART_LABELS: Partial<Record<ShellState['status'], string>> = {
  failed: 'Try again',
  missing: 'New shell',
  displaced: 'Open here',
};

function describeEnd({ status, exitCode, error, info, currentHostName }: ShellState): string {
  switch (status) {
    case 'failed':
      return describeError(error, { feature: 'terminal' }).message;
    case 'interrupted':
      return 'The connection dropped. This command was not run again.';
    case 'displaced':
      return 'This shell was opened on another device or window.';
    case 'missing':
      return info?.hostName && info.hostName !== currentHostName
        ? `This shell was on ${info.hostName}, but the connection reached ${currentHostName}. It may still be running there.`
        : 'This shell is gone. The server restarted, or the shell was ended.';
    default:
      return exitCode ? `Exited with code ${exitCode}.` : 'The shell exited.';
  }
}

/** Says why a pane takes no keys, and offers the next step. */
export function PaneStatusBar({ shell }: { shell: PaneShell }) {
  const state = useStore(shell.store);
  if (isShellLive(state)) return <HeldInputBar input={shell.input} />;
  return (
    <PaneBar message={describeEnd(state)} tone={state.status === 'failed' ? 'error' : 'text'}>
      <Button
        label={RESTART_LABELS[state.status] ?? 'Restart'}
        icon="rotate-cw"
        onPress={() => shell.restartShell()}
      />
    </PaneBar>
  );
}
