import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { findJumpChain } from '../services/profiles/findJumpChain';
import type { PasswordStore } from '../services/profiles/PasswordStore';
import { resolveJumpChain } from '../services/profiles/resolveJumpChain';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { getNextUpdatedAt, upsertById } from '../services/storage/records';
import { CodedError } from '../types/errors';
import { serverProfileSchema, type ProfileFields, type ServerProfile } from '../types/profile';

interface Dependencies {
  records: RecordRegistry;
  passwords: PasswordStore;
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore({ records, passwords }: Dependencies) {
  const record = records.defineRecord<ServerProfile[]>({
    key: 'profiles',
    label: 'servers',
    schema: z.array(serverProfileSchema),
    defaultValue: [],
  });

  function findProfile(profileId: string | undefined): ServerProfile | undefined {
    return record.getValue().find(({ id }) => id === profileId);
  }

  /** Null for a deleted profile or a broken jump chain. */
  function findChain(profileId: string): ServerProfile[] | null {
    const profile = findProfile(profileId);
    return profile ? findJumpChain(profile, record.getValue()) : null;
  }

  /** Throws where `findChain` returns null. */
  function resolveChain(profileId: string): ServerProfile[] {
    const profile = findProfile(profileId);
    if (!profile) throw new CodedError('unknown', `Profile does not exist: profileId=${profileId}`);
    return resolveJumpChain(profile, record.getValue());
  }

  /**
   * Creates a profile, or updates `options.profileId`. Rejects a jump chain with a cycle.
   * A null `options.password` deletes the saved one, and an empty one keeps it.
   */
  async function saveProfile(
    fields: ProfileFields,
    options: { profileId?: string; password?: string | null } = {},
  ): Promise<ServerProfile> {
    const previous = findProfile(options.profileId);
    const profile: ServerProfile = {
      ...fields,
      id: options.profileId ?? createUuid(),
      createdAt: previous?.createdAt ?? Date.now(),
      updatedAt: getNextUpdatedAt(previous?.updatedAt),
    };
    const chain = resolveJumpChain(profile, record.getValue());
    const saveRecord = () => record.updateValue((profiles) => upsertById(profiles, profile));
    if (options.password === undefined || options.password === '') await saveRecord();
    else await passwords.writePassword(chain, options.password, saveRecord);
    return profile;
  }

  function updateProfile(profileId: string, changes: Partial<ProfileFields>): Promise<void> {
    return record.updateValue((profiles) =>
      profiles.map((profile) =>
        profile.id === profileId
          ? { ...profile, ...changes, updatedAt: getNextUpdatedAt(profile.updatedAt) }
          : profile,
      ),
    );
  }

  async function duplicateProfile(profile: ServerProfile): Promise<ServerProfile> {
    const password = await passwords.readPassword(resolveJumpChain(profile, record.getValue()));
    return saveProfile(
      { ...profile, name: `${profile.name} copy` },
      { password: password ?? undefined },
    );
  }

  /** Dependants keep their `jumpHostId`, so they fail instead of connecting directly. */
  function deleteProfile(profileId: string): Promise<void> {
    return record.updateValue((profiles) => profiles.filter(({ id }) => id !== profileId));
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
    findProfile,
    findChain,
    resolveChain,
    saveProfile,
    updateProfile,
    updateProfiles: record.updateValue,
    duplicateProfile,
    deleteProfile,
    setPortPinned,
  };
}
