import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { getNextUpdatedAt, upsertById } from '../services/storage/records';
import type { HostKey } from '../types/ssh';
import {
  getHostAddressKey,
  trustedHostSchema,
  type HostAddress,
  type TrustedHost,
} from '../types/trustedHost';

export type TrustedHostStore = ReturnType<typeof createTrustedHostStore>;

export function createTrustedHostStore({ records }: { records: RecordRegistry }) {
  const record = records.defineRecord<TrustedHost[]>({
    key: 'trustedHosts',
    label: 'trusted hosts',
    schema: z.array(trustedHostSchema),
    defaultValue: [],
  });

  function findTrustedHost(address: HostAddress): TrustedHost | undefined {
    const addressKey = getHostAddressKey(address);
    return record.getValue().find((trustedHost) => getHostAddressKey(trustedHost) === addressKey);
  }

  /** Replaces any key that was trusted for `address`. */
  function trustHostKey(address: HostAddress, hostKey: HostKey): Promise<void> {
    return record.updateValue((trustedHosts) => {
      const previous = findTrustedHost(address);
      return upsertById(trustedHosts, {
        ...address,
        ...hostKey,
        id: previous?.id ?? createUuid(),
        addedAt: Date.now(),
        updatedAt: getNextUpdatedAt(previous?.updatedAt),
      });
    });
  }

  function removeTrustedHost(trustedHostId: string): Promise<void> {
    return record.updateValue((trustedHosts) =>
      trustedHosts.filter(({ id }) => id !== trustedHostId),
    );
  }

  return {
    store: record.store,
    updateTrustedHosts: record.updateValue,
    findTrustedHost,
    trustHostKey,
    removeTrustedHost,
  };
}
