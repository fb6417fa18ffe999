import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, type Probe } from '../engine/probe';
import { EXTEND_PATH_COMMAND } from '../engine/ProbeShell';
import { ENGINE_ERROR_PATTERNS } from './containerListProbe';
import type { Container } from './parseContainers';

export type ContainerAction = 'start' | 'stop' | 'restart' | 'kill';

// An engine waits 10 s after SIGTERM before it kills, and a restart then has to start again.
const ACTION_TIMEOUT_MS = 30_000;

export function getContainerActions({ state }: Container): ContainerAction[] {
  return ['running', 'paused', 'restarting', 'stopping'].includes(state)
    ? ['restart', 'stop', 'kill']
    : ['start'];
}

export function createContainerActionProbe(
  { engine, id }: Container,
  action: ContainerAction,
): Probe<void> {
  return {
    name: 'containerAction',
    timeoutMs: ACTION_TIMEOUT_MS,
    commands: [`exec ${engine} ${action} ${quoteShellArgument(id)}`],
    parse: (result) => void requireOutput(result, ENGINE_ERROR_PATTERNS),
  };
}

/** The script of a terminal pane that opens bash, or else sh, in the container. */
export function buildContainerShellScript({ engine, id }: Container): string {
  const shellScript = quoteShellArgument('command -v bash >/dev/null && exec bash; exec sh');
  return `${EXTEND_PATH_COMMAND}\nexec ${engine} exec -it ${quoteShellArgument(id)} sh -c ${shellScript}`;
}

/** Compose projects by name, then the other containers; running ones first in each group. */
export function groupContainers(containers: Container[]): [string | null, Container[]][] {
  const sortedContainers = [...containers].sort(
    (first, second) =>
      Number(second.state === 'running') - Number(first.state === 'running') ||
      (first.name < second.name ? -1 : 1),
  );
  const projects = [...new Set(containers.map(({ composeProject }) => composeProject))];
  return projects
    .sort((first, second) => (second === null || (first !== null && first < second) ? -1 : 1))
    .map((project) => [
      project,
      sortedContainers.filter(({ composeProject }) => composeProject === project),
    ]);
}
