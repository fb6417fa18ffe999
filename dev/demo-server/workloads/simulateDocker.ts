import { createHash } from 'node:crypto';

import type { DemoHost } from '../demoHost';
import { getVaryingValue, installTool, writeStateFile, type Simulation } from './toolFiles';

export interface SimulatedContainer {
  name: string;
  image: string;
  project?: string;
  isStopped?: boolean;
  /** Host port, then container port. */
  ports?: [number, number];
  cpuPercent: number;
  memory: string;
  logLines: string[];
}

// Each container has a row for either state. `<id>.state` selects one.
const DOCKER_SCRIPT = `cd "$state" || exit
for id; do :; done
case $1 in
ps) for path in *.state; do read -r current <"$path"; read -r row <"\${path%.state}.$current"; echo "$row"; done;;
stats) exec cat docker-stats.jsonl;;
exec) shift; [ "$1" = -it ] && shift; shift; cd; exec "$@";;
start|restart|stop|kill|logs)
  [ -e "$id.state" ] || { echo "Error response from daemon: No such container: $id" >&2; exit 1; }
  case $1 in
  logs) exec cat "$id.log";;
  start|restart) echo running >"$id.new";;
  *) echo exited >"$id.new";;
  esac
  mv "$id.new" "$id.state"; echo "$id";;
*) echo "docker $1 is not simulated" >&2; exit 1;;
esac`;

function getContainerId(name: string): string {
  return createHash('sha256').update(name).digest('hex');
}

export function simulateDocker(host: DemoHost, containers: SimulatedContainer[]): Simulation {
  for (const { name, image, project = '', ports, isStopped, logLines } of containers) {
    const id = getContainerId(name);
    const entry = {
      ID: id,
      Names: name,
      Image: image,
      Labels: { 'com.docker.compose.project': project },
    };
    const Ports = ports ? `127.0.0.1:${ports[0]}->${ports[1]}/tcp` : '';
    writeStateFile(host, `${id}.running`, [
      JSON.stringify({ ...entry, State: 'running', Status: 'Up 3 days', Ports }),
    ]);
    writeStateFile(host, `${id}.exited`, [
      JSON.stringify({ ...entry, State: 'exited', Status: 'Exited (0)', Ports: '' }),
    ]);
    writeStateFile(host, `${id}.state`, [isStopped ? 'exited' : 'running']);
    writeStateFile(host, `${id}.log`, logLines);
  }
  installTool(host, 'docker', DOCKER_SCRIPT);

  const formatStats = ({ name, cpuPercent, memory }: SimulatedContainer, index: number) =>
    JSON.stringify({
      ID: getContainerId(name).slice(0, 12),
      CPUPerc: `${getVaryingValue(cpuPercent, cpuPercent / 5, index).toFixed(2)}%`,
      MemUsage: `${memory} / 1007GiB`,
    });
  return {
    update: () => writeStateFile(host, 'docker-stats.jsonl', containers.map(formatStats)),
    stop: () => {},
  };
}
