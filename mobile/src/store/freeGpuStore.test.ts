import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeProbeServer } from '../../../test/fakes/FakeProbeServer';

let runtime, transport, server, profile;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getSnapshots = () => runtime.gpuSnapshots.store.getState();
const getFailure = ({ id }) => runtime.freeGpus.store.getState().failures[id];
const countPasswords = () =>
  transport.attempts.filter(({ method }) => method === 'password').length;

async function checkAllServers() {
  void runtime.freeGpus.checkAllServers();
  await advanceSeconds(1);
}

async function addProfiles(count, fields = {}) {
  for (let index = 0; index < count; index += 1) await addProfile(runtime, fields);
}

async function restartApp() {
  const { storage, keychain, sshTransport } = runtime.adapters;
  runtime = await createFakeRuntime({ storage, keychain, sshTransport });
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  transport = runtime.adapters.sshTransport;
  server = new FakeProbeServer(transport);
  server.maxSessionCount = Infinity;
  profile = await addProfile(runtime);
  // Trusts the host key.
  await connectProfile(runtime, profile.id);
  closeSessions(runtime);
  transport.attempts.length = transport.channels.length = transport.targets.length = 0;
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

describe('Check all', () => {
  test('reads the GPUs of a server', async () => {
    await checkAllServers();
    expect(getSnapshots()[profile.id].gpus).toMatchObject([{ uuid: 'GPU-0', util: 97 }]);
  });

  test('opens no shell', async () => {
    await checkAllServers();
    expect(transport.channels.map(({ kind }) => kind)).toEqual(['exec']);
  });

  test('disconnects after the read', async () => {
    await checkAllServers();
    expect(transport.openConnectionCount).toBe(0);
  });

  test('gives up on a sign-in that stalls for 30 s', async () => {
    transport.stallSignIns();
    await checkAllServers();
    await advanceSeconds(30);
    expect(getFailure(profile)).toMatchObject({ isSkipped: false });
  });

  test('uses the connection of an open session', async () => {
    await connectProfile(runtime, profile.id);
    await advanceSeconds(2);
    await checkAllServers();
    expect(transport.targets).toHaveLength(1);
  });

  test('checks 16 servers at a time', async () => {
    await addProfiles(20);
    server.replies.nvidiaSmi = 'hang';
    await checkAllServers();
    expect(transport.openConnectionCount).toBe(16);
  });

  test('closes every connection when stopped', async () => {
    await addProfiles(20);
    server.replies.nvidiaSmi = 'hang';
    await checkAllServers();
    runtime.freeGpus.stopScan();
    await advanceSeconds(1);
    expect(transport.openConnectionCount).toBe(0);
    expect(runtime.freeGpus.store.getState()).toMatchObject({ isRunning: false, finishedCount: 0 });
  });

  test('skips a server with an unknown host key, without a prompt', async () => {
    const unknown = await addProfile(runtime, { host: 'new.example' });
    await checkAllServers();
    expect(getFailure(unknown)).toEqual({ isSkipped: true, text: 'Needs you to sign in' });
    expect(runtime.prompts.store.getState().prompts).toEqual([]);
  });

  test('does not contact a biometric-protected server', async () => {
    await runtime.profiles.updateProfile(profile.id, { requireBiometric: true });
    await checkAllServers();
    expect(transport.targets).toEqual([]);
  });

  test('does not repeat a rejected login, also after a restart', async () => {
    transport.password = 'changed';
    await checkAllServers();
    await restartApp();
    await checkAllServers();
    expect(countPasswords()).toBe(1);
    expect(getFailure(profile).text).toBe('Sign-in was rejected earlier');
  });

  test('tries a rejected login again after the profile is edited', async () => {
    transport.password = 'changed';
    await checkAllServers();
    await runtime.profiles.editProfile(profile.id, {}, 'changed');
    await checkAllServers();
    expect(getSnapshots()[profile.id]).toBeDefined();
  });

  test('sends a bad password once to a jump host that many servers share', async () => {
    await addProfiles(10, { jumpHostId: profile.id });
    transport.password = 'changed';
    await checkAllServers();
    expect(countPasswords()).toBe(1);
  });

  test('marks the last reading as outdated when a server is unreachable', async () => {
    await checkAllServers();
    transport.connectErrorCode = 'timeout';
    await checkAllServers();
    expect(getSnapshots()[profile.id].isOutdated).toBe(true);
  });

  test('reports no failure for a server without GPUs', async () => {
    delete server.replies.nvidiaSmi;
    await checkAllServers();
    expect(getFailure(profile)).toBeUndefined();
  });

  test('writes the reading of each of 100 servers once', async () => {
    await addProfiles(99);
    const setItem = jest.spyOn(runtime.adapters.storage, 'setItem');
    await checkAllServers();
    expect(Object.keys(getSnapshots())).toHaveLength(100);
    expect(setItem.mock.calls.filter(([key]) => key.startsWith('gpuSnapshots'))).toHaveLength(100);
  });
});

describe('snapshots', () => {
  test("keeps a session's last reading across a restart", async () => {
    await connectProfile(runtime, profile.id);
    await advanceSeconds(4);
    closeSessions(runtime);
    await advanceSeconds(1);
    await restartApp();
    expect(getSnapshots()[profile.id].gpus).toHaveLength(1);
  });

  test('deletes the reading when the profile points to another host', async () => {
    await checkAllServers();
    await runtime.profiles.updateProfile(profile.id, { host: 'other.example' });
    expect(getSnapshots()).toEqual({});
  });
});
