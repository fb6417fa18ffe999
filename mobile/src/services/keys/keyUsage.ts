import type { ServerProfile } from '../../types/profile';

export function findProfilesUsingKey(profiles: ServerProfile[], keyId: string): ServerProfile[] {
  return profiles.filter((profile) => profile.authType === 'key' && profile.keyId === keyId);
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
