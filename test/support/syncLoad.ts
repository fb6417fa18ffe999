import { randomBytes, randomUUID } from 'node:crypto';

import type { SyncRecord } from '@tensorside/shared';

import type { SyncStore } from '../../mobile/src/types/sync';

export function createToken(): string {
  return randomBytes(16).toString('hex');
}

export function createRecord(fields: Partial<SyncRecord> = {}): SyncRecord {
  return {
    id: randomUUID(),
    kind: 'snippet',
    updatedAt: 1,
    isDeleted: false,
    payload: randomBytes(400).toString('base64'),
    ...fields,
  };
}

/**
 * Each device alternately pushes a new record and pulls from its own cursor, all at once. Counts
 * the writes that some device never received. The stores must belong to one code.
 */
export async function runConcurrentDevices(
  stores: SyncStore[],
  writeCount: number,
): Promise<{ requestCount: number; lostWriteCount: number }> {
  let requestCount = 0;
  const devices = stores.map((store) => ({ store, cursor: 0, receivedIds: new Set<string>() }));

  async function pullChanges(device: (typeof devices)[number]): Promise<void> {
    const page = await device.store.pull(device.cursor);
    requestCount += 1;
    device.cursor = page.cursor;
    page.records.forEach(({ id }) => device.receivedIds.add(id));
    if (page.hasMore) await pullChanges(device);
  }

  await Promise.all(
    devices.map(async (device) => {
      for (let index = 0; index < writeCount; index += 1) {
        await device.store.push([createRecord()]);
        requestCount += 1;
        await pullChanges(device);
      }
    }),
  );
  await Promise.all(devices.map(pullChanges));
  const expectedCount = stores.length * writeCount;
  return {
    requestCount,
    lostWriteCount: devices.reduce(
      (sum, { receivedIds }) => sum + expectedCount - receivedIds.size,
      0,
    ),
  };
}
