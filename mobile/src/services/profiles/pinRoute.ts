import type { ServerProfile } from '../../types/profile';

/** `profile` with the host, port, username and jump host of `pinnedProfile`. */
export function pinRoute(
  profile: ServerProfile,
  { host, port, username, jumpHostId }: ServerProfile,
): ServerProfile {
  return { ...profile, host, port, username, jumpHostId };
}

/** `profiles` as they would be if no hop of `chain` had been rerouted. A deleted hop stays deleted. */
export function pinChain(profiles: ServerProfile[], chain: ServerProfile[]): ServerProfile[] {
  return profiles.map((profile) => {
    const hop = chain.find(({ id }) => id === profile.id);
    return hop ? pinRoute(profile, hop) : profile;
  });
}
