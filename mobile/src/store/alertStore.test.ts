import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeProbeServer, formatGpuRow } from '../../../test/fakes/FakeProbeServer';
import { MAX_EVENTS_PER_SERVER } from './alertStore';

let runtime, server, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getEvents = () => Object.values(runtime.alerts.store.getState().history).flat();
const getBanners = () => runtime.alerts.store.getState().banners;
const reportGpus = (...rows) => (server.replies.nvidiaSmi = [rows.map(formatGpuRow).join(''), '']);

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  profileId = (await addProfile(runtime)).id;
  await connectProfile(runtime, profileId);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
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
