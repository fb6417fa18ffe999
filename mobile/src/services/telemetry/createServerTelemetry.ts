import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../types/errors';
import type { ServerSession } from '../sessions/ServerSession';
import { readContainers } from './containers/containerListProbe';
import { readContainerStats, type ContainerStats } from './containers/containerStatsProbe';
import { PortPublishers } from './containers/PortPublishers';
import type { DatabaseStatus } from './databases/databaseStatus';
import { createMysqlProbe } from './databases/mysqlProbe';
import { createPostgresProbe } from './databases/postgresProbe';
import { SAMPLE_INTERVAL_MS } from './engine/Poller';
import type { GpuReport } from './gpu/gpu';
import { nvidiaSmiProbe } from './gpu/nvidiaSmiProbe';
import { readGpuProcessDetails, type GpuProcessDetails } from './gpu/readGpuProcessDetails';
import { readGpus } from './gpu/readGpus';
import { MetricHistory } from './history/MetricHistory';
import { recordHistory } from './history/recordHistory';
import { readGpuJobs, type GpuJobs } from '../jobs/readGpuJobs';
import { readCluster } from './kubernetes/readCluster';
import { LlmServerReader } from './llm/LlmServerReader';
import type { LlmServer } from './llm/readLlmServer';
import type { DatabaseKind, MonitorSettings } from './monitorSettings';
import { readListeners } from './network/listenerProbe';
import { readProcessTable } from './processes/readProcessTable';
import { createActivityProbe, type SystemActivity } from './system/activityProbe';
import { readDisks } from './system/diskProbe';
import { createSystemProbe, type SystemSample } from './system/systemProbe';
import { TelemetryEngine, type ForegroundSource } from './TelemetryEngine';

export const DISCOVERY_INTERVAL_MS = 10_000;

const DATABASE_INTERVAL_MS = 5000;
const LOCAL_DISK_INTERVAL_MS = 10_000;
const NETWORK_DISK_INTERVAL_MS = 20_000;

export interface TelemetryDependencies {
  device: ForegroundSource;
  getSettings(): MonitorSettings;
  readApiKey(port: number): Promise<string | null>;
}

export type ServerTelemetry = ReturnType<typeof createServerTelemetry>;

/** Every reading of one session. System, disks and GPUs are always polled; retain the others. */
export function createServerTelemetry(
  session: ServerSession,
  { device, getSettings, readApiKey }: TelemetryDependencies,
) {
  const engine = new TelemetryEngine(session, device);
  const system = engine.createPoller<SystemSample>({
    intervalMs: SAMPLE_INTERVAL_MS,
    read: ({ runner, host }, previous) => runner.runProbe(createSystemProbe(host, previous)),
  });
  const disks = engine.createPoller({
    intervalMs: LOCAL_DISK_INTERVAL_MS,
    read: (context) => readDisks(context, 'local'),
  });
  const gpus = engine.createPoller<GpuReport>({
    intervalMs: SAMPLE_INTERVAL_MS,
    read: ({ runner, host }, previous) => readGpus(runner, host.tools, previous),
    readEarly: (runner) => runner.runProbe({ ...nvidiaSmiProbe, isEarly: true }),
  });
  const listeners = engine.createPoller({ intervalMs: DISCOVERY_INTERVAL_MS, read: readListeners });
  const containers = engine.createPoller({
    intervalMs: DISCOVERY_INTERVAL_MS,
    read: readContainers,
  });
  const gpuProcesses = engine.createPoller<GpuProcessDetails>({
    intervalMs: SAMPLE_INTERVAL_MS,
    read: async (context, previous) =>
      readGpuProcessDetails(
        context,
        gpus.store.getState().value ?? (await gpus.readRecentValue()),
        previous,
      ),
  });
  const gpuJobs = engine.createPoller<GpuJobs>({
    intervalMs: SAMPLE_INTERVAL_MS,
    read: (context, previous) => readGpuJobs(context, { gpus, gpuProcesses, containers }, previous),
  });
  const portPublishers = new PortPublishers(containers);
  const llmReader = new LlmServerReader({
    listeners,
    portPublishers,
    readApiKey,
    getAddedPorts: () => getSettings().llmPorts,
  });
  const createDatabasePoller = (kind: DatabaseKind, createProbe: typeof createPostgresProbe) =>
    engine.createPoller<DatabaseStatus>({
      intervalMs: DATABASE_INTERVAL_MS,
      read: ({ runner }, previous) => runner.runProbe(createProbe(getSettings()[kind], previous)),
      // Repeated failed logins fill the database's log and can lock the account.
      isPermanentError: (error) =>
        ['databaseDenied', 'databaseNotFound'].includes(getErrorCode(error)),
    });

  const history = new MetricHistory();
  recordHistory(history, engine, { system, disks, gpus });
  for (const poller of [system, disks, gpus]) poller.retain();

  return {
    engine,
    history,
    system,
    disks,
    gpus,
    listeners,
    containers,
    portPublishers,
    networkDisks: engine.createPoller({
      intervalMs: NETWORK_DISK_INTERVAL_MS,
      read: (context) => readDisks(context, 'network'),
    }),
    activity: engine.createPoller<SystemActivity>({
      intervalMs: SAMPLE_INTERVAL_MS,
      read: ({ runner }, previous) => runner.runProbe(createActivityProbe(previous)),
    }),
    gpuProcesses,
    gpuJobs,
    processes: engine.createPoller({ intervalMs: SAMPLE_INTERVAL_MS, read: readProcessTable }),
    containerStats: engine.createPoller<ContainerStats>({
      intervalMs: SAMPLE_INTERVAL_MS,
      read: async (context, previous) =>
        readContainerStats(context, (await containers.readRecentValue()).containers, previous),
    }),
    llmServers: engine.createPoller<LlmServer[]>({
      intervalMs: SAMPLE_INTERVAL_MS,
      read: (context, previous) => llmReader.readServers(context, previous),
    }),
    cluster: engine.createPoller({ intervalMs: DISCOVERY_INTERVAL_MS, read: readCluster }),
    databases: {
      postgres: createDatabasePoller('postgres', createPostgresProbe),
      mysql: createDatabasePoller('mysql', createMysqlProbe),
    },
    /** The action that is under way, such as "Stopping", by container id. */
    pendingActions: createStore<Partial<Record<string, string>>>(() => ({})),
    clearLlmServerState: (port: number) => llmReader.clearServerState(port),
    dispose: () => engine.dispose(),
  };
}
