import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { advanceSystemTime } from '../../test/system-time';
import { fetchAccount, signInByEmail } from '../../test/test-client';
import { createExclusiveDatabase, createTestServer } from '../../test/test-server';
import { DAY_MS } from '../durations';
import { deleteExpiredRows } from './delete-expired-rows';

const terminateOtherConnections = sql`
  select pg_terminate_backend(pid, 60000) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()
`;

test('migrates once when three instances start concurrently', async () => {
  const databaseUrl = await createExclusiveDatabase();

  const [{ database }] = await Promise.all([1, 2, 3].map(() => createTestServer({ databaseUrl })));

  expect(await database.selectFrom('kysely_migration').select('name').execute()).toEqual([
    { name: '0001-create-tables' },
  ]);
});

test('recovers after idle connections and an open transaction are dropped', async () => {
  const databaseUrl = await createExclusiveDatabase();
  const client = await signInByEmail(await createTestServer({ databaseUrl }));
  const otherServer = await createTestServer({ databaseUrl });

  const interruptedTransaction = client.server.database.transaction().execute(async () => {
    await fetchAccount(client);
    await terminateOtherConnections.execute(otherServer.database);
  });

  await expect(interruptedTransaction).rejects.toThrow();
  await expect.poll(() => fetchAccount(client)).toEqual(client.user);
});

test('keeps rows that have not expired', async () => {
  const client = await signInByEmail(await createTestServer({ databaseUrl: await createExclusiveDatabase() }));
  advanceSystemTime(179 * DAY_MS);

  await deleteExpiredRows(client.server.database);

  expect(await fetchAccount(client)).toEqual(client.user);
});
