import { addProfile, createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeSshTransport';
import { MemoryStorage } from '../../../test/fakes/MemoryStorage';

async function createRuntimeWithRecord(text) {
  const storage = new MemoryStorage();
  await storage.setItem('profiles', text);
  return createFakeRuntime({ storage });
}

function joinValues(storage) {
  return [...storage.items.values()].join();
}

test('reads saved profiles at the next launch', async () => {
  const runtime = await createFakeRuntime();
  const profile = await addProfile(runtime);
  const relaunched = await createFakeRuntime({ storage: runtime.adapters.storage });
  expect(relaunched.profiles.store.getState()).toEqual([profile]);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":[{'],
  ['an invalid profile', '{"version":1,"value":[{"id":1}]}'],
  ['a later version', '{"version":2,"value":[]}'],
])('a record with %s', (_name, text) => {
  test('is reported as unreadable', async () => {
    const { records } = await createRuntimeWithRecord(text);
    expect(records.store.getState()).toEqual({
      status: 'unreadable',
      unreadableLabels: ['servers'],
    });
  });

  test('is not overwritten', async () => {
    const runtime = await createRuntimeWithRecord(text);
    await addProfile(runtime).catch(() => {});
    expect(await runtime.adapters.storage.getItem('profiles')).toBe(text);
  });
});

test('keeps a copy of an unreadable record that the user resets', async () => {
  const runtime = await createRuntimeWithRecord('corrupt text');
  await runtime.records.resetUnreadableRecords();
  await addProfile(runtime);
  expect(joinValues(runtime.adapters.storage)).toContain('corrupt text');
});

test('leaves the list unchanged when a write fails', async () => {
  const runtime = await createFakeRuntime();
  runtime.adapters.storage.setItem = () => Promise.reject(new Error('Disk is full'));
  await expect(addProfile(runtime)).rejects.toMatchObject({ code: 'storageFailed' });
  expect(runtime.profiles.store.getState()).toEqual([]);
});

test('keeps both of two concurrent saves', async () => {
  const runtime = await createFakeRuntime();
  await Promise.all([addProfile(runtime), addProfile(runtime)]);
  expect(runtime.profiles.store.getState()).toHaveLength(2);
});

test('writes no password to storage', async () => {
  const runtime = await createFakeRuntime();
  await addProfile(runtime);
  expect(joinValues(runtime.adapters.storage)).not.toContain(FAKE_PASSWORD);
});

test('deletes the password with its profile', async () => {
  const runtime = await createFakeRuntime();
  await runtime.profiles.deleteProfile((await addProfile(runtime)).id);
  expect(joinValues(runtime.adapters.keychain)).not.toContain(FAKE_PASSWORD);
});

test('deletes the passwords of a previous installation', async () => {
  const runtime = await createFakeRuntime();
  const profile = await addProfile(runtime);
  const reinstalled = await createFakeRuntime({ keychain: runtime.adapters.keychain });
  expect(await reinstalled.passwords.readPassword([profile])).toBeNull();
});

test.each([{ host: 'other.example' }, { port: 2222 }, { username: 'root' }])(
  'withholds the password after the change %j',
  async (change) => {
    const runtime = await createFakeRuntime();
    const profile = await addProfile(runtime);
    expect(await runtime.passwords.readPassword([{ ...profile, ...change }])).toBeNull();
  },
);

test('withholds the password from the same address behind a jump host', async () => {
  const runtime = await createFakeRuntime();
  const [jumpHost, profile] = [await addProfile(runtime), await addProfile(runtime)];
  expect(await runtime.passwords.readPassword([jumpHost, profile])).toBeNull();
});
