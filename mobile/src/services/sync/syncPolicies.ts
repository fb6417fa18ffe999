import { serverProfileSchema, type ServerProfile } from '../../types/profile';
import { snippetSchema, type Snippet } from '../../types/snippet';
import { getHostAddressKey, trustedHostSchema, type TrustedHost } from '../../types/trustedHost';
import { selectLatest, type SyncPolicy } from './syncTypes';

export const SNIPPET_POLICY: SyncPolicy<Snippet> = { kind: 'snippet', schema: snippetSchema };

/** `keyId` stays on its device, and `requireBiometric` syncs on but never off. */
export const PROFILE_POLICY: SyncPolicy<ServerProfile> = {
  kind: 'profile',
  schema: serverProfileSchema,
  exportItem: (profile) => ({ ...profile, keyId: null }),
  mergeItems(local, remote, { syncedVersion = -1 }) {
    const latest = selectLatest(local, remote);
    const superseded = latest === local ? remote : local;
    // Protection that was turned on in a concurrent, superseded edit must still reach every device.
    const isProtectionLost =
      superseded.requireBiometric &&
      !latest.requireBiometric &&
      superseded.updatedAt > syncedVersion;
    return {
      ...latest,
      keyId: local.keyId,
      requireBiometric: local.requireBiometric || latest.requireBiometric || isProtectionLost,
      updatedAt: latest.updatedAt + (isProtectionLost ? 1 : 0),
    };
  },
};

/**
 * A local key is never replaced by a different one: the next connection shows the mismatch prompt
 * if the server's key has really changed.
 */
export const TRUSTED_HOST_POLICY: SyncPolicy<TrustedHost> = {
  kind: 'trustedHost',
  schema: trustedHostSchema,
  reconcileList(merged, previous) {
    const previousByAddress = new Map(previous.map((host) => [getHostAddressKey(host), host]));
    const hostsByAddress = new Map<string, TrustedHost>();
    // In id order, so that every device keeps the same one of two records for one address.
    for (const host of [...merged].sort((first, second) => (first.id < second.id ? -1 : 1))) {
      const addressKey = getHostAddressKey(host);
      const localHost = previousByAddress.get(addressKey);
      const isDifferentKey = localHost !== undefined && localHost.fingerprint !== host.fingerprint;
      if (!hostsByAddress.has(addressKey))
        hostsByAddress.set(addressKey, isDifferentKey ? localHost : host);
    }
    return [...hostsByAddress.values()];
  },
};
