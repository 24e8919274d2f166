import { randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { advanceSystemTime } from '../../test/system-time';
import { createClient, fetchAccount, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { deriveKeys } from '../keys';

const getAccountOutcome = async (client) => getOutcome(await sendRequest(client, 'GET /account'));

test.each([
  'GET /account',
  'DELETE /account',
  'DELETE /auth/token',
  'POST /imports',
  'GET /auditions',
  'PUT /auditions/1',
  'DELETE /auditions/1',
  'POST /subscriptions/purchases',
])('%s requires a token', async (route) => {
  expect(getOutcome(await sendRequest(createClient(await createTestServer()), route))).toBe('401 unauthorized');
});

test('accepts a token that another instance issued', async () => {
  const client = await signInByEmail(await createTestServer());

  expect(await fetchAccount({ ...client, server: await createTestServer() })).toEqual(client.user);
});

test.each(['bearer ', 'Bearer  '])('accepts the scheme %j', async (scheme) => {
  const client = await signInByEmail(await createTestServer());

  const response = await sendRequest(client, 'GET /account', undefined, { authorization: scheme + client.token });

  expect(getOutcome(response)).toBe('200');
});

test('refuses a token after the server secret changes', async () => {
  const client = await signInByEmail(await createTestServer());
  const server = await createTestServer({ keys: deriveKeys(randomUUID()) });

  expect(await getAccountOutcome({ ...client, server })).toBe('401 unauthorized');
});

test('refuses an unsigned token that names an existing user', async () => {
  const client = await signInByEmail(await createTestServer());
  const token = new UnsecuredJWT({ sub: client.user.id }).encode();

  expect(await getAccountOutcome({ ...client, token })).toBe('401 unauthorized');
});

test('revokes only the token that signs out', async () => {
  const firstPhone = await signInByEmail(await createTestServer());
  advanceSystemTime(MINUTE_MS);
  const secondPhone = await signInByEmail(firstPhone.server, firstPhone.user.email);

  await sendRequest(firstPhone, 'DELETE /auth/token');

  expect(await getAccountOutcome(firstPhone)).toBe('401 unauthorized');
  expect(await getAccountOutcome(secondPhone)).toBe('200');
});

test('refuses a token after 180 days without use', async () => {
  const client = await signInByEmail(await createTestServer());
  advanceSystemTime(180 * DAY_MS);

  expect(await getAccountOutcome(client)).toBe('401 unauthorized');
});

test('extends the expiry of a token that is used', async () => {
  const client = await signInByEmail(await createTestServer());
  advanceSystemTime(179 * DAY_MS);
  await fetchAccount(client);
  advanceSystemTime(179 * DAY_MS);

  expect(await getAccountOutcome(client)).toBe('200');
});

test('does not write the expiry again within a day', async () => {
  const client = await signInByEmail(await createTestServer());
  const expiryQuery = client.server.database
    .selectFrom('auth_tokens')
    .select('expires_at')
    .where('user_id', '=', client.user.id);
  const expectedRows = await expiryQuery.execute();
  advanceSystemTime(23 * HOUR_MS);

  await fetchAccount(client);

  expect(await expiryQuery.execute()).toEqual(expectedRows);
});
