import type { SshConnection } from '../../types/ssh';
import { readContainers } from '../telemetry/containers/containerListProbe';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import type { GpuReport } from '../telemetry/gpu/gpu';
import { readGpuProcessDetails } from '../telemetry/gpu/readGpuProcessDetails';
import { hostProbe } from '../telemetry/system/hostProbe';
import type { JobRepository } from './jobRepository';
import { JobTracker } from './JobTracker';
import { machineProbe } from './machineProbe';
import { readGpuJobs } from './readGpuJobs';

/** Reads a server's jobs once, over a connection without a session. */
export async function scanJobs(
  { connection, runner }: { connection: SshConnection; runner: ProbeRunner },
  report: GpuReport | null,
  repository: JobRepository,
): Promise<void> {
  const machine = await runner.runProbe(machineProbe);
  const context = {
    connection,
    runner,
    host: await runner.runProbe(hostProbe),
    isBackground: false,
  };
  const reading =
    report &&
    (await readGpuJobs(
      context,
      {
        gpus: { readRecentValue: async () => report },
        gpuProcesses: { readRecentValue: () => readGpuProcessDetails(context, report, null) },
        containers: { readRecentValue: () => readContainers(context) },
      },
      null,
    ));
  await new JobTracker(repository).updateJobs(runner, machine, reading?.jobs ?? null, 0);
}
