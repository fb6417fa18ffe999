import type { ServerProfile } from '../../types/profile';
import { upsertById } from '../storage/records';
import { findDependants, findJumpChain } from './findJumpChain';
import { getDestinationKey } from './PasswordStore';

/** The profiles that get another host, port, username or jump chain once `editedProfile` is saved. */
export function findReroutedProfiles(
  editedProfile: ServerProfile,
  profiles: ServerProfile[],
): ServerProfile[] {
  const getDestination = (candidates: ServerProfile[]) => {
    const profile = candidates.find(({ id }) => id === editedProfile.id);
    return getDestinationKey((profile && findJumpChain(profile, candidates)) ?? []);
  };
  if (getDestination(profiles) === getDestination(upsertById(profiles, editedProfile))) return [];
  return [editedProfile, ...findDependants(editedProfile.id, profiles)];
}
