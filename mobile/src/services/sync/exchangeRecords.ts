import { CodedError } from '../../types/errors';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { SyncContext } from './syncContext';
import { omitServerRecords, restartPull } from './syncState';

// A push can lose to another device's, and the merge then needs a further round.
const MAX_ROUND_COUNT = 4;

interface ExchangeOptions {
  readerVersion: string;
  /** Runs after the first complete pull, before anything is pushed. */
  mergeDuplicates(): Promise<void>;
  /** Reports records that failed authentication, and were ignored. */
  onRejected(count: number): void;
}

/**
 * Resolves once the server holds every local change, except for those that exceed the payload
 * limit. Each step is safe to repeat after a failure at any point.
 */
export async function exchangeRecords(
  context: SyncContext,
  options: ExchangeOptions,
): Promise<{ oversizedCount: number }> {
  const { state, collections } = context;
  await prepareState(context, options.readerVersion);

  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount += 1) {
    options.onRejected(await pullRecords(context));
    // After the last page, because a replaced host key can arrive on a later page than its deletion.
    for (const collection of collections) await collection.removeObsoleteItems();
    const missingCount = state.getValue().unconfirmedIds.length;
    if (missingCount > 0)
      throw new CodedError(
        'syncCopyDeleted',
        `Server has lost records: missingCount=${missingCount}`,
      );
    if (state.getValue().isJoining) {
      await options.mergeDuplicates();
      await state.updateValue((value) => ({ ...value, isJoining: false }));
    }
    const { sentCount, oversizedCount } = await pushRecords(context);
    if (sentCount > 0) continue;
    await state.updateValue((value) => ({ ...value, lastSyncedAt: Date.now() }));
    return { oversizedCount };
  }
  throw new CodedError(
    'syncUnconfirmed',
    `Changes are still pending: roundCount=${MAX_ROUND_COUNT}`,
  );
}

/** The pull starts over after an upgrade, and after local data was reset. */
function prepareState({ state, collections }: SyncContext, readerVersion: string): Promise<void> {
  return state.updateValue((value) => {
    const localIds = new Set(
      collections.flatMap(({ listItems }) => listItems().map(({ id }) => id)),
    );
    const missingIds = Object.entries(value.serverRecords)
      .filter(([id, { status }]) => status === 'live' && !localIds.has(id) && !value.tombstones[id])
      .map(([id]) => id);
    if (missingIds.length === 0 && value.readerVersion === readerVersion) return value;
    return { ...restartPull(omitServerRecords(value, missingIds)), readerVersion };
  });
}
