import type { PulledRecord } from '@tensorside/shared';

import { CodedError } from '../../types/errors';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { decryptRecord } from './recordCipher';
import { limitSyncDuration, RECORDS_PER_STEP, type SyncContext } from './syncContext';
import type { RemoteItem } from './syncedItems';
import { restartPull, type SyncState } from './syncState';

/**
 * Pulls and saves page after page. Resolves with the number of records that failed authentication.
 *
 * It asks for the last pulled record again. A record leaves its position only for a later version,
 * so if neither comes, the server has lost records and the pull starts over.
 */
export async function pullRecords(context: SyncContext): Promise<number> {
  const { store, state } = context;
  const { position } = state.getValue();
  let isPositionConfirmed = position === null;
  let cursor = position ? position.cursor - 1 : 0;
  let rejectedCount = 0;

  for (let hasMore = true; hasMore;) {
    const page = await limitSyncDuration(store.pull(cursor));
    if (page.hasMore && page.cursor <= cursor)
      throw new CodedError('syncRefused', `Cursor did not advance: cursor=${cursor}`);
    const [first] = page.records;
    const isRepeat =
      position !== null &&
      cursor < position.cursor &&
      first?.id === position.id &&
      first.updatedAt === position.updatedAt;
    isPositionConfirmed ||=
      isRepeat ||
      page.records.some(
        ({ id, updatedAt }) => id === position?.id && updatedAt > position.updatedAt,
      );
    rejectedCount += await applyPage(
      context,
      page.records.slice(isRepeat ? 1 : 0),
      isPositionConfirmed ? page.cursor : null,
    );
    ({ cursor, hasMore } = page);
  }
  if (isPositionConfirmed) return rejectedCount;
  await state.updateValue(restartPull);
  return pullRecords(context);
}

/** `cursor` is null while the saved position must stay. Resolves with the number of rejections. */
async function applyPage(
  { encryptionKey, collections, state }: SyncContext,
  records: PulledRecord[],
  cursor: number | null,
): Promise<number> {
  const lastRecord = records.at(-1);
  if (!lastRecord) return 0;
  const serverRecords: SyncState['serverRecords'] = {};
  const tombstones: SyncState['tombstones'] = {};
  const remoteItems = new Map(collections.map((collection) => [collection, [] as RemoteItem[]]));
  let rejectedCount = 0;

  for (const [index, record] of records.entries()) {
    if (index % RECORDS_PER_STEP === RECORDS_PER_STEP - 1) await yieldToEventLoop();
    const { id, updatedAt } = record;
    let content: unknown;
    try {
      content = decryptRecord(encryptionKey, record);
    } catch {
      rejectedCount += 1;
      continue;
    }
    const collection = collections.find(({ kind }) => kind === record.kind);
    if (record.isDeleted) {
      serverRecords[id] = { updatedAt, status: 'deleted' };
      if (collection) tombstones[id] = { kind: collection.kind, updatedAt };
      continue;
    }
    const item = collection?.parsePayload(record, content);
    serverRecords[id] = { updatedAt, status: item ? 'live' : 'held' };
    if (collection && item) remoteItems.get(collection)?.push(item);
  }

  // A merge validates and saves the whole list, so that of a long page is a step of its own.
  if (records.length > RECORDS_PER_STEP) await yieldToEventLoop();
  for (const [collection, items] of remoteItems)
    if (items.length > 0) await collection.mergeItems(items);
  await state.updateValue((value) => ({
    ...value,
    position:
      cursor === null
        ? value.position
        : { cursor, id: lastRecord.id, updatedAt: lastRecord.updatedAt },
    serverRecords: { ...value.serverRecords, ...serverRecords },
    unconfirmedIds: value.unconfirmedIds.filter((id) => !(id in serverRecords)),
    tombstones: { ...value.tombstones, ...tombstones },
  }));
  return rejectedCount;
}
