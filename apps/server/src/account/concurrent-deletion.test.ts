import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createFakeAppleIdentityProvider } from '../../dev/fake-apple-identity-provider';
import { createFakeStoreVerifiers } from '../../dev/fake-store-verifiers';
import { createAudition, putAudition } from '../../test/auditions';
import { countOutcomes, getOutcome, sendRequest, signInByEmail, signInWithFakeApple } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { saveAudition } from '../auditions/audition-records';
import { recordImport } from '../imports/import-records';
import { recordPurchase } from '../subscriptions/subscription-records';

const purchase = await createFakeStoreVerifiers().apple.verifyPurchase(
  `sandbox:rehearsal_reader_monthly:${randomUUID()}`,
);

/** Another phone deletes the account while Apple exchanges the authorization code. */
async function signInDuringDeletion() {
  const appleIdentityProvider = {
    ...createFakeAppleIdentityProvider(),
    exchangeAuthorizationCode: () => sendRequest(client, 'DELETE /account').then(() => 'refresh-token'),
    revokeRefreshToken: vi.fn(),
  };
  const client = await signInByEmail(await createTestServer({ appleIdentityProvider }));
  return { response: await signInWithFakeApple(client, client.user.email), appleIdentityProvider };
}

test.each([
  ['an audition', (database, userId) => saveAudition(database, userId, createAudition())],
  ['an import', (database, userId) => recordImport(database, userId, { id: randomUUID(), contentHash: 'hash' })],
  ['a purchase', (database, userId) => recordPurchase(database, userId, purchase)],
])('refuses %s of a user who was deleted after authentication', async (_description, writeRecord) => {
  const { database } = await createTestServer();

  await expect(writeRecord(database, randomUUID())).rejects.toMatchObject({ code: 'account_deleted' });
});

test('completes or refuses each request that is concurrent with the deletion', async () => {
  const client = await signInByEmail(await createTestServer());

  const [outcomeCounts, deletionResponse] = await Promise.all([
    countOutcomes(8, () => putAudition(client, createAudition())),
    sendRequest(client, 'DELETE /account'),
  ]);

  expect(getOutcome(deletionResponse)).toBe('204');
  expect(['204', '401 account_deleted']).toEqual(expect.arrayContaining(Object.keys(outcomeCounts)));
});

test('completes an Apple sign-in that started before the deletion', async () => {
  const { response } = await signInDuringDeletion();

  expect(getOutcome(response)).toBe('200');
});

test('revokes an Apple grant that arrives after the deletion', async () => {
  const { appleIdentityProvider } = await signInDuringDeletion();

  expect(appleIdentityProvider.revokeRefreshToken).toHaveBeenCalledExactlyOnceWith('refresh-token');
});
