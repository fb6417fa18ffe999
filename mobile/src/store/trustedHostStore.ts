import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { createSyncedCollection, type SyncLedger } from '../services/sync/SyncedCollection';
import { applyEdit } from '../services/sync/syncedItems';
import { TRUSTED_HOST_POLICY } from '../services/sync/syncPolicies';
import type { HostKey } from '../types/ssh';
import {
  getHostAddressKey,
  trustedHostSchema,
  type HostAddress,
  type TrustedHost,
} from '../types/trustedHost';

interface Dependencies {
  records: RecordRegistry;
  syncLedger: SyncLedger;
}

export type TrustedHostStore = ReturnType<typeof createTrustedHostStore>;

export function createTrustedHostStore({ records, syncLedger }: Dependencies) {
  const record = records.defineRecord<TrustedHost[]>({
    key: 'trustedHosts',
    label: 'trusted hosts',
    schema: z.array(trustedHostSchema),
    defaultValue: [],
  });
  const { collection, deleteItems } = createSyncedCollection(
    record,
    TRUSTED_HOST_POLICY,
    syncLedger,
  );

  function findTrustedHost(address: HostAddress): TrustedHost | undefined {
    const addressKey = getHostAddressKey(address);
    return record.getValue().find((trustedHost) => getHostAddressKey(trustedHost) === addressKey);
  }

  /** Replaces any key that was trusted for `address`. */
  function trustHostKey(address: HostAddress, hostKey: HostKey): Promise<void> {
    const isAtAddress = (host: TrustedHost) =>
      getHostAddressKey(host) === getHostAddressKey(address);
    const changes = { ...hostKey, addedAt: Date.now() };
    return record.updateValue((hosts) =>
      hosts.some(isAtAddress)
        ? hosts.map((host) =>
            isAtAddress(host) ? applyEdit(TRUSTED_HOST_POLICY, host, changes) : host,
          )
        : [...hosts, { ...address, ...changes, id: createUuid(), updatedAt: Date.now() }],
    );
  }

  function removeTrustedHost(trustedHostId: string): Promise<void> {
    return deleteItems(({ id }) => id === trustedHostId);
  }

  return {
    store: record.store,
    collection,
    findTrustedHost,
    trustHostKey,
    removeTrustedHost,
  };
}
