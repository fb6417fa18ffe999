import { syncKindSchema } from '@tensorside/shared';
import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import type { StoredFormat } from '../storage/storedFormat';

const tombstonesSchema = z.record(
  z.string(),
  z.object({ kind: syncKindSchema, updatedAt: timestampSchema }),
);

const syncStateSchema = z.object({
  /** The address in use, or the one last used. */
  url: z.string().nullable(),
  /** The last record that was pulled. Null before the first. */
  position: z
    .object({ cursor: z.number().int(), id: z.string(), updatedAt: timestampSchema })
    .nullable(),
  /** The release that pulled up to `position`. A later one may read more, so it pulls again. */
  readerVersion: z.string().nullable(),
  /** What the server holds, as of the last pull. A held record is one that this release cannot read. */
  serverRecords: z.record(
    z.string(),
    z.object({ updatedAt: timestampSchema, status: z.enum(['live', 'deleted', 'held']) }),
  ),
  /** The ids in `serverRecords` that a pull from the start has not returned yet. */
  unconfirmedIds: z.array(z.string()),
  /** Only a tombstone deletes elsewhere; a record that is merely missing here is pulled again. */
  tombstones: tombstonesSchema,
  /** True until the items that this device had before it joined are matched with the server's. */
  isJoining: z.boolean(),
  lastSyncedAt: timestampSchema.nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  url: null,
  position: null,
  readerVersion: null,
  serverRecords: {},
  unconfirmedIds: [],
  tombstones: {},
  isJoining: false,
  lastSyncedAt: null,
};

const version1Schema = syncStateSchema
  .pick({ url: true, tombstones: true, lastSyncedAt: true })
  .extend({ syncedVersions: z.record(z.string(), timestampSchema) });

/** In version 1 a later edit restored a deleted item, and its tombstone stayed. */
function addServerRecords(value: unknown): SyncState {
  const { syncedVersions, tombstones, ...state } = version1Schema.parse(value);
  const deletions = Object.entries(tombstones).filter(
    ([id, { updatedAt }]) => updatedAt >= (syncedVersions[id] ?? 0),
  );
  const serverRecords = Object.entries(syncedVersions).map(([id, updatedAt]) => {
    const status = tombstones[id]?.updatedAt === updatedAt ? 'deleted' : 'live';
    return [id, { updatedAt, status }] as const;
  });
  return {
    ...INITIAL_SYNC_STATE,
    ...state,
    tombstones: Object.fromEntries(deletions),
    serverRecords: Object.fromEntries(serverRecords),
  };
}

export const SYNC_STATE_FORMAT: StoredFormat<SyncState> = {
  schema: syncStateSchema,
  migrations: [addServerRecords],
};

/** Makes the next pull start at the first record, and check that each known one is still there. */
export function restartPull(state: SyncState): SyncState {
  return { ...state, position: null, unconfirmedIds: Object.keys(state.serverRecords) };
}

export function omitServerRecords(state: SyncState, ids: string[]): SyncState {
  const omittedIds = new Set(ids);
  return {
    ...state,
    serverRecords: Object.fromEntries(
      Object.entries(state.serverRecords).filter(([id]) => !omittedIds.has(id)),
    ),
    unconfirmedIds: state.unconfirmedIds.filter((id) => !omittedIds.has(id)),
  };
}
