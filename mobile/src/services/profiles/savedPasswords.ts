import type { ServerProfile } from '../../types/profile';
import { upsertById } from '../storage/records';
import { findDependants, findJumpChain } from './findJumpChain';
import type { PasswordStore } from './PasswordStore';

export async function hasSavedPassword(
  passwords: PasswordStore,
  profile: ServerProfile,
  profiles: ServerProfile[],
): Promise<boolean> {
  const chain = findJumpChain(profile, profiles);
  return chain !== null && (await passwords.readPassword(chain)) !== null;
}

/** The profiles whose saved password would no longer be sent once `editedProfile` is saved. */
export async function findProfilesWithInvalidatedPassword(
  passwords: PasswordStore,
  editedProfile: ServerProfile,
  profiles: ServerProfile[],
): Promise<ServerProfile[]> {
  const nextProfiles = upsertById(profiles, editedProfile);
  const affectedProfiles: ServerProfile[] = [];
  for (const next of [editedProfile, ...findDependants(editedProfile.id, nextProfiles)]) {
    const current = profiles.find(({ id }) => id === next.id);
    if (next.authType !== 'password' || !current) continue;
    const isSaved = await hasSavedPassword(passwords, current, profiles);
    if (isSaved && !(await hasSavedPassword(passwords, next, nextProfiles)))
      affectedProfiles.push(next);
  }
  return affectedProfiles;
}
