import type { Container } from '../containers/parseContainers';
import { getConnectAddress, type ListeningSocket } from '../network/listenerProbe';
import type { ProcessDetails } from '../processes/processDetailsProbe';
import { LLM_KINDS, type LlmEndpoint, type LlmKind } from './llmKinds';

const TRITON_METRICS_PORT = 8002;
const KINDS = Object.keys(LLM_KINDS) as LlmKind[];

type ServerProcess = Pick<ProcessDetails, 'pid' | 'parentPid' | 'uid' | 'command'>;

/** Only the program counts: a training job can name an LLM server in its arguments. */
function identifyCommand(command: string): LlmKind | undefined {
  const program = command.replace(/^\S*python[\d.]*( -[a-zA-Z]+)* /, '').replace(/^\S*\//, '');
  return KINDS.find((kind) => LLM_KINDS[kind].commandPattern.test(program));
}

/** Ollama and llama.cpp's router start a llama.cpp server for as long as a model is loaded. */
function isModelRunner({ command, parentPid }: ServerProcess, processes: ServerProcess[]): boolean {
  const parent = processes.find(({ pid }) => pid === parentPid);
  return identifyCommand(command) === 'llamacpp' && !!parent && !!identifyCommand(parent.command);
}

function findPortOption(command: string, option: string): number | undefined {
  const port = new RegExp(`(?:^| )${option}[ =](\\d+)`).exec(command)?.[1];
  return port === undefined ? undefined : Number(port);
}

function getMetricsPort(kind: LlmKind, command: string, httpPort: number): number {
  if (kind !== 'triton') return httpPort;
  return findPortOption(command, '--metrics-port') ?? TRITON_METRICS_PORT;
}

function findContainerEndpoint({ name, image, command, state, ports }: Container): LlmEndpoint[] {
  const kind =
    identifyCommand(command) ?? KINDS.find((name) => LLM_KINDS[name].imagePattern.test(image));
  if (!kind || state !== 'running') return [];
  const { portOption, imagePort, defaultPorts } = LLM_KINDS[kind];
  const findMapping = (port: number) =>
    ports.find(({ containerPort, protocol }) => containerPort === port && protocol === 'tcp');
  const httpPort = findPortOption(command, portOption) ?? imagePort;
  const mapping = (httpPort ? [httpPort] : defaultPorts).map(findMapping).find(Boolean);
  if (!mapping) return [];
  return [
    {
      kind,
      host: getConnectAddress(mapping.hostAddress),
      port: mapping.hostPort,
      metricsPort:
        findMapping(getMetricsPort(kind, command, mapping.containerPort))?.hostPort ?? null,
      containerName: name,
    },
  ];
}

function findProcessEndpoint(
  { pid, uid, command }: ServerProcess,
  sockets: ListeningSocket[],
): LlmEndpoint[] {
  const kind = identifyCommand(command);
  if (!kind) return [];
  const { portOption, defaultPorts, hasSingleListener } = LLM_KINDS[kind];
  // The PID of another user's socket is unknown, so its owner has to stand in.
  const ownSockets = sockets.filter((socket) =>
    socket.pid === null ? socket.uid === uid : socket.pid === pid || socket.commandLine === command,
  );
  const httpPort = findPortOption(command, portOption);
  const findSocket = (port: number) => ownSockets.find((socket) => socket.port === port);
  const socket =
    (httpPort ? [httpPort] : defaultPorts).map(findSocket).find(Boolean) ??
    ownSockets.find((candidate) => hasSingleListener && candidate.pid === pid);
  if (!socket) return [];
  const metricsPort = getMetricsPort(kind, command, socket.port);
  return [
    {
      kind,
      host: getConnectAddress(socket.address),
      port: socket.port,
      metricsPort: ownSockets.some(({ port }) => port === metricsPort) ? metricsPort : null,
      containerName: null,
    },
  ];
}

/**
 * The HTTP port of each LLM server. A server's other listeners, such as its NCCL and rendezvous
 * ports, are never returned.
 */
export function findLlmEndpoints(
  processes: ServerProcess[],
  sockets: ListeningSocket[],
  containers: Container[],
): LlmEndpoint[] {
  const publishedPorts = new Set(
    containers
      .filter(({ state }) => state === 'running')
      .flatMap(({ ports }) => ports.map(({ hostPort }) => hostPort)),
  );
  const hostSockets = sockets.filter(({ port }) => !publishedPorts.has(port));
  const endpoints = [
    ...processes
      .filter((entry) => !isModelRunner(entry, processes))
      .flatMap((entry) => findProcessEndpoint(entry, hostSockets)),
    ...containers.flatMap(findContainerEndpoint),
  ];
  return [...new Map(endpoints.map((endpoint) => [endpoint.port, endpoint])).values()];
}
