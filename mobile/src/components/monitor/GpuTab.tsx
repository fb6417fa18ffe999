import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatQuantity, joinLabels } from '../../services/telemetry/formatReadings';
import {
  isGpuFree,
  summarizeGpuModels,
  type Gpu,
  type GpuReport,
} from '../../services/telemetry/gpu/gpu';
import { createGpuSelector, getVramPercent } from '../../services/telemetry/history/chartSeries';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { SectionTitle } from '../ui/ListSection';
import { Column, Row } from '../ui/Stack';
import type { ChartSeries } from './ChartPlot';
import { GpuCard } from './GpuCard';
import { GpuGrid } from './GpuGrid';
import { GpuJobList } from './GpuJobList';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';
import { UsageChart } from './UsageChart';

function createChartSeries(gpuIndex: number | null): ChartSeries[] {
  return [
    {
      label: gpuIndex === null ? 'Utilisation' : `GPU ${gpuIndex}`,
      tone: 'primary',
      selectValue: createGpuSelector(({ util }) => util, gpuIndex),
    },
    { label: 'VRAM', tone: 'vram', selectValue: createGpuSelector(getVramPercent, gpuIndex) },
  ];
}

const MEAN_SERIES = createChartSeries(null);

interface GpuSheetProps extends MonitorTabProps {
  gpu: Gpu;
  onDismiss(): void;
}

function GpuSheet({ profileId, telemetry, gpu, onDismiss }: GpuSheetProps) {
  const series = useMemo(() => createChartSeries(gpu.index), [gpu.index]);
  return (
    <BottomSheet
      title={gpu.name}
      subtitle={gpu.uuid ?? undefined}
      dismissLabel="Close"
      onDismiss={onDismiss}
    >
      <GpuCard profileId={profileId} gpu={gpu} />
      <UsageChart label={`GPU ${gpu.index} chart`} history={telemetry.history} series={series} />
    </BottomSheet>
  );
}

function formatTotalPower(gpus: Gpu[]): string {
  const watts = gpus.reduce((sum, { powerWatts }) => sum + (powerWatts ?? 0), 0);
  if (watts === 0) return '';
  return watts < 1000 ? formatQuantity(watts, ' W') : formatQuantity(watts / 1000, ' kW', true);
}

function GpuOverview({ profileId, telemetry, report }: MonitorTabProps & { report: GpuReport }) {
  const { gpus, tool, driverVersion } = report;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedGpu = gpus.find(({ index }) => index === selectedIndex);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="sm">
        <Row style={styles.heading}>
          <SectionTitle>
            {joinLabels(summarizeGpuModels(gpus), `${gpus.filter(isGpuFree).length} free`)}
          </SectionTitle>
          <AppText variant="caption" isBold>
            {formatTotalPower(gpus)}
          </AppText>
        </Row>
        <GpuGrid profileId={profileId} gpus={gpus} onSelect={setSelectedIndex} />
      </Column>
      {gpus.map(
        (gpu) => gpu.fault !== null && <GpuCard key={gpu.index} profileId={profileId} gpu={gpu} />,
      )}
      <GpuJobList profileId={profileId} report={report} />
      <UsageChart label="GPU chart" history={telemetry.history} series={MEAN_SERIES} />
      <AppText variant="micro" tone="muted">
        {joinLabels(driverVersion && `driver ${driverVersion}`, tool)}
      </AppText>
      {selectedGpu && (
        <GpuSheet
          {...{ profileId, telemetry }}
          gpu={selectedGpu}
          onDismiss={() => setSelectedIndex(null)}
        />
      )}
    </ScrollView>
  );
}

export function GpuTab(props: MonitorTabProps) {
  return (
    <ReadingView
      profileId={props.profileId}
      poller={props.telemetry.gpus}
      loadingLabel="Reading the GPUs"
      missingTool={{
        icon: 'cpu',
        message: 'GPU readings need nvidia-smi, amd-smi, rocm-smi or xpu-smi.',
      }}
    >
      {(report) => <GpuOverview {...props} report={report} />}
    </ReadingView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  heading: { justifyContent: 'space-between' },
});
