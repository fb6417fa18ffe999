import { getRouteKeys } from '../services/profiles/getRouteKey';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SecretStore } from '../services/storage/SecretStore';
import { applyEdit, replaceItem } from '../services/sync/syncedItems';
import { PROFILE_POLICY, SNIPPET_POLICY } from '../services/sync/syncPolicies';
import type { ServerProfile } from '../types/profile';
import type { SyncedItem } from '../types/syncMetadata';
import type { ProfileStore } from './profileStore';
import type { SnippetStore } from './snippetStore';

interface Dependencies {
  records: RecordRegistry;
  secrets: SecretStore;
  profiles: ProfileStore;
  snippets: SnippetStore;
}

/** Maps the id of each item that only this device has to the id of a synced item with its key. */
function findDuplicates<Item extends SyncedItem>(
  items: Item[],
  isSynced: (id: string) => boolean,
  getKey: (item: Item) => unknown[],
): Map<string, string> {
  const syncedIds = new Map(
    items.filter(({ id }) => isSynced(id)).map((item) => [JSON.stringify(getKey(item)), item.id]),
  );
  const duplicates = new Map<string, string>();
  for (const item of items.filter(({ id }) => !isSynced(id))) {
    const syncedId = syncedIds.get(JSON.stringify(getKey(item)));
    if (syncedId) duplicates.set(item.id, syncedId);
  }
  return duplicates;
}

/** This device keeps how it signs in, and adds what the synced profile lacks. */
function combineProfiles(synced: ServerProfile, local: ServerProfile): ServerProfile {
  const { startupMode, startupCommand } = synced.startupMode === 'shell' ? local : synced;
  const editedProfile = applyEdit(PROFILE_POLICY, synced, {
    startupMode,
    startupCommand,
    requireBiometric: synced.requireBiometric || local.requireBiometric,
    persistentShells: local.persistentShells ?? synced.persistentShells,
    pinnedServicePorts: [...new Set([...synced.pinnedServicePorts, ...local.pinnedServicePorts])],
  });
  return replaceItem(PROFILE_POLICY, local, editedProfile);
}

/**
 * Replaces each server that this device shares with the others, by name and route, with the synced
 * one. The local profile goes last, so that the steps can be repeated after a failure.
 */
export async function mergeJoinedDuplicates(
  { records, secrets, profiles, snippets }: Dependencies,
  isSynced: (id: string) => boolean,
): Promise<void> {
  const routeKeys = getRouteKeys(profiles.store.getState());
  const routedProfiles = profiles.store.getState().filter(({ id }) => profiles.findChain(id));
  const syncedIds = findDuplicates(routedProfiles, isSynced, ({ id, name }) => [
    name,
    routeKeys.get(id),
  ]);
  for (const [localId, syncedId] of syncedIds) {
    await secrets.copySecrets(localId, syncedId);
    await records.copyProfileValues(localId, syncedId);
  }

  await snippets.updateSnippets((items) => {
    const rescopedItems = items.map((item) => {
      const scope = syncedIds.get(item.scope);
      return scope ? applyEdit(SNIPPET_POLICY, item, { scope }) : item;
    });
    const duplicates = findDuplicates(rescopedItems, isSynced, ({ title, command, scope }) => [
      title,
      command,
      scope,
    ]);
    return rescopedItems.filter(({ id }) => !duplicates.has(id));
  });

  if (syncedIds.size === 0) return;
  await profiles.updateProfiles((items) => {
    const duplicatesBySyncedId = new Map<string, ServerProfile[]>();
    for (const item of items) {
      const syncedId = syncedIds.get(item.id);
      if (syncedId)
        duplicatesBySyncedId.set(syncedId, [...(duplicatesBySyncedId.get(syncedId) ?? []), item]);
    }
    return items
      .filter(({ id }) => !syncedIds.has(id))
      .map((item) => {
        const jumpHostId = syncedIds.get(item.jumpHostId ?? '');
        return (duplicatesBySyncedId.get(item.id) ?? []).reduce(
          combineProfiles,
          jumpHostId ? applyEdit(PROFILE_POLICY, item, { jumpHostId }) : item,
        );
      });
  });
}
