import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

export interface TestDatabase {
  /** Connects to a new, empty schema of the database at DATABASE_URL. */
  url: string;
  client: Client;
  drop(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl)
    throw new Error(
      'Missing prerequisite: set DATABASE_URL to a PostgreSQL database. See docs/testing.md.',
    );
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  const client = new Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${schema}`);
  return {
    url: url.href,
    client,
    async drop() {
      await client.query(`DROP SCHEMA ${schema} CASCADE`);
      await client.end();
    },
  };
}
