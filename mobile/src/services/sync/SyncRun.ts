import { SYNC_LIMITS, type PullResponse, type SyncRecord } from '@tensorside/shared';

import { CodedError } from '../../types/errors';
import { SYNC_TIMEOUT_MS, type SyncStore } from '../../types/sync';
import { withTimeout } from '../../types/withTimeout';
import type { PersistedValue } from '../storage/PersistedValue';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { decryptRecord, encryptRecord, type RecordHeader } from './recordCipher';
import type { SyncedCollection } from './SyncedCollection';
import type { RemoteChange, SyncState } from './syncTypes';

// Leaves room in the request body for the headers of a full batch.
const MAX_BATCH_PAYLOAD_LENGTH = SYNC_LIMITS.maxBodyBytes / 2;
// The cipher runs in JavaScript: this many records take about 40 ms without a JIT.
const RECORDS_PER_STEP = 25;

export function limitSyncDuration<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, 'Sync request', SYNC_TIMEOUT_MS);
}

/** One exchange with the store. Each step is safe to repeat after a failure at any point. */
export class SyncRun {
  /** Records from the store that failed authentication or validation, and were ignored. */
  rejectedCount = 0;
  /** Local records that exceed the payload limit, and were not sent. */
  oversizedCount = 0;
  private processedCount = 0;

  constructor(
    private readonly store: SyncStore,
    private readonly encryptionKey: Uint8Array,
    private readonly collections: SyncedCollection[],
    private readonly state: PersistedValue<SyncState>,
  ) {}

  async exchangeRecords(): Promise<void> {
    await this.resetMissingRecordVersions();
    await this.pullChanges();
    // The second pull fetches the winner of any push that lost.
    if (await this.pushChanges()) await this.pullChanges();
    await this.state.updateValue((state) => ({ ...state, lastSyncedAt: Date.now() }));
  }

  /** The latest local version of every record, including deletions. */
  private getLocalRecords(): Map<string, { header: RecordHeader; content: unknown }> {
    const records = new Map<string, { header: RecordHeader; content: unknown }>();
    for (const [id, { kind, updatedAt }] of Object.entries(this.state.getValue().tombstones)) {
      records.set(id, { header: { id, kind, updatedAt, isDeleted: true }, content: null });
    }
    for (const collection of this.collections) {
      for (const item of collection.getItems()) {
        const { id, updatedAt } = item;
        if (updatedAt < (records.get(id)?.header.updatedAt ?? 0)) continue;
        records.set(id, {
          header: { id, kind: collection.kind, updatedAt, isDeleted: false },
          content: item,
        });
      }
    }
    return records;
  }

  /** After local data was reset, the store's copy is pulled again from the start. */
  private resetMissingRecordVersions(): Promise<void> {
    return this.state.updateValue((state) => {
      const localRecords = this.getLocalRecords();
      const hasMissingRecord = Object.keys(state.syncedVersions).some(
        (id) => !localRecords.has(id),
      );
      return hasMissingRecord ? { ...state, cursor: 0, syncedVersions: {} } : state;
    });
  }

  private async pullChanges(): Promise<void> {
    const records: SyncRecord[] = [];
    let { cursor } = this.state.getValue();
    let page: PullResponse;
    do {
      page = await limitSyncDuration(this.store.pull(cursor));
      if (page.hasMore && page.cursor <= cursor)
        throw new CodedError('syncRefused', `Cursor did not advance: cursor=${cursor}`);
      records.push(...page.records);
      cursor = page.cursor;
    } while (page.hasMore);
    if (records.length === 0) return;

    for (const collection of this.collections) {
      await this.applyChanges(collection, await this.decryptChanges(collection, records));
    }
    await this.state.updateValue((state) => ({ ...state, cursor }));
  }

  private async decryptChanges(
    collection: SyncedCollection,
    records: SyncRecord[],
  ): Promise<RemoteChange[]> {
    const changes: RemoteChange[] = [];
    for (const record of records.filter(({ kind }) => kind === collection.kind)) {
      const { id, updatedAt, isDeleted } = record;
      try {
        const content = decryptRecord(this.encryptionKey, record);
        changes.push({
          id,
          updatedAt,
          item: isDeleted ? null : { ...collection.parseItem(content), id, updatedAt },
        });
      } catch {
        this.rejectedCount += 1;
      }
      await this.yieldPeriodically();
    }
    return changes;
  }

  private async applyChanges(collection: SyncedCollection, changes: RemoteChange[]): Promise<void> {
    if (changes.length === 0) return;
    // Tombstones are saved first, so that removing their items is not taken for a local deletion.
    await this.state.updateValue((state) => {
      const tombstones = { ...state.tombstones };
      for (const { id, updatedAt, item } of changes) {
        if (item === null && updatedAt > (tombstones[id]?.updatedAt ?? -1))
          tombstones[id] = { kind: collection.kind, updatedAt };
      }
      return { ...state, tombstones };
    });
    await collection.applyChanges(changes, () => this.state.getValue());

    const localRecords = this.getLocalRecords();
    await this.markAsSynced(changes.filter(({ id }) => localRecords.has(id)));
  }

  /** Resolves with true if anything was sent. */
  private async pushChanges(): Promise<boolean> {
    const { syncedVersions } = this.state.getValue();
    const pendingRecords = [...this.getLocalRecords().values()].filter(
      ({ header }) => header.updatedAt > (syncedVersions[header.id] ?? -1),
    );
    let batch: SyncRecord[] = [];
    let batchLength = 0;
    for (const [index, { header, content }] of pendingRecords.entries()) {
      const record = encryptRecord(this.encryptionKey, header, content);
      if (record.payload.length > SYNC_LIMITS.maxPayloadLength) {
        this.oversizedCount += 1;
      } else {
        batch.push(record);
        batchLength += record.payload.length;
      }
      const isBatchFull =
        batch.length === SYNC_LIMITS.maxBatchSize || batchLength > MAX_BATCH_PAYLOAD_LENGTH;
      if (isBatchFull || index === pendingRecords.length - 1) {
        await limitSyncDuration(this.store.push(batch));
        await this.markAsSynced(batch);
        batch = [];
        batchLength = 0;
      }
      await this.yieldPeriodically();
    }
    return pendingRecords.length > 0;
  }

  private markAsSynced(records: { id: string; updatedAt: number }[]): Promise<void> {
    return this.state.updateValue((state) => ({
      ...state,
      syncedVersions: {
        ...state.syncedVersions,
        ...Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt])),
      },
    }));
  }

  private async yieldPeriodically(): Promise<void> {
    this.processedCount += 1;
    if (this.processedCount % RECORDS_PER_STEP === 0) await yieldToEventLoop();
  }
}
