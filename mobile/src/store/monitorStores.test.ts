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
import { MAX_EVENTS_PER_SERVER } from './alertStore';

let runtime, server, session, telemetry, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getEvents = () => Object.values(runtime.alerts.store.getState().history).flat();
const getBanners = () => runtime.alerts.store.getState().banners;
const reportGpus = (...rows) => (server.replies.nvidiaSmi = [rows.map(formatGpuRow).join(''), '']);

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
  test('opens no channel in the first 900 ms', async () => {
    await advanceSeconds(0.9);
    expect(server.getOpenChannels()).toHaveLength(0);
  });

  test('samples every 2 s on two channels', async () => {
    await advanceSeconds(10);
    expect(['system', 'localDisks', 'nvidiaSmi'].map((name) => server.countStarts(name))).toEqual([
      5, 5, 5,
    ]);
    expect(server.getOpenChannels()).toHaveLength(2);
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

  test('runs only the host probe on a server that is not Linux', async () => {
    server.replies.host = createHostReply({ kernel: 'Darwin 24.1.0' });
    await advanceSeconds(30);
    expect(server.startedNames).toEqual(['host']);
  });

  test('does not repeat a refused database login', async () => {
    server.replies.postgres = [{ output: 'FATAL:  role "ml" does not exist', exitCode: 2 }];
    telemetry.databases.postgres.retain();
    await advanceSeconds(60);
    expect(server.countStarts('postgres')).toBe(1);
  });
});

describe('alerts', () => {
  test('fires once for several GPUs, after the duration', async () => {
    reportGpus({ temperature: 88 }, { index: 1, temperature: 91 }, { index: 2 });
    await advanceSeconds(30);
    expect(getEvents()).toEqual([]);
    await advanceSeconds(120);
    expect(getEvents()).toMatchObject([
      { ruleMetric: 'gpuTemp', subjects: ['GPU 0', 'GPU 1'], value: 91, cleared: false },
    ]);
  });

  describe('when the value recovers', () => {
    beforeEach(async () => {
      reportGpus({ temperature: 88 });
      await advanceSeconds(32);
      reportGpus({});
      await advanceSeconds(2);
    });

    test('clears the event', () => {
      expect(getEvents()[0].cleared).toBe(true);
    });

    test('removes the banner', () => {
      expect(runtime.alerts.store.getState().banners).toEqual([]);
    });
  });

  test('stays active while the value is unknown', async () => {
    reportGpus({ temperature: 88 });
    await advanceSeconds(32);
    reportGpus({ temperature: '[N/A]' });
    await advanceSeconds(10);
    expect(getEvents()[0].cleared).toBe(false);
  });

  test('fires in the background', async () => {
    await advanceSeconds(2);
    runtime.adapters.deviceEvents.setForeground(false);
    reportGpus({ util: 0 });
    await advanceSeconds(660);
    expect(getEvents()).toMatchObject([{ ruleMetric: 'gpuIdle' }]);
  });

  test('fires for a second disk while the first is still full', async () => {
    const dataRow = '/dev/sdb 100 93 7 93% /data';
    server.replies.localDisks = [`/dev/sda 100 40 60 40% /\n${dataRow}`];
    await advanceSeconds(40);
    server.replies.localDisks = [`/dev/sda 100 100 0 100% /\n${dataRow}`];
    await advanceSeconds(40);
    expect(getEvents().map(({ subjects }) => subjects)).toEqual([['/'], ['/data']]);
  });

  test('groups GPUs that cross one sample apart', async () => {
    reportGpus({ temperature: 88 }, { index: 1 });
    await advanceSeconds(2);
    reportGpus({ temperature: 88 }, { index: 1, temperature: 88 });
    await advanceSeconds(40);
    expect(getEvents()).toMatchObject([{ subjects: ['GPU 0', 'GPU 1'] }]);
  });

  test('drops a recovered GPU from the active alert', async () => {
    reportGpus({ temperature: 88 }, { index: 1, temperature: 91 });
    await advanceSeconds(32);
    reportGpus({ temperature: 88 }, { index: 1 });
    await advanceSeconds(2);
    expect(getEvents()).toMatchObject([
      { subjects: ['GPU 0'], value: 88, cleared: false },
      { subjects: ['GPU 1'], value: 91, cleared: true },
    ]);
  });

  describe('with an unused GPU on a busy server', () => {
    beforeEach(async () => {
      reportGpus({}, { index: 1, util: 0 });
      await advanceSeconds(604);
    });

    test('records it without a banner', () => {
      expect([getEvents().length, getBanners().length]).toEqual([1, 0]);
    });

    test('announces the working GPU when it goes idle', async () => {
      reportGpus({ util: 0 }, { index: 1, util: 0 });
      await advanceSeconds(604);
      expect(getBanners()).toMatchObject([{ subjects: ['GPU 0'] }]);
    });
  });

  test('announces a wholly idle server', async () => {
    reportGpus({ util: 0 }, { index: 1, util: 0 });
    await advanceSeconds(604);
    expect(getBanners()).toMatchObject([{ subjects: ['GPU 0', 'GPU 1'] }]);
  });

  test.each([
    [0, ['gpuIdle']],
    ['[N/A]', []],
  ])('after 600 s at utilisation %s fires %j', async (util, expectedMetrics) => {
    reportGpus({ util });
    await advanceSeconds(604);
    expect(getEvents().map(({ ruleMetric }) => ruleMetric)).toEqual(expectedMetrics);
  });

  test.each([
    ['vram', 40],
    ['mem', 20],
    ['disk', 30],
  ])('applies an edited %s threshold', async (metric, threshold) => {
    await runtime.alertRules.updateRule(profileId, metric, { threshold, durationSec: 0 });
    await advanceSeconds(2);
    expect(getEvents()).toMatchObject([{ ruleMetric: metric }]);
  });

  test('fires llmDown for an added port that stops answering', async () => {
    await runtime.monitorSettings.saveLlmPort(profileId, 8000, '');
    await advanceSeconds(60);
    expect(getEvents()).toMatchObject([{ ruleMetric: 'llmDown', subjects: ['Port :8000'] }]);
  });

  test('records a muted rule without a banner', async () => {
    await runtime.alertRules.updateRule(profileId, 'gpuTemp', {
      threshold: 50,
      durationSec: 0,
      isMuted: true,
    });
    await advanceSeconds(2);
    expect([getEvents().length, runtime.alerts.store.getState().banners.length]).toEqual([1, 0]);
  });

  test('bounds the history', async () => {
    await runtime.alertRules.updateRule(profileId, 'gpuTemp', { durationSec: 0 });
    for (let index = 0; index < 2 * MAX_EVENTS_PER_SERVER + 10; index += 1) {
      reportGpus({ temperature: index % 2 ? 60 : 90 });
      await advanceSeconds(2);
    }
    expect(getEvents()).toHaveLength(MAX_EVENTS_PER_SERVER);
  });

  describe('when the profile is deleted', () => {
    beforeEach(async () => {
      await runtime.alertRules.updateRule(profileId, 'gpuTemp', { threshold: 50, durationSec: 0 });
      await advanceSeconds(2);
      await runtime.profiles.deleteProfile(profileId);
      await advanceSeconds(0);
    });

    test('deletes its rules', () => {
      expect(runtime.alertRules.store.getState()).toEqual({});
    });

    test('deletes its history', () => {
      expect(getEvents()).toEqual([]);
    });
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
