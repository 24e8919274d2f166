import { randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createAppleCredential, startAppleIdServer } from '../../test/apple-id-server';
import {
  countOutcomes,
  createClient,
  createEmail,
  getOutcome,
  sendRequest,
  signInByEmail,
} from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

async function createAppleClient(failingPath) {
  const { appleIdentityProvider, revokedTokens } = await startAppleIdServer(failingPath);
  return { ...createClient(await createTestServer({ appleIdentityProvider })), revokedTokens };
}

const postCredential = (client, credential) => sendRequest(client, 'POST /auth/apple', credential);
const signInWithApple = async (client, claims) => postCredential(client, await createAppleCredential(claims));

test('identifies a returning user by subject when the address has changed', async () => {
  const client = await createAppleClient();
  const sub = randomUUID();

  const firstResponse = await signInWithApple(client, { sub, email: createEmail(), email_verified: true });
  const secondResponse = await signInWithApple(client, { sub, email: createEmail(), email_verified: true });

  expect(secondResponse.json().user.id).toBe(firstResponse.json().user.id);
});

test('creates one account for concurrent first sign-ins', async () => {
  const client = await createAppleClient();
  const sub = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => signInWithApple(client, { sub })));

  expect(new Set(responses.map((response) => response.json().user.id)).size).toBe(1);
});

test.each([true, 'true'])('joins the account with the same address when email_verified is %j', async (isVerified) => {
  const client = await createAppleClient();
  const { user } = await signInByEmail(client.server);

  const response = await signInWithApple(client, { email: user.email.toUpperCase(), email_verified: isVerified });

  expect(response.json().user.id).toBe(user.id);
});

test.each([false, 'false', undefined])('ignores the address when email_verified is %j', async (isVerified) => {
  const client = await createAppleClient();
  const { user } = await signInByEmail(client.server);

  const response = await signInWithApple(client, { email: user.email, email_verified: isVerified });

  expect(response.json().user.email).toBeNull();
});

test.each([
  ['a forged signature', { isForged: true }],
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('refuses an identity token with %s', async (_description, claims) => {
  expect(getOutcome(await signInWithApple(await createAppleClient(), claims))).toBe('401 unauthorized');
});

test('refuses an unsigned identity token', async () => {
  const credential = await createAppleCredential();
  const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

  const response = await postCredential(await createAppleClient(), { ...credential, identityToken });

  expect(getOutcome(response)).toBe('401 unauthorized');
});

test('accepts a nonce once across two instances', async () => {
  const clients = [await createAppleClient(), await createAppleClient()];
  const credential = await createAppleCredential();

  const outcomeCounts = await countOutcomes(2, (index) => postCredential(clients[index], credential));

  expect(outcomeCounts).toEqual({ 200: 1, '401 unauthorized': 1 });
});

test("reports Apple's unreachable keys as an outage", async () => {
  expect(getOutcome(await signInWithApple(await createAppleClient('/auth/keys')))).toBe('503 provider_unavailable');
});

test('reports that Sign in with Apple is not configured', async () => {
  const client = createClient(await createTestServer({ appleIdentityProvider: null }));

  expect(getOutcome(await signInWithApple(client))).toBe('503 provider_unavailable');
});

test('signs in when the authorization code cannot be exchanged', async () => {
  expect(getOutcome(await signInWithApple(await createAppleClient('/auth/token')))).toBe('200');
});

test('stores the refresh token encrypted', async () => {
  const client = await createAppleClient();
  const credential = await createAppleCredential();

  const { user } = (await postCredential(client, credential)).json();

  const [row] = await client.server.database
    .selectFrom('apple_identities')
    .selectAll()
    .where('user_id', '=', user.id)
    .execute();
  expect(row.encrypted_refresh_token.split('.')).toHaveLength(5);
  expect(row.encrypted_refresh_token).not.toContain(credential.authorizationCode);
});

test('revokes the grant when the account is deleted', async () => {
  const client = await createAppleClient();
  const credential = await createAppleCredential();
  const { token } = (await postCredential(client, credential)).json();

  await sendRequest({ ...client, token }, 'DELETE /account');

  expect(client.revokedTokens).toEqual([`refresh-${credential.authorizationCode}`]);
});

test('deletes the account when the grant cannot be revoked', async () => {
  const client = await createAppleClient('/auth/revoke');
  const { token } = (await signInWithApple(client)).json();

  expect(getOutcome(await sendRequest({ ...client, token }, 'DELETE /account'))).toBe('204');
});
