import { jobSnapshotSchema, type JobSnapshot } from '../services/jobs/jobSnapshot';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';

export type JobSnapshotStore = ReturnType<typeof createJobSnapshotStore>;

/** The jobs that ran on each server when it was last read. */
export function createJobSnapshotStore({ records }: { records: RecordRegistry }) {
  const cache = records.defineProfileCache<JobSnapshot>({
    key: 'lastVisits',
    schema: jobSnapshotSchema,
    splitSharedRow: splitByKey,
    isRouteBound: true,
    getOldestTime: ({ seenAt }) => seenAt,
  });

  return {
    store: cache.store,
    setSnapshot: (profileId: string, snapshot: JobSnapshot) => cache.setValue(profileId, snapshot),
  };
}
