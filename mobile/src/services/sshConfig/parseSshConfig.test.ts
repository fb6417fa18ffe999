import { parseSshConfig } from './parseSshConfig';
import { getHops, planImport } from './planImport';

const parseFirstHost = (text: string) => parseSshConfig(text).hosts[0];
const formatRoute = (text: string) =>
  getHops(parseFirstHost(text)).map(({ username, host, port }) => `${username}@${host}:${port}`);

test.each([
  [
    'a byte order mark and CRLF',
    '\uFEFFHost a\r\n HostName gpu.example\r\n Port 2222\r\n User ml\r\n',
  ],
  [
    'terminal colours',
    '\x1b[01;31m\x1b[KHost\x1b[m\x1b[K a\n HostName \x1b[32mgpu.example\x1b(B\x1b[m\n\x1b[1m Port 2222\n User ml',
  ],
  ['any case, = and quotes', 'HOST=a\nhostname = "gpu.example"\nPORT=2222\nuser \'ml\''],
  ['comments', '# c\nHost a # b\n HostName gpu.example # c\n Port 2222\n User ml'],
  ['no-break spaces', 'Host a\n\u00A0HostName\u00A0gpu.example\n Port 2222\n User ml'],
  [
    'defaults under Host *',
    'Host a\n HostName gpu.example\n User ml\nHost *\n User root\n Port 2222',
  ],
  [
    'a Match on the host name',
    'Host a\n HostName gpu.example\nMatch host *.example\n User ml\n Port 2222',
  ],
])('reads a file with %s', (_name, text) => {
  expect(parseSshConfig(text)).toMatchObject({
    hosts: [{ alias: 'a', host: 'gpu.example', port: 2222, username: 'ml', failure: null }],
    warnings: [],
  });
});

test('lists each alias once', () => {
  const { hosts } = parseSshConfig('Host a b\nHost a');
  expect(hosts.map(({ alias }) => alias)).toEqual(['a', 'b']);
});

test('does not list a pattern as a host', () => {
  const { hosts } = parseSshConfig('Host a gpu-* !c');
  expect(hosts.map(({ alias }) => alias)).toEqual(['a']);
});

test('keeps the backslashes of a Windows key path', () => {
  const { identityFiles } = parseFirstHost('Host a\n IdentityFile "C:\\Users\\M L\\.ssh\\id_rsa"');
  expect(identityFiles).toEqual(['C:\\Users\\M L\\.ssh\\id_rsa']);
});

test('resolves each hop of a ProxyJump list with its own settings', () => {
  const text =
    'Host a\n ProxyJump edge,ops@[fd00::1]:2200\nHost edge\n HostName edge.example\n Port 2022\nHost *\n User ml';
  expect(formatRoute(text)).toEqual(['ml@edge.example:2022', 'ops@fd00::1:2200', 'ml@a:22']);
});

test('follows the ProxyJump of the first hop only', () => {
  const text = 'Host a\n ProxyJump b,c\nHost b\n ProxyJump outer\nHost c\n ProxyJump ignored';
  expect(formatRoute(text)).toEqual(['@outer:22', '@b:22', '@c:22', '@a:22']);
});

test.each([
  ['ssh -W %h:%p bastion', '@bastion:22'],
  ['ssh ops@bastion -qW "[%h]:%p" -p 2200', 'ops@bastion:2200'],
  ['exec /usr/bin/ssh -l ops -W %h:%p bastion', 'ops@bastion:22'],
  ['C:\\Windows\\System32\\OpenSSH\\ssh.exe -W %h:%p bastion', '@bastion:22'],
])('turns ProxyCommand %s into a jump host', (command, expected) => {
  expect(formatRoute(`Host a\n ProxyCommand ${command}`)).toEqual([expected, '@a:22']);
});

test.each([
  'cloudflared access ssh --hostname %h',
  'ssh -W other:22 bastion',
  'ssh -J edge -W %h:%p bastion',
  'ssh -W %h:%p bastion | tee log',
])('refuses a host with ProxyCommand %s', (command) => {
  const { hosts, warnings } = parseSshConfig(`Host a\n ProxyCommand ${command}`);
  expect([hosts[0].failure, ...warnings]).toEqual([
    expect.stringContaining('line 2'),
    expect.stringContaining(command),
  ]);
});

test.each([
  ['a refused jump host', 'Host a\n ProxyJump b\nHost b\n ProxyCommand nc %h %p', 'line 4'],
  ['a jump loop', 'Host a\nHost *\n ProxyJump a', 'loop'],
  ['port 65536', 'Host a\n Port 65536', '65536'],
  ['an unclosed quote', 'Host a\n User "ml', 'Line 2'],
  ['an empty ProxyJump', 'Host a\n ProxyJump', 'Line 2'],
  ['an unknown token', 'Host a\n HostName %z.example', '%z.example'],
])('refuses a host with %s', (_name, text, expected) => {
  expect(parseFirstHost(text).failure).toContain(expected);
});

test.each([
  ['Match exec', 'Host a\nMatch host a !exec "ping -c1 a"\n ProxyJump b'],
  ['its own Include', 'Host a\n Include proxy.conf'],
])('cautions that %s may route a host', (_name, text) => {
  expect(parseFirstHost(text)).toMatchObject({
    jumpHost: null,
    warning: expect.stringContaining('line 2'),
  });
});

test('has no warning for a host that a Match exec cannot apply to', () => {
  expect(parseFirstHost('Host a\nMatch host b exec true\n ProxyJump c').warning).toBeNull();
});

test('lists Include and Match exec as not imported', () => {
  expect(parseSshConfig('Include conf.d/*\nMatch exec true\n User root').warnings).toEqual([
    expect.stringContaining('Line 1: Include conf.d/*'),
    expect.stringContaining('Line 2: Match exec true'),
  ]);
});

test.each([
  ['text over 1 MiB', '#'.repeat(1024 ** 2 + 1), 'configTooLarge'],
  ['UTF-16 text', 'H\0o\0s\0t\0', 'notPlainText'],
])('rejects %s', (_name, text, code) => {
  expect(() => parseSshConfig(text)).toThrow(expect.objectContaining({ code }));
});

describe('planImport', () => {
  const options = { defaultUsername: 'me', findKey: () => undefined };
  const { hosts } = parseSshConfig(
    'Host a b\n ProxyJump bastion\n IdentityFile ~/.ssh/lab\nHost c\n ProxyCommand nc %h %p',
  );

  test('omits a refused host', () => {
    expect(planImport(hosts, [], options).map(({ name }) => name)).not.toContain('c');
  });

  test('adds a shared jump host once', () => {
    const [bastion, ...others] = planImport(hosts, [], options);
    expect(others).toMatchObject([
      { name: 'a', username: 'me', authType: 'key', keyId: null, jumpHostId: bastion.id },
      { name: 'b', jumpHostId: bastion.id },
    ]);
  });

  test('adds nothing the second time, even after a rename', () => {
    const profiles = planImport(hosts, [], options).map((profile) => ({
      ...profile,
      name: 'renamed',
    }));
    expect(planImport(hosts, profiles, options)).toEqual([]);
  });
});
