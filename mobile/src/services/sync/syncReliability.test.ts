import { startSyncServer } from '../../../../dev/startSyncServer';
import { addProfile, createFakeRuntime } from '../../../../test/fakes/createFakeRuntime';
import { createTestDatabase } from '../../../../test/support/createTestDatabase';
import { startLinkProxy } from '../../../../test/support/startLinkProxy';
import { SYNC_URL, syncDevices, SyncGroup } from '../../../../test/support/syncDevices';
import { createHttpSyncStore } from '../../platform/createHttpSyncStore';

function addSnippets({ snippets }, count) {
  const createSnippet = (_value, order) => ({
    id: crypto.randomUUID(),
    title: `${order}`,
    command: 'x'.repeat(1000),
    scope: 'global',
    order,
    updatedAt: 1,
  });
  return snippets.updateSnippets(() => Array.from({ length: count }, createSnippet));
}

describe('on a fake server', () => {
  let group, first, second;

  beforeEach(async () => {
    jest.useFakeTimers();
    group = new SyncGroup();
    [first, second] = [await group.joinDevice(), await group.joinDevice()];
    await jest.advanceTimersByTimeAsync(1000);
  });
  afterEach(() => jest.useRealTimers());

  test('retries with a growing delay', async () => {
    const pull = jest.spyOn(first.store, 'pull').mockRejectedValue(new Error('Outage'));
    await syncDevices(first);
    await jest.advanceTimersByTimeAsync(5000 + 10_000 + 20_000);
    expect(pull).toHaveBeenCalledTimes(4);
  });

  test("gets another device's edit within minutes", async () => {
    await addProfile(first);
    await jest.advanceTimersByTimeAsync(3 * 60_000);
    expect(second.profiles.store.getState()).toHaveLength(1);
  });

  test('does not pull in the background', async () => {
    const pull = jest.spyOn(first.store, 'pull');
    first.adapters.deviceEvents.setForeground(false);
    await jest.advanceTimersByTimeAsync(30 * 60_000);
    expect(pull).not.toHaveBeenCalled();
  });

  test('keeps a deletion when the process ends after its first write', async () => {
    const { id } = await addProfile(first);
    await syncDevices(first, second);
    const { storage } = first.adapters;
    const setItem = storage.setItem.bind(storage);
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockImplementationOnce(() => new Promise(() => {}));
    void first.profiles.deleteProfile(id);
    await jest.advanceTimersByTimeAsync(0);
    await syncDevices(await group.relaunchDevice(first), second);
    expect(second.profiles.store.getState()).toEqual([]);
  });

  test('keeps the first page when the second fails', async () => {
    jest.useRealTimers();
    await addSnippets(first, 100);
    await syncDevices(first);
    const { pull } = second.store;
    jest
      .spyOn(second.store, 'pull')
      .mockImplementationOnce(pull)
      .mockRejectedValue(new Error('Outage'));
    await syncDevices(second);
    const relaunched = await group.relaunchDevice(second);
    const laterPull = jest.spyOn(relaunched.store, 'pull');
    await syncDevices(relaunched);
    expect(laterPull).not.toHaveBeenCalledWith(0);
  });
});

describe('over HTTP', () => {
  const createDevice = () => createFakeRuntime({ createSyncStore: createHttpSyncStore });
  const respondWith = (status, body = '') =>
    jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(body, { status }));

  afterEach(() => jest.restoreAllMocks());

  test.each([
    [404, ''],
    [200, '<html>'],
  ])('leaves sync off for an address that answers %i "%s"', async (status, body) => {
    const { sync, settings } = await createDevice();
    respondWith(status, body);
    await expect(sync.enableSync(SYNC_URL)).rejects.toMatchObject({ code: 'syncRefused' });
    expect(settings.store.getState().syncEnabled).toBe(false);
  });

  test.each([502, 503])('reports %i as an outage', async (status) => {
    const { sync } = await createDevice();
    respondWith(status);
    await sync.enableSync(SYNC_URL);
    expect(sync.store.getState().error.code).toBe('syncOutage');
  });
});

describe('on the real server', () => {
  let database, server, url, first, code;

  const createDevice = () => createFakeRuntime({ createSyncStore: createHttpSyncStore });

  beforeEach(async () => {
    database = await createTestDatabase();
    ({ server, url } = await startSyncServer({ DATABASE_URL: database.url }));
    first = await createDevice();
    await addSnippets(first, 200);
    await first.sync.enableSync(url);
    code = await first.sync.readSyncCode();
  });
  afterEach(async () => {
    await server.close();
    await database.drop();
  });

  test('200 long snippets arrive at 256 kbit/s', async () => {
    const proxy = await startLinkProxy(Number(new URL(url).port), { bitsPerSecond: 256_000 });
    const second = await createDevice();
    await second.sync.enableSync(`http://127.0.0.1:${proxy.port}`, code);
    proxy.stop();
    expect(second.snippets.store.getState()).toHaveLength(200);
  });

  test("notices that the server's copy was deleted", async () => {
    const second = await createDevice();
    await second.sync.enableSync(url, code);
    await first.sync.disableSync({ isServerCopyDeleted: true });
    await syncDevices(second);
    expect(second.sync.store.getState().error.code).toBe('syncCopyDeleted');
  });

  test('continues at an edited address', async () => {
    await first.sync.changeUrl(`${url}/`.replace('127.0.0.1', 'localhost'));
    expect(first.sync.store.getState()).toMatchObject({
      phase: 'synced',
      url: expect.stringContaining('localhost'),
    });
  });
});
