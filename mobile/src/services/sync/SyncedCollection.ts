import type { SyncKind } from '@tensorside/shared';

import type { SyncedItem } from '../../types/syncMetadata';
import type { PersistedValue } from '../storage/PersistedValue';
import { getNextUpdatedAt } from '../storage/records';
import { isSameValue } from './mergeFields';
import { createItem, createPayload, mergeItem, parsePayload, type RemoteItem } from './syncedItems';
import type { SyncPolicy } from './syncPolicies';
import type { SyncState } from './syncState';

/** A persisted list as the sync engine sees it, whatever its item type. */
export interface SyncedCollection {
  kind: SyncKind;
  listItems(): (SyncedItem & { createPayload(): object })[];
  /** Null for a payload that this release cannot read. */
  parsePayload(header: SyncedItem, content: unknown): RemoteItem | null;
  mergeItems(remoteItems: RemoteItem[]): Promise<void>;
  /** Removes the items that have a tombstone, then all but one of those that share a unique key. */
  removeObsoleteItems(): Promise<void>;
  onChange(listener: () => void): void;
}

export interface SyncLedger {
  state: PersistedValue<SyncState>;
  isEnabled(): boolean;
}

export function createSyncedCollection<Item extends SyncedItem>(
  record: PersistedValue<Item[]>,
  policy: SyncPolicy<Item>,
  { state, isEnabled }: SyncLedger,
) {
  const { kind, getUniqueKey } = policy;

  function removeItems(isMatch: (item: Item) => boolean): Promise<void> {
    return record.updateValue((items) =>
      items.some(isMatch) ? items.filter((item) => !isMatch(item)) : items,
    );
  }

  /** The tombstones are written first, so that a deletion survives the end of the process. */
  async function deleteItems(isMatch: (item: Item) => boolean): Promise<void> {
    const deletedItems = record.getValue().filter(isMatch);
    if (isEnabled() && deletedItems.length > 0) {
      const tombstones = Object.fromEntries(
        deletedItems.map(({ id, updatedAt }) => [
          id,
          { kind, updatedAt: getNextUpdatedAt(updatedAt) },
        ]),
      );
      await state.updateValue((value) => ({
        ...value,
        tombstones: { ...tombstones, ...value.tombstones },
      }));
    }
    await removeItems(isMatch);
  }

  function mergeLists(items: Item[], remoteItems: RemoteItem[]): Item[] {
    const { tombstones, serverRecords } = state.getValue();
    const itemsById = new Map(items.map((item) => [item.id, item]));
    for (const remote of remoteItems.filter(({ id }) => !tombstones[id])) {
      const local = itemsById.get(remote.id);
      const item = local
        ? mergeItem(policy, local, remote, serverRecords[remote.id]?.updatedAt)
        : createItem(policy, remote, findCounterpart(items, remote));
      itemsById.set(item.id, item);
    }
    return [...itemsById.values()];
  }

  /** The local item with another id and the same unique key. */
  function findCounterpart(items: Item[], remote: RemoteItem): Item | undefined {
    if (!getUniqueKey) return undefined;
    const key = getUniqueKey(createItem(policy, remote, undefined));
    return items.find((item) => getUniqueKey(item) === key);
  }

  /** Keeps the lowest id, so that every device keeps the same item. */
  function findDuplicateIds(): Set<string> {
    const items = [...record.getValue()].sort((first, second) => (first.id < second.id ? 1 : -1));
    const keptIds = new Set(
      new Map(items.map((item) => [getUniqueKey?.(item) ?? item.id, item.id])).values(),
    );
    return new Set(items.map(({ id }) => id).filter((id) => !keptIds.has(id)));
  }

  const collection: SyncedCollection = {
    kind,
    listItems: () =>
      record.getValue().map((item) => ({
        id: item.id,
        updatedAt: item.updatedAt,
        createPayload: () => createPayload(policy, item),
      })),
    parsePayload: (header, content) => parsePayload(policy, header, content),
    // The merge runs inside the update, so it sees an edit that was made during the sync.
    mergeItems: (remoteItems) =>
      record.updateValue((items) => {
        const mergedItems = mergeLists(items, remoteItems);
        return mergedItems.every(
          (item, index) => item === items[index] || isSameValue(item, items[index]),
        )
          ? items
          : mergedItems;
      }),
    async removeObsoleteItems() {
      await removeItems(({ id }) => id in state.getValue().tombstones);
      const duplicateIds = findDuplicateIds();
      await deleteItems(({ id }) => duplicateIds.has(id));
    },
    onChange: (listener) => void record.store.subscribe(listener),
  };
  return { collection, deleteItems };
}
