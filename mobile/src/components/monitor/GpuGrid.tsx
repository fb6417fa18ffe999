import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAlertRuleStore } from '../../hooks/useStores';
import { findRule } from '../../services/alerts/alertRules';
import {
  formatMemoryUsage,
  formatNumber,
  formatPercent,
  formatQuantity,
} from '../../services/telemetry/formatReadings';
import { isGpuFree, type Gpu } from '../../services/telemetry/gpu/gpu';
import { getVramPercent } from '../../services/telemetry/history/chartSeries';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const GIBIBYTE = 1024 ** 3;
const GAP = 6;
const MIN_CELL_WIDTH = 66;
// At this width or more, "GPU 7" and its temperature share a line.
const MIN_WIDE_CELL_WIDTH = 74;

interface GpuCellProps {
  gpu: Gpu;
  isHot: boolean;
  isWide: boolean;
  width: number;
  onSelect(gpuIndex: number): void;
}

const GpuCell = memo(function GpuCell({ gpu, isHot, isWide, width, onSelect }: GpuCellProps) {
  const styles = useStyles();
  const { index, util, memUsed, memTotal, fault } = gpu;
  const isFree = isGpuFree(gpu);
  const vramPercent = getVramPercent(gpu);
  const formatGibibytes = (bytes: number | null) => formatNumber(bytes && bytes / GIBIBYTE);
  const memory = memUsed === null ? 'VRAM unknown' : formatMemoryUsage(memUsed, memTotal);
  const utilisation = util === null ? 'unknown' : formatPercent(util);
  const state =
    fault === null
      ? `utilisation ${utilisation}, ${memory}, ${formatQuantity(gpu.tempC, ' °C')}`
      : 'not responding';
  return (
    <Touchable
      label={`GPU ${index}, ${state}${isFree ? ', free' : ''}`}
      accessibilityHint="Shows its details and chart"
      onPress={() => onSelect(index)}
      style={[styles.cell, { width }, isFree && styles.free, fault !== null && styles.faulty]}
    >
      <Row style={styles.heading}>
        <AppText variant="micro" tone="muted" numberOfLines={1}>
          {isWide ? `GPU ${index}` : `#${index}`}
        </AppText>
        <AppText variant="micro" tone={isHot ? 'warning' : 'muted'} isBold={isHot}>
          {formatQuantity(gpu.tempC, '°')}
        </AppText>
      </Row>
      <AppText
        variant="heading"
        isMonospace
        numberOfLines={1}
        tone={fault !== null ? 'error' : isFree ? 'success' : 'text'}
      >
        {fault !== null ? 'fault' : isFree ? 'free' : formatPercent(util)}
      </AppText>
      <ProgressBar
        label={`GPU ${index} memory`}
        tone="vram"
        fraction={vramPercent && vramPercent / 100}
      />
      <AppText variant="micro" tone="muted" numberOfLines={1}>
        {`${formatGibibytes(memUsed)}/${formatGibibytes(memTotal)} ${isWide ? 'GiB' : 'G'}`}
      </AppText>
    </Touchable>
  );
});

interface GpuGridProps {
  profileId: string;
  gpus: Gpu[];
  onSelect(gpuIndex: number): void;
}

export function GpuGrid({ profileId, gpus, onSelect }: GpuGridProps) {
  const { threshold } = findRule(useAlertRuleStore()[profileId] ?? [], profileId, 'gpuTemp');
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * space.lg);
  const fitsColumns = (count: number, cellWidth: number) =>
    count * (cellWidth * fontScale + GAP) <= width + GAP;
  const narrowCount = fitsColumns(4, MIN_CELL_WIDTH) ? 4 : 2;
  const columnCount = Math.min(gpus.length, fitsColumns(8, MIN_WIDE_CELL_WIDTH) ? 8 : narrowCount);
  const cellWidth = Math.floor((width + GAP) / columnCount - GAP);
  return (
    <Row
      isWrapping
      style={{ gap: GAP }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {gpus.map((gpu) => (
        <GpuCell
          key={gpu.index}
          gpu={gpu}
          isHot={(gpu.tempC ?? 0) > threshold}
          isWide={cellWidth >= MIN_WIDE_CELL_WIDTH * fontScale}
          width={cellWidth}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    gap: 3,
    padding: space.sm - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  free: { borderStyle: 'dashed', borderColor: colors.success },
  faulty: { borderColor: colors.error },
  heading: { gap: 0, justifyContent: 'space-between' },
}));
