import type { Pool, PoolClient } from 'pg';

export async function runTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // The pending query rejects too; without a listener the event would end the process.
  const ignoreError = () => {};
  client.on('error', ignoreError);
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(ignoreError);
    throw error;
  } finally {
    client.off('error', ignoreError).release();
  }
}
