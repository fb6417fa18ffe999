import type { ProfileFields, ServerProfile } from '../../types/profile';
import { getRouteKey } from '../profiles/getRouteKey';
import { resolveJumpChain } from '../profiles/resolveJumpChain';

/** The keys that `profile` may use on `chain`. A grant for another route counts as none. */
export function getGrantedKeyIds(
  profile: ServerProfile | undefined,
  chain: ServerProfile[],
): string[] {
  const grant = profile?.agentGrant;
  return grant?.routeKey === getRouteKey(chain) ? grant.keyIds : [];
}

/** Binds `keyIds` to the route that `fields` have among `profiles`. */
export function createAgentGrant(
  keyIds: string[],
  fields: ProfileFields,
  profiles: ServerProfile[],
): ServerProfile['agentGrant'] {
  const jumpHost = profiles.find(({ id }) => id === fields.jumpHostId);
  const jumpChain = jumpHost ? resolveJumpChain(jumpHost, profiles) : [];
  return { keyIds, routeKey: getRouteKey([...jumpChain, fields]) };
}
