import { CHUNK_SIZE, RequestWindow } from './RequestWindow';

async function countAdmittedChunksAfter(latenciesMs) {
  const requestWindow = new RequestWindow();
  for (const latencyMs of latenciesMs) {
    await requestWindow.reserveBytes(CHUNK_SIZE);
    requestWindow.releaseBytes(CHUNK_SIZE, latencyMs);
  }
  let resumedCount = 0;
  for (let index = 0; index < 300; index += 1)
    void requestWindow.reserveBytes(CHUNK_SIZE).then(() => (resumedCount += 1));
  await Promise.resolve();
  return resumedCount;
}

test('adds three chunks per reply on an idle link', async () => {
  expect(await countAdmittedChunksAfter([60, 60, 60])).toBe(8 + 9);
});

test('holds its size at the target delay', async () => {
  expect(await countAdmittedChunksAfter([60, 110, 110, 110])).toBe(8 + 3);
});

test('removes half a chunk per delayed reply', async () => {
  expect(await countAdmittedChunksAfter([60, 200, 200, 200, 200])).toBe(8 + 3 - 2);
});

test('stops growing at 8 MiB', async () => {
  expect(await countAdmittedChunksAfter(Array(1000).fill(60))).toBe(
    Math.floor(2 ** 23 / CHUNK_SIZE),
  );
});
