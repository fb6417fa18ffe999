import { useKeyStore, useProfileStore } from '../../hooks/useStores';
import { findJumpChain } from '../../services/profiles/findJumpChain';
import type { ServerProfile } from '../../types/profile';
import { Chip } from '../ui/Chip';

/** The jump host of a profile that has one, or why its route is broken. */
export function RouteChip({ profile }: { profile: ServerProfile }) {
  const jumpHosts = findJumpChain(profile, useProfileStore())?.slice(0, -1);
  const keys = useKeyStore();
  if (!jumpHosts) return <Chip icon="alert-triangle" tone="warning" label="Jump host missing" />;
  const hopWithoutKey = jumpHosts.find(
    ({ authType, keyId }) => authType === 'key' && !keys.some(({ id }) => id === keyId),
  );
  return hopWithoutKey ? (
    <Chip icon="alert-triangle" tone="warning" label={`${hopWithoutKey.name} needs a key`} />
  ) : (
    <Chip icon="corner-down-right" label={`via ${jumpHosts.at(-1)?.name}`} />
  );
}
