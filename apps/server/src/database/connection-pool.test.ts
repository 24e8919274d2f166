import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { installFakeTimeouts } from '../../test/system-time';
import { fetchAccount, signInByEmail } from '../../test/test-client';
import { createExclusiveDatabase, createTestServer } from '../../test/test-server';
import { connectPool, createKyselyPool, QUERY_TIMEOUT_MS } from './connection-pool';

// Each test sends its requests in sequence, so its pool has one connection.

test('prepares the authentication query once', async () => {
  const client = await signInByEmail(await createTestServer());

  await fetchAccount(client);
  await fetchAccount(client);

  const statements = await client.server.database
    .selectFrom('pg_prepared_statements')
    .select('name')
    .where('statement', 'like', '%from auth_tokens%')
    .execute();
  expect(statements).toHaveLength(1);
});

test('keeps serving after a newer instance adds a column', async () => {
  const server = await createTestServer({ databaseUrl: await createExclusiveDatabase() });
  await fetchAccount(await signInByEmail(server));

  await server.database.schema.alterTable('users').addColumn('stage_name', 'text').execute();

  const client = await signInByEmail(server);
  expect(await fetchAccount(client)).toEqual(client.user);
});

async function acquireConnection() {
  const pool = await connectPool(inject('sharedDatabaseUrl'));
  onTestFinished(() => pool.end());
  return { pool, connection: await createKyselyPool(pool).connect() };
}

test('discards a connection whose query timed out', async () => {
  const { pool, connection } = await acquireConnection();
  installFakeTimeouts();
  const query = connection.query('select 1', []);
  vi.advanceTimersByTime(QUERY_TIMEOUT_MS);
  await expect(query).rejects.toThrow('timeout');

  connection.release();

  expect(pool.totalCount).toBe(0);
});

test('keeps a connection whose query PostgreSQL refused', async () => {
  const { pool, connection } = await acquireConnection();
  await expect(connection.query('select 1 / 0', [])).rejects.toThrow('division by zero');

  connection.release();

  expect(pool.totalCount).toBe(1);
});
