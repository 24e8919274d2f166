import { expect, test } from 'vitest';
import { fetchAccount, signInByEmail } from '../../test/test-client';
import { createExclusiveDatabase, createTestServer } from '../../test/test-server';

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
