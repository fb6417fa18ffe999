import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { formatQueueRow } from '../../../../dev/demo-server/workloads/slurmListings';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { createHostReply, FakeProbeServer } from '../../../../test/fakes/FakeProbeServer';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

let runtime;

afterEach(() => act(() => closeSessions(runtime)));

test('shows a new job after a pull to refresh', async () => {
  runtime = await createFakeRuntime();
  const server = new FakeProbeServer(runtime.adapters.sshTransport);
  Object.assign(server.replies, {
    host: createHostReply({ tools: 'sinfo' }),
    machineIdentity: ['login1', 'boot', '100', String(Math.floor(Date.now() / 1000))],
    slurmSetup: ['/usr/bin/sinfo', '', 'slurm 24.05.4'],
    slurmQueue: [''],
  });
  await connectProfile(runtime, (await addProfile(runtime)).id);
  await renderApp(runtime);
  await pressControl(/^train-01, /);
  await pressControl('Monitor', 'tab');
  await pressControl('Slurm', 'tab');
  await screen.findByText(/^You have no job here/);

  server.replies.slurmQueue = [formatQueueRow({ JobID: 7, Name: 'sft', State: 'PENDING' })];
  await act(() => RefreshControl.latestRef.props.onRefresh());
  expect(await screen.findByRole('button', { name: 'Job sft, Waiting' })).toBeOnTheScreen();
});
