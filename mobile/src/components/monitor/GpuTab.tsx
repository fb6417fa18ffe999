import { useMemo, useState } from 'react';

import { usePolledReading } from '../../hooks/useTelemetry';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { summarizeGpuModels, type GpuReport } from '../../services/telemetry/gpu/gpu';
import { createGpuSelector, getVramPercent } from '../../services/telemetry/history/chartSeries';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardGrid } from './CardGrid';
import type { ChartSeries } from './ChartPlot';
import { TitleRow } from './metricViews';
import { GpuCard } from './GpuCard';
import { GpuProcessList } from './GpuProcessList';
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

function GpuCards({ profileId, telemetry, report }: MonitorTabProps & { report: GpuReport }) {
  const { gpus, tool, driverVersion, unassignedProcesses } = report;
  usePolledReading(telemetry.gpuJobs);
  usePolledReading(telemetry.jobProgress);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const series = useMemo(() => createChartSeries(selectedIndex), [selectedIndex]);
  return (
    <CardGrid
      header={<UsageChart label="GPU chart" history={telemetry.history} series={series} />}
      footer={
        <AppText variant="micro" tone="muted">
          {joinLabels(summarizeGpuModels(gpus), driverVersion && `driver ${driverVersion}`, tool)}
        </AppText>
      }
    >
      {gpus.map((gpu) => (
        <GpuCard
          key={gpu.index}
          profileId={profileId}
          gpu={gpu}
          isSelected={gpu.index === selectedIndex}
          onPress={() => setSelectedIndex(gpu.index === selectedIndex ? null : gpu.index)}
        >
          <GpuProcessList
            telemetry={telemetry}
            processes={gpu.processes ?? []}
            profileId={profileId}
            gpuIndex={gpu.index}
          />
        </GpuCard>
      ))}
      {unassignedProcesses.length > 0 && (
        <Card>
          <TitleRow title="Processes" note="on any GPU" />
          <GpuProcessList
            telemetry={telemetry}
            processes={unassignedProcesses}
            profileId={profileId}
          />
        </Card>
      )}
    </CardGrid>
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
      {(report) => <GpuCards {...props} report={report} />}
    </ReadingView>
  );
}
