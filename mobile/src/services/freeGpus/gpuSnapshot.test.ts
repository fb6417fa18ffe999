import { isSnapshotRecent } from './gpuSnapshot';

const SNAPSHOT_TIMESTAMP = Date.UTC(2026, 0, 1);
const SNAPSHOT = { seenAt: SNAPSHOT_TIMESTAMP, isOutdated: false };

test('counts a snapshot that is newer than the last clock tick as recent', () => {
  expect(isSnapshotRecent(SNAPSHOT, SNAPSHOT_TIMESTAMP - 1000)).toBe(true);
});

test('does not count a snapshot as recent after the clock was set back an hour', () => {
  expect(isSnapshotRecent(SNAPSHOT, SNAPSHOT_TIMESTAMP - 3_600_000)).toBe(false);
});
