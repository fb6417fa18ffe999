import { createFakeRuntime } from '../../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../../test/fakes/FakeSshTransport';
import { createVersion1Adapters, getVersion1Value } from '../../../../test/support/version1Device';

const [jumpHost, profile] = getVersion1Value('profiles');
const OVERSIZED_TEXT = 'x'.repeat(3 * 1024 ** 2);
const CACHE_KEYS = [
  'gpuSnapshots',
  'statusReadings',
  'lastVisits',
  'rejectedLogins',
  'alertHistory',
];

let adapters;

const launchApp = () => createFakeRuntime(adapters);
const getStatus = ({ records }) => records.store.getState().status;

async function launchAndReset() {
  const runtime = await launchApp();
  await runtime.records.resetUnreadableRecords();
  return runtime;
}

beforeEach(() => {
  adapters = createVersion1Adapters();
});

describe.each([
  ['corrupt', '{'],
  ['invalid', '{"version":1,"value":7}'],
  ['from a later release', '{"version":99,"value":{"a":{}}}'],
  ['oversized', OVERSIZED_TEXT],
])('a cache that is %s', (_description, text) => {
  test.each(CACHE_KEYS)('does not block launch: %s', async (key) => {
    adapters.storage.items.set(key, text);
    expect(getStatus(await launchApp())).toBe('ready');
  });

  test('is removed', async () => {
    adapters.storage.items.set(`gpuSnapshots.${jumpHost.id}`, text);
    await (await launchApp()).records.saveCaches();
    expect(adapters.storage.items.has(`gpuSnapshots.${jumpHost.id}`)).toBe(false);
  });
});

test('logs why a record is unreadable', async () => {
  adapters.storage.items.set('snippets', '{"version":1,"value":[{}]}');
  const { diagnosticLog } = await launchApp();
  expect(diagnosticLog.store.getState()[0].message).toContain(
    'key=snippets cause=invalid_type at /0/id',
  );
});

test('keeps the log for the next launch', async () => {
  adapters.storage.items.set('gpuSnapshots', '{');
  await (await launchApp()).records.saveCaches();
  const { diagnosticLog } = await launchApp();
  expect(diagnosticLog.store.getState()[0].message).toContain('key=gpuSnapshots');
});

describe('reset', () => {
  test('works on an oversized row', async () => {
    adapters.storage.items.set('snippets', OVERSIZED_TEXT);
    await launchAndReset();
    expect(getStatus(await launchApp())).toBe('ready');
  });

  test.each(['snippets', 'settings', 'alertRules'])('of %s works on a full disk', async (key) => {
    adapters.storage.items.set(key, '{');
    adapters.storage.maxByteCount = 0;
    expect(getStatus(await launchAndReset())).toBe('ready');
  });

  test("of one server's row keeps those of the others", async () => {
    await launchApp();
    adapters.storage.items.set(`alertRules.${jumpHost.id}`, '{');
    const { alertRules } = await launchAndReset();
    expect(Object.keys(alertRules.store.getState())).toEqual([profile.id]);
  });

  test('of the settings leaves the app locked', async () => {
    adapters.storage.items.set('settings', '{');
    expect((await launchAndReset()).appLock.store.getState().isLocked).toBe(true);
  });

  test.each([Infinity, 0])(
    'of the settings locks the next launch: maxByteCount=%d',
    async (maxByteCount) => {
      adapters.storage.items.set('settings', '{');
      adapters.storage.maxByteCount = maxByteCount;
      await launchAndReset();
      expect((await launchApp()).appLock.store.getState().isLocked).toBe(true);
    },
  );
});

describe('a failed write', () => {
  let runtime;

  const readPassword = () => runtime.passwords.readPassword([jumpHost, profile]);

  beforeEach(async () => {
    runtime = await launchApp();
    adapters.storage.maxByteCount = 0;
  });

  test.each(['new password', null])(
    'of a new host with password=%s keeps the old password',
    async (password) => {
      const saving = runtime.profiles.editProfile(profile.id, { host: 'new.example' }, password);
      await expect(saving).rejects.toMatchObject({ code: 'storageFailed' });
      expect(await readPassword()).toBe(FAKE_PASSWORD);
    },
  );

  test("of a server's deletion keeps its password", async () => {
    await expect(runtime.profiles.deleteProfile(profile.id)).rejects.toThrow();
    expect(await readPassword()).toBe(FAKE_PASSWORD);
  });

  test("of a key's deletion keeps its private half", async () => {
    const [key] = runtime.keys.store.getState();
    await expect(runtime.keys.deleteKey(key)).rejects.toThrow();
    expect(await runtime.keys.isKeyAvailable(key.id)).toBe(true);
  });

  test('of an LLM port keeps its API key', async () => {
    await expect(runtime.monitorSettings.saveLlmPort(profile.id, 8000, 'new')).rejects.toThrow();
    expect(await runtime.monitorSettings.readApiKey(profile.id, 8000)).toBe('fixture-api-key');
  });
});
