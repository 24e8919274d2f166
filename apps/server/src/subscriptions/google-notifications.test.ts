import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buyOnGooglePlay,
  createGoogleOnlyServer,
  createGooglePurchase,
  createGoogleSubscriber,
  sendGoogleNotification,
  submitGooglePurchase,
} from '../../test/google-play';
import { fetchAccount, getOutcome } from '../../test/test-client';
import { DAY_MS, getDateAfter } from '../durations';

const notifyServer = (server, purchaseToken, claims) =>
  sendGoogleNotification(server, { subscriptionNotification: { notificationType: 2, purchaseToken } }, claims);

function changePurchase(server, purchaseToken, fields) {
  server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase(fields));
  return notifyServer(server, purchaseToken);
}

test('extends access on a renewal', async () => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();
  const expiresAt = getDateAfter(60 * DAY_MS);

  await changePurchase(server, purchaseToken, { expiresAt });

  expect((await fetchAccount(client)).entitlementExpiresAt).toBe(expiresAt.toISOString());
});

test.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('state %s sets isSubscriber to %s', async (state, isSubscriber) => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();

  await changePurchase(server, purchaseToken, { state });

  expect((await fetchAccount(client)).isSubscriber).toBe(isSubscriber);
});

test('ends access on a refund that revokes the purchase', async () => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();
  server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase({ state: 'EXPIRED' }));

  await sendGoogleNotification(server, { voidedPurchaseNotification: { purchaseToken } });

  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test('does not restore access on a late or duplicate renewal notification', async () => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();
  await changePurchase(server, purchaseToken, { state: 'EXPIRED' });

  const response = await notifyServer(server, purchaseToken);

  expect(getOutcome(response)).toBe('200');
  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test('permanently replaces the linked purchase on a plan change', async () => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();
  const expiresAt = getDateAfter(5 * DAY_MS);

  await changePurchase(server, randomUUID(), { linkedPurchaseToken: purchaseToken, expiresAt });
  const response = await submitGooglePurchase(client, purchaseToken);

  expect(response.json().entitlementExpiresAt).toBe(expiresAt.toISOString());
});

test('keeps the linked purchase while a plan change is unpaid', async () => {
  const { server, client, purchaseToken } = await createGoogleSubscriber();

  await changePurchase(server, randomUUID(), { linkedPurchaseToken: purchaseToken, state: 'PENDING' });

  expect((await fetchAccount(client)).isSubscriber).toBe(true);
});

test("grants access from a notification that precedes the app's request", async () => {
  const { server, client, purchaseToken } = await buyOnGooglePlay();
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: client.user.id };

  await changePurchase(server, purchaseToken, { externalAccountIdentifiers });

  expect((await fetchAccount(client)).isSubscriber).toBe(true);
});

test('acknowledges a purchase that names no known user', async () => {
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: 'unknown' };

  const response = await changePurchase(await createGoogleOnlyServer(), randomUUID(), { externalAccountIdentifiers });

  expect(getOutcome(response)).toBe('200');
});

test.each([{ testNotification: {} }, { subscriptionNotification: { purchaseToken: 'unknown' } }])(
  'acknowledges %j',
  async (notification) => {
    expect(getOutcome(await sendGoogleNotification(await createGoogleOnlyServer(), notification))).toBe('200');
  },
);

test('requests redelivery while the API is failing', async () => {
  const { server, purchaseToken } = await buyOnGooglePlay();
  server.googlePlay.apiFailureStatus = 500;

  expect(getOutcome(await notifyServer(server, purchaseToken))).toBe('503 provider_unavailable');
});

test.each([
  { isForged: true },
  { iss: 'https://example.com' },
  { aud: 'other' },
  { email: 'other@example.com' },
  { email_verified: false },
  { exp: 1 },
])('refuses a push token with %j', async (claims) => {
  expect(getOutcome(await notifyServer(await createGoogleOnlyServer(), 'token', claims))).toBe('401 unauthorized');
});
