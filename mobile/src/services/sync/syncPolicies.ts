import type { SyncKind } from '@tensorside/shared';
import type { z } from 'zod';

import { serverProfileSchema, type ServerProfile } from '../../types/profile';
import { snippetSchema, type Snippet } from '../../types/snippet';
import type { SyncedItem } from '../../types/syncMetadata';
import { getHostAddressKey, trustedHostSchema, type TrustedHost } from '../../types/trustedHost';

/** How one kind of record syncs. */
export interface SyncPolicy<Item extends SyncedItem> {
  kind: SyncKind;
  schema: z.ZodType<Item> & { shape: object };
  /** The fields that sync; any other stays on its device. The fields of one group merge as one. */
  fieldGroups: (keyof Item & string)[][];
  /** What a payload holds in place of a required field that stays on its device. */
  deviceDefaults?: Partial<Item>;
  /** The fields whose local value this device keeps, although another device has changed them. */
  listRetainedFields?(local: Item, merged: Item): (keyof Item & string)[];
  /** For items of which a device has one per key, whichever device created it. */
  getUniqueKey?(item: Item): string;
}

export const SNIPPET_POLICY: SyncPolicy<Snippet> = {
  kind: 'snippet',
  schema: snippetSchema,
  fieldGroups: [['title'], ['command'], ['scope'], ['order', 'orderSuffix']],
};

/** Never list a field that grants a server access to this device, such as agent forwarding. */
export const PROFILE_POLICY: SyncPolicy<ServerProfile> = {
  kind: 'profile',
  schema: serverProfileSchema,
  fieldGroups: [
    ['name'],
    ['host', 'port', 'username', 'jumpHostId'],
    ['authType'],
    ['requireBiometric'],
    ['pinnedServicePorts'],
    ['startupMode'],
    ['startupCommand'],
    ['persistentShells'],
    ['createdAt'],
  ],
  deviceDefaults: { keyId: null },
  // The synced sign-in method is only what a new device starts with. Protection never syncs off.
  listRetainedFields(local, merged) {
    if (!local.requireBiometric) return ['authType'];
    return merged.persistentShells
      ? ['authType', 'requireBiometric', 'persistentShells']
      : ['authType', 'requireBiometric'];
  },
};

export const TRUSTED_HOST_POLICY: SyncPolicy<TrustedHost> = {
  kind: 'trustedHost',
  schema: trustedHostSchema,
  fieldGroups: [['host', 'port', 'jumpChain'], ['keyType', 'fingerprint'], ['addedAt']],
  // If the server's key has really changed, the next connection shows the mismatch prompt.
  listRetainedFields: () => ['keyType', 'fingerprint'],
  getUniqueKey: getHostAddressKey,
};
