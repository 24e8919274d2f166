import { createScriptedIapModule } from '../../test/scripted-iap-module';
import { createStoreBilling } from './store-billing';

const USER_ID = '0b0e1c5a-6d53-4c1f-9a57-3f2d8e7b4a10';
const PRODUCT_ID = 'rehearsal_reader_yearly';
const PLAN = { productId: PRODUCT_ID, offerToken: 'trial-offer' };
const PURCHASE = { productId: PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token-1' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const PURCHASED_RESULT = { status: 'purchased', purchase: { purchaseToken: 'token-1' } };
let iapModule, storeBilling, onPurchase;

function createAdapter(platformName) {
  iapModule = createScriptedIapModule();
  storeBilling = createStoreBilling(iapModule, platformName);
  onPurchase = jest.fn();
  storeBilling.subscribeToPurchases(onPurchase);
}

/** The library reports the outcome through a listener, and resolves with no purchase. */
function emitDuringRequest(emitEvent) {
  iapModule.requestPurchase.mockImplementation(async () => {
    emitEvent();
    return [];
  });
}

describe.each(['ios', 'android'])('on %s', (platformName) => {
  beforeEach(() => createAdapter(platformName));

  test('connects once for several operations', async () => {
    await Promise.all([storeBilling.fetchPlans(), storeBilling.listUnfinishedPurchases()]);

    expect(iapModule.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after a failed connection', async () => {
    iapModule.initConnection.mockRejectedValueOnce(new Error('Failed to initialize connection'));
    await expect(storeBilling.fetchPlans()).rejects.toThrow();

    await expect(storeBilling.fetchPlans()).resolves.toEqual([]);
  });

  test('returns a purchase that arrives through the listener', async () => {
    emitDuringRequest(() => iapModule.emitPurchase(PURCHASE));

    expect(await storeBilling.requestPurchase(PLAN, USER_ID)).toMatchObject(PURCHASED_RESULT);
    expect(onPurchase).not.toHaveBeenCalled();
  });

  test('finishes a purchase only on request', async () => {
    iapModule.requestPurchase.mockResolvedValue([PURCHASE]);
    const { purchase } = await storeBilling.requestPurchase(PLAN, USER_ID);
    expect(iapModule.finishTransaction).not.toHaveBeenCalled();

    await purchase.finishPurchase();

    expect(iapModule.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'already_owned'],
  ])('maps the rejection %s to the status %s', async (code, status) => {
    iapModule.requestPurchase.mockRejectedValue({ code });

    expect(await storeBilling.requestPurchase(PLAN, USER_ID)).toEqual({ status });
  });

  test('rejects with a failure that arrives through the listener', async () => {
    emitDuringRequest(() => iapModule.emitError({ code: 'network-error' }));

    await expect(storeBilling.requestPurchase(PLAN, USER_ID)).rejects.toEqual({ code: 'network-error' });
  });

  test('reports a pending purchase to subscribers once it is paid', async () => {
    emitDuringRequest(() => iapModule.emitPurchase(PENDING_PURCHASE));
    expect(await storeBilling.requestPurchase(PLAN, USER_ID)).toEqual({ status: 'pending' });

    iapModule.emitPurchase(PENDING_PURCHASE);
    iapModule.emitPurchase(PURCHASE);

    expect(onPurchase.mock.calls).toMatchObject([[{ purchaseToken: 'token-1' }]]);
  });

  test('restores inactive purchases too', async () => {
    iapModule.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await storeBilling.restorePurchases()).toMatchObject([{ purchaseToken: 'token-1' }]);
    expect(iapModule.getAvailablePurchases).toHaveBeenCalledWith({ onlyIncludeActiveItemsIOS: false });
  });
});

describe('the App Store', () => {
  beforeEach(() => createAdapter('ios'));

  test('returns a repeated transaction, which the library withholds from the listener', async () => {
    iapModule.requestPurchase.mockResolvedValue(PURCHASE);

    expect(await storeBilling.requestPurchase(PLAN, USER_ID)).toMatchObject(PURCHASED_RESULT);
  });

  test('receives the user id as appAccountToken', async () => {
    iapModule.requestPurchase.mockResolvedValue(PURCHASE);

    await storeBilling.requestPurchase(PLAN, USER_ID);

    const expectedRequest = { type: 'subs', request: { apple: { sku: PRODUCT_ID, appAccountToken: USER_ID } } };
    expect(iapModule.requestPurchase.mock.lastCall[0]).toMatchObject(expectedRequest);
  });

  test('lists unfinished transactions', async () => {
    iapModule.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);

    expect(await storeBilling.listUnfinishedPurchases()).toMatchObject([{ purchaseToken: 'token-1' }]);
  });

  test('restores nothing when the user cancels its sign-in', async () => {
    iapModule.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await storeBilling.restorePurchases()).toBeNull();
  });
});

describe('Google Play', () => {
  beforeEach(() => createAdapter('android'));

  test('receives the offer token and the user id', async () => {
    iapModule.requestPurchase.mockResolvedValue([PURCHASE]);

    await storeBilling.requestPurchase(PLAN, USER_ID);

    expect(iapModule.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: [PRODUCT_ID],
      obfuscatedAccountId: USER_ID,
      subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'trial-offer' }],
    });
  });

  test.each([
    ['purchased', 'already_owned'],
    ['pending', 'pending'],
  ])('sells no second plan beside a %s one', async (purchaseState, status) => {
    iapModule.getAvailablePurchases.mockResolvedValue([{ productId: 'rehearsal_reader_monthly', purchaseState }]);

    expect(await storeBilling.requestPurchase(PLAN, USER_ID)).toEqual({ status });
    expect(iapModule.requestPurchase).not.toHaveBeenCalled();
  });

  test('lists only paid, unacknowledged purchases as unfinished', async () => {
    iapModule.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, purchaseToken: 'acknowledged', isAcknowledgedAndroid: true },
      { ...PURCHASE, purchaseToken: 'unacknowledged', isAcknowledgedAndroid: false },
      { ...PENDING_PURCHASE, isAcknowledgedAndroid: false },
    ]);

    expect(await storeBilling.listUnfinishedPurchases()).toMatchObject([{ purchaseToken: 'unacknowledged' }]);
  });
});
