import { execFileSync } from 'node:child_process';
import os from 'node:os';

import fc from 'fast-check';

import { parseSshCommand } from '../../mobile/src/services/sshConfig/parseSshCommand';
import { getHops } from '../../mobile/src/services/sshConfig/planImport';
import { findProgram } from '../support/findProgram';

const SEED = 20_250_101;
const COMMAND_COUNT = 200;

const options = fc.array(
  fc.constantFrom(
    '-p 2200',
    '-tp2201',
    '-o Port=2202',
    "-o 'Port 2203'",
    '-l ops',
    '-oUser=root',
    '-o HostName=10.0.0.1',
    '-o StrictHostKeyChecking=no',
    '-L 8080:localhost:80',
    '-L6006:node7:6006',
    '-R 9000:localhost:9001',
    '-D 1080',
    '-N',
    '-A',
    '-a',
    '-o ForwardAgent=yes',
    '-o ForwardAgent=no',
    '-o CertificateFile=/keys/a-cert.pub',
    '-o "IdentityFile=/keys/a.pem"',
    `-o 'IdentityFile "/keys/my key.pem"'`,
  ),
  { maxLength: 4 },
);
const commandArguments = fc
  .tuple(
    options,
    fc.constantFrom('', '-J u@edge:1', '-J u@edge:1,v@inner:2', '-o ProxyJump=u@edge:1'),
    fc.constantFrom('gpu', 'ml@gpu', 'me@corp@gpu', 'ssh://ml@gpu:2204', 'ml@fd00::1'),
    options,
  )
  .map((parts) => parts.flat().join(' '));

function resolveWithSsh(argumentText: string) {
  const output = execFileSync(
    'sh',
    ['-c', `${findProgram('ssh')} -T -G -F /dev/null ${argumentText}`],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const getValues = (keyword: string) =>
    [...output.matchAll(new RegExp(`^${keyword} (.*)$`, 'gm'))].map((match) => match[1]);
  return {
    host: getValues('hostname')[0],
    port: Number(getValues('port')[0]),
    username: getValues('user')[0],
    identityFiles: getValues('identityfile').filter((file) => !file.startsWith('~/.ssh/id_')),
    certificateFiles: getValues('certificatefile'),
    forwardsAgent: getValues('forwardagent')[0] === 'yes',
    proxyJump: getValues('proxyjump')[0] ?? '',
    forwards: getValues('(?:local|remote|dynamic)forward').sort(),
  };
}

test('resolves generated commands as ssh -G does', () => {
  const property = fc.property(commandArguments, (argumentText) => {
    const entry = parseSshCommand(`ssh ${argumentText}`)!.host;
    expect({
      host: entry.host,
      port: entry.port,
      username: entry.username || os.userInfo().username,
      identityFiles: entry.identityFiles,
      certificateFiles: entry.certificateFiles,
      forwardsAgent: entry.forwardsAgent,
      proxyJump: getHops(entry)
        .slice(0, -1)
        .map((hop) => `${hop.username}@${hop.host}:${hop.port}`)
        .join(),
      forwards: entry.forwards
        .map((forward) =>
          forward.kind === 'socks'
            ? String(forward.bindPort)
            : `${forward.bindPort} [${forward.targetHost}]:${forward.targetPort}`,
        )
        .sort(),
    }).toEqual(resolveWithSsh(argumentText));
  });
  fc.assert(property, { seed: SEED, numRuns: COMMAND_COUNT });
});
