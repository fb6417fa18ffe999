import { findTakenGpus, isSnapshotRecent } from './gpuSnapshot';

const SNAPSHOT_TIMESTAMP = Date.UTC(2026, 0, 1);
const SNAPSHOT = { seenAt: SNAPSHOT_TIMESTAMP, isOutdated: false };

test('counts a snapshot that is newer than the last clock tick as recent', () => {
  expect(isSnapshotRecent(SNAPSHOT, SNAPSHOT_TIMESTAMP - 1000)).toBe(true);
});

test('does not count a snapshot as recent after the clock was set back an hour', () => {
  expect(isSnapshotRecent(SNAPSHOT, SNAPSHOT_TIMESTAMP - 3_600_000)).toBe(false);
});

test('finds a chosen GPU that has been taken', () => {
  const chosenGpus = [0, 1].map((index) => ({
    index,
    util: 0,
    memUsed: 0,
    memTotal: 9,
    processes: [],
  }));
  expect(
    findTakenGpus(chosenGpus, [chosenGpus[0], { ...chosenGpus[1], processes: [{ pid: 7 }] }]),
  ).toEqual([1]);
});
