import type { Container } from '../telemetry/containers/parseContainers';
import { getConnectAddress, type ListeningSocket } from '../telemetry/network/listenerProbe';
import { findServiceKind, SERVICE_DEFINITIONS, type ServiceKind } from './serviceKinds';

// The default start of net.ipv4.ip_local_port_range.
export const FIRST_EPHEMERAL_PORT = 32_768;

const HTTP_PORT = 80;
const DISTRIBUTED_JOB_PATTERN =
  /torchrun|torch\.distributed|deepspeed|accelerate launch|--(master[_-]port|rdzv|local[_-]rank)/;

export interface ServerPort {
  port: number;
  /** The address at which the server reaches the port. */
  host: string;
  /** Null for an unidentified port. */
  kind: ServiceKind | null;
  container: string | null;
  /** The command line without its interpreter and directory, or the container's image. */
  program: string | null;
  pid: number | null;
  /** The service whose default port this is, where a request may be sent to check. */
  probeKind: ServiceKind | null;
}

function stripInterpreter(command: string): string {
  return command
    .replace(/^(\S*\/)?(python[\d.]*|node)( -[muBEIOsS]+)* (?!-)/, '')
    .replace(/^\S*\//, '');
}

/** Only the program counts: a training job can name TensorBoard in its arguments. */
function identifyCommand(command: string): ServiceKind | null {
  const program = stripInterpreter(command);
  return findServiceKind(
    ({ programPattern, argumentPattern }) =>
      programPattern.test(program) || argumentPattern?.test(command),
  );
}

function findPortOption(command: string): number | undefined {
  const port = /(?:^| )--(?:\w+\.)?port[ =](\d+)/.exec(command)?.[1];
  return port === undefined ? undefined : Number(port);
}

function findProbeKind(kind: ServiceKind | null, command: string, ports: number[]) {
  if ((kind !== null && kind !== 'http') || DISTRIBUTED_JOB_PATTERN.test(command)) return null;
  return findServiceKind(({ defaultPorts }) => ports.some((port) => defaultPorts.includes(port)));
}

/** A service's process can hold other listeners too, such as gRPC or NCCL ports. */
function isServicePort({ port, commandLine }: ListeningSocket, processPorts: number[]) {
  const optionPort = findPortOption(commandLine ?? '');
  if (optionPort !== undefined && processPorts.includes(optionPort)) return port === optionPort;
  if (processPorts.every((processPort) => processPort === port)) return true;
  return port < FIRST_EPHEMERAL_PORT && port === Math.min(...processPorts);
}

function identifySocket(socket: ListeningSocket, processPorts: number[]): ServerPort {
  const { address, port, pid, commandLine } = socket;
  const commandKind = identifyCommand(commandLine ?? '');
  const kind = commandKind && isServicePort(socket, processPorts) ? commandKind : null;
  return {
    port,
    host: getConnectAddress(address),
    kind,
    container: null,
    program: commandLine && stripInterpreter(commandLine),
    pid,
    probeKind: findProbeKind(kind, commandLine ?? '', [port]),
  };
}

function identifyContainerPorts({ name, image, command, ports }: Container): ServerPort[] {
  const containerKind =
    identifyCommand(command) ?? findServiceKind(({ imagePattern }) => imagePattern.test(image));
  const optionPort = findPortOption(command);
  const defaultPorts = containerKind && SERVICE_DEFINITIONS[containerKind].defaultPorts;
  const servicePorts = optionPort ? [optionPort] : [...(defaultPorts ?? []), HTTP_PORT];
  return ports
    .filter(({ protocol }) => protocol === 'tcp')
    .map(({ hostAddress, hostPort, containerPort }) => {
      const kind = servicePorts.includes(containerPort) ? containerKind : null;
      return {
        port: hostPort,
        host: getConnectAddress(hostAddress),
        kind,
        container: name,
        program: image,
        pid: null,
        probeKind: findProbeKind(kind, command, [containerPort, hostPort]),
      };
    });
}

/** One entry per port, in ascending order, from command lines and images alone. */
export function identifyPorts(sockets: ListeningSocket[], containers: Container[]): ServerPort[] {
  const portsByPid = new Map(sockets.map(({ pid }) => [pid, [] as number[]]));
  for (const { pid, port } of sockets) portsByPid.get(pid)?.push(port);
  const identifyEntry = (socket: ListeningSocket) =>
    identifySocket(socket, portsByPid.get(socket.pid) ?? []);
  const candidates = [
    ...containers.filter(({ state }) => state === 'running').flatMap(identifyContainerPorts),
    // Two users can hold one port on different addresses. A socket with a known owner wins.
    ...sockets.filter(({ pid }) => pid !== null).map(identifyEntry),
    ...sockets.filter(({ pid }) => pid === null).map(identifyEntry),
  ];
  const entriesByPort = new Map<number, ServerPort>();
  for (const entry of candidates) {
    if (!entriesByPort.has(entry.port)) entriesByPort.set(entry.port, entry);
  }
  return [...entriesByPort.values()].sort((first, second) => first.port - second.port);
}
