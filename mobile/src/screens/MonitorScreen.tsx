import { useState } from 'react';

import { ContainersTab } from '../components/monitor/ContainersTab';
import { DatabasesTab } from '../components/monitor/DatabasesTab';
import { GpuTab } from '../components/monitor/GpuTab';
import { KubernetesTab } from '../components/monitor/KubernetesTab';
import { LlmTab } from '../components/monitor/LlmTab';
import { PillTabs } from '../components/monitor/PillTabs';
import { ProcessesTab } from '../components/monitor/ProcessesTab';
import { DisconnectedView, ReadingErrorView } from '../components/monitor/ReadingView';
import { SystemTab } from '../components/monitor/SystemTab';
import { Column } from '../components/ui/Stack';
import { LoadingView, StateView } from '../components/ui/StateView';
import { useIsConnected } from '../hooks/useSession';
import { useReading, useTelemetry } from '../hooks/useTelemetry';
import { getErrorCode } from '../types/errors';
import type { ServerToolProps } from '../types/navigation';

const TABS = {
  System: SystemTab,
  GPU: GpuTab,
  LLM: LlmTab,
  Containers: ContainersTab,
  Kubernetes: KubernetesTab,
  Databases: DatabasesTab,
  Processes: ProcessesTab,
};
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

export function MonitorScreen({ profileId, isVisible }: ServerToolProps) {
  const telemetry = useTelemetry(profileId);
  const isConnected = useIsConnected(profileId);
  const { value: host, error } = useReading(telemetry?.engine.host);
  const [selectedTab, setSelectedTab] = useState<TabName | null>(null);

  if (host ? host.kernelName !== 'Linux' : getErrorCode(error) === 'shellUnavailable') {
    return (
      <StateView
        icon="monitor"
        tone="muted"
        title="The monitor needs Linux"
        message={`This server ${host ? `runs ${host.kernelName}` : 'has no POSIX shell'}. The terminal, files and ports work as usual.`}
      />
    );
  }
  if (!telemetry || (!host && !isConnected)) return <DisconnectedView />;
  if (!host) {
    if (error === null) return <LoadingView label="Starting the monitor" />;
    return <ReadingErrorView error={error} onRetry={() => void telemetry.engine.host.refresh()} />;
  }

  const hasGpuTool = host.tools.some((tool) => tool.endsWith('-smi'));
  const tabName = selectedTab ?? (hasGpuTool ? 'GPU' : 'System');
  const Tab = TABS[tabName];
  return (
    <Column isFlexible>
      <PillTabs<TabName>
        label="Monitor sections"
        options={TAB_NAMES}
        value={tabName}
        onChange={setSelectedTab}
      />
      {isVisible && <Tab profileId={profileId} telemetry={telemetry} />}
    </Column>
  );
}
