import { addProfile } from '../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeSshTransport';
import { syncDevices, SyncGroup } from '../../../test/support/syncDevices';

const KEY_ID = '0b8f1c6e-3a1d-4c57-9f0a-5d2e7b9c4a11';
const ADDRESS = { host: 'gpu.example', port: 22, jumpChain: [] };

let group;

beforeEach(() => {
  jest.useFakeTimers();
  group = new SyncGroup();
});
afterEach(() => jest.clearAllTimers());

async function createPairWithProfile(fields = {}) {
  const [first, second] = [await group.joinDevice(), await group.joinDevice()];
  const { id } = await addProfile(first, fields);
  await syncDevices(first, second);
  return { first, second, id };
}

function trustKey(device, fingerprint) {
  return device.trustedHosts.trustHostKey(ADDRESS, { keyType: 'ssh-ed25519', fingerprint });
}

test('keeps keyId on its device', async () => {
  const { first, second, id } = await createPairWithProfile({ authType: 'key', keyId: KEY_ID });
  await second.profiles.updateProfile(id, { name: 'renamed' });
  await syncDevices(second, first);
  expect([first, second].map(({ profiles }) => profiles.findProfile(id))).toMatchObject([
    { name: 'renamed', keyId: KEY_ID },
    { keyId: null },
  ]);
});

test('does not sync requireBiometric off', async () => {
  const { first, second, id } = await createPairWithProfile({ requireBiometric: true });
  await first.profiles.updateProfile(id, { requireBiometric: false });
  await syncDevices(first, second, first);
  expect([first, second].map(({ profiles }) => profiles.findProfile(id).requireBiometric)).toEqual([
    false,
    true,
  ]);
});

test.each([[[0, 1, 0]], [[1, 0, 1]]])(
  'syncs requireBiometric on despite a later concurrent edit, in the order %j',
  async (order) => {
    const { first, second, id } = await createPairWithProfile();
    await first.profiles.updateProfile(id, { requireBiometric: true });
    jest.setSystemTime(Date.now() + 500);
    await second.profiles.updateProfile(id, { name: 'renamed' });
    await syncDevices(...order.map((index) => [first, second][index]));
    const expected = { name: 'renamed', requireBiometric: true };
    expect([first, second].map(({ profiles }) => profiles.findProfile(id))).toMatchObject([
      expected,
      expected,
    ]);
  },
);

test('does not take the saved password to a synced new host', async () => {
  const { first, second, id } = await createPairWithProfile();
  await second.profiles.updateProfile(id, { host: 'other.example' });
  await syncDevices(second, first);
  expect(await first.passwords.readPassword([first.profiles.findProfile(id)])).toBeNull();
});

test('deletes the password of a profile that another device deleted', async () => {
  const { first, second, id } = await createPairWithProfile();
  await second.profiles.deleteProfile(id);
  await syncDevices(second, first, first);
  expect([...first.adapters.keychain.items.values()].join()).not.toContain(FAKE_PASSWORD);
});

test.each([
  ['replaced', async () => {}],
  [
    'removed and trusted again',
    ({ trustedHosts }) => trustedHosts.removeTrustedHost(trustedHosts.findTrustedHost(ADDRESS).id),
  ],
])('keeps the local host key when another device has %s it', async (_name, prepareDevice) => {
  const [first, second] = [await group.joinDevice(), await group.joinDevice()];
  await trustKey(first, 'SHA256:old');
  await syncDevices(first, second);
  await prepareDevice(second);
  await trustKey(second, 'SHA256:new');
  await syncDevices(second, first, second);
  expect([first, second].map(({ trustedHosts }) => trustedHosts.store.getState())).toMatchObject([
    [{ fingerprint: 'SHA256:old' }],
    [{ fingerprint: 'SHA256:new' }],
  ]);
});

test('lists a host once when two devices trusted the same key', async () => {
  const [first, second] = [await group.joinDevice(), await group.joinDevice()];
  await Promise.all([trustKey(first, 'SHA256:same'), trustKey(second, 'SHA256:same')]);
  await syncDevices(first, second, first, second);
  expect([first, second].map(({ trustedHosts }) => trustedHosts.store.getState().length)).toEqual([
    1, 1,
  ]);
});

test('sends no host name, key id or password', async () => {
  const { first } = await createPairWithProfile({ host: 'secret-host.example', keyId: KEY_ID });
  await trustKey(first, 'SHA256:fingerprint');
  await syncDevices(first);
  const sentText = JSON.stringify(group.log) + group.log.map(({ payload }) => atob(payload)).join();
  expect(
    ['secret-host', 'gpu.example', 'fingerprint', KEY_ID, FAKE_PASSWORD].filter((text) =>
      sentText.includes(text),
    ),
  ).toEqual([]);
});

test.each([
  ['id', () => KEY_ID],
  ['kind', () => 'trustedHost'],
  ['isDeleted', () => true],
  ['updatedAt', (updatedAt) => updatedAt + 1],
  [
    'payload',
    (payload) => payload.slice(0, 40) + (payload[40] === 'A' ? 'B' : 'A') + payload.slice(41),
  ],
])('rejects a record with a changed %s', async (field, changeValue) => {
  const { first } = await createPairWithProfile();
  const profilesBefore = first.profiles.store.getState();
  group.log.push({ ...group.log[0], [field]: changeValue(group.log[0][field]) });
  await syncDevices(first);
  expect([first.sync.store.getState().rejectedCount, first.profiles.store.getState()]).toEqual([
    1,
    profilesBefore,
  ]);
});

test('ignores a replayed record of a deleted profile', async () => {
  const { first, id } = await createPairWithProfile();
  const [oldRecord] = group.log;
  await first.profiles.deleteProfile(id);
  await syncDevices(first);
  group.log.push(oldRecord);
  await syncDevices(first);
  expect(first.profiles.store.getState()).toEqual([]);
});

test('is pending after 8 s without an answer', async () => {
  const device = await group.joinDevice();
  device.store.pull = () => new Promise(() => {});
  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(8000);
  expect(device.sync.store.getState()).toMatchObject({
    phase: 'pending',
    error: { code: 'timeout' },
  });
});

test.each(['setForeground', 'setOnline'])('retries a refused push after %s', async (eventName) => {
  const device = await group.joinDevice();
  jest.spyOn(device.store, 'push').mockRejectedValueOnce(new Error('Refused'));
  await addProfile(device);
  await syncDevices(device);
  device.adapters.deviceEvents[eventName](true);
  await jest.advanceTimersByTimeAsync(0);
  expect([group.log.length, device.sync.store.getState().phase]).toEqual([1, 'synced']);
});

test('keeps an edit that is made during a sync', async () => {
  const { first, second, id } = await createPairWithProfile();
  const { push } = first.store;
  jest.spyOn(first.store, 'push').mockImplementationOnce(async (records) => {
    await first.profiles.updateProfile(id, { name: 'during' });
    await push(records);
  });
  await first.profiles.updateProfile(id, { name: 'before' });
  await syncDevices(first);
  await jest.advanceTimersByTimeAsync(1000);
  await syncDevices(second);
  expect(second.profiles.findProfile(id).name).toBe('during');
});

test('accepts an edit from a device whose clock is a year behind', async () => {
  const { first, second, id } = await createPairWithProfile();
  jest.setSystemTime(Date.now() - 365 * 86_400_000);
  await second.profiles.updateProfile(id, { name: 'renamed' });
  await syncDevices(second, first);
  expect(first.profiles.findProfile(id).name).toBe('renamed');
});

describe('after unreadable profiles are reset', () => {
  async function resetAndSync() {
    const { first, second, id } = await createPairWithProfile();
    const { storage } = first.adapters;
    await storage.setItem('profiles', 'corrupt');
    const relaunched = await group.relaunchDevice(first);
    await relaunched.records.resetUnreadableRecords();
    await syncDevices(relaunched, second);
    return { relaunched, second, id };
  }

  test('restores the profiles', async () => {
    const { relaunched, id } = await resetAndSync();
    expect(relaunched.profiles.findProfile(id)?.name).toBe('train-01');
  });

  test('deletes no profile on another device', async () => {
    const { second, id } = await resetAndSync();
    expect(second.profiles.findProfile(id)?.name).toBe('train-01');
  });
});

test('keeps local data when the server copy is deleted', async () => {
  const { first, id } = await createPairWithProfile();
  await first.sync.disableSync({ isServerCopyDeleted: true });
  expect(first.profiles.findProfile(id).name).toBe('train-01');
});

test('deletes the server copy on request', async () => {
  const { first } = await createPairWithProfile();
  await first.sync.disableSync({ isServerCopyDeleted: true });
  expect(group.log.filter(Boolean)).toEqual([]);
});
