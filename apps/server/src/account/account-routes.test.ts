import { randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createAudition, pullAuditions, putAudition } from '../../test/auditions';
import { advanceSystemTime } from '../../test/system-time';
import { getOutcome, sendRequest, signInByEmail, signInWithFakeApple } from '../../test/test-client';
import { createExclusiveDatabase, createTestServer } from '../../test/test-server';
import { deleteExpiredRows } from '../database/delete-expired-rows';
import { DAY_MS, MINUTE_MS } from '../durations';
import { recordImport } from '../imports/import-records';

async function createUsedAccount(server) {
  const client = await signInByEmail(server);
  await signInWithFakeApple(client, client.user.email);
  await putAudition(client, createAudition());
  await recordImport(server.database, client.user.id, { id: randomUUID(), contentHash: 'hash' });
  return client;
}

async function readAllRows(database) {
  const tables = await database.introspection.getTables();
  return (await Promise.all(tables.map(({ name }) => database.selectFrom(name).selectAll().execute()))).flat();
}

test('keeps only the id of a deleted user once the rate limits have expired', async () => {
  const server = await createTestServer({ databaseUrl: await createExclusiveDatabase() });
  const client = await createUsedAccount(server);

  await sendRequest(client, 'DELETE /account');
  advanceSystemTime(2 * DAY_MS);
  await deleteExpiredRows(server.database);

  expect(await readAllRows(server.database)).toEqual([{ id: client.user.id }]);
});

test("answers the user's other phone with account_deleted", async () => {
  const firstPhone = await signInByEmail(await createTestServer());
  advanceSystemTime(MINUTE_MS);
  const secondPhone = await signInByEmail(firstPhone.server, firstPhone.user.email);

  await sendRequest(firstPhone, 'DELETE /account');

  expect(getOutcome(await sendRequest(secondPhone, 'GET /auditions'))).toBe('401 account_deleted');
});

test('never answers account_deleted for a user that the database does not know', async () => {
  const client = await signInByEmail(await createTestServer());
  await client.server.database.deleteFrom('users').where('id', '=', client.user.id).execute();

  expect(getOutcome(await sendRequest(client, 'GET /account'))).toBe('401 unauthorized');
});

test('never answers account_deleted to an unsigned token', async () => {
  const client = await signInByEmail(await createTestServer());
  await sendRequest(client, 'DELETE /account');
  const token = new UnsecuredJWT({ sub: client.user.id }).encode();

  expect(getOutcome(await sendRequest({ ...client, token }, 'GET /account'))).toBe('401 unauthorized');
});

test('gives the same address a new empty account', async () => {
  const deletedClient = await createUsedAccount(await createTestServer());
  await sendRequest(deletedClient, 'DELETE /account');
  advanceSystemTime(MINUTE_MS);

  const newClient = await signInByEmail(deletedClient.server, deletedClient.user.email);

  expect(newClient.user.freeImportsUsed).toBe(0);
  expect(await pullAuditions(newClient)).toEqual({ auditions: [], deletions: [] });
});

test("keeps another user's data", async () => {
  const server = await createTestServer();
  const otherClient = await createUsedAccount(server);

  await sendRequest(await createUsedAccount(server), 'DELETE /account');

  expect((await pullAuditions(otherClient)).auditions).toHaveLength(1);
});
