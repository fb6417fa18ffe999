import { syncKindSchema, type SyncKind } from '@tensorside/shared';
import { z } from 'zod';

import { timestampSchema } from '../../types/profile';

export const syncStateSchema = z.object({
  /** The address in use, or the one last used. */
  url: z.string().nullable(),
  cursor: z.number().int().nonnegative(),
  /** The `updatedAt` of each record that needs no push. */
  syncedVersions: z.record(z.string(), timestampSchema),
  /** Only a tombstone deletes elsewhere; a record that is merely missing here is pulled again. */
  tombstones: z.record(z.string(), z.object({ kind: syncKindSchema, updatedAt: timestampSchema })),
  lastSyncedAt: timestampSchema.nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  url: null,
  cursor: 0,
  syncedVersions: {},
  tombstones: {},
  lastSyncedAt: null,
};

export interface SyncedItem {
  id: string;
  updatedAt: number;
}

/** An authenticated record from the store. `item` is null for a deletion. */
export interface RemoteChange<Item = SyncedItem> extends SyncedItem {
  item: Item | null;
}

export interface MergeContext {
  /** The `updatedAt` of this record when it was last in step with the store. */
  syncedVersion: number | undefined;
}

/** How one kind of record syncs, and its exceptions to last-write-wins. */
export interface SyncPolicy<Item extends SyncedItem> {
  kind: SyncKind;
  schema: z.ZodType<Item>;
  /** Removes what stays on the device. */
  exportItem?(item: Item): Item;
  /** Replaces last-write-wins for a record that both sides have. */
  mergeItems?(local: Item, remote: Item, context: MergeContext): Item;
  /** Corrects the merged list, given the list before the merge. */
  reconcileList?(merged: Item[], previous: Item[]): Item[];
}

export function selectLatest<Item extends SyncedItem>(local: Item, remote: Item): Item {
  // The store keeps the first of two equal versions, so a tie goes to the store.
  return remote.updatedAt >= local.updatedAt ? remote : local;
}
