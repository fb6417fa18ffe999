import { findKeyForFile } from './identityFiles';
import { parseSshConfig } from './parseSshConfig';

describe('forwards', () => {
  test('collects those of every matching block', () => {
    const { hosts } = parseSshConfig(
      'Host a\nLocalForward 8888 localhost:8888\nHost *\nDynamicForward 1080',
    );
    expect(hosts[0].forwards.map(({ kind }) => kind)).toEqual(['local', 'socks']);
  });

  test.each([
    ['LocalForward 5432 /run/postgresql/.s.PGSQL.5432', /between two TCP ports/],
    ['RemoteForward 1080', /between two TCP ports/],
    ['LocalForward *:8888 localhost:8888', /localhost only/],
  ])('lists %s', (line, expectedReason) => {
    expect(parseSshConfig(`Host a\n${line}`).warnings).toEqual([
      expect.stringMatching(expectedReason),
    ]);
  });
});

describe('other keywords', () => {
  test('lists the lines of one keyword once', () => {
    expect(parseSshConfig('Host a\nSetEnv A=1\nHost b\nSetEnv B=2').warnings).toEqual([
      'Line 2: SetEnv A=1\nThe app has no such setting. The same goes for 1 more line.',
    ]);
  });

  test('leaves out one that concerns only the ssh process', () => {
    expect(parseSshConfig('Host a\nControlMaster auto').warnings).toEqual([]);
  });

  test('reads the no-break spaces of RemoteCommand as spaces', () => {
    const { hosts } = parseSshConfig('Host a\nRemoteCommand tmux\u00a0attach');
    expect(hosts[0].remoteCommand).toBe('tmux attach');
  });

  test('expands the tokens of RemoteCommand', () => {
    const { hosts } = parseSshConfig('Host a\nUser ml\nRemoteCommand cd /data/%r && bash');
    expect(hosts[0].remoteCommand).toBe('cd /data/ml && bash');
  });
});

describe('included files', () => {
  const createFile = (name: string, text: string) => ({ pattern: 'conf.d/*', name, text });

  test('are read in lexical order', () => {
    const { hosts } = parseSshConfig('Include conf.d/*', [
      createFile('b', 'Host gpu\nPort 2'),
      createFile('a', 'Host gpu\nPort 1'),
    ]);
    expect(hosts).toMatchObject([{ alias: 'gpu', port: 1 }]);
  });

  test('apply only to the Host around their Include', () => {
    const { hosts } = parseSshConfig('Host a\nInclude conf.d/*\nHost b', [
      createFile('port', 'Port 2222'),
    ]);
    expect(hosts.map(({ port }) => port)).toEqual([2222, 22]);
  });

  test('do not include themselves', () => {
    const file = createFile('loop', 'Include conf.d/*\nHost gpu');
    expect(parseSshConfig('Include conf.d/*', [file]).hosts).toHaveLength(1);
  });
});

describe('findKeyForFile', () => {
  const files = ['~/.ssh/lab/work', '~/.ssh/work'];

  test('does not share a key between two paths with one file name', () => {
    const keys = [{ name: 'work' }];
    expect(files.map((file) => findKeyForFile(file, keys, files))).toEqual([undefined, keys[0]]);
  });

  test('finds a key by a file name that only one path has', () => {
    const keys = [{ name: 'work' }];
    expect(findKeyForFile(files[0], keys, [files[0]])).toBe(keys[0]);
  });
});
