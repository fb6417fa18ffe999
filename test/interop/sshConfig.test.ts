import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { parseSshConfig } from '../../mobile/src/services/sshConfig/parseSshConfig';
import { describeRoute, resolveWithSsh } from '../support/resolveWithSsh';

const SEED = 20_250_101;
const FILE_COUNT = 200;
const ALIASES = ['gpu1', 'gpu2', 'gpu10', 'Lab', 'db.internal'];
const PATTERNS = ['*', 'gpu*', 'gpu?', '*1*', '!gpu2', '!*.internal', 'lab', '*.internal'];

const directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-config-'));
const configFile = path.join(directory, 'config');
afterAll(() => rmSync(directory, { recursive: true }));

const quoteValues = (...values: string[]) =>
  fc
    .tuple(fc.constantFrom(...values), fc.constantFrom('', '', '"', "'"))
    .map(([value, quote]) => quote + value + quote);

function createLine(
  keyword: string,
  value: fc.Arbitrary<string>,
  comments = ['', '', ' # note', '  '],
) {
  return fc
    .tuple(
      fc.constantFrom('', '  ', '\t'),
      fc.constantFrom(keyword, keyword.toLowerCase(), keyword.toUpperCase()),
      fc.constantFrom(' ', '\t', '=', ' = '),
      value,
      fc.constantFrom(...comments),
    )
    .map((parts) => parts.join(''));
}

// Jump hosts are addresses with a user and a port, which no generated line can change.
const settingLine = fc.oneof(
  createLine('HostName', quoteValues('10.0.0.1', '%h.Example.org', 'node-%h', 'fd00::1', 'gpu1')),
  createLine('Port', quoteValues('22', '2222', '65535')),
  createLine('User', quoteValues('ml', 'Root', 'a#b', 'me@corp')),
  createLine('IdentityFile', fc.constantFrom('~/.ssh/a', '"/keys/my key"', '/keys/my\\ other')),
  createLine('ProxyJump', fc.constantFrom('none', 'u@edge:1', 'u@edge:1,v@inner:2'), ['']),
  fc.constantFrom('', '# Host gpu1', 'ServerAliveInterval 30'),
);
const headerLine = fc.oneof(
  {
    weight: 5,
    arbitrary: createLine(
      'Host',
      fc
        .array(quoteValues(...ALIASES, ...PATTERNS), { minLength: 1, maxLength: 3 })
        .map((words) => words.join(' ')),
    ),
  },
  createLine(
    'Match',
    fc.constantFrom('all', 'host 10.*,gpu1', '!originalhost gpu*', 'originalhost lab host *.org'),
    [''],
  ),
);
const settingLines = fc.array(settingLine, { maxLength: 4 });
const configText = fc
  .tuple(
    fc.array(settingLine, { maxLength: 1 }),
    fc.array(fc.tuple(headerLine, settingLines), { minLength: 1, maxLength: 6 }),
    fc.constantFrom('\n', '\r\n'),
  )
  .map(([globalLines, blocks, lineEnd]) =>
    [
      'Host edge inner',
      'HostName %h',
      'ProxyJump none',
      'Host *',
      ...globalLines,
      ...blocks.flat(2),
    ].join(lineEnd),
  );

test('resolves generated files as ssh -G does', () => {
  let hostCount = 0;
  const property = fc.property(configText, (text) => {
    writeFileSync(configFile, text);
    for (const entry of parseSshConfig(text).hosts.slice(2)) {
      expect(describeRoute(entry)).toEqual(resolveWithSsh(`-F ${configFile} ${entry.alias}`).route);
      hostCount += 1;
    }
  });
  fc.assert(property, { seed: SEED, numRuns: FILE_COUNT });
  expect(hostCount).toBeGreaterThan(FILE_COUNT);
});
