import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { MAX_SILENCE_MS, NO_REPLY_THRESHOLD_MS } from './linkPolicy';

let runtime, transport, deviceEvents, session, firstConnection;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  ({ sshTransport: transport, deviceEvents } = runtime.adapters);
  session = await connectProfile(runtime, (await addProfile(runtime)).id);
  firstConnection = session.getConnection();
});
afterEach(() => closeSessions(runtime));

const getState = () => session.store.getState();

async function reportSilence(silenceMs) {
  transport.reportSilence(silenceMs);
  await jest.advanceTimersByTimeAsync(0);
}

test('says since when the link is silent', async () => {
  await reportSilence(NO_REPLY_THRESHOLD_MS);
  expect(getState().silentSince).toBe(Date.now() - NO_REPLY_THRESHOLD_MS);
});

test('continues on the same connection when data arrives again', async () => {
  await reportSilence(NO_REPLY_THRESHOLD_MS);
  await reportSilence(0);
  expect(getState()).toMatchObject({ silentSince: null, connection: firstConnection });
});

test('replaces a silent connection when nothing would be lost', async () => {
  await reportSilence(10_000);
  expect([getState().status, transport.targets.length]).toEqual(['connected', 2]);
});

test('keeps a silent connection that carries a forwarded stream', async () => {
  (await firstConnection.openTcp('127.0.0.1', 8888)).listen({ onData() {}, onClose() {} });
  await reportSilence(MAX_SILENCE_MS - 1);
  expect(getState().connection).toBe(firstConnection);
});

test('gives up a connection with work on it after 5 minutes', async () => {
  session.addWorkCheck(() => true);
  await reportSilence(MAX_SILENCE_MS);
  expect(transport.targets).toHaveLength(2);
});

test('keeps the connection while the device is offline', async () => {
  deviceEvents.setOnline(false);
  await reportSilence(60_000);
  expect(getState().connection).toBe(firstConnection);
});

test('replaces the connection after one unanswered ping on a new network', async () => {
  deviceEvents.setOnline(true);
  await reportSilence(2500);
  expect(transport.targets).toHaveLength(2);
});

test('pings every 30 s only while in the background', () => {
  deviceEvents.setForeground(false);
  deviceEvents.setForeground(true);
  expect(transport.keepaliveIntervalsMs).toEqual([30_000, 2500]);
});

describe('after 10 minutes of failed retries in the background', () => {
  beforeEach(async () => {
    deviceEvents.setForeground(false);
    transport.connectErrorCode = 'hostUnreachable';
    transport.dropConnections();
    await jest.advanceTimersByTimeAsync(600_000);
  });

  test('counts the connection as lost', () => {
    expect(getState()).toMatchObject({ isLost: true, isRetryScheduled: false });
  });

  test('reconnects on a return to the foreground', async () => {
    transport.connectErrorCode = null;
    deviceEvents.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getState()).toMatchObject({ status: 'connected', isLost: false });
  });
});
