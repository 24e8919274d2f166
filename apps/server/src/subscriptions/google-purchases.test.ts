import { expect, test } from 'vitest';
import { buyOnGooglePlay, createGoogleSubscriber, submitGooglePurchase } from '../../test/google-play';
import { getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { DAY_MS, getDateAfter } from '../durations';

test('grants access until expiryTime', async () => {
  const expiresAt = getDateAfter(7 * DAY_MS);
  const { client, purchaseToken } = await buyOnGooglePlay({ expiresAt });

  const response = await submitGooglePurchase(client, purchaseToken);

  expect(response.json()).toMatchObject({ isSubscriber: true, entitlementExpiresAt: expiresAt.toISOString() });
});

test('grants nothing while payment is pending', async () => {
  const lineItems = [{ productId: 'rehearsal_reader_monthly' }];
  const { client, purchaseToken } = await buyOnGooglePlay({ state: 'PENDING', lineItems });

  expect((await submitGooglePurchase(client, purchaseToken)).json().isSubscriber).toBe(false);
});

test('refuses a purchase of another product', async () => {
  const { client, purchaseToken } = await buyOnGooglePlay({ lineItems: [{ productId: 'other_product' }] });

  expect(getOutcome(await submitGooglePurchase(client, purchaseToken))).toBe('400 invalid_purchase');
});

test.each(['-unknown', '?copy=2', '#2', '/.', '\0'])('refuses a valid token with the suffix %j', async (suffix) => {
  const { client, purchaseToken } = await buyOnGooglePlay();

  expect(getOutcome(await submitGooglePurchase(client, purchaseToken + suffix))).toBe('400 invalid_purchase');
});

test("refuses another account's purchase", async () => {
  const { server, purchaseToken } = await createGoogleSubscriber();

  const response = await submitGooglePurchase(await signInByEmail(server), purchaseToken);

  expect(getOutcome(response)).toBe('409 purchase_owned_by_other_account');
});

test.each([{ apiFailureStatus: 500 }, { apiFailureStatus: 403 }, { oauthFailureStatus: 400 }])(
  'reports %j as an outage',
  async (failure) => {
    const { server, client, purchaseToken } = await buyOnGooglePlay();
    Object.assign(server.googlePlay, failure);

    expect(getOutcome(await submitGooglePurchase(client, purchaseToken))).toBe('503 provider_unavailable');
  },
);

test('logs an outage without any token', async () => {
  const { server, client, purchaseToken } = await buyOnGooglePlay();
  server.googlePlay.apiFailureStatus = 500;

  await submitGooglePurchase(client, purchaseToken);

  expect(server.logLines.join('')).toContain('provider_unavailable');
  expect(server.logLines.join('')).not.toMatch(new RegExp(`${purchaseToken}|${client.token}|google-access-token`));
});

test('reports that the other store is not configured', async () => {
  const { client, purchaseToken } = await buyOnGooglePlay();

  const response = await sendRequest(client, 'POST /subscriptions/purchases', { store: 'apple', purchaseToken });

  expect(getOutcome(response)).toBe('503 provider_unavailable');
});
