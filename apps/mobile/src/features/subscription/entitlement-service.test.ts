import { stallRequests } from '../../../test/network-faults';
import { createAccountScope } from '../../../test/test-account-scope';
import { setSubscriptionExpiry } from '../../../test/test-server';
import { readCachedStatus, refreshAccount } from './account-cache';
import { createEntitlementService } from './entitlement-service';

const DAY_MS = 86_400_000;
const GATE_TIMEOUT_MS = 2000;
let scope, phone, service, openPaywall, remainingDurationMs;

beforeEach(async () => {
  scope = await createAccountScope({ isSubscriber: true });
  phone = scope.services;
  openPaywall = jest.fn().mockResolvedValue(undefined);
  service = createEntitlementService(scope, openPaywall);
  remainingDurationMs = Date.parse(phone.credentials.user.entitlementExpiresAt) - phone.clock.getTimeMs();
});

describe('getStatus', () => {
  test('does not wait for the server while the cached subscription is valid', async () => {
    stallRequests(phone);

    expect(await service.getStatus()).toMatchObject({ isSubscriber: true, canImport: true });
  });

  test('holds the cached subscription offline until its expiry', async () => {
    phone.networkMonitor.setOnline(false);
    phone.clock.advanceTime(remainingDurationMs - 1);

    expect(await service.getStatus()).toMatchObject({ isSubscriber: true });
  });

  test('reports an unknown renewal offline from the expiry on', async () => {
    phone.networkMonitor.setOnline(false);
    phone.clock.advanceTime(remainingDurationMs);

    expect(await service.getStatus()).toMatchObject({ isSubscriber: false, isRenewalUnknown: true });
  });

  test('fetches the renewal of an expired cached subscription', async () => {
    phone.clock.advanceTime(remainingDurationMs);
    await setSubscriptionExpiry(phone.credentials, phone.clock.getTimeMs() + DAY_MS);

    expect(await service.getStatus()).toMatchObject({ isSubscriber: true });
  });

  test('stops waiting for a stalled server after the timeout', async () => {
    stallRequests(phone);
    phone.clock.advanceTime(remainingDurationMs);

    const statusPromise = service.getStatus();
    phone.clock.advanceTime(GATE_TIMEOUT_MS);

    expect(await statusPromise).toMatchObject({ isRenewalUnknown: true });
  });
});

describe('showPaywall', () => {
  test('opens no Paywall for a subscriber', async () => {
    expect(await service.showPaywall('import_limit')).toBe(true);
    expect(openPaywall).not.toHaveBeenCalled();
  });

  test('resolves to false when the Paywall closes with no subscription', async () => {
    phone.clock.advanceTime(remainingDurationMs);

    expect(await service.showPaywall('import_limit')).toBe(false);
    expect(openPaywall).toHaveBeenCalledWith('import_limit');
  });
});

test('refreshAccount does not overwrite an update that was made during its request', async () => {
  const refreshPromise = refreshAccount(scope);
  scope.authStore.getState().updateUser({ id: scope.userId, freeImportsUsed: 1 });

  await refreshPromise;

  expect(readCachedStatus(scope).remainingFreeImportCount).toBe(2);
});
