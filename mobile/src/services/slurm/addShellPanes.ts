import type { Machine } from '../jobs/machineProbe';
import { createTmuxPanesProbe } from '../jobs/tmuxPanes';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { getJobState, type SlurmJob } from './slurmJob';

const SHELL_PATTERN = /(^|\/)(ba|c|da|fi|k|tc|z)?sh$/;

const getShortName = (hostName: string) => hostName.split('.', 1)[0];

/** The session of an `srun --pty` shell that was started on this login node, or else null. */
function getShellSessionId(job: SlurmJob, { hostName }: Machine): number | null {
  const { submitter, logPatterns, command } = job;
  if (!submitter || logPatterns !== null || getJobState(job) !== 'running') return null;
  const isLocal = getShortName(submitter.hostName) === getShortName(hostName);
  return isLocal && SHELL_PATTERN.test(command) ? submitter.sessionId : null;
}

/** Sets the `pane` of each interactive shell. A pane's first process leads its Unix session. */
export async function addShellPanes(
  runner: Pick<ProbeRunner, 'runProbe'>,
  machine: Machine,
  jobs: SlurmJob[],
): Promise<SlurmJob[]> {
  const sessionIds = jobs.flatMap((job) => getShellSessionId(job, machine) ?? []);
  // The output of a pane with two jobs is neither's.
  const uniqueIds = sessionIds.filter(
    (id) => sessionIds.indexOf(id) === sessionIds.lastIndexOf(id),
  );
  if (uniqueIds.length === 0) return jobs;
  // A tmux that hangs must not hide the queue.
  const panes = await runner.runProbe(createTmuxPanesProbe(uniqueIds)).catch(() => []);
  return jobs.map((job) => {
    const sessionId = getShellSessionId(job, machine);
    const pane = panes.find(({ pid }) => pid === sessionId && uniqueIds.includes(pid));
    return pane
      ? { ...job, pane: { kind: 'tmux', socketPath: pane.socketPath, paneId: pane.id } }
      : job;
  });
}
