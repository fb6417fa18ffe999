import { SYNC_LIMITS, type PullResponse, type SyncRecord } from '@tensorside/shared';
import type { Pool } from 'pg';

import { runTransaction } from '../database/runTransaction';
import { HttpError } from '../HttpError';

const UPSERT_RECORDS = `
  INSERT INTO records (token_hash, id, kind, updated_at, is_deleted, payload)
  SELECT DISTINCT ON (id) $1, id, kind, "updatedAt", "isDeleted", payload
  FROM json_to_recordset($2)
    AS incoming (id uuid, kind text, "updatedAt" bigint, "isDeleted" boolean, payload text)
  ORDER BY id, "updatedAt" DESC
  ON CONFLICT (token_hash, id) DO UPDATE
  SET (kind, updated_at, is_deleted, payload, revision) =
    (excluded.kind, excluded.updated_at, excluded.is_deleted, excluded.payload, excluded.revision)
  WHERE excluded.updated_at > records.updated_at`;

// float8 is exact up to 2^53, and pg returns it as a number.
const SELECT_PAGE = `
  SELECT id, kind, updated_at::float8 AS "updatedAt", is_deleted AS "isDeleted", payload,
    revision::float8 AS cursor, next_revision IS NOT NULL AS "hasMore"
  FROM (
    SELECT *, sum(octet_length(payload)) OVER pages AS page_length, lead(revision) OVER pages AS next_revision
    FROM records WHERE token_hash = $1 AND revision > $2
    WINDOW pages AS (ORDER BY revision) ORDER BY revision LIMIT $3
  ) AS candidates
  WHERE page_length <= $4 ORDER BY revision`;

/** Keeps each record whose `updatedAt` is greater than the stored one's. All or nothing. */
export function writeRecords(
  pool: Pool,
  tokenHash: Buffer,
  records: SyncRecord[],
  maxRecordCount: number,
): Promise<void> {
  return runTransaction(pool, async (client) => {
    // One writer per code, so that revisions commit in order and no cursor passes a pending write.
    await client.query('SELECT pg_advisory_xact_lock($1)', [tokenHash.readBigInt64BE().toString()]);
    await client.query(UPSERT_RECORDS, [tokenHash, JSON.stringify(records)]);
    const { rowCount } = await client.query(
      'SELECT FROM records WHERE token_hash = $1 OFFSET $2 LIMIT 1',
      [tokenHash, maxRecordCount],
    );
    if (rowCount) throw new HttpError(409, `Too many records: maxRecordCount=${maxRecordCount}`);
  });
}

export async function readRecords(
  pool: Pool,
  tokenHash: Buffer,
  since: number,
): Promise<PullResponse> {
  const { rows } = await pool.query<SyncRecord & { cursor: number; hasMore: boolean }>(
    SELECT_PAGE,
    [tokenHash, since, SYNC_LIMITS.maxBatchSize, SYNC_LIMITS.maxPageLength],
  );
  return {
    records: rows.map(({ cursor, hasMore, ...record }) => record),
    cursor: rows.at(-1)?.cursor ?? since,
    hasMore: rows.at(-1)?.hasMore ?? false,
  };
}

export async function deleteRecords(pool: Pool, tokenHash: Buffer): Promise<void> {
  await pool.query('DELETE FROM records WHERE token_hash = $1', [tokenHash]);
}
