import type { ServerProfile } from '../../types/profile';
import { getRouteKeys } from './getRouteKey';

/** The profiles of both lists whose route key differs between them. */
export function findReroutedProfiles(
  previousProfiles: ServerProfile[],
  nextProfiles: ServerProfile[],
): ServerProfile[] {
  const previousKeys = getRouteKeys(previousProfiles);
  const nextKeys = getRouteKeys(nextProfiles);
  return nextProfiles.filter(
    ({ id }) => previousKeys.has(id) && previousKeys.get(id) !== nextKeys.get(id),
  );
}
