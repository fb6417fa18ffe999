import { pinRoute } from '../services/profiles/pinRoute';
import type { ServerProfile } from '../types/profile';
import { useSessionStore } from './useStores';

/** `profile` with the address that its open session uses, which another device may have edited since. */
export function useSessionProfile(profile: ServerProfile): ServerProfile {
  const pinnedProfile = useSessionStore(({ pinnedChains }) => pinnedChains[profile.id]?.at(-1));
  return pinnedProfile ? pinRoute(profile, pinnedProfile) : profile;
}
