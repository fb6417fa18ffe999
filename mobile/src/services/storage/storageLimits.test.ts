import { AndroidStorage } from '../../../../test/fakes/AndroidStorage';
import { addProfile, createFakeRuntime } from '../../../../test/fakes/createFakeRuntime';
import { MemoryStorage } from '../../../../test/fakes/MemoryStorage';
import { MAX_CACHE_BYTES } from './storageLimits';

const HOST_KEY = { keyType: 'ssh-ed25519', fingerprint: 'SHA256:first' };

let storage, runtime;

const launchApp = () => createFakeRuntime({ storage });
const getHistory = (profileId) => runtime.alerts.store.getState().history[profileId];

function createSnippets(count, command) {
  return Array.from({ length: count }, (_value, order) => {
    return { id: crypto.randomUUID(), title: 'a', command, scope: 'global', order, updatedAt: 1 };
  });
}

function addEvent(profileId, at, byteCount) {
  const subjects = ['x'.repeat(byteCount)];
  const id = crypto.randomUUID();
  runtime.alerts.addEvent({
    id,
    profileId,
    ruleMetric: 'disk',
    value: 95,
    subjects,
    at,
    cleared: true,
  });
  return runtime.records.saveCaches();
}

beforeEach(async () => {
  storage = new AndroidStorage();
  runtime = await launchApp();
});

describe.each([
  ['ASCII', 207, 'x'],
  ['three-byte', 70, '語'],
])('snippets of %s characters above the row limit', (_description, count, character) => {
  const saveSnippets = () =>
    runtime.snippets.updateSnippets(() => createSnippets(count, character.repeat(10_000)));

  test('are refused', async () => {
    await expect(saveSnippets()).rejects.toMatchObject({ code: 'recordTooLarge' });
  });

  test('leave the app able to launch', async () => {
    await saveSnippets().catch(() => {});
    expect((await launchApp()).records.store.getState().status).toBe('ready');
  });
});

test('lets an oversized row that iOS can read shrink', async () => {
  const snippets = createSnippets(300, 'x'.repeat(10_000));
  storage = new MemoryStorage();
  await storage.setItem('snippets', JSON.stringify({ version: 1, value: snippets }));
  runtime = await launchApp();
  await runtime.snippets.deleteSnippet(snippets[0].id);
  expect(runtime.snippets.store.getState()).toHaveLength(299);
});

test('drops the oldest entries of all histories above the byte budget', async () => {
  const profiles = await Promise.all(Array.from({ length: 6 }, () => addProfile(runtime)));
  const eventByteCount = Math.floor(MAX_CACHE_BYTES / 10.5);
  for (let at = 0; at < 12; at += 1) await addEvent(profiles[at % 6].id, at, eventByteCount);
  runtime = await launchApp();
  expect(profiles.map(({ id }) => getHistory(id).map(({ at }) => at))).toEqual([
    [6],
    [7],
    [8, 2],
    [9, 3],
    [10, 4],
    [11, 5],
  ]);
});

test("drops a history's oldest entries above the row limit", async () => {
  const { id } = await addProfile(runtime);
  for (const at of [1, 2, 3]) await addEvent(id, at, 900_000);
  runtime = await launchApp();
  expect(getHistory(id).map(({ at }) => at)).toEqual([3, 2]);
});

describe('on a disk that a history has filled', () => {
  let profileId;

  beforeEach(async () => {
    profileId = (await addProfile(runtime)).id;
    await addEvent(profileId, 1, 100_000);
    storage.maxByteCount = storage.getByteCount();
  });

  test('saves a server', async () => {
    await addProfile(runtime);
    expect((await launchApp()).profiles.store.getState()).toHaveLength(2);
  });

  test('saves a host key', async () => {
    await runtime.trustedHosts.trustHostKey({ host: 'a', port: 22, jumpChain: [] }, HOST_KEY);
    expect((await launchApp()).trustedHosts.store.getState()).toMatchObject([HOST_KEY]);
  });

  test('writes the history again once there is space', async () => {
    await addProfile(runtime);
    storage.maxByteCount = Infinity;
    await runtime.records.saveCaches();
    runtime = await launchApp();
    expect(getHistory(profileId)).toHaveLength(1);
  });
});
