import { z } from 'zod';

import fixture from '../../../../dev/fixtures/version1Device.json';
import { addProfile } from '../../../../test/fakes/createFakeRuntime';
import { SYNC_URL, syncDevices, SyncGroup } from '../../../../test/support/syncDevices';
import { createVersion1Adapters, getVersion1Value } from '../../../../test/support/version1Device';

/** As released. It drops every other field. */
const version1ProfileSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  host: z.string().min(1),
  port: z.number().int(),
  username: z.string().min(1),
  authType: z.enum(['password', 'key']),
  keyId: z.uuid().nullable(),
  jumpHostId: z.uuid().nullable(),
  requireBiometric: z.boolean(),
  pinnedServicePorts: z.array(z.number().int()),
  startupMode: z.enum(['shell', 'tmux', 'command']),
  startupCommand: z.string(),
  createdAt: z.number().int(),
  updatedAt: z.number().int(),
});

let group, device, id;

const getProfile = () => device.profiles.findProfile(id);

function editAsVersion1(changes) {
  const profile = version1ProfileSchema.parse(group.readPayload(id));
  return group.writePayload('profile', { ...profile, ...changes, updatedAt: Date.now() + 1000 });
}

function editAsLaterRelease(changes) {
  const payload = group.readPayload(id);
  const updatedAt = Date.now() + 1000;
  const times = Object.fromEntries(Object.keys(changes).map((name) => [name, updatedAt]));
  const fieldTimes = { ...payload.fieldTimes, ...times };
  return group.writePayload('profile', {
    ...payload,
    ...changes,
    schemaVersion: 3,
    updatedAt,
    fieldTimes,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  group = new SyncGroup();
  device = await group.joinDevice();
  id = (await addProfile(device, { persistentShells: false })).id;
  await syncDevices(device);
});
afterEach(() => jest.clearAllTimers());

describe('the records that version 1 left on a server', () => {
  beforeEach(() => {
    group = new SyncGroup(fixture.keychain['sync-code']);
    group.log = [...fixture.syncRecords];
  });

  test('load on a new device', async () => {
    device = await group.createDevice();
    await device.sync.enableSync(SYNC_URL, group.code);
    expect(device.snippets.store.getState()).toMatchObject(getVersion1Value('snippets'));
  });

  test('stay unchanged when their device is upgraded', async () => {
    device = await group.createDevice(createVersion1Adapters());
    await syncDevices(device);
    expect([device.sync.store.getState().phase, group.log]).toEqual([
      'synced',
      fixture.syncRecords,
    ]);
  });
});

describe('an edit on version 1', () => {
  test('arrives', async () => {
    await editAsVersion1({ name: 'renamed' });
    await syncDevices(device);
    expect(getProfile().name).toBe('renamed');
  });

  test('does not erase a field that it does not know', async () => {
    await editAsVersion1({ name: 'renamed' });
    await syncDevices(device);
    expect((await group.joinDevice()).profiles.findProfile(id).persistentShells).toBe(false);
  });

  test('does not undo a change that it has not seen', async () => {
    await device.profiles.updateProfile(id, { port: 2222 });
    await editAsVersion1({ name: 'renamed' });
    await syncDevices(device);
    expect(group.readPayload(id)).toMatchObject({ name: 'renamed', port: 2222 });
  });
});

test('gives a moved snippet the integer order that version 1 requires', async () => {
  for (const title of ['a', 'b', 'c'])
    await device.snippets.saveSnippet({ title, command: 'ls', scope: 'global' });
  const snippetId = device.snippets.store.getState()[2].id;
  await device.snippets.moveSnippet(snippetId, 1);
  await syncDevices(device);
  expect(Number.isInteger(group.readPayload(snippetId).order)).toBe(true);
});

test("passes on a later release's field with its own edit", async () => {
  await editAsLaterRelease({ colour: 'teal' });
  await syncDevices(device);
  await device.profiles.updateProfile(id, { name: 'renamed' });
  await syncDevices(device);
  expect(group.readPayload(id)).toMatchObject({ name: 'renamed', colour: 'teal' });
});

test('ignores a synced value for a field that stays on its device', async () => {
  await editAsLaterRelease({ keyId: crypto.randomUUID() });
  await syncDevices(device);
  expect(getProfile().keyId).toBeNull();
});

describe('a record that only a later release can read', () => {
  beforeEach(async () => {
    await editAsLaterRelease({ startupMode: 'zellij' });
    await syncDevices(device);
  });

  test('is held without a warning of tampering', () => {
    expect(device.sync.store.getState()).toMatchObject({ heldCount: 1, rejectedCount: 0 });
  });

  test('is not overwritten by a local edit', async () => {
    jest.setSystemTime(Date.now() + 5000);
    await device.profiles.updateProfile(id, { name: 'renamed' });
    await syncDevices(device);
    expect(group.readPayload(id).startupMode).toBe('zellij');
  });

  test('is pulled again after an upgrade', async () => {
    const upgraded = await group.relaunchDevice(device, { buildSettings: { version: '9.0.0' } });
    const pull = jest.spyOn(upgraded.store, 'pull');
    await syncDevices(upgraded);
    expect(pull).toHaveBeenCalledWith(0);
  });
});
