import type { ServerProfile } from '../../types/profile';
import { resolveJumpChain } from './resolveJumpChain';

/** As `resolveJumpChain`, but null for a chain with a cycle or a deleted jump host. */
export function findJumpChain(
  profile: ServerProfile,
  profiles: ServerProfile[],
): ServerProfile[] | null {
  try {
    return resolveJumpChain(profile, profiles);
  } catch {
    return null;
  }
}

/** The profiles that connect through the one with `profileId`, directly or further along a chain. */
export function findDependants(profileId: string, profiles: ServerProfile[]): ServerProfile[] {
  const chainIds = new Set([profileId]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const chainId of chainIds) {
    for (const { id, jumpHostId } of profiles) if (jumpHostId === chainId) chainIds.add(id);
  }
  return profiles.filter(({ id }) => id !== profileId && chainIds.has(id));
}
