import { act, fireEvent, screen } from '@testing-library/react-native';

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
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { BACKGROUND_WAIT_TIMEOUT_MS } from '../services/sessions/ChannelRequestQueue';

let runtime, server, profileId;

/** Fake timers skip the start delay. They end before rendering, where animation frames need real ones. */
async function openMonitor(tabName?, elapsedMs = 1100) {
  jest.useFakeTimers();
  await connectProfile(runtime, profileId);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  jest.useRealTimers();
  await renderApp(runtime);
  await pressControl(/^train-01, /);
  await pressControl('Monitor', 'tab');
  if (tabName) await pressControl(tabName, 'tab');
}

beforeEach(async () => {
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  profileId = (await addProfile(runtime)).id;
});
afterEach(async () => {
  await act(() => closeSessions(runtime));
});

test('shows unreported GPU readings as unknown', async () => {
  server.replies.nvidiaSmi = [formatGpuRow({ util: '[N/A]', memory: '[N/A], [N/A]' }), ''];
  await openMonitor();
  expect(
    screen.getByRole('button', { name: /^GPU 0, utilisation unknown, VRAM unknown, 68 °C/ }),
  ).toBeOnTheScreen();
});

describe('a GPU process without a /proc entry', () => {
  beforeEach(async () => {
    server.replies.nvidiaSmi = [formatGpuRow(), 'GPU-0, 4242, 2048, python'];
    server.replies.processDetails = ['', '', ''];
    await openMonitor();
  });

  test('is listed', () => {
    expect(screen.getByText('PID 4242 · GPU 0 · 2 GiB')).toBeOnTheScreen();
  });

  test('has no Kill button', () => {
    expect(screen.queryByRole('button', { name: /^Kill/ })).toBeNull();
  });
});

test('offers SIGKILL when a process survives SIGTERM', async () => {
  server.replies.nvidiaSmi = [formatGpuRow(), 'GPU-0, 42, 2048, python'];
  server.replies.processDetails = ['42 S 1 0 0 900 10 python', '42 1000 ml', '42 python train.py'];
  server.replies.machineIdentity = ['train-01', 'first-boot'];
  server.replies.signal = ['stillRunning'];
  await openMonitor();
  await pressControl('Job train.py, Running');
  await pressControl('Kill');
  await screen.findByText('Kill process 42?');
  await pressControl('Kill');
  expect(await screen.findByRole('button', { name: 'Send SIGKILL' })).toBeOnTheScreen();
});

test('charts the first GPU reading at once', async () => {
  await openMonitor();
  expect(screen.getByText('Utilisation 97%')).toBeOnTheScreen();
});

test('shows the sample under a touch on the chart', async () => {
  await openMonitor();
  const chart = screen.getByLabelText('GPU chart');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10 } });
  expect(screen.getByText(/no reading/)).toBeOnTheScreen();
});

test('follows a touch that drifts from the chart onto another view', async () => {
  await openMonitor();
  const chart = screen.getByLabelText('GPU chart');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(chart, 'responderGrant', { nativeEvent: { pageX: 30, locationX: 10 } });
  await fireEvent(chart, 'responderMove', { nativeEvent: { pageX: 320, locationX: 5 } });
  expect(screen.queryByText(/no reading/)).toBeNull();
});

test('keeps the readings, with their age, after a disconnection', async () => {
  await openMonitor('System');
  await act(() => runtime.sessions.getSessions()[0].disconnect());
  expect(screen.getByText(/^Not connected · last read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('RAM: 16 / 64 GiB')).toBeOnTheScreen();
});

test('shows a notice on a server that is not Linux', async () => {
  server.replies.host = createHostReply({ kernel: 'FreeBSD 14.2' });
  await openMonitor();
  expect(screen.getByText(/^This server runs FreeBSD/)).toBeOnTheScreen();
});

test('names MaxSessions when no channel opens', async () => {
  server.maxSessionCount = 0;
  await openMonitor(undefined, 1100 + BACKGROUND_WAIT_TIMEOUT_MS);
  expect(screen.getByText(/MaxSessions/)).toBeOnTheScreen();
});

test('shows a stopped container engine', async () => {
  server.replies.dockerList = [{ output: 'Cannot connect to the Docker daemon', exitCode: 1 }];
  await openMonitor('Containers');
  expect(await screen.findByText('The container engine is not running')).toBeOnTheScreen();
});

test('mutes a rule from its banner', async () => {
  await runtime.alertRules.updateRule(profileId, 'gpuTemp', { threshold: 50, durationSec: 0 });
  await openMonitor();
  await pressControl('Mute this rule');
  await pressControl('Alerts, 1');
  expect(await screen.findByRole('button', { name: 'GPU temperature, Muted' })).toBeOnTheScreen();
});

test('rejects a VRAM threshold of 101', async () => {
  await openMonitor();
  await pressControl('Alerts');
  await pressControl('VRAM, On');
  await fillField('Threshold (%)', '101');
  await pressControl('Save');
  expect(await screen.findByText('Enter a number from 0 to 100')).toBeOnTheScreen();
});

describe('jobs and free GPUs', () => {
  const createIdleRow = (index, memory = '4, 81559') => formatGpuRow({ index, util: 0, memory });

  function startJob(output) {
    Object.assign(server.replies, {
      nvidiaSmi: [formatGpuRow(), 'GPU-0, 42, 2048, python'],
      processDetails: [
        '42 S 7 0 0 0 10 python\n7 S 1 0 0 0 10 tmux: server',
        '42 1000 ml\n7 1000 ml',
        '42 python train.py\n7 tmux',
      ],
      jobContext: ['1000', '', '', '42 42/fd/2 other', '42/fd/2 /dev/pts/1'],
      machineIdentity: ['train-01', 'first-boot', '7200'],
      tmuxPanes: ['%3 42 train:0'],
      jobOutput: [`changed ${Math.floor(Date.now() / 1000)}\n${output}`],
    });
  }

  async function openFreeGpus() {
    server.replies.nvidiaSmi = [
      formatGpuRow() + createIdleRow(1) + createIdleRow(2, '4, 24564'),
      '',
    ];
    await connectProfile(runtime, profileId);
    closeSessions(runtime);
    await renderApp(runtime);
    await pressControl('Find a free GPU');
    await pressControl('Check all');
  }

  test("shows a job's owner, progress and NaN loss", async () => {
    startJob(' 63%|██ | 126/200 [1:12:00<3:38:00, 1.77s/it, loss=nan]');
    await openMonitor();
    expect(await screen.findByText('step 126 of 200')).toBeOnTheScreen();
    expect(screen.getByText('you · GPU 0 · 2 GiB')).toBeOnTheScreen();
    expect(screen.getByText('The loss is NaN')).toBeOnTheScreen();
  });

  test('filters the free GPUs by minimum memory', async () => {
    await openFreeGpus();
    expect(await screen.findAllByRole('checkbox', { name: /^train-01 GPU/ })).toHaveLength(2);
    await pressControl('75', 'radio');
    expect(screen.getByRole('checkbox', { name: /^train-01 GPU/ })).toHaveAccessibleName(
      /GPU 1, Free/,
    );
  });

  test('shows the last reading of an offline server with its age', async () => {
    await openFreeGpus();
    await screen.findByText('1 server with GPUs');
    await pressControl('Back');
    expect(await screen.findByLabelText('2 of 3 GPUs free when last read')).toBeOnTheScreen();
    expect(screen.getByText(/^Seen /)).toBeOnTheScreen();
  });
});

test('opens on the tab that was last chosen for the server', async () => {
  await runtime.monitorSettings.saveLastTab(profileId, 'Databases');
  await openMonitor();
  expect(screen.getByRole('tab', { name: 'Databases' })).toBeSelected();
});

test('a tap on the notification of an alert opens Alerts', async () => {
  await renderApp(runtime);
  await act(async () =>
    runtime.adapters.system.notificationTaps.emit({ kind: 'alert', profileId }),
  );
  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('labels a zombie and offers no Kill', async () => {
  const stat = '77 Z 1 0 0 500 0 worker';
  server.replies.processList = ['7200', stat];
  server.replies.processDetails = [stat, '77 1000 ml', ''];
  await openMonitor('Processes');
  await pressControl(/^Process 77, .*zombie/);
  expect(screen.getByText(/^It has already exited/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Kill process' })).toBeNull();
});
