import { SYNC_LIMITS, type SyncRecord } from '@tensorside/shared';

import { yieldToEventLoop } from '../yieldToEventLoop';
import { encryptRecord, type RecordHeader } from './recordCipher';
import { limitSyncDuration, RECORDS_PER_STEP, type SyncContext } from './syncContext';

interface PendingRecord {
  header: RecordHeader;
  createPayload(): object | null;
}

/** The records that the server lacks, as of the last pull. A held record is never overwritten. */
function listPendingRecords({ collections, state }: SyncContext): PendingRecord[] {
  const { serverRecords, tombstones } = state.getValue();
  const edits = collections.flatMap(({ kind, listItems }) =>
    listItems()
      .filter(({ id, updatedAt }) => {
        const serverRecord = serverRecords[id];
        return (
          !tombstones[id] &&
          (!serverRecord || (serverRecord.status === 'live' && updatedAt > serverRecord.updatedAt))
        );
      })
      .map(({ id, updatedAt, createPayload }) => ({
        header: { id, kind, updatedAt, isDeleted: false },
        createPayload,
      })),
  );
  // A deletion beats any edit, so its tombstone is dated after whatever the server holds.
  const deletions = Object.entries(tombstones)
    .filter(([id]) => serverRecords[id]?.status !== 'deleted')
    .map(([id, { kind, updatedAt }]) => ({
      header: {
        id,
        kind,
        updatedAt: Math.max(updatedAt, (serverRecords[id]?.updatedAt ?? 0) + 1),
        isDeleted: true,
      },
      createPayload: () => null,
    }));
  return [...edits, ...deletions];
}

/** Only a later pull shows whether the server kept a record, so nothing is saved here. */
export async function pushRecords(
  context: SyncContext,
): Promise<{ sentCount: number; oversizedCount: number }> {
  const pendingRecords = listPendingRecords(context);
  let batch: SyncRecord[] = [];
  let batchLength = 0;
  let oversizedCount = 0;

  for (const [index, { header, createPayload }] of pendingRecords.entries()) {
    if (index % RECORDS_PER_STEP === RECORDS_PER_STEP - 1) await yieldToEventLoop();
    const record = encryptRecord(context.encryptionKey, header, createPayload());
    if (record.payload.length > SYNC_LIMITS.maxPayloadLength) {
      oversizedCount += 1;
      continue;
    }
    if (
      batch.length === SYNC_LIMITS.maxBatchSize ||
      batchLength + record.payload.length > SYNC_LIMITS.maxPageLength
    ) {
      await limitSyncDuration(context.store.push(batch));
      batch = [];
      batchLength = 0;
    }
    batch.push(record);
    batchLength += record.payload.length;
  }
  if (batch.length > 0) await limitSyncDuration(context.store.push(batch));
  return { sentCount: pendingRecords.length - oversizedCount, oversizedCount };
}
