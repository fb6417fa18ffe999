import { StyleSheet } from 'react-native';

import { useFreeGpuStore } from '../../hooks/useStores';
import { formatCount } from '../../services/formatValues';
import type { GpuFilter } from '../../services/freeGpus/listFreeGpus';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CheckboxRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

// Each is below what a common card has free: an idle "80 GB" H100 has 79.6 GiB.
const MEMORY_OPTIONS = [0, 10, 20, 35, 75].map((gibibytes) => ({
  value: gibibytes * 1024 ** 3,
  label: gibibytes === 0 ? 'Any' : String(gibibytes),
}));

function ScanProgress() {
  const { isRunning, finishedCount, totalCount } = useFreeGpuStore();
  if (!isRunning) return null;
  return (
    <Column gap="xs" role="status">
      <AppText variant="caption" tone="muted">
        Checked {finishedCount} of {formatCount(totalCount, 'server')}
      </AppText>
      <ProgressBar label="Servers checked" fraction={finishedCount / totalCount} />
    </Column>
  );
}

interface FreeGpuControlsProps {
  filter: GpuFilter;
  onChange(filter: GpuFilter): void;
}

export function FreeGpuControls({ filter, onChange }: FreeGpuControlsProps) {
  return (
    <Column gap="xs" style={styles.controls}>
      <AppText variant="caption" tone="muted">
        Minimum GiB free per GPU
      </AppText>
      <SegmentedControl
        label="Minimum GiB free per GPU"
        options={MEMORY_OPTIONS}
        value={filter.minFreeBytes}
        onChange={(minFreeBytes) => onChange({ ...filter, minFreeBytes })}
      />
      <CheckboxRow
        isFlush
        title="Include GPUs in use"
        value={filter.includesBusy}
        onChange={(includesBusy) => onChange({ ...filter, includesBusy })}
      />
      <ScanProgress />
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: space.sm } });
