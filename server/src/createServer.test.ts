import { SYNC_LIMITS, SYNC_PATH } from '@tensorside/shared';

import { startSyncServer } from '../../dev/startSyncServer';
import { createHttpSyncStore } from '../../mobile/src/platform/createHttpSyncStore';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { spawnSyncServer } from '../../test/support/spawnSyncServer';
import { createRecord, createToken, runConcurrentDevices } from '../../test/support/syncLoad';
import { readConfig } from './config';

let database;
let instances;
let token;

beforeEach(async () => {
  database = await createTestDatabase();
  instances = [];
  token = createToken();
});
afterEach(async () => {
  await Promise.all(instances.map(({ server }) => server.close()));
  await database.drop();
});

async function startInstance(environment = {}) {
  const instance = await startSyncServer({ DATABASE_URL: database.url, ...environment });
  instances.push(instance);
  return { ...instance, store: createHttpSyncStore(instance.url, token) };
}

async function postBody(server, payload, authorization = `Bearer ${token}`) {
  return (
    await server.inject({ method: 'POST', url: SYNC_PATH, headers: { authorization }, payload })
  ).statusCode;
}

test('keeps the record with the greatest updatedAt', async () => {
  const { store } = await startInstance();
  const newer = createRecord({ updatedAt: 2 });
  await store.push([newer]);
  await store.push([
    createRecord({ id: newer.id, updatedAt: 1 }),
    createRecord({ id: newer.id, updatedAt: 2 }),
  ]);
  expect((await store.pull(0)).records).toEqual([newer]);
});

test.each([
  ['count', SYNC_LIMITS.maxBatchSize, 4],
  ['bytes', 2, SYNC_LIMITS.maxPageLength / 2],
])('bounds a page by %s', async (_limit, recordCount, payloadLength) => {
  const { store } = await startInstance();
  const payload = 'A'.repeat(payloadLength);
  await store.push(Array.from({ length: recordCount }, () => createRecord({ payload })));
  const lastRecord = createRecord();
  await store.push([lastRecord]);
  const firstPage = await store.pull(0);
  expect([firstPage.hasMore, await store.pull(firstPage.cursor)]).toMatchObject([
    true,
    { records: [lastRecord], hasMore: false },
  ]);
});

test('does not let one code read, overwrite or delete the records of another', async () => {
  const { store, url } = await startInstance();
  const record = createRecord();
  await store.push([record]);
  const otherStore = createHttpSyncStore(url, createToken());
  expect((await otherStore.pull(0)).records).toEqual([]);
  await otherStore.push([createRecord({ id: record.id, updatedAt: 9 })]);
  await otherStore.deleteRecords();
  expect((await store.pull(0)).records).toEqual([record]);
});

test('deletes the records of a code', async () => {
  const { store } = await startInstance();
  await store.push([createRecord()]);
  await store.deleteRecords();
  expect((await database.client.query('TABLE records')).rows).toEqual([]);
});

test('stores no token', async () => {
  await (await startInstance()).store.push([createRecord()]);
  const { rows } = await database.client.query(
    "SELECT records::text || encode(token_hash, 'escape') AS text FROM records",
  );
  expect(rows[0].text).not.toContain(token);
});

test('misses no concurrent write across two instances', async () => {
  const limits = { MAX_REQUESTS_PER_CODE: '9999' };
  const [first, second] = await Promise.all([startInstance(limits), startInstance(limits)]);
  const stores = [first, second, first, second, first, second].map(({ store }) => store);
  expect((await runConcurrentDevices(stores, 25)).lostWriteCount).toBe(0);
});

test('refuses a push above the record limit as a whole', async () => {
  const { store } = await startInstance({ MAX_RECORDS_PER_CODE: '2' });
  await expect(store.push([createRecord(), createRecord(), createRecord()])).rejects.toMatchObject({
    code: 'syncStoreFull',
  });
  expect((await store.pull(0)).records).toEqual([]);
});

test('shares the rate limit between instances', async () => {
  const limits = { MAX_REQUESTS_PER_CODE: '2' };
  const [first, second] = [await startInstance(limits), await startInstance(limits)];
  // Five requests exceed the limit even if the minute changes between two of them.
  const results = await Promise.allSettled(
    [first, second, first, second, first].map(({ store }) => store.pull(0)),
  );
  expect(results.map(({ reason }) => reason?.code)).toContain('syncRateLimited');
});

test('answers 401 without a token', async () => {
  expect(await postBody((await startInstance()).server, { records: [] }, '')).toBe(401);
});

test('answers 400 for an invalid record', async () => {
  expect(
    await postBody((await startInstance()).server, { records: [createRecord({ kind: 'key' })] }),
  ).toBe(400);
});

test('answers 413 above the body limit', async () => {
  expect(
    await postBody((await startInstance()).server, {
      padding: 'x'.repeat(SYNC_LIMITS.maxBodyBytes),
    }),
  ).toBe(413);
});

test('reports its health', async () => {
  const { url, stop } = await spawnSyncServer({ DATABASE_URL: database.url });
  const { status } = await fetch(`${url}/health`).finally(stop);
  expect(status).toBe(200);
});

test('exits with 0 on SIGTERM', async () => {
  const { url, stop } = await spawnSyncServer({ DATABASE_URL: database.url });
  // The request leaves a keep-alive connection open.
  await fetch(`${url}/health`);
  expect(await stop()).toBe(0);
});

test('names a missing DATABASE_URL', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});
