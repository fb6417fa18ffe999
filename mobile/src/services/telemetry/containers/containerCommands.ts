import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, type Probe } from '../engine/probe';
import { EXTEND_PATH_COMMAND } from '../engine/toolPath';
import { ENGINE_ERROR_PATTERNS } from './containerListProbe';
import type { Container } from './parseContainers';

export type ContainerAction = 'start' | 'stop' | 'restart' | 'kill' | 'unpause';

// A container sets its own stop timeout. An engine that is killed meanwhile leaves it half stopped.
const ACTION_TIMEOUT_MS = 86_400_000;
// Long enough for a command that fails at once to have exited.
const SETTLE_SECONDS = 2;

export function getContainerActions({ state }: Container): ContainerAction[] {
  if (state === 'paused') return ['unpause', 'stop', 'kill'];
  return ['running', 'restarting', 'stopping'].includes(state)
    ? ['restart', 'stop', 'kill']
    : ['start'];
}

function buildSettleCommand(action: ContainerAction): string {
  return action === 'start' || action === 'restart' ? `sleep ${SETTLE_SECONDS}` : ':';
}

export function createContainerActionProbe(
  { engine, id }: Container,
  action: ContainerAction,
): Probe<void> {
  // The shell holds the engine's output, so that a closed channel cannot end it with SIGPIPE.
  const script = `trap '' HUP; output=$(${engine} ${action} ${quoteShellArgument(id)} 2>&1) || { exit_code=$?; printf '%s\\n' "$output"; exit $exit_code; }; ${buildSettleCommand(action)}`;
  return {
    name: 'containerAction',
    timeoutMs: ACTION_TIMEOUT_MS,
    // As an argument, the script is in the process list, where `createActionWaitProbe` finds it.
    commands: [`exec sh -c ${quoteShellArgument(script)}`],
    parse: (result) => void requireOutput(result, ENGINE_ERROR_PATTERNS),
  };
}

/** Ends when an action that was started on an earlier connection has ended. */
export function createActionWaitProbe({ id }: Container, action: ContainerAction): Probe<void> {
  // It matches the script of the action, and not the script that holds this pattern.
  const pattern = quoteShellArgument(`[ ]${action} .${id}. 2>`);
  return {
    name: 'containerActionWait',
    timeoutMs: ACTION_TIMEOUT_MS,
    commands: [`while grep -qsa ${pattern} /proc/[0-9]*/cmdline; do echo; sleep 1; done`],
    parse: () => {},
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
