import { createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { MemoryStorage } from '../../../test/fakes/MemoryStorage';

const ENTRY_COUNT = 120;
const SNAPSHOT = { seenAt: 1, isOutdated: false, tool: 'nvidia-smi', gpus: [] };

function createEntries() {
  return Object.fromEntries(
    Array.from({ length: ENTRY_COUNT }, (_value, index) => [`server-${index}`, SNAPSHOT]),
  );
}

async function launchWithSnapshots(value: unknown) {
  const storage = new MemoryStorage();
  await storage.setItem('gpuSnapshots', JSON.stringify({ version: 1, value }));
  return createFakeRuntime({ storage });
}

test('loads every entry of a record that spans several batches', async () => {
  const runtime = await launchWithSnapshots(createEntries());
  expect(runtime.freeGpus.snapshots.getState()).toEqual(createEntries());
});

test('yields to the event loop while it validates a large record', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await launchWithSnapshots(createEntries());
  expect(onTimer).toHaveBeenCalled();
});

test.each([
  ['an invalid entry in its last batch', { ...createEntries(), last: { ...SNAPSHOT, gpus: 1 } }],
  ['a null entry', { server: null }],
  ['a null value', null],
  ['an array value', [SNAPSHOT]],
])('reports a record with %s as unreadable', async (_description, value) => {
  const runtime = await launchWithSnapshots(value);
  expect(runtime.records.store.getState().unreadableLabels).toEqual(['last GPU readings']);
});
