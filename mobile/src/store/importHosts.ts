import type { ConfigHost } from '../services/sshConfig/HostResolver';
import {
  getHostRouteKey,
  getProfileIdsByRoute,
  planImport,
  type ImportOptions,
} from '../services/sshConfig/planImport';
import type { ForwardStore } from './forwardStore';
import type { ProfileStore } from './profileStore';

interface Dependencies {
  profiles: ProfileStore;
  forwards: ForwardStore;
}

/** Adds the profiles that `hosts` need, and resolves with the id of each host and the number added. */
export async function addHostProfiles(
  profiles: ProfileStore,
  hosts: ConfigHost[],
  options: ImportOptions,
) {
  let addedCount = 0;
  await profiles.updateProfiles((currentProfiles) => {
    const newProfiles = planImport(hosts, currentProfiles, options);
    addedCount = newProfiles.length;
    return [...currentProfiles, ...newProfiles];
  });
  const profileIdsByRoute = getProfileIdsByRoute(profiles.store.getState());
  const profileIds = hosts.map((host) =>
    profileIdsByRoute.get(getHostRouteKey(host, options.defaultUsername)),
  );
  return { addedCount, profileIds };
}

/** Resolves with the number of profiles added, including jump hosts. Forwards are added stopped. */
export async function importHosts(
  { profiles, forwards }: Dependencies,
  hosts: ConfigHost[],
  options: ImportOptions,
): Promise<number> {
  const { addedCount, profileIds } = await addHostProfiles(profiles, hosts, options);
  for (const [index, profileId] of profileIds.entries()) {
    if (profileId) await forwards.addStoppedForwards(profileId, hosts[index]?.forwards ?? []);
  }
  return addedCount;
}
