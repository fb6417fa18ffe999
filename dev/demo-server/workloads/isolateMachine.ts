import type { DemoHost } from '../demoHost';
import { installTool } from './toolFiles';

const MONITORED_TOOLS = [
  ...['nvidia-smi', 'amd-smi', 'rocm-smi', 'xpu-smi'],
  ...['docker', 'podman', 'nerdctl', 'kubectl'],
  ...['psql', 'mariadb', 'mysql'],
  ...['sinfo', 'squeue', 'sacct', 'scancel', 'srun'],
];

/** Keeps the monitor away from the real GPUs, containers, databases and processes of this machine. */
export function isolateMachine(host: DemoHost): void {
  for (const name of MONITORED_TOOLS) {
    installTool(host, name, `echo '${name}: command not found' >&2; exit 127`);
  }
  // The monitor signals with `sh -c '... kill -s SIGNAL PID ...'`. There, `kill` becomes a function
  // that accepts only processes whose HOME is the demo's.
  const guard = `kill() { grep -qszxF "HOME=${host.homeDirectory}" "/proc/$3/environ" && command kill "$@"; }`;
  installTool(
    host,
    'sh',
    `case $1:$2 in -c:*'kill -s '*) exec /bin/sh -c '${guard}; '"$2";; esac\nexec /bin/sh "$@"`,
  );
}
