import { MAX_JOURNAL_LENGTH } from './OutputJournal';
import { MAX_BACKLOG_LENGTH, OutputStream, SNAPSHOT_THRESHOLD_LENGTH } from './OutputStream';

const SIZE = { columns: 80, rows: 24 };

let stream;
let isPaused;
let redrawCount;

beforeEach(() => {
  jest.useFakeTimers();
  isPaused = false;
  redrawCount = 0;
  stream = new OutputStream(SIZE, {
    onBackpressureChange: (value) => (isPaused = value),
    onVersionQuery: () => {},
    onRedrawNeeded: () => (redrawCount += 1),
  });
  stream.setVisible(true);
});
afterEach(() => jest.useRealTimers());

const appendText = (text) => stream.appendOutput(Buffer.from(text));

function attachPage({ acknowledges = true } = {}) {
  const messages = [];
  stream.attachPage((message) => {
    messages.push(message);
    if (acknowledges && message.type === 'output')
      setTimeout(() => stream.acknowledgeOutput(message.endOffset));
  });
  const getOutputs = () => messages.filter(({ type }) => type === 'output');
  return { messages, getOutputs, getTexts: () => getOutputs().map(({ base64 }) => atob(base64)) };
}

test('batches output to one message per frame', () => {
  const page = attachPage();
  ['a', 'b', 'c'].forEach(appendText);
  jest.advanceTimersByTime(16);
  expect(page.getTexts()).toEqual(['a', 'bc']);
});

test('sends the echo of a keystroke within a frame', () => {
  const page = attachPage();
  appendText('a');
  stream.expectEcho();
  appendText('b');
  expect(page.getTexts()).toEqual(['a', 'b']);
});

test('pauses until the page acknowledges its backlog', () => {
  attachPage({ acknowledges: false });
  appendText('x'.repeat(MAX_BACKLOG_LENGTH));
  expect(isPaused).toBe(true);
  stream.acknowledgeOutput(MAX_BACKLOG_LENGTH);
  expect(isPaused).toBe(false);
});

test.each([
  ['detaches', () => stream.detachPage()],
  ['is hidden', () => stream.setVisible(false)],
])('resumes when a slow page %s', (_name, leavePage) => {
  attachPage({ acknowledges: false });
  appendText('x'.repeat(MAX_BACKLOG_LENGTH));
  leavePage();
  expect(isPaused).toBe(false);
});

test('replays output to a new page at the size it was printed at', () => {
  const narrowSize = { columns: 40, rows: 24 };
  attachPage();
  appendText('wide');
  stream.setSize(narrowSize);
  appendText('narrow');
  jest.runAllTimers();
  const page = attachPage();
  jest.runAllTimers();
  expect(page.getTexts()).toEqual(['wide', 'narrow']);
  expect(page.getOutputs().map(({ replaySize }) => replaySize)).toEqual([SIZE, narrowSize]);
});

test('lets a new page answer only recent queries', () => {
  appendText('old');
  jest.advanceTimersByTime(5000);
  appendText('new');
  const page = attachPage();
  expect(page.getTexts()).toEqual(['old', 'new']);
  expect(page.getOutputs().map(({ replaySize }) => replaySize)).toEqual([SIZE, undefined]);
});

test.each([
  ['escape sequence', Buffer.from('\x1b[3'), Buffer.from('1m')],
  ['character', Buffer.from('学').subarray(0, 2), Buffer.from('学').subarray(2)],
])('requests no snapshot inside an unfinished %s', (_name, head, tail) => {
  const page = attachPage();
  const hasRequest = () => page.messages.some(({ type }) => type === 'requestSnapshot');
  stream.appendOutput(Buffer.concat([Buffer.alloc(SNAPSHOT_THRESHOLD_LENGTH, 'x'), head]));
  jest.runAllTimers();
  expect(hasRequest()).toBe(false);
  stream.appendOutput(tail);
  expect(hasRequest()).toBe(true);
});

describe('after more output without a page than the journal holds', () => {
  function replayOverflow() {
    for (let index = 0; index < 300; index += 1) appendText('x'.repeat(32_768));
    const page = attachPage();
    jest.runAllTimers();
    return page.getTexts();
  }

  test('replays a bounded tail', () => {
    expect(replayOverflow().join('').length).toBeLessThan(1.05 * MAX_JOURNAL_LENGTH);
  });

  test('marks the gap', () => {
    expect(replayOverflow()[0]).toContain('Earlier output was skipped');
  });
});

test('asks a full-screen program to redraw after a gap', () => {
  ['\x1b[?10', '49h'].forEach(appendText);
  for (let index = 0; index < 100; index += 1) appendText('x'.repeat(32_768));
  attachPage();
  expect(redrawCount).toBe(1);
});

test('tracks the arrival of a flood in a bounded list', () => {
  for (let index = 0; index < 10_000; index += 1) appendText('y\n');
  expect(stream.recentPackets).toHaveLength(1);
});
