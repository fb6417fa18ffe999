import { execFileSync } from 'node:child_process';

import type { DemoHost } from './demoHost';
import { installTool } from './workloads/toolFiles';

/**
 * Limits the app's view of /proc/net/tcp to the sockets of processes whose HOME is the demo's,
 * so that discovery never lists or probes another listener of this machine.
 */
export function isolateListeners(host: DemoHost): void {
  const grepPath = execFileSync('/bin/sh', ['-c', 'command -v grep'], { encoding: 'utf8' }).trim();
  installTool(
    host,
    'grep',
    String.raw`case $* in *' /proc/net/tcp /proc/net/tcp6') ;; *) exec '${grepPath}' "$@";; esac
sockets=$('${grepPath}' "$@")
directories=$('${grepPath}' -lszxF 'HOME=${host.homeDirectory}' /proc/[0-9]*/environ | sed 's/environ$/fd/')
inodes=$(ls -l $directories 2>/dev/null | sed -n 's/.*socket:\[\(.*\)\]$/\1/p' | tr '\n' ' ')
echo "$sockets" | awk -v inodes=" $inodes" 'NF && index(inodes, " " $10 " ")'`,
  );
}
