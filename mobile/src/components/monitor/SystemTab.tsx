import { getPercent } from '../../services/telemetry/parseValues';
import { CardGrid } from './CardGrid';
import type { ChartSeries } from './ChartPlot';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';
import { CpuCard, DisksCard, MemoryCard, NetworkCard, SensorsCard, UsersCard } from './systemCards';
import { UsageChart } from './UsageChart';

const CHART_SERIES: ChartSeries[] = [
  { label: 'CPU', tone: 'primary', selectValue: ({ cpuPct }) => cpuPct },
  {
    label: 'Memory',
    tone: 'vram',
    selectValue: ({ memUsed, memTotal }) => getPercent(memUsed, memTotal),
  },
];

export function SystemTab({ profileId, telemetry }: MonitorTabProps) {
  return (
    <ReadingView profileId={profileId} poller={telemetry.system} loadingLabel="Reading the system">
      {(sample) => (
        <CardGrid
          header={
            <UsageChart
              label="CPU and memory chart"
              history={telemetry.history}
              series={CHART_SERIES}
            />
          }
        >
          <CpuCard telemetry={telemetry} sample={sample} />
          <MemoryCard sample={sample} />
          <DisksCard profileId={profileId} telemetry={telemetry} />
          <NetworkCard telemetry={telemetry} />
          <SensorsCard sample={sample} />
          <UsersCard telemetry={telemetry} />
        </CardGrid>
      )}
    </ReadingView>
  );
}
