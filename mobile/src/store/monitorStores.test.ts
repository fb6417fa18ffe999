import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import {
  createHostReply,
  FakeProbeServer,
  formatGpuRow,
} from '../../../test/fakes/FakeProbeServer';
import { getTelemetry } from '../../../test/support/telemetry';

let runtime, server, session, telemetry, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  profileId = (await addProfile(runtime)).id;
  session = await connectProfile(runtime, profileId);
  telemetry = getTelemetry(runtime, session);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

describe('polling', () => {
  test("requests the terminal's channel before its own", async () => {
    await advanceSeconds(0);
    const { channels } = runtime.adapters.sshTransport;
    expect(channels.map(({ request }) => request === 'exec sh')).toEqual([false, true, true]);
  });

  test('reads the GPUs without waiting for the host', async () => {
    server.replies.host = 'hang';
    await advanceSeconds(0);
    expect(telemetry.gpus.store.getState().value.gpus).toHaveLength(1);
  });

  test('reads the host without waiting for the GPUs', async () => {
    server.replies.nvidiaSmi = 'hang';
    await advanceSeconds(0);
    expect(telemetry.engine.host.store.getState().value.kernelName).toBe('Linux');
  });

  test('samples every 2 s on two channels', async () => {
    await advanceSeconds(9);
    expect(['system', 'nvidiaSmi'].map((name) => server.countStarts(name))).toEqual([5, 5]);
    expect(server.getOpenChannels()).toHaveLength(2);
  });

  test('reads local disks every 10 s', async () => {
    await advanceSeconds(59);
    expect(server.countStarts('localDisks')).toBe(6);
  });

  describe('with a GPU process', () => {
    beforeEach(() => {
      server.replies.nvidiaSmi = [formatGpuRow(), 'GPU-0, 4211, 2048, python'];
      server.replies.processDetails = ['', '', ''];
      telemetry.gpuProcesses.retain();
    });

    test('inspects it after 1, 3, 7 and 15 minutes, then every 10', async () => {
      await advanceSeconds(26 * 60);
      expect(server.countStarts('processDetails')).toBe(6);
    });

    test('inspects a new process at once', async () => {
      await advanceSeconds(5 * 60);
      server.startedNames.length = 0;
      server.replies.nvidiaSmi = [formatGpuRow(), 'GPU-0, 4300, 2048, python'];
      await advanceSeconds(5);
      expect(server.countStarts('processDetails')).toBe(1);
    });
  });

  test('polls a tab only while it is retained', async () => {
    const release = telemetry.cluster.retain();
    await advanceSeconds(2);
    release();
    await advanceSeconds(60);
    expect(server.countStarts('nodes')).toBe(1);
  });

  describe('in the background', () => {
    beforeEach(async () => {
      telemetry.processes.retain();
      await advanceSeconds(2);
      runtime.adapters.deviceEvents.setForeground(false);
      server.startedNames.length = 0;
    });

    test('reads only what alerts and jobs need', async () => {
      await advanceSeconds(300);
      expect(new Set(server.startedNames)).toEqual(
        new Set(['system', 'localDisks', 'nvidiaSmi', 'machineIdentity']),
      );
    });

    test('reads every 30 s', async () => {
      await advanceSeconds(300);
      expect(server.countStarts('nvidiaSmi')).toBe(10);
    });

    test('reads nothing after the app is removed from Recents', async () => {
      runtime.adapters.system.appClosures.emit();
      await advanceSeconds(300);
      expect(server.startedNames).toEqual([]);
    });
  });

  test('marks the sample after a reconnection as a gap', async () => {
    await advanceSeconds(4);
    runtime.adapters.sshTransport.dropConnections();
    await advanceSeconds(3);
    expect(telemetry.history.getSamplesSince(0).map(({ isAfterGap }) => isAfterGap)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('leaves no timer or channel after the session closes', async () => {
    server.replies.nvidiaSmi = 'hang';
    await advanceSeconds(5);
    closeSessions(runtime);
    await advanceSeconds(0);
    expect([jest.getTimerCount(), server.getOpenChannels().length]).toEqual([0, 0]);
  });

  test.each([
    ['localDisks', 'nvidiaSmi'],
    ['nvidiaSmi', 'localDisks'],
  ])(
    'starts no second %s while the kernel holds one, and keeps %s live',
    async (blockedName, liveName) => {
      server.replies[blockedName] = 'hang';
      telemetry.disks.retain(2000);
      await advanceSeconds(100);
      expect(server.countStarts(blockedName)).toBe(1);
      expect(server.countStarts(liveName)).toBeGreaterThanOrEqual(49);
      expect(server.countStarts('system')).toBe(50);
    },
  );

  test('opens at most four channels', async () => {
    Object.assign(server.replies, { localDisks: 'hang', nvidiaSmi: 'hang', listeners: 'hang' });
    telemetry.cluster.retain();
    await advanceSeconds(20);
    expect(server.getOpenChannels()).toHaveLength(4);
  });

  test('reads everything on one channel when the server refuses a second', async () => {
    server.maxSessionCount = 1;
    await advanceSeconds(2);
    expect(telemetry.gpus.store.getState().value.gpus).toHaveLength(1);
  });

  test('reports sessionLimit when no channel opens', async () => {
    server.maxSessionCount = 0;
    await advanceSeconds(7);
    expect(telemetry.engine.host.store.getState().error.code).toBe('sessionLimit');
  });

  test('recovers from sessionLimit when a channel opens', async () => {
    server.maxSessionCount = 0;
    await advanceSeconds(7);
    server.maxSessionCount = 1;
    await advanceSeconds(6);
    expect(telemetry.system.store.getState().value.uptimeSeconds).toBe(7200);
  });

  test('polls nothing on a server that is not Linux', async () => {
    server.replies.host = createHostReply({ kernel: 'Darwin 24.1.0' });
    await advanceSeconds(1);
    server.startedNames.length = 0;
    await advanceSeconds(30);
    expect(server.startedNames).toEqual([]);
  });

  test('does not repeat a refused database login', async () => {
    server.replies.postgres = [{ output: 'FATAL:  role "ml" does not exist', exitCode: 2 }];
    telemetry.databases.postgres.retain();
    await advanceSeconds(60);
    expect(server.countStarts('postgres')).toBe(1);
  });
});

describe('API keys', () => {
  beforeEach(() => runtime.monitorSettings.saveLlmPort(profileId, 8000, 'secret-key'));

  test('keeps the key in the keychain only', async () => {
    expect(await runtime.monitorSettings.readApiKey(profileId, 8000)).toBe('secret-key');
    expect([...runtime.adapters.storage.items.values()].join()).not.toContain('secret-key');
  });

  test('keeps the key when the form is saved with an empty one', async () => {
    await runtime.monitorSettings.saveLlmPort(profileId, 8000, '');
    expect(await runtime.monitorSettings.readApiKey(profileId, 8000)).toBe('secret-key');
  });

  test('withholds the key after the profile points at another host', async () => {
    await runtime.profiles.updateProfile(profileId, { host: 'other.example' });
    expect(await runtime.monitorSettings.readApiKey(profileId, 8000)).toBeNull();
  });
});
