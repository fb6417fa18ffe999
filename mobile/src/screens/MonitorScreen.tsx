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
import { LoginNodeGpuTab } from '../components/slurm/LoginNodeGpuTab';
import { SlurmTab } from '../components/slurm/SlurmTab';
import { Column } from '../components/ui/Stack';
import { LoadingView, StateView } from '../components/ui/StateView';
import { useRuntime } from '../hooks/useRuntime';
import { useIsConnected } from '../hooks/useSession';
import { useSlurmSetup } from '../hooks/useSlurm';
import { useReading, useTelemetry } from '../hooks/useTelemetry';
import { orderMonitorTabs, type MonitorTabName } from '../services/telemetry/monitorTabs';
import { getErrorCode } from '../types/errors';
import type { ServerToolProps } from '../types/navigation';

const TABS = {
  Slurm: SlurmTab,
  System: SystemTab,
  GPU: GpuTab,
  LLM: LlmTab,
  Containers: ContainersTab,
  Kubernetes: KubernetesTab,
  Databases: DatabasesTab,
  Processes: ProcessesTab,
};

export function MonitorScreen({ profileId, isVisible }: ServerToolProps) {
  const telemetry = useTelemetry(profileId);
  const isConnected = useIsConnected(profileId);
  const { value: host, error } = useReading(telemetry?.engine.host);
  const llmServers = useReading(telemetry?.llmServers).value;
  const listing = useReading(telemetry?.containers).value;
  const hasSlurm = useSlurmSetup(profileId) !== null;
  const { monitorSettings, notices } = useRuntime();
  const [selectedTab, setSelectedTab] = useState(() => monitorSettings.getLastTab(profileId));

  function selectTab(name: MonitorTabName) {
    setSelectedTab(name);
    monitorSettings.saveLastTab(profileId, name).catch(notices.showError);
  }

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

  const llmServerCount = llmServers?.length ?? 0;
  const tabNames = orderMonitorTabs({ tools: host.tools, hasSlurm, llmServerCount, listing });
  const tabName = tabNames.find((name) => name === selectedTab) ?? tabNames[0] ?? 'System';
  const Tab = TABS[tabName];
  return (
    <Column isFlexible>
      <PillTabs<MonitorTabName>
        label="Monitor sections"
        options={tabNames}
        value={tabName}
        onChange={selectTab}
      />
      {isVisible &&
        (hasSlurm && tabName === 'GPU' ? (
          <LoginNodeGpuTab
            profileId={profileId}
            telemetry={telemetry}
            onOpenSlurm={() => selectTab('Slurm')}
          />
        ) : (
          <Tab profileId={profileId} telemetry={telemetry} />
        ))}
    </Column>
  );
}
