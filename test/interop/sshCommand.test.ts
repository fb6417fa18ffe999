import fc from 'fast-check';

import { parseSshCommand } from '../../mobile/src/services/sshConfig/parseSshCommand';
import { describeRoute, resolveWithSsh } from '../support/resolveWithSsh';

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

test('resolves generated commands as ssh -G does', () => {
  const property = fc.property(commandArguments, (argumentText) => {
    const entry = parseSshCommand(`ssh ${argumentText}`)!.host;
    const { route, getValues } = resolveWithSsh(`-F /dev/null ${argumentText}`);
    const forwards = entry.forwards.map((forward) =>
      forward.kind === 'socks'
        ? String(forward.bindPort)
        : `${forward.bindPort} [${forward.targetHost}]:${forward.targetPort}`,
    );
    expect(describeRoute(entry)).toEqual(route);
    expect(entry.certificateFiles).toEqual(getValues('certificatefile'));
    expect(entry.forwardsAgent).toBe(getValues('forwardagent')[0] === 'yes');
    expect(forwards.sort()).toEqual(getValues('(?:local|remote|dynamic)forward').sort());
  });
  fc.assert(property, { seed: SEED, numRuns: COMMAND_COUNT });
});
