import { FakeSshTransport } from '../../../../test/fakes/FakeSshTransport';
import { CodedError } from '../../types/errors';
import {
  BACKGROUND_WAIT_TIMEOUT_MS,
  USER_WAIT_TIMEOUT_MS,
  WAIT_NOTICE_DELAY_MS,
} from './ChannelRequestQueue';
import { createPooledConnection } from './createPooledConnection';
import { SessionChannelPool } from './SessionChannelPool';

let server;
let pool;
let connection;
let isWaiting;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSshTransport();
  server.maxSessionCount = 2;
  isWaiting = false;
  pool = new SessionChannelPool((value) => (isWaiting = value));
  const transportConnection = await server.createConnection({}, { onClose: () => {} });
  connection = createPooledConnection(transportConnection, pool);
});
afterEach(() => jest.useRealTimers());

const openTerminal = (name = 'terminal') => connection.openShell({ columns: 80, rows: 24 }, name);
const fillWithTerminals = () => Promise.all([openTerminal('first'), openTerminal('second')]);
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listOpenChannels = () =>
  server.channels.filter(({ isClosed }) => !isClosed).map(({ request }) => request);

async function openIdleChannel(name, priority = 'background') {
  const channel = await connection.openExec(name, { priority });
  channel.markIdle(() => channel.close());
  return channel;
}

describe('the limit', () => {
  test('is unknown until the server refuses a channel', async () => {
    await fillWithTerminals();
    expect(connection.hasFreeChannel()).toBe(true);
  });

  test('is learned from concurrent requests', async () => {
    for (const name of ['a', 'b', 'c', 'd', 'e']) void connection.openExec(name);
    await advanceTime();
    server.maxSessionCount = Infinity;
    server.channels[0].emitClose(0);
    await advanceTime();
    expect(listOpenChannels()).toEqual(['b', 'c']);
  });

  test('is not lowered by a refusal that precedes the processing of a close', async () => {
    await openTerminal();
    server.onChannel = jest.fn().mockImplementationOnce(() => {
      throw new CodedError('sessionLimit', 'open failed');
    });
    await connection.openExec('query');
    expect(connection.hasFreeChannel()).toBe(true);
  });

  test('rises when the server accepts a terminal above it', async () => {
    await fillWithTerminals();
    await openTerminal().catch(() => {});
    server.maxSessionCount = 3;
    (await openTerminal()).close();
    await advanceTime();
    expect(connection.hasFreeChannel()).toBe(true);
  });

  test('is forgotten after a wait timed out', async () => {
    await fillWithTerminals();
    connection.openExec('probe', { priority: 'background' }).catch(() => {});
    await advanceTime(BACKGROUND_WAIT_TIMEOUT_MS);
    expect(connection.hasFreeChannel()).toBe(true);
  });

  test('counts a closed channel until the server has closed it too', async () => {
    const [terminal] = await fillWithTerminals();
    void connection.openExec('query');
    await advanceTime();
    server.maxSessionCount = Infinity;
    server.channels[0].close = () => {};
    terminal.close();
    await advanceTime();
    expect(listOpenChannels()).not.toContain('query');
  });

  test('does not count a request that failed', async () => {
    await openTerminal();
    await expect(connection.openSftp()).rejects.toMatchObject({ code: 'requestRefused' });
    await openTerminal();
    await expect(openTerminal()).rejects.toMatchObject({ code: 'sessionLimit' });
  });
});

describe('a terminal', () => {
  test('takes the idle channel with the lowest priority', async () => {
    await openIdleChannel('extra probe', 'optional');
    await openIdleChannel('probe');
    await openTerminal();
    expect(listOpenChannels()).toEqual(['probe', 'terminal']);
  });

  test('leaves a busy channel open', async () => {
    await openTerminal('first');
    (await openIdleChannel('probe')).markBusy();
    void openTerminal();
    await advanceTime(WAIT_NOTICE_DELAY_MS);
    expect(listOpenChannels()).toEqual(['first', 'probe']);
  });

  test('takes a busy channel once it is idle', async () => {
    await openTerminal('first');
    const probe = await connection.openExec('probe');
    const terminal = openTerminal();
    await advanceTime();
    probe.markIdle(() => probe.close());
    await terminal;
    expect(listOpenChannels()).toEqual(['first', 'terminal']);
  });

  test('precedes a request that has waited longer', async () => {
    await openTerminal('first');
    const command = await connection.openExec('command');
    void connection.openExec('query');
    await advanceTime();
    const terminal = openTerminal();
    command.close();
    await terminal;
    expect(listOpenChannels()).toEqual(['first', 'terminal']);
  });

  test('waits for a terminal that is closing', async () => {
    const [terminal] = await fillWithTerminals();
    server.channels[0].close = () => setTimeout(() => server.channels[0].emitClose(), 100);
    terminal.close();
    void openTerminal();
    await advanceTime(100);
    expect(listOpenChannels()).toEqual(['second', 'terminal']);
  });

  test('fails at once when terminals hold every slot', async () => {
    await fillWithTerminals();
    await expect(openTerminal()).rejects.toMatchObject({ code: 'sessionLimit' });
  });
});

describe('a request without a free slot', () => {
  let terminals;
  beforeEach(async () => {
    terminals = await fillWithTerminals();
  });

  test('opens when a terminal closes', async () => {
    void connection.openExec('query');
    await advanceTime(WAIT_NOTICE_DELAY_MS);
    terminals[0].close();
    await advanceTime();
    expect(listOpenChannels()).toEqual(['second', 'query']);
  });

  test.each([
    ['interactive', true],
    ['background', false],
  ])('with priority %s reports isWaiting=%s', async (priority, expected) => {
    void connection.openExec('query', { priority });
    await advanceTime(WAIT_NOTICE_DELAY_MS);
    expect(isWaiting).toBe(expected);
  });

  test('stops reporting the wait once it is granted', async () => {
    void connection.openExec('query');
    await advanceTime(WAIT_NOTICE_DELAY_MS);
    terminals[0].close();
    await advanceTime();
    expect(isWaiting).toBe(false);
  });

  test.each([
    ['interactive', USER_WAIT_TIMEOUT_MS],
    ['background', BACKGROUND_WAIT_TIMEOUT_MS],
    ['optional', 0],
  ])('with priority %s fails after %d ms', async (priority, timeoutMs) => {
    const result = connection.openExec('query', { priority }).catch((error) => error);
    await advanceTime(timeoutMs);
    expect(await result).toMatchObject({ code: 'sessionLimit' });
  });

  test('never runs after it was cancelled', async () => {
    const controller = new AbortController();
    connection.openExec('query', { signal: controller.signal }).catch(() => {});
    await advanceTime();
    controller.abort();
    terminals[0].close();
    await advanceTime();
    expect(listOpenChannels()).toEqual(['second']);
  });

  test('fails when the connection ends', async () => {
    const result = connection.openExec('query');
    await advanceTime();
    pool.dispose();
    await expect(result).rejects.toMatchObject({ code: 'connectionLost' });
  });
});
