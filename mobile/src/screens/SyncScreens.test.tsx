import { act, screen, waitFor } from '@testing-library/react-native';

import { addProfile, closeSessions, connectProfile } from '../../../test/fakes/createFakeRuntime';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { syncDevices, SyncGroup } from '../../../test/support/syncDevices';

let group, device, other, id;

const runOnOtherDevice = (action) =>
  act(async () => {
    await action();
    await syncDevices(other, device);
  });

beforeEach(async () => {
  group = new SyncGroup();
  [device, other] = [await group.joinDevice(), await group.joinDevice()];
  id = (await addProfile(device)).id;
  await syncDevices(device, other);
});
afterEach(async () => {
  await act(async () => {
    closeSessions(device);
    for (const { sync } of [device, other]) await sync.disableSync({ isServerCopyDeleted: false });
  });
});

describe('an open server editor', () => {
  beforeEach(async () => {
    await renderApp(device);
    await pressControl('Actions for train-01');
    await pressControl('Edit');
  });

  test('saves only the fields that were changed in it', async () => {
    await runOnOtherDevice(() =>
      other.profiles.updateProfile(id, { startupMode: 'tmux', port: 2222 }),
    );
    await fillField('Name', 'renamed');
    await pressControl('Save');
    await waitFor(() =>
      expect(device.profiles.findProfile(id)).toMatchObject({
        name: 'renamed',
        port: 2222,
        startupMode: 'tmux',
      }),
    );
  });

  test('says that another device deleted its server', async () => {
    await runOnOtherDevice(() => other.profiles.deleteProfile(id));
    expect(screen.getByText('train-01 was deleted on another device')).toBeOnTheScreen();
  });
});

describe('a connected server whose address another device changes', () => {
  beforeEach(async () => {
    await connectProfile(device, id);
    await renderApp(device);
    await runOnOtherDevice(() => other.profiles.updateProfile(id, { host: 'other.example' }));
  });

  test('keeps the true address on its card', () => {
    expect(screen.getByText('ml@gpu.example')).toBeOnTheScreen();
  });

  test('asks before it switches', async () => {
    await pressControl(/^train-01, /);
    await pressControl('Switch');
    expect(await screen.findByText('ml@other.example')).toBeOnTheScreen();
    expect(device.sessions.getServices(id).session.store.getState().status).toBe('connected');
  });
});

test("offers to upload again after the server's copy was deleted", async () => {
  await renderApp(device);
  await runOnOtherDevice(() => other.sync.disableSync({ isServerCopyDeleted: true }));
  await pressControl(/^Sync stopped/);
  await pressControl('Upload again from this device');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('shows a pending sync on Sessions without any server', async () => {
  await device.profiles.deleteProfile(id);
  jest.spyOn(device.store, 'pull').mockRejectedValue(new Error('Outage'));
  await syncDevices(device);
  await renderApp(device);
  expect(screen.getByRole('button', { name: 'Sync pending' })).toBeOnTheScreen();
});
