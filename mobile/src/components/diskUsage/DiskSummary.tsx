import { StyleSheet } from 'react-native';

import { formatBytes } from '../../services/formatValues';
import type { Disk } from '../../services/telemetry/system/diskProbe';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';

const WARNING_PERCENT = 90;

export function DiskSummary({ disk: { usedBytes, totalBytes, usedPct } }: { disk: Disk }) {
  const tone = usedPct >= WARNING_PERCENT ? 'warning' : 'primary';
  return (
    <Card>
      <Row>
        <AppText variant="heading" style={styles.title}>
          {formatBytes(usedBytes)} of {formatBytes(totalBytes)} used
        </AppText>
        <AppText variant="heading" tone={tone}>
          {Math.round(usedPct)}%
        </AppText>
      </Row>
      <ProgressBar label="Disk space used" fraction={usedPct / 100} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
