import { execFileSync } from 'node:child_process';
import os from 'node:os';

import type { ConfigHost } from '../../mobile/src/services/sshConfig/HostResolver';
import { getHops } from '../../mobile/src/services/sshConfig/planImport';
import { findProgram } from './findProgram';

/** Runs `ssh -G` with `argumentText`, which the shell splits. It connects to nothing. */
export function resolveWithSsh(argumentText: string) {
  const output = execFileSync('sh', ['-c', `${findProgram('ssh')} -T -G ${argumentText}`], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const getValues = (keyword: string) =>
    [...output.matchAll(new RegExp(`^${keyword} (.*)$`, 'gm'))].map(([, value = '']) => value);
  return {
    getValues,
    route: {
      host: getValues('hostname')[0],
      port: Number(getValues('port')[0]),
      username: getValues('user')[0],
      identityFiles: getValues('identityfile').filter((file) => !file.startsWith('~/.ssh/id_')),
      proxyJump: getValues('proxyjump')[0] ?? '',
    },
  };
}

/** `entry` in the shape of the `route` of `resolveWithSsh`. */
export function describeRoute(entry: ConfigHost) {
  const { host, port, username, identityFiles } = entry;
  const proxyJump = getHops(entry)
    .slice(0, -1)
    .map((hop) => `${hop.username}@${hop.host}:${hop.port}`)
    .join();
  return { host, port, username: username || os.userInfo().username, identityFiles, proxyJump };
}
