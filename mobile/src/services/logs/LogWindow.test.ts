import { randomBytes } from 'node:crypto';

import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import { createFileLogReader } from './createLogReader';
import { isTextLog } from './isTextLog';
import { LogSearch } from './LogSearch';
import { LogWindow } from './LogWindow';

let fileSystem, reader, logWindow, search;

const writeLog = (content) => fileSystem.writeBytes('/log', Buffer.from(content));
const createLines = (count) => Array.from({ length: count }, (_value, step) => `step ${step} é`);
const getState = () => logWindow.store.getState();
const listTexts = () => getState().rows.map(({ data }) => Buffer.from(data).toString());

async function openLog(content) {
  writeLog(content);
  await logWindow.showEnd();
}

beforeEach(() => {
  fileSystem = new MemoryFileSystem();
  reader = createFileLogReader(fileSystem, '/log');
  logWindow = new LogWindow(reader);
  search = new LogSearch(reader, logWindow);
});

test('shows the last redraw of a 214 KB progress bar', async () => {
  await openLog(
    Array.from({ length: 10_000 }, (_value, step) => `\r${step}/9999 [3.33it/s]   `).join(''),
  );
  expect(listTexts()).toEqual(['9999/9999 [3.33it/s]   ']);
});

test('splits a 327 KB line between characters', async () => {
  const line = '{"語":1},'.repeat(32_700);
  writeLog(line);
  await logWindow.showOffset(0);
  while (getState().hasLater) await logWindow.loadLater();
  expect(listTexts().join('')).toBe(line);
});

test('scrolls back through every line', async () => {
  const lines = createLines(100_000);
  await openLog(lines.join('\n'));
  const shownLines = new Set(listTexts());
  while (getState().hasEarlier) {
    await logWindow.loadEarlier();
    for (const text of listTexts()) shownLines.add(text);
  }
  expect([...shownLines].sort()).toEqual(lines.sort());
});

test('drops the end of a long log from memory while scrolling back', async () => {
  await openLog(createLines(100_000).join('\n'));
  while (getState().hasEarlier) await logWindow.loadEarlier();
  expect(getState().rows.length).toBeLessThan(50_000);
});

describe('following', () => {
  beforeEach(() => openLog('first\nsec'));

  test.each([
    ['completes a line that grew', 'first\nsecond\nthird\n', ['first', 'second', 'third']],
    ['restarts after a truncation', 'new\n', ['new']],
    ['restarts when a longer file replaces it', 'another run\nstep 1\n', ['another run', 'step 1']],
  ])('%s', async (_description, content, expectedTexts) => {
    writeLog(content);
    await logWindow.readNewOutput();
    expect(listTexts()).toEqual(expectedTexts);
  });

  test('reads nothing while paused', async () => {
    logWindow.setFollowing(false);
    writeLog('first\nsecond\n');
    await logWindow.readNewOutput();
    expect(listTexts()).toEqual(['first', 'sec']);
  });

  test('keeps the rows when the file is deleted', async () => {
    await fileSystem.removeFile('/log');
    await logWindow.readNewOutput();
    expect(getState()).toMatchObject({ error: { code: 'notFound' }, rows: [{}, {}] });
  });
});

describe('search', () => {
  const getMatch = () => search.store.getState().match;

  test('shows the last match', async () => {
    await openLog(createLines(100_000).join('\n'));
    await search.findText('STEP 777 ');
    expect(listTexts()).toContain('step 777 é');
  });

  test('steps past the matches of one request', async () => {
    await openLog('x\n'.repeat(1500));
    await search.findText('x');
    for (let count = 0; count < 1200; count += 1) await search.moveToMatch(-1);
    expect(getMatch()).toEqual({ number: 300, offset: 598 });
  });

  test('finds the last error', async () => {
    await openLog("ERROR retrying\nok\nKeyError: 'loss'\nbye\n");
    await search.findLastError();
    expect(getMatch()).toEqual({ number: 2, offset: 18 });
  });

  test('ignores the result of a cleared search', async () => {
    await openLog('x\n');
    const searching = search.findText('x');
    search.clearSearch();
    await searching;
    expect(getMatch()).toBeNull();
  });
});

test.each([
  ['a log with a few NUL bytes', 'step 1\n\0\0\0step 2\n', true],
  ['a log that rotation left sparse', `${'\0'.repeat(9000)}step 2\n`, true],
  ['only NUL bytes', '\0'.repeat(9000), false],
  [
    'tensors after a text header',
    Buffer.concat([Buffer.alloc(5000, 'a'), randomBytes(5000)]),
    false,
  ],
])('judges whether %s is text', async (_description, content, isText) => {
  writeLog(content);
  expect(await isTextLog(reader, content.length)).toBe(isText);
});
