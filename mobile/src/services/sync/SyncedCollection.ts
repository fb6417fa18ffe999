import type { SyncKind } from '@tensorside/shared';
import type { StoreApi } from 'zustand/vanilla';

import { getNextUpdatedAt } from '../storage/records';
import {
  selectLatest,
  type RemoteChange,
  type SyncedItem,
  type SyncPolicy,
  type SyncState,
} from './syncTypes';

/** A persisted list as the sync engine sees it, whatever its item type. */
export interface SyncedCollection {
  kind: SyncKind;
  getItems(): SyncedItem[];
  /** Throws unless `content` is a valid item. */
  parseItem(content: unknown): SyncedItem;
  applyChanges(changes: RemoteChange[], getState: () => SyncState): Promise<void>;
  /** Reports each change of the list, with the items that left it. */
  onChange(listener: (removedItems: SyncedItem[]) => void): void;
}

export function createSyncedCollection<Item extends SyncedItem>(
  store: StoreApi<Item[]>,
  updateItems: (getNextItems: (items: Item[]) => Item[]) => Promise<void>,
  policy: SyncPolicy<Item>,
): SyncedCollection {
  const {
    kind,
    exportItem = (item) => item,
    mergeItems = selectLatest,
    reconcileList = (merged) => merged,
  } = policy;

  function mergeChanges(
    items: Item[],
    changes: RemoteChange<Item>[],
    { tombstones, syncedVersions }: SyncState,
  ): Item[] {
    const itemsById = new Map(items.map((item) => [item.id, item]));
    for (const { id, updatedAt, item: remote } of changes) {
      const local = itemsById.get(id);
      if (local && remote)
        itemsById.set(id, mergeItems(local, remote, { syncedVersion: syncedVersions[id] }));
      else if (local && updatedAt >= local.updatedAt) itemsById.delete(id);
      else if (remote && updatedAt >= (tombstones[id]?.updatedAt ?? 0)) itemsById.set(id, remote);
    }
    return reconcileList([...itemsById.values()], items);
  }

  return {
    kind,
    getItems: () => store.getState().map(exportItem),
    parseItem: (content) => exportItem(policy.schema.parse(content)),
    // The merge runs inside the update, so it sees an edit that was made during the sync.
    applyChanges: (changes, getState) =>
      updateItems((items) => {
        const merged = mergeChanges(items, changes as RemoteChange<Item>[], getState());
        return JSON.stringify(merged) === JSON.stringify(items) ? items : merged;
      }),
    onChange(listener) {
      store.subscribe((items, previousItems) => {
        const remainingIds = new Set(items.map(({ id }) => id));
        listener(previousItems.filter(({ id }) => !remainingIds.has(id)));
      });
    },
  };
}

/** Adds a tombstone for each of `removedItems` that was not removed by a pulled deletion. */
export function recordDeletions(
  state: SyncState,
  kind: SyncKind,
  removedItems: SyncedItem[],
): SyncState {
  const localDeletions = removedItems.filter(
    ({ id, updatedAt }) => updatedAt >= (state.tombstones[id]?.updatedAt ?? -1),
  );
  if (localDeletions.length === 0) return state;
  const tombstones = localDeletions.map(({ id, updatedAt }) => [
    id,
    { kind, updatedAt: getNextUpdatedAt(updatedAt) },
  ]);
  return { ...state, tombstones: { ...state.tombstones, ...Object.fromEntries(tombstones) } };
}
