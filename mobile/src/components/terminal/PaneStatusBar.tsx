import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import type { PaneShell, ShellState } from '../../services/terminal/PaneShell';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

function describeEnd({ status, exitCode, error }: ShellState): string | undefined {
  if (status === 'failed') return describeError(error, { feature: 'terminal' }).message;
  if (status === 'interrupted') return 'The connection dropped. This command was not run again.';
  if (status === 'exited') return exitCode ? `Exited with code ${exitCode}.` : 'The shell exited.';
  return undefined;
}

/** Says why a pane has no running program, and offers to start it again. */
export function PaneStatusBar({ shell }: { shell: PaneShell }) {
  const styles = useStyles();
  const message = useStore(shell.store, describeEnd);
  const hasFailed = useStore(shell.store, ({ status }) => status === 'failed');
  if (message === undefined) return null;
  return (
    <Row isWrapping role="status" style={styles.bar}>
      <AppText variant="caption" tone={hasFailed ? 'error' : 'text'} style={styles.message}>
        {message}
      </AppText>
      <Button
        label={hasFailed ? 'Try again' : 'Restart'}
        icon="rotate-cw"
        onPress={() => shell.restartShell()}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingLeft: space.xs },
}));
