import { getErrorCode } from '../../../types/errors';
import { requireOutput, ToolError, type ErrorPatterns, type Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import {
  COMPOSE_PROJECT_LABEL,
  CONTAINER_ENGINES,
  parseContainers,
  type Container,
  type ContainerEngine,
} from './parseContainers';

export interface ContainerListing {
  containers: Container[];
  /** Installed engines that did not answer while another did. */
  failures: { engine: ContainerEngine; error: unknown }[];
}

export const ENGINE_ERROR_PATTERNS: ErrorPatterns = [
  [/permission denied/i, 'enginePermissionDenied'],
  [
    /Cannot connect to (the Docker daemon|Podman)|failed to connect to the docker API|containerd not running|cannot access containerd socket/i,
    'engineStopped',
  ],
];

// `{{json .}}` would make Docker calculate the size of every container.
const DOCKER_TEMPLATE = `{${['ID', 'Names', 'Image', 'Command', 'State', 'Status', 'Ports']
  .map((field) => `"${field}":{{json .${field}}}`)
  .join(
    ',',
  )},"Labels":{"${COMPOSE_PROJECT_LABEL}":{{json (.Label "${COMPOSE_PROJECT_LABEL}")}} } }`;

const LIST_FORMATS: Record<ContainerEngine, string> = {
  docker: `'${DOCKER_TEMPLATE}'`,
  podman: 'json',
  nerdctl: "'{{json .}}'",
};

export function createContainerListProbe(engine: ContainerEngine): Probe<Container[]> {
  return {
    name: `${engine}List`,
    changeUnit: 'line',
    commands: [`exec ${engine} ps -a --no-trunc --format ${LIST_FORMATS[engine]}`],
    parse(result) {
      // The podman-docker package installs `docker` as an alias of Podman.
      if (engine === 'docker' && /^Emulate Docker CLI|^Error.*psReporter/m.test(result.output)) {
        throw new ToolError('toolNotFound');
      }
      return parseContainers(engine, requireOutput(result, ENGINE_ERROR_PATTERNS));
    },
  };
}

/** Lists the containers of every installed engine. Rejects when none answers. */
export async function readContainers({ runner, host }: ProbeContext): Promise<ContainerListing> {
  const containersById = new Map<string, Container>();
  const failures: ContainerListing['failures'] = [];
  let hasListing = false;
  for (const engine of CONTAINER_ENGINES.filter((name) => host.tools.includes(name))) {
    try {
      const containers = await runner.runProbe(createContainerListProbe(engine));
      for (const container of containers) containersById.set(container.id, container);
      hasListing = true;
    } catch (error) {
      if (getErrorCode(error) !== 'toolNotFound') failures.push({ engine, error });
    }
  }
  if (!hasListing) throw failures[0]?.error ?? new ToolError('toolNotFound');
  return { containers: [...containersById.values()], failures };
}
