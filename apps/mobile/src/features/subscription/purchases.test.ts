import { createAccountScope } from '../../../test/test-account-scope';
import { sendServerRequest, setSubscriptionExpiry } from '../../../test/test-server';
import { readCachedStatus } from './account-cache';
import { purchasePlan, restorePurchases } from './purchases';

const PLAN = { productId: 'rehearsal_reader_monthly' };
const HOUR_MS = 3_600_000;
let scope, phone;

beforeEach(async () => {
  scope = await createAccountScope();
  phone = scope.services;
});

async function createScopeWithSameStoreAccount() {
  const otherScope = await createAccountScope();
  otherScope.services.storeBilling = phone.storeBilling;
  return otherScope;
}

describe('purchasePlan', () => {
  test('finishes a purchase that the server has stored', async () => {
    expect(await purchasePlan(scope, PLAN)).toBe('subscribed');
    expect(await phone.storeBilling.listUnfinishedPurchases()).toEqual([]);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['declined', 'purchase_failed'],
  ])('reports a %s payment as %s', async (paymentResult, expectedOutcome) => {
    phone.storeBilling.setPaymentResult(paymentResult);

    expect(await purchasePlan(scope, PLAN)).toBe(expectedOutcome);
  });

  test('grants nothing for a purchase that the server refuses', async () => {
    expect(await purchasePlan(scope, { productId: 'unknown_product' })).toBe('invalid_purchase');
    expect(readCachedStatus(scope).isSubscriber).toBe(false);
  });

  test('leaves a purchase unfinished while the server is unreachable', async () => {
    phone.networkMonitor.setOnline(false);

    expect(await purchasePlan(scope, PLAN)).toBe('server_unreachable');
    expect(await phone.storeBilling.listUnfinishedPurchases()).toHaveLength(1);
  });

  test.each([false, true])('takes no second payment after an unconfirmed one, with isOnline %s', async (isOnline) => {
    phone.networkMonitor.setOnline(false);
    await purchasePlan(scope, PLAN);
    phone.networkMonitor.setOnline(isOnline);

    await purchasePlan(scope, PLAN);

    expect(phone.storeBilling.paidPurchaseTokens).toHaveLength(1);
  });

  test('grants the subscription when the disk is full', async () => {
    phone.keyValueStores.setDiskFull(true);

    expect(await purchasePlan(scope, PLAN)).toBe('subscribed');
  });

  test("restores a deleted account's subscription that the store reports as already owned", async () => {
    await purchasePlan(scope, PLAN);
    await sendServerRequest('DELETE', '/account', phone.credentials);
    phone.storeBilling.setPaymentResult('already_owned');

    expect(await purchasePlan(await createScopeWithSameStoreAccount(), PLAN)).toBe('subscribed');
  });
});

describe('restorePurchases', () => {
  test('finds no subscription for a user who never paid', async () => {
    expect(await restorePurchases(scope)).toBe('no_subscription');
  });

  test("finds a subscription from the other platform's store", async () => {
    await setSubscriptionExpiry(phone.credentials, Date.now() + HOUR_MS);

    expect(await restorePurchases(scope)).toBe('subscribed');
  });

  test("refuses another account's subscription", async () => {
    await purchasePlan(scope, PLAN);

    expect(await restorePurchases(await createScopeWithSameStoreAccount())).toBe('purchase_owned_by_other_account');
  });

  test('fails when the store is unavailable', async () => {
    phone.storeBilling.setAvailable(false);

    expect(await restorePurchases(scope)).toBe('restore_failed');
  });

  test('fails when the server is unreachable, even if the store lists no purchase', async () => {
    phone.networkMonitor.setOnline(false);

    expect(await restorePurchases(scope)).toBe('restore_failed');
  });
});
