import { View } from 'react-native';

import { formatAge } from '../../services/formatValues';
import type { JobRecord } from '../../services/jobs/jobRecord';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

/** With `isFailure`, the last line is the error. */
export function OutputLines({ lines, isFailure }: { lines: string[]; isFailure?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="micro"
          isMonospace
          numberOfLines={2}
          tone={isFailure && index === lines.length - 1 ? 'error' : 'text'}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

interface JobOutputCardProps {
  job: JobRecord;
  lines: string[];
  now: number;
  /** Undefined when the log cannot be opened. */
  onOpenLog?(): void;
}

function describeMissingOutput({ isOwn, sources, endedAt, slurm }: JobRecord): string {
  if (!isOwn) return 'The output of another user’s job is not read.';
  if (slurm && sources.length === 0) return 'This job has no log file.';
  if (slurm && sources[0]?.kind === 'tmux') return 'Its shell has no running command with output.';
  if (slurm && endedAt !== null) return 'Its log is gone, or Slurm no longer says where it is.';
  if (sources.length === 0)
    return 'Its output goes nowhere that the app can read. Run it in a persistent shell or tmux, or send its output to a file.';
  return endedAt === null
    ? 'Nothing yet. Python holds back output to a file unless it runs with -u.'
    : 'The output of this run is no longer on the server.';
}

export function JobOutputCard({ job, lines, now, onOpenLog }: JobOutputCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <AppText role="heading" isBold style={styles.title}>
          Output
          {job.outputAt !== null && job.endedAt === null && (
            <AppText
              variant="caption"
              tone="muted"
              style={styles.age}
            >{` · ${formatAge(job.outputAt, now)}`}</AppText>
          )}
        </AppText>
        {onOpenLog && <Button label="Open log" variant="plain" onPress={onOpenLog} />}
      </Row>
      {lines.length > 0 ? (
        <OutputLines lines={lines} />
      ) : (
        <AppText variant="caption" tone="muted">
          {describeMissingOutput(job)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingTop: space.xs },
  heading: { minHeight: 44, marginRight: -space.md },
  title: { flex: 1 },
  age: { fontWeight: '400' },
  lines: {
    gap: 3,
    padding: space.sm + 2,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
}));
