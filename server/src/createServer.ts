import { pullQuerySchema, pushRequestSchema, SYNC_LIMITS, SYNC_PATH } from '@tensorside/shared';
import Fastify, { type FastifyInstance } from 'fastify';
import { Pool } from 'pg';
import { z } from 'zod';

import { authorizeRequest, deleteExpiredCounts, getTokenHash } from './auth/authorizeRequest';
import type { ServerConfig } from './config';
import { applyMigrations } from './database/applyMigrations';
import { HttpError } from './HttpError';
import { deleteRecords, readRecords, writeRecords } from './records/recordRepository';

// Below the app's own timeout of 8 s.
const DATABASE_TIMEOUT_MS = 5000;
const REQUEST_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 60_000;

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, z.prettifyError(result.error));
  return result.data;
}

/** Migrates the database. `close()` waits for running requests, then closes the pool. */
export async function createServer(config: ServerConfig): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: SYNC_LIMITS.maxBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    // Requests are not logged, so neither are client addresses.
    logger: { level: 'warn' },
  });
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
  });
  const logError = (error: Error) => server.log.error(error.message);
  pool.on('error', logError);
  await applyMigrations(pool);

  const cleanupTimer = setInterval(
    () => deleteExpiredCounts(pool).catch(logError),
    CLEANUP_INTERVAL_MS,
  );
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await pool.end();
  });
  server.setErrorHandler<Error & { statusCode?: number }>((error, _request, reply) => {
    if (error.statusCode) return reply.code(error.statusCode).send({ error: error.message });
    logError(error);
    return reply.code(503).send({ error: 'The database is unavailable' });
  });

  server.get('/health', async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });

  await server.register(async (routes) => {
    routes.addHook('onRequest', (request) => authorizeRequest(pool, config, request));
    routes.get(SYNC_PATH, (request) =>
      readRecords(pool, getTokenHash(request), parseInput(pullQuerySchema, request.query).since),
    );
    routes.post(SYNC_PATH, async (request, reply) => {
      const { records } = parseInput(pushRequestSchema, request.body);
      await writeRecords(pool, getTokenHash(request), records, config.MAX_RECORDS_PER_CODE);
      return reply.code(204).send();
    });
    routes.delete(SYNC_PATH, async (request, reply) => {
      await deleteRecords(pool, getTokenHash(request));
      return reply.code(204).send();
    });
  });
  return server;
}
