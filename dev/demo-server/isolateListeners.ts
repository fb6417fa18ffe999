import { execFileSync } from 'node:child_process';

import type { DemoHost } from './demoHost';
import { installTool } from './workloads/toolFiles';

/**
 * A script to install as `sed`. It limits the app's view of /proc/net/tcp to the sockets of
 * processes whose HOME is `homeDirectory`.
 */
export function formatListenerFilter(homeDirectory: string): string {
  const sedPath = execFileSync('/bin/sh', ['-c', 'command -v sed'], { encoding: 'utf8' }).trim();
  return String.raw`case $* in *' /proc/net/tcp' | *' /proc/net/tcp6') ;; *) exec '${sedPath}' "$@";; esac
sockets=$('${sedPath}' "$@")
directories=$(grep -lszxF 'HOME=${homeDirectory}' /proc/[0-9]*/environ | '${sedPath}' 's/environ$/fd/')
inodes=$(ls -l $directories 2>/dev/null | '${sedPath}' -n 's/.*socket:\[\(.*\)\]$/\1/p' | tr '\n' ' ')
echo "$sockets" | awk -v inodes=" $inodes" 'NF && index(inodes, " " $10 " ")'`;
}

/** Keeps discovery from listing or probing another listener of this machine. */
export function isolateListeners(host: DemoHost): void {
  installTool(host, 'sed', formatListenerFilter(host.homeDirectory));
}
