import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { PasswordStore } from '../services/profiles/PasswordStore';
import { resolveJumpChain } from '../services/profiles/resolveJumpChain';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { getNextUpdatedAt, upsertById } from '../services/storage/records';
import type { SecretStore } from '../services/storage/SecretStore';
import type { Unsubscribe } from '../types/subscription';
import { serverProfileSchema, type ProfileFields, type ServerProfile } from '../types/profile';

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore(
  records: RecordRegistry,
  secrets: SecretStore,
  passwords: PasswordStore,
) {
  const record = records.defineRecord<ServerProfile[]>({
    key: 'profiles',
    label: 'servers',
    version: 1,
    schema: z.array(serverProfileSchema),
    defaultValue: [],
  });

  function findProfile(profileId: string | undefined): ServerProfile | undefined {
    return record.getValue().find(({ id }) => id === profileId);
  }

  /** Creates a profile, or updates `options.profileId`. Rejects a jump chain with a cycle. */
  async function saveProfile(
    fields: ProfileFields,
    options: { profileId?: string; password?: string } = {},
  ): Promise<ServerProfile> {
    const previous = findProfile(options.profileId);
    const profile: ServerProfile = {
      ...fields,
      id: options.profileId ?? createUuid(),
      createdAt: previous?.createdAt ?? Date.now(),
      updatedAt: getNextUpdatedAt(previous?.updatedAt),
    };
    const chain = resolveJumpChain(profile, record.getValue());
    if (options.password) await passwords.writePassword(chain, options.password);
    await record.updateValue((profiles) => upsertById(profiles, profile));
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

  function deleteProfileSecrets(profileId: string): Promise<void> {
    return secrets.deleteSecrets((name) => name.includes(profileId));
  }

  /** Dependants keep their `jumpHostId`, so they fail instead of connecting directly. */
  async function deleteProfile(profileId: string): Promise<void> {
    await deleteProfileSecrets(profileId);
    await record.updateValue((profiles) => profiles.filter(({ id }) => id !== profileId));
  }

  /** Lets each feature remove its own data for a profile, whether deleted here or by sync. */
  function onProfileDeleted(listener: (profileId: string) => void): Unsubscribe {
    return record.store.subscribe(({ value }, previous) => {
      const remainingIds = new Set(value.map(({ id }) => id));
      for (const { id } of previous.value) if (!remainingIds.has(id)) listener(id);
    });
  }

  return {
    record,
    findProfile,
    saveProfile,
    updateProfile,
    duplicateProfile,
    deleteProfile,
    deleteProfileSecrets,
    onProfileDeleted,
  };
}
