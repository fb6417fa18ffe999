import type { ServerProfile } from '../../types/profile';
import { getGrantedKeyIds } from '../agent/agentGrant';
import { findJumpChain } from '../profiles/findJumpChain';

export function findProfilesUsingKey(profiles: ServerProfile[], keyId: string): ServerProfile[] {
  return profiles.filter((profile) => profile.authType === 'key' && profile.keyId === keyId);
}

export function findProfilesForwardingKey(
  profiles: ServerProfile[],
  keyId: string,
): ServerProfile[] {
  return profiles.filter(
    (profile) =>
      profile.agentGrant &&
      getGrantedKeyIds(profile, findJumpChain(profile, profiles) ?? []).includes(keyId),
  );
}

/** The profiles that sign in with the key or have it forwarded. */
export function findProfilesWithKey(profiles: ServerProfile[], keyId: string): ServerProfile[] {
  return [
    ...new Set([
      ...findProfilesUsingKey(profiles, keyId),
      ...findProfilesForwardingKey(profiles, keyId),
    ]),
  ];
}

/** A key that any protected profile uses is protected too, or a second profile would bypass it. */
export function isKeyProtected(keyId: string, profiles: ServerProfile[]): boolean {
  return findProfilesUsingKey(profiles, keyId).some(({ requireBiometric }) => requireBiometric);
}

export function isConnectionProtected(hop: ServerProfile, profiles: ServerProfile[]): boolean {
  if (hop.requireBiometric) return true;
  if (hop.authType !== 'key' || hop.keyId === null) return false;
  return isKeyProtected(hop.keyId, profiles);
}
