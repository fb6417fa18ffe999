import { parseSshCommand } from './parseSshCommand';

const parseHost = (text: string) => parseSshCommand(text)!.host;

test.each(['gpu.example', 'ssh', 'scp a gpu:b', ''])('is null for %j', (text) => {
  expect(parseSshCommand(text)).toBeNull();
});

test('reads each forward', () => {
  expect(parseHost('ssh -L 8080:localhost:80 -R9000:[::1]:9001 -D 1080 gpu').forwards).toEqual([
    { kind: 'local', bindPort: 8080, targetHost: 'localhost', targetPort: 80 },
    { kind: 'remote', bindPort: 9000, targetHost: '::1', targetPort: 9001 },
    { kind: 'socks', bindPort: 1080 },
  ]);
});

test.each([
  ['a prompt', '$ ssh -p 2222 ml@gpu'],
  ['a continued line', 'ssh -p 2222 \\ ml@gpu'],
  ['a dash from a chat app', 'ssh –p 2222 ml@gpu'],
  ['curly quotes', 'ssh -o “Port 2222” ml@gpu'],
  ['a second command', 'ssh -p 2222 ml@gpu && echo done'],
])('reads a command with %s', (_, text) => {
  expect(parseHost(text)).toMatchObject({
    host: 'gpu',
    port: 2222,
    username: 'ml',
    remoteCommand: null,
  });
});

test('keeps a remote command as it was written', () => {
  expect(parseHost('ssh -t gpu "cd $HOME && date +%h"').remoteCommand).toBe('cd $HOME && date +%h');
});

test('lists an option that is not imported', () => {
  expect(parseSshCommand('ssh -X gpu')!.warnings).toEqual([
    'The command: -X\nThe app has no such setting.',
  ]);
});

test('fails for a proxy that a phone cannot run', () => {
  expect(parseHost('ssh -o ProxyCommand="nc -x proxy %h %p" gpu').failure).toMatch(/cannot run/);
});
