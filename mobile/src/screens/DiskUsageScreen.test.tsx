import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MemoryFileSystem } from '../../../dev/MemoryFileSystem';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { REACTION_TIME_MS } from '../services/diskUsage/DiskUsageBrowser';
import { DU_START_MARKER } from '../services/diskUsage/DuOutput';

let runtime;

async function selectEntry(name) {
  await userEvent.press(screen.getByRole('checkbox', { name: `Select ${name}` }));
}

/** The listing is cache, data, runs. The sizes then make it cache, runs, data. */
beforeEach(async () => {
  runtime = await createFakeRuntime();
  const transport = runtime.adapters.sshTransport;
  transport.sftpClient = new MemoryFileSystem();
  for (const name of ['cache', 'data', 'runs'])
    transport.sftpClient.writeBytes(`/${name}/file`, new Uint8Array(1));
  transport.replyToScript(/df -kP/, '');
  await connectProfile(runtime, (await addProfile(runtime)).id);
  await renderApp(runtime);
  await pressControl('train-01, Connected');
  await pressControl('Files', 'tab');
  for (const name of ['Server: options', 'What uses space']) await pressControl(name);

  const findDuChannel = () => transport.channels.find(({ input }) => input.includes('du -akx'));
  await waitFor(() => expect(findDuChannel()).toBeDefined());
  // React schedules its work with setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });
  await act(async () => {
    findDuChannel().emitOutput(`${DU_START_MARKER}\n9\t./cache\n1\t./data\n5\t./runs\n15\t.\n`);
    findDuChannel().emitClose(0);
    await jest.advanceTimersByTimeAsync(0);
  });
  screen.getByRole('button', { name: 'runs, 5.0 KiB' });
});
afterEach(async () => {
  jest.useRealTimers();
  await act(() => closeSessions(runtime));
});

test('ignores a tap on a row that has just moved', async () => {
  await selectEntry('runs');
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('takes a tap on a moved row after the reaction time', async () => {
  await act(() => jest.advanceTimersByTimeAsync(REACTION_TIME_MS));
  await selectEntry('runs');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('takes a tap on a row that kept its position', async () => {
  await selectEntry('cache');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
