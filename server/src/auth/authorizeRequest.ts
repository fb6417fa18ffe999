import { createHash } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import type { ServerConfig } from '../config';
import { HttpError } from '../HttpError';

const COUNT_REQUEST = `
  INSERT INTO request_counts VALUES ($1, date_trunc('minute', now()), 1)
  ON CONFLICT (client_hash) DO UPDATE SET minute = excluded.minute, request_count =
    CASE WHEN request_counts.minute = excluded.minute THEN request_counts.request_count + 1 ELSE 1 END
  RETURNING request_count`;

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** The token is 128 random bits, so an unsalted hash cannot be reversed. */
export function getTokenHash(request: FastifyRequest): Buffer {
  const token = /^Bearer ([\da-f]{32})$/.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError(401, 'Authorization must be "Bearer" and 32 hexadecimal digits');
  return hashText(token);
}

/** Counters live in the database, so that a limit holds across instances. */
async function countRequest(
  pool: Pool,
  clientHash: Buffer,
  maxRequestCount: number,
): Promise<void> {
  const { rows } = await pool.query<{ request_count: number }>(COUNT_REQUEST, [clientHash]);
  if ((rows[0]?.request_count ?? 0) > maxRequestCount) {
    throw new HttpError(429, `Too many requests: maxRequestsPerMinute=${maxRequestCount}`);
  }
}

/** Rejects a request without a token, or above the rate limit of its address or its code. */
export async function authorizeRequest(
  pool: Pool,
  config: ServerConfig,
  request: FastifyRequest,
): Promise<void> {
  const tokenHash = getTokenHash(request);
  await countRequest(pool, hashText(request.ip), config.MAX_REQUESTS_PER_ADDRESS);
  await countRequest(pool, tokenHash, config.MAX_REQUESTS_PER_CODE);
}

export async function deleteExpiredCounts(pool: Pool): Promise<void> {
  await pool.query("DELETE FROM request_counts WHERE minute < date_trunc('minute', now())");
}
