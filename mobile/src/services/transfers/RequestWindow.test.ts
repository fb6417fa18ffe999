import { RequestWindow } from './RequestWindow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends chunks through a simulated link for `durationMs`. */
async function simulateLink({ bytesPerSecond, roundTripMs, durationMs }) {
  const requestWindow = new RequestWindow();
  const result = { requestWindow, byteCount: 0, maxLatencyMs: 0, lastLatencyMs: 0 };
  let linkFreeTime = 0;
  function sendChunk() {
    const size = requestWindow.getChunkSize();
    void requestWindow.runRequest(size, async () => {
      sendChunk();
      linkFreeTime = Math.max(linkFreeTime, performance.now()) + (size * 1000) / bytesPerSecond;
      result.lastLatencyMs = linkFreeTime + roundTripMs - performance.now();
      result.maxLatencyMs = Math.max(result.maxLatencyMs, result.lastLatencyMs);
      await new Promise((resolve) => setTimeout(resolve, result.lastLatencyMs));
      result.byteCount += size;
    });
  }
  sendChunk();
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}

const SLOW_LINK = { bytesPerSecond: 32_000, roundTripMs: 600, durationMs: 60_000 };

test('never delays a keystroke by 2 s at 256 kbit/s', async () => {
  expect((await simulateLink(SLOW_LINK)).maxLatencyMs).toBeLessThan(2000);
});

test('uses most of a 256 kbit/s link', async () => {
  expect((await simulateLink(SLOW_LINK)).byteCount).toBeGreaterThan(0.85 * 32_000 * 60);
});

test('settles near the target delay at 20 Mbit/s', async () => {
  const link = { bytesPerSecond: 2.5e6, roundTripMs: 60, durationMs: 5000 };
  expect((await simulateLink(link)).lastLatencyMs).toBeLessThan(140);
});

test('stops growing at 8 MiB', async () => {
  const link = { bytesPerSecond: 1e10, roundTripMs: 60, durationMs: 400 };
  expect((await simulateLink(link)).requestWindow.size).toBe(2 ** 23);
});
