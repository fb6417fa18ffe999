import type { ClusterSnapshot } from './partitionProbe';

/** The newest snapshot of each cluster, which several profiles can reach through its login nodes. */
export function listDistinctClusters(snapshots: ClusterSnapshot[]): ClusterSnapshot[] {
  const oldestFirst = [...snapshots].sort((first, second) => first.seenAt - second.seenAt);
  return [...new Map(oldestFirst.map((snapshot) => [snapshot.inventoryKey, snapshot])).values()];
}
