import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';

/** The hops to `profile`, nearest to the device first and ending with `profile` itself. */
export function resolveJumpChain(
  profile: ServerProfile,
  profiles: ServerProfile[],
): ServerProfile[] {
  const chain = [profile];
  let { jumpHostId } = profile;
  while (jumpHostId !== null) {
    const nextId = jumpHostId;
    if (chain.some(({ id }) => id === nextId)) {
      throw new CodedError('jumpHostCycle', `Jump chain has a cycle: profileId=${nextId}`);
    }
    const jumpHost = profiles.find(({ id }) => id === nextId);
    if (!jumpHost) {
      throw new CodedError('jumpHostMissing', `Jump host does not exist: profileId=${nextId}`);
    }
    chain.unshift(jumpHost);
    jumpHostId = jumpHost.jumpHostId;
  }
  return chain;
}
