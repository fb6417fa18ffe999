import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

import { runTransaction } from './runTransaction';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies new SQL files in name order. The lock lets several instances start together. */
export function applyMigrations(pool: Pool): Promise<void> {
  return runTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await client.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    for (const name of (await readdir(MIGRATION_DIRECTORY))
      .filter((fileName) => fileName.endsWith('.sql'))
      .sort()) {
      const { rowCount } = await client.query(
        'INSERT INTO migrations VALUES ($1) ON CONFLICT DO NOTHING',
        [name],
      );
      if (rowCount)
        await client.query(await readFile(path.join(MIGRATION_DIRECTORY, name), 'utf8'));
    }
  });
}
