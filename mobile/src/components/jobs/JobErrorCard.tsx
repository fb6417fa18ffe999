import * as Clipboard from 'expo-clipboard';

import { useRuntime } from '../../hooks/useRuntime';
import type { JobRecord } from '../../services/jobs/jobRecord';
import type { JobDetails } from '../../services/jobs/jobRepository';
import { JOB_STATE_LABELS } from '../../services/jobs/jobStatus';
import { applyOpacity } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { OutputLines } from './JobOutputCard';

const TRACEBACK_LINE_COUNT = 8;

interface JobErrorCardProps {
  job: JobRecord;
  details: JobDetails;
  /** Undefined when the log cannot be opened. */
  onOpenLog?(): void;
}

export function JobErrorCard({ job, details: { error, lastLines }, onOpenLog }: JobErrorCardProps) {
  const styles = useStyles();
  const { notices } = useRuntime();
  const lines = error?.lines ?? lastLines ?? [];
  const copyError = () =>
    Clipboard.setStringAsync(lines.join('\n')).then(
      () => notices.showNotice({ text: 'Copied' }),
      notices.showError,
    );
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="alert-octagon" tone="error" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {job.errorType ?? JOB_STATE_LABELS[job.state]}
        </AppText>
      </Row>
      {error?.message ? (
        <AppText selectable numberOfLines={6}>
          {error.message}
        </AppText>
      ) : null}
      {lines.some((line) => line.trim() !== error?.message) && (
        <OutputLines lines={lines.slice(-TRACEBACK_LINE_COUNT)} isFailure={!!error} />
      )}
      {lines.length === 0 && error === null && (
        <AppText variant="caption" tone="muted">
          The output of this run is no longer on the server.
        </AppText>
      )}
      {lines.length > 0 && (
        <Row isWrapping>
          {onOpenLog && (
            <Button
              label="Open log here"
              icon="file-text"
              variant="secondary"
              onPress={onOpenLog}
              style={styles.button}
            />
          )}
          <Button
            label="Copy error"
            icon="copy"
            variant="secondary"
            onPress={() => void copyError()}
            style={styles.button}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderColor: applyOpacity(colors.error, 0.5),
    backgroundColor: applyOpacity(colors.error, 0.08),
  },
  title: { flex: 1 },
  button: { flexGrow: 1 },
}));
