import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatGpuRow } from '../fakes/FakeProbeServer';
import { findProgram } from './findProgram';
import { startOpenSsh, type SshDaemon, type SshDaemonOptions } from './startSshDaemon';

/** The first lines of a Python program that is to appear on the simulated GPU. */
export const USE_GPU_SOURCE = `import os, sys, time
device = open('dev/nvidia0', 'w')
open(f'gpu-pids/{os.getpid()}', 'w').close()
`;

/** Adds an `sh` script to the PATH of the server that was started in `directory`. */
export function installServerTool(directory: string, name: string, script: string): void {
  writeFileSync(path.join(directory, 'bin', name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

/** OpenSSH with one simulated GPU, whose processes are those that ran `USE_GPU_SOURCE` in `directory`. */
export function startGpuServer(
  directory: string,
  tools: Record<string, string> = {},
  options: SshDaemonOptions = {},
): Promise<SshDaemon> {
  const scripts = {
    'nvidia-smi': `case $1 in --query-gpu*) printf '${formatGpuRow()}'; exit;; esac
for pid in $(ls ${directory}/gpu-pids); do [ -e /proc/$pid/fd/1 ] && echo "GPU-0, $pid, 2048, python"; done; true`,
    docker: 'exit 127',
    podman: 'exit 127',
    nerdctl: 'exit 127',
    ...tools,
  };
  for (const name of ['bin', 'dev', 'gpu-pids']) mkdirSync(path.join(directory, name));
  for (const [name, script] of Object.entries(scripts)) installServerTool(directory, name, script);
  const systemPath =
    options.environment?.PATH ?? `${path.dirname(findProgram('tmux'))}:/usr/bin:/bin`;
  const searchPath = `${directory}/bin:${systemPath}`;
  return startOpenSsh({ ...options, environment: { ...options.environment, PATH: searchPath } });
}
