import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createGoogleOnlyServer,
  createGooglePurchase,
  sendGoogleNotification,
  submitGooglePurchase,
} from '../../test/google-play';
import { fetchAccount, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { DAY_MS, getDateAfter } from '../durations';

async function makePurchase(fields) {
  const server = await createGoogleOnlyServer();
  const purchaseToken = randomUUID();
  server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase(fields));
  return { server, client: await signInByEmail(server), purchaseToken };
}

async function createSubscriber() {
  const purchase = await makePurchase();
  await submitGooglePurchase(purchase.client, purchase.purchaseToken);
  return purchase;
}

const notifyServer = (server, purchaseToken, claims) =>
  sendGoogleNotification(server, { subscriptionNotification: { notificationType: 2, purchaseToken } }, claims);

function changePurchase(server, purchaseToken, fields) {
  server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase(fields));
  return notifyServer(server, purchaseToken);
}

describe('purchases', () => {
  test('grants access until expiryTime', async () => {
    const expiresAt = getDateAfter(7 * DAY_MS);
    const { client, purchaseToken } = await makePurchase({ expiresAt });

    const response = await submitGooglePurchase(client, purchaseToken);

    expect(response.json()).toMatchObject({ isSubscriber: true, entitlementExpiresAt: expiresAt.toISOString() });
  });

  test('grants nothing while payment is pending', async () => {
    const lineItems = [{ productId: 'rehearsal_reader_monthly' }];
    const { client, purchaseToken } = await makePurchase({ state: 'PENDING', lineItems });

    expect((await submitGooglePurchase(client, purchaseToken)).json().isSubscriber).toBe(false);
  });

  test('refuses a purchase of another product', async () => {
    const { client, purchaseToken } = await makePurchase({ lineItems: [{ productId: 'other_product' }] });

    expect(getOutcome(await submitGooglePurchase(client, purchaseToken))).toBe('400 invalid_purchase');
  });

  test.each(['-unknown', '?copy=2', '#2', '/.', '\0'])('refuses a valid token with the suffix %j', async (suffix) => {
    const { client, purchaseToken } = await makePurchase();

    expect(getOutcome(await submitGooglePurchase(client, purchaseToken + suffix))).toBe('400 invalid_purchase');
  });

  test("refuses another account's purchase", async () => {
    const { server, purchaseToken } = await createSubscriber();

    const response = await submitGooglePurchase(await signInByEmail(server), purchaseToken);

    expect(getOutcome(response)).toBe('409 purchase_owned_by_other_account');
  });

  test.each([{ apiFailureStatus: 500 }, { apiFailureStatus: 403 }, { oauthFailureStatus: 400 }])(
    'reports %j as an outage',
    async (failure) => {
      const { server, client, purchaseToken } = await makePurchase();
      Object.assign(server.googlePlay, failure);

      expect(getOutcome(await submitGooglePurchase(client, purchaseToken))).toBe('503 provider_unavailable');
    },
  );

  test('logs an outage without any token', async () => {
    const { server, client, purchaseToken } = await makePurchase();
    server.googlePlay.apiFailureStatus = 500;

    await submitGooglePurchase(client, purchaseToken);

    expect(server.logLines.join('')).toContain('provider_unavailable');
    expect(server.logLines.join('')).not.toMatch(new RegExp(`${purchaseToken}|${client.token}|google-access-token`));
  });

  test('reports that the other store is not configured', async () => {
    const { client, purchaseToken } = await makePurchase();

    const response = await sendRequest(client, 'POST /subscriptions/purchases', { store: 'apple', purchaseToken });

    expect(getOutcome(response)).toBe('503 provider_unavailable');
  });
});

describe('notifications', () => {
  test('extends access on a renewal', async () => {
    const { server, client, purchaseToken } = await createSubscriber();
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
    const { server, client, purchaseToken } = await createSubscriber();

    await changePurchase(server, purchaseToken, { state });

    expect((await fetchAccount(client)).isSubscriber).toBe(isSubscriber);
  });

  test('ends access on a refund that revokes the purchase', async () => {
    const { server, client, purchaseToken } = await createSubscriber();
    server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase({ state: 'EXPIRED' }));

    await sendGoogleNotification(server, { voidedPurchaseNotification: { purchaseToken } });

    expect((await fetchAccount(client)).isSubscriber).toBe(false);
  });

  test('does not restore access on a late or duplicate renewal notification', async () => {
    const { server, client, purchaseToken } = await createSubscriber();
    await changePurchase(server, purchaseToken, { state: 'EXPIRED' });

    const response = await notifyServer(server, purchaseToken);

    expect(getOutcome(response)).toBe('200');
    expect((await fetchAccount(client)).isSubscriber).toBe(false);
  });

  test('permanently replaces the linked purchase on a plan change', async () => {
    const { server, client, purchaseToken } = await createSubscriber();
    const expiresAt = getDateAfter(5 * DAY_MS);

    await changePurchase(server, randomUUID(), { linkedPurchaseToken: purchaseToken, expiresAt });
    const response = await submitGooglePurchase(client, purchaseToken);

    expect(response.json().entitlementExpiresAt).toBe(expiresAt.toISOString());
  });

  test('keeps the linked purchase while a plan change is unpaid', async () => {
    const { server, client, purchaseToken } = await createSubscriber();

    await changePurchase(server, randomUUID(), { linkedPurchaseToken: purchaseToken, state: 'PENDING' });

    expect((await fetchAccount(client)).isSubscriber).toBe(true);
  });

  test("grants access from a notification that precedes the app's request", async () => {
    const { server, client, purchaseToken } = await makePurchase();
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
    const { server, purchaseToken } = await makePurchase();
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
});
