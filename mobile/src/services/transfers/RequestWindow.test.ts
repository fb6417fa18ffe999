import { CHUNK_SIZE, RequestWindow } from './RequestWindow';

async function countAdmittedChunksAfter(latenciesMs) {
  const requestWindow = new RequestWindow();
  for (const latencyMs of latenciesMs) {
    await requestWindow.reserveBytes(CHUNK_SIZE);
    requestWindow.releaseBytes(CHUNK_SIZE, latencyMs);
  }
  let admittedCount = 0;
  for (let index = 0; index < 300; index += 1)
    void requestWindow.reserveBytes(CHUNK_SIZE).then(() => (admittedCount += 1));
  await Promise.resolve();
  return admittedCount;
}

test('adds one chunk per prompt reply', async () => {
  expect(await countAdmittedChunksAfter([60, 70, 119])).toBe(8 + 3);
});

test('removes half a chunk per delayed reply', async () => {
  expect(await countAdmittedChunksAfter([60, 120, 120, 120, 120])).toBe(8 + 1 - 2);
});

test('stops growing at 8 MiB', async () => {
  expect(await countAdmittedChunksAfter(Array(1000).fill(60))).toBe(256);
});
