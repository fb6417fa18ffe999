import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { findJumpChain } from '../services/profiles/findJumpChain';
import type { PasswordStore } from '../services/profiles/PasswordStore';
import { resolveJumpChain } from '../services/profiles/resolveJumpChain';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { createSyncedCollection, type SyncLedger } from '../services/sync/SyncedCollection';
import { applyEdit } from '../services/sync/syncedItems';
import { PROFILE_POLICY } from '../services/sync/syncPolicies';
import { CodedError } from '../types/errors';
import { serverProfileSchema, type ProfileFields, type ServerProfile } from '../types/profile';

interface Dependencies {
  records: RecordRegistry;
  passwords: PasswordStore;
  syncLedger: SyncLedger;
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore({ records, passwords, syncLedger }: Dependencies) {
  const record = records.defineRecord<ServerProfile[]>({
    key: 'profiles',
    label: 'servers',
    schema: z.array(serverProfileSchema),
    defaultValue: [],
  });
  const { collection, deleteItems } = createSyncedCollection(record, PROFILE_POLICY, syncLedger);

  function findProfile(profileId: string | undefined): ServerProfile | undefined {
    return record.getValue().find(({ id }) => id === profileId);
  }

  /** Null for a deleted profile or a broken jump chain. */
  function findChain(profileId: string): ServerProfile[] | null {
    const profile = findProfile(profileId);
    return profile ? findJumpChain(profile, record.getValue()) : null;
  }

  function getProfile(profileId: string): ServerProfile {
    const profile = findProfile(profileId);
    if (profile) return profile;
    throw new CodedError('itemDeleted', `Profile does not exist: profileId=${profileId}`);
  }

  /** Throws where `findChain` returns null. */
  function resolveChain(profileId: string): ServerProfile[] {
    return resolveJumpChain(getProfile(profileId), record.getValue());
  }

  /** Rejects a jump chain with a cycle. A null `password` deletes the saved one; an empty one keeps it. */
  async function saveWithPassword(
    profile: ServerProfile,
    password: string | null,
    saveRecord: () => Promise<void>,
  ): Promise<void> {
    const chain = resolveJumpChain(profile, record.getValue());
    await (password === '' ? saveRecord() : passwords.writePassword(chain, password, saveRecord));
  }

  /** Adds a profile. */
  async function saveProfile(
    fields: ProfileFields,
    { password = '' }: { password?: string } = {},
  ): Promise<ServerProfile> {
    const profile = { ...fields, id: createUuid(), createdAt: Date.now(), updatedAt: Date.now() };
    await saveWithPassword(profile, password, () =>
      record.updateValue((profiles) => [...profiles, profile]),
    );
    return profile;
  }

  /** Saves what an editor has changed. Every other field stays as it is now. */
  async function editProfile(
    profileId: string,
    changes: Partial<ProfileFields>,
    password: string | null,
  ): Promise<void> {
    await saveWithPassword({ ...getProfile(profileId), ...changes }, password, () =>
      updateProfile(profileId, changes),
    );
  }

  function updateProfile(profileId: string, changes: Partial<ProfileFields>): Promise<void> {
    return record.updateValue((profiles) =>
      profiles.map((profile) =>
        profile.id === profileId ? applyEdit(PROFILE_POLICY, profile, changes) : profile,
      ),
    );
  }

  async function duplicateProfile(profile: ServerProfile): Promise<ServerProfile> {
    const password = await passwords.readPassword(resolveJumpChain(profile, record.getValue()));
    const { syncMetadata, ...fields } = profile;
    return saveProfile({ ...fields, name: `${profile.name} copy` }, { password: password ?? '' });
  }

  /** Dependants keep their `jumpHostId`, so they fail instead of connecting directly. */
  function deleteProfile(profileId: string): Promise<void> {
    return deleteItems(({ id }) => id === profileId);
  }

  function setPortPinned(profileId: string, port: number, isPinned: boolean): Promise<void> {
    const pinnedPorts = findProfile(profileId)?.pinnedServicePorts ?? [];
    const otherPorts = pinnedPorts.filter((pinnedPort) => pinnedPort !== port);
    return updateProfile(profileId, {
      pinnedServicePorts: isPinned ? [...otherPorts, port] : otherPorts,
    });
  }

  return {
    store: record.store,
    collection,
    findProfile,
    findChain,
    resolveChain,
    saveProfile,
    editProfile,
    updateProfile,
    updateProfiles: record.updateValue,
    duplicateProfile,
    deleteProfile,
    setPortPinned,
  };
}
