import { StyleSheet, View } from 'react-native';

import { useReading } from '../../hooks/useTelemetry';
import { computeMeanPercent, computePercent } from '../../services/status/statusReading';
import {
  formatMemoryUsage,
  formatNumber,
  formatQuantity,
} from '../../services/telemetry/formatReadings';
import { isGpuFree, summarizeGpuModels, type Gpu } from '../../services/telemetry/gpu/gpu';
import type { SystemSample } from '../../services/telemetry/system/systemProbe';
import { space } from '../../theme/tokens';
import type { MonitorTabProps } from '../monitor/monitorTabProps';
import { ReadingView } from '../monitor/ReadingView';
import { DashboardTile, type DashboardTileProps } from './DashboardTile';

const MAX_GPU_ROW_COUNT = 2;
const MIN_GPU_COLUMN_COUNT = 4;

function createSystemTiles(system: SystemSample, gpus: Gpu[]): DashboardTileProps[] {
  const gpuTile = {
    label: 'GPUs',
    percent: computeMeanPercent(gpus.map(({ util }) => util)),
    note: `${gpus.filter(isGpuFree).length} free`,
    detail: summarizeGpuModels(gpus),
  };
  return [
    {
      label: 'CPU',
      percent: system.cpuPct,
      detail: `Load ${formatNumber(system.loadAverages[0] ?? null, true)}`,
    },
    {
      label: 'Memory',
      percent: computePercent(system.memUsed, system.memTotal),
      detail: formatMemoryUsage(system.memUsed, system.memTotal),
    },
    ...(gpus.length > 1 ? [gpuTile] : []),
  ];
}

function createGpuTile(gpu: Gpu): DashboardTileProps {
  const tile: DashboardTileProps = {
    label: `GPU ${gpu.index}`,
    percent: gpu.util,
    note: formatQuantity(gpu.tempC, ' °C'),
    noteTone: gpu.throttleReasons.includes('thermal') ? 'warning' : 'muted',
    detail: formatMemoryUsage(gpu.memUsed, gpu.memTotal),
  };
  if (gpu.fault) return { ...tile, text: 'Fault', tone: 'error' };
  return isGpuFree(gpu) ? { ...tile, text: 'Free', tone: 'success' } : tile;
}

function TileGrid({ system, gpus }: { system: SystemSample; gpus: Gpu[] }) {
  const gpuTiles = gpus.map(createGpuTile);
  const columnCount = Math.max(MIN_GPU_COLUMN_COUNT, Math.ceil(gpus.length / MAX_GPU_ROW_COUNT));
  const rows = [
    createSystemTiles(system, gpus),
    gpuTiles.slice(0, columnCount),
    gpuTiles.slice(columnCount),
  ].filter((tiles) => tiles.length > 0);
  return (
    <View style={styles.grid}>
      {rows.map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map((tile) => (
            <DashboardTile
              key={tile.label}
              {...tile}
              // As large as both the row's height and the tile's width allow.
              metricFontSize={Math.min(168 / rows.length, 272 / tiles.length)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A server's load, in type large enough for a distant viewer. */
export function ServerDashboard({ profileId, telemetry }: MonitorTabProps) {
  const { value: gpuReport, error: gpuError } = useReading(telemetry.gpus);
  const gpus = gpuError ? [] : (gpuReport?.gpus ?? []);
  return (
    <ReadingView profileId={profileId} poller={telemetry.system} loadingLabel="Reading the server">
      {(system) => <TileGrid system={system} gpus={gpus} />}
    </ReadingView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { flex: 1, flexDirection: 'row', gap: space.md },
});
