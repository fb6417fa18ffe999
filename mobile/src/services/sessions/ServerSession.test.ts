import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../../test/fakes/FakeSshTransport';
import { describeError } from '../describeError';

let runtime;
let transport;
let profile;
let session;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  transport = runtime.adapters.sshTransport;
  profile = await addProfile(runtime);
  session = runtime.sessions.openSession(profile.id);
});
afterEach(() => closeSessions(runtime));

async function getPrompt() {
  await jest.advanceTimersByTimeAsync(0);
  return runtime.prompts.store.getState().prompts[0];
}

function getSentPasswords() {
  return transport.attempts
    .filter(({ method }) => method === 'password')
    .map(({ password }) => password);
}

test('passes through each state in order', async () => {
  const statuses = new Set([session.store.getState().status]);
  session.store.subscribe(({ status }) => statuses.add(status));
  await connectProfile(runtime, profile.id);
  expect([...statuses]).toEqual(['idle', 'connecting', 'hostCheck', 'authenticating', 'connected']);
});

test('gives each kind of failure its own title', async () => {
  const titles = new Set();
  for (const code of ['dnsFailure', 'connectionRefused', 'timeout', 'authenticationFailed']) {
    transport.connectErrorCode = code;
    await session.connect();
    titles.add(describeError(session.store.getState().error, { profileId: profile.id }).title);
  }
  expect(titles.size).toBe(4);
});

test('cancelling closes the prompt and the connection', async () => {
  void session.connect();
  await getPrompt();
  session.disconnect();
  expect([
    await getPrompt(),
    transport.openConnectionCount,
    session.store.getState().status,
  ]).toEqual([undefined, 0, 'idle']);
});

test('sends no credential while a changed host key awaits an answer', async () => {
  await runtime.trustedHosts.trustHostKey(
    { host: profile.host, port: 22, jumpChain: [] },
    { keyType: 'ssh-ed25519', fingerprint: 'SHA256:other' },
  );
  void session.connect();
  await getPrompt();
  expect(transport.attempts).toEqual([]);
});

test('does not send the saved password to an edited host', async () => {
  await runtime.profiles.updateProfile(profile.id, { host: 'other.example' });
  void connectProfile(runtime, profile.id);
  expect([(await getPrompt()).kind, getSentPasswords()]).toEqual(['input', []]);
});

test('stops after three rejected passwords', async () => {
  transport.password = 'changed';
  const connecting = connectProfile(runtime, profile.id).catch((error) => error.code);
  for (const password of ['second', 'third']) (await getPrompt()).respond({ values: [password] });
  expect([await connecting, getSentPasswords()]).toEqual([
    'authenticationFailed',
    [FAKE_PASSWORD, 'second', 'third'],
  ]);
});

test('saves a typed password only after the server accepts it', async () => {
  transport.password = 'changed';
  const connecting = connectProfile(runtime, profile.id);
  (await getPrompt()).respond({ values: ['mistyped'], isOptionChecked: true });
  (await getPrompt()).respond(null);
  await connecting;
  expect(await runtime.passwords.readPassword([profile])).toBe(FAKE_PASSWORD);
});

describe('after a lost connection', () => {
  beforeEach(async () => {
    await connectProfile(runtime, profile.id);
    transport.dropConnections();
  });

  test('is disconnected', () => {
    expect(session.store.getState().status).toBe('disconnected');
  });

  test('reconnects by itself', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    expect(session.store.getState().status).toBe('connected');
  });

  test('doubles the delay between failed attempts', async () => {
    transport.connectErrorCode = 'hostUnreachable';
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);
    expect(transport.targets).toHaveLength(1 + 3);
  });

  test('retries at once on a return to the foreground', async () => {
    runtime.adapters.deviceEvents.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(session.store.getState().status).toBe('connected');
  });

  test('never retries a rejected login', async () => {
    transport.password = 'changed';
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getSentPasswords()).toHaveLength(1 + 1);
  });

  test('gives an automatic sign-in two minutes', async () => {
    transport.stallSignIns();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(session.store.getState().status).toBe('authenticating');
    await jest.advanceTimersByTimeAsync(1500);
    expect(session.store.getState()).toMatchObject({
      error: { code: 'timeout' },
      isRetryScheduled: true,
    });
  });

  test('shows no prompt for a changed host key until the user reconnects', async () => {
    transport.hostKey = { keyType: 'ssh-ed25519', fingerprint: 'SHA256:second' };
    await jest.advanceTimersByTimeAsync(600_000);
    expect([await getPrompt(), session.store.getState().error?.code]).toEqual([
      undefined,
      'hostKeyMismatch',
    ]);
  });
});

test('keeps several servers connected at once', async () => {
  await connectProfile(runtime, profile.id);
  await connectProfile(runtime, (await addProfile(runtime, { host: 'second.example' })).id);
  expect(transport.openConnectionCount).toBe(2);
});

test('closes the connection of a deleted profile', async () => {
  await connectProfile(runtime, profile.id);
  await runtime.profiles.deleteProfile(profile.id);
  expect(transport.openConnectionCount).toBe(0);
});
