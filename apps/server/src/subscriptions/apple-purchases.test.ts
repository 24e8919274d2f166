import Fastify from 'fastify';
import { UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createAppleOnlyServer, createTransaction, submitTransaction } from '../../test/app-store';
import { createAppleSigner } from '../../test/apple-certificates';
import { advanceSystemTime } from '../../test/system-time';
import { countOutcomes, fetchAccount, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { DAY_MS } from '../durations';

const createAppleClient = async (options) => signInByEmail(await createAppleOnlyServer(options));

test.each(['Production', 'Sandbox'])('grants access until the expiry of a %s transaction', async (environment) => {
  const transaction = createTransaction({ environment });

  const response = await submitTransaction(await createAppleClient(), transaction);

  const entitlementExpiresAt = new Date(transaction.expiresDate).toISOString();
  expect(response.json()).toMatchObject({ isSubscriber: true, entitlementExpiresAt });
});

test('ends access at the expiry without a notification', async () => {
  const client = await createAppleClient();
  await submitTransaction(client, createTransaction());
  advanceSystemTime(29 * DAY_MS);

  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test.each([
  ['an expired', { expiresDate: Date.now() - 1 }],
  ['a refunded', { revocationDate: Date.now() }],
])('grants nothing for %s transaction', async (_description, fields) => {
  const response = await submitTransaction(await createAppleClient(), createTransaction(fields));

  expect(response.json().isSubscriber).toBe(false);
});

test.each([{ bundleId: 'com.example.other' }, { productId: 'other_product' }, { environment: 'Xcode' }])(
  'refuses a transaction with %j',
  async (fields) => {
    const response = await submitTransaction(await createAppleClient(), createTransaction(fields));

    expect(getOutcome(response)).toBe('400 invalid_purchase');
  },
);

test('refuses a transaction signed under another root certificate', async () => {
  const response = await submitTransaction(await createAppleClient(), createTransaction(), await createAppleSigner());

  expect(getOutcome(response)).toBe('400 invalid_purchase');
});

test.each([
  ['an unsigned Xcode transaction', new UnsecuredJWT(createTransaction({ environment: 'Xcode' })).encode()],
  ["the dev server's token", 'sandbox:rehearsal_reader_monthly:1'],
])('refuses %s', async (_description, purchaseToken) => {
  const response = await sendRequest(await createAppleClient(), 'POST /subscriptions/purchases', {
    store: 'apple',
    purchaseToken,
  });

  expect(getOutcome(response)).toBe('400 invalid_purchase');
});

test('reports a failed certificate revocation check as an outage', async () => {
  const failingOcspServer = Fastify({ forceCloseConnections: true });
  onTestFinished(() => failingOcspServer.close());
  const signer = await createAppleSigner(await failingOcspServer.listen({ host: '127.0.0.1', port: 0 }));
  const client = await createAppleClient({ signer, enableOnlineChecks: true });

  expect(getOutcome(await submitTransaction(client, createTransaction(), signer))).toBe('503 provider_unavailable');
});

test('reports that the other store is not configured', async () => {
  const submission = { store: 'google', purchaseToken: 'token' };

  const response = await sendRequest(await createAppleClient(), 'POST /subscriptions/purchases', submission);

  expect(getOutcome(response)).toBe('503 provider_unavailable');
});

test('keeps access when a restore submits an earlier period last', async () => {
  const client = await createAppleClient();
  const transaction = createTransaction();
  await submitTransaction(client, transaction);
  const earlierPeriod = { purchaseDate: Date.now() - 31 * DAY_MS, expiresDate: transaction.purchaseDate };

  const response = await submitTransaction(client, { ...transaction, ...earlierPeriod });

  expect(response.json().isSubscriber).toBe(true);
});

test("keeps access when the user's other subscription has expired", async () => {
  const client = await createAppleClient();
  await submitTransaction(client, createTransaction());

  const response = await submitTransaction(client, createTransaction({ expiresDate: Date.now() - 1 }));

  expect(response.json().isSubscriber).toBe(true);
});

test('gives a subscription to one of two accounts that claim it concurrently', async () => {
  const clients = [await createAppleClient(), await createAppleClient()];
  const transaction = createTransaction();

  const outcomeCounts = await countOutcomes(2, (index) => submitTransaction(clients[index], transaction));

  expect(outcomeCounts).toEqual({ 200: 1, '409 purchase_owned_by_other_account': 1 });
});

test('refuses a transaction that names another existing user', async () => {
  const purchaser = await createAppleClient();
  const transaction = createTransaction({ appAccountToken: purchaser.user.id });

  const response = await submitTransaction(await signInByEmail(purchaser.server), transaction);

  expect(getOutcome(response)).toBe('409 purchase_owned_by_other_account');
});

test('lets a new account claim the subscription of a deleted one', async () => {
  const purchaser = await createAppleClient();
  const transaction = createTransaction({ appAccountToken: purchaser.user.id });
  await submitTransaction(purchaser, transaction);
  await sendRequest(purchaser, 'DELETE /account');

  const response = await submitTransaction(await signInByEmail(purchaser.server), transaction);

  expect(response.json().isSubscriber).toBe(true);
});

test('moves a subscription to the account that paid for its latest period', async () => {
  const [firstClient, secondClient] = [await createAppleClient(), await createAppleClient()];
  const transaction = createTransaction({ appAccountToken: firstClient.user.id });
  await submitTransaction(firstClient, transaction);

  await submitTransaction(secondClient, {
    ...transaction,
    purchaseDate: Date.now(),
    appAccountToken: secondClient.user.id,
  });

  expect((await fetchAccount(firstClient)).isSubscriber).toBe(false);
  expect((await fetchAccount(secondClient)).isSubscriber).toBe(true);
});
