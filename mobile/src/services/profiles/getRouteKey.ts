import type { ServerProfile } from '../../types/profile';
import { findJumpChain } from './findJumpChain';

type Login = Pick<ServerProfile, 'host' | 'port' | 'username'>;

/**
 * Equal for two chains that lead to the same account on the same machine, through the same hops.
 * Saved passwords and API keys hold this text, so a change of format needs their migration.
 */
export function getRouteKey(chain: Login[]): string {
  return JSON.stringify(
    chain.map(({ host, port, username }) => [host.toLowerCase(), port, username]),
  );
}

/** By profile id. A chain with a cycle or a deleted jump host has the key of an empty chain. */
export function getRouteKeys(profiles: ServerProfile[]): Map<string, string> {
  return new Map(
    profiles.map((profile) => [profile.id, getRouteKey(findJumpChain(profile, profiles) ?? [])]),
  );
}
