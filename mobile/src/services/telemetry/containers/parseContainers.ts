import { z } from 'zod';

import { flatMapInBatches, parseJson, parseWithSchema, splitLines } from '../parseValues';

export const CONTAINER_ENGINES = ['docker', 'podman', 'nerdctl'] as const;
export const COMPOSE_PROJECT_LABEL = 'com.docker.compose.project';

// Media servers publish ranges of thousands of ports.
const MAX_RANGE_LENGTH = 100;

export type ContainerEngine = (typeof CONTAINER_ENGINES)[number];

export interface PortMapping {
  /** As bound. Connect to `getConnectAddress(hostAddress)`. */
  hostAddress: string;
  hostPort: number;
  containerPort: number;
  protocol: string;
}

export interface Container {
  engine: ContainerEngine;
  id: string;
  name: string;
  image: string;
  command: string;
  /** running, exited, paused, created, restarting... */
  state: string;
  /** The engine's text, such as "Up 3 hours (healthy)". */
  status: string;
  composeProject: string | null;
  /** Published ports only, with ranges expanded and one entry for IPv4 and IPv6 together. */
  ports: PortMapping[];
}

const podmanPortSchema = z.object({
  host_ip: z.string().default(''),
  host_port: z.number(),
  container_port: z.number(),
  range: z.number().default(1),
  protocol: z.string(),
});
// Podman 3.
const legacyPortSchema = z
  .object({
    hostIP: z.string(),
    hostPort: z.number(),
    containerPort: z.number(),
    protocol: z.string(),
  })
  .transform((port) => ({
    host_ip: port.hostIP,
    host_port: port.hostPort,
    container_port: port.containerPort,
    range: 1,
    protocol: port.protocol,
  }));
const wordsSchema = z.union([z.string(), z.array(z.string())]).nullish();

const entrySchema = z.object({
  ID: z.string().optional(),
  Id: z.string().optional(),
  Names: wordsSchema,
  Image: z.string(),
  Command: wordsSchema,
  State: z.string().optional(),
  Status: z.string().default(''),
  Ports: z.union([z.string(), z.array(z.union([podmanPortSchema, legacyPortSchema]))]).nullish(),
  Labels: z.union([z.string(), z.record(z.string(), z.string())]).nullish(),
});
type Entry = z.infer<typeof entrySchema>;

/** Reads "127.0.0.1:22312-22314->6006-6008/tcp, 80/tcp". */
function parsePortText(text: string): z.infer<typeof podmanPortSchema>[] {
  return text.split(', ').flatMap((part) => {
    const match = /^\[?(.*?)\]?:(\d+)(?:-(\d+))?->(\d+)(?:-\d+)?\/(\w+)$/.exec(part);
    if (!match) return [];
    const [, address = '', first, last = first, containerPort, protocol = ''] = match;
    return {
      host_ip: address,
      host_port: Number(first),
      container_port: Number(containerPort),
      range: Number(last) - Number(first) + 1,
      protocol,
    };
  });
}

function parsePorts(ports: Entry['Ports']): PortMapping[] {
  const mappings = new Map<string, PortMapping>();
  for (const range of typeof ports === 'string' ? parsePortText(ports) : (ports ?? [])) {
    for (let offset = 0; offset < Math.min(range.range, MAX_RANGE_LENGTH); offset += 1) {
      const hostPort = range.host_port + offset;
      const key = `${hostPort}/${range.protocol}`;
      if (mappings.has(key)) continue;
      mappings.set(key, {
        hostAddress: range.host_ip || '0.0.0.0',
        hostPort,
        containerPort: range.container_port + offset,
        protocol: range.protocol,
      });
    }
  }
  return [...mappings.values()];
}

function findComposeProject(labels: Entry['Labels']): string | null {
  const prefix = `${COMPOSE_PROJECT_LABEL}=`;
  const project =
    typeof labels === 'string'
      ? labels
          .split(',')
          .find((label) => label.startsWith(prefix))
          ?.slice(prefix.length)
      : labels?.[COMPOSE_PROJECT_LABEL];
  return project || null;
}

/** nerdctl reports only the status text. */
function deriveState(status: string): string {
  if (/paused/i.test(status)) return 'paused';
  const firstWord = status.split(' ', 1)[0]?.toLowerCase() || 'unknown';
  return firstWord === 'up' ? 'running' : firstWord;
}

/** Podman prints one JSON array; Docker and nerdctl print one object per line. */
export function parseJsonEntries(output: string): unknown[] {
  if (/^\[\s*[{\]]/m.test(output)) return parseJson(output, z.array(z.unknown()));
  // Docker's `stats` can start with a sequence that clears the screen.
  return splitLines(output.replace(/\x1b\[[0-9;]*[A-Za-z]/g, ''))
    .filter((line) => line.startsWith('{'))
    .map((line) => parseJson(line, z.unknown()));
}

export function parseContainers(engine: ContainerEngine, output: string): Promise<Container[]> {
  return flatMapInBatches(parseJsonEntries(output), (item): Container => {
    const entry = parseWithSchema(item, entrySchema);
    const id = entry.ID ?? entry.Id ?? '';
    return {
      engine,
      id,
      name: [entry.Names].flat()[0]?.split(',')[0] || id.slice(0, 12),
      image: entry.Image,
      command: [entry.Command ?? []].flat().join(' ').replace(/^"|"$/g, ''),
      state: entry.State?.toLowerCase() ?? deriveState(entry.Status),
      status: entry.Status,
      composeProject: findComposeProject(entry.Labels),
      ports: parsePorts(entry.Ports),
    };
  });
}
