// A simulated phone is the fake services, connected to the real server. Its storage survives `restartApp`.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createFakeClock } from '../dev/fake-clock';
import { createMemoryStore } from '../dev/fake-key-value-stores';
import { createFakeServices } from '../dev/fake-services';
import { createApiClient } from '../src/api/api-client';
import { createAuthStore } from '../src/features/auth/auth-store';
import { completeOnboarding } from '../src/features/onboarding/onboarding-status';
import { getScriptStore } from '../src/features/scripts/script-store';
import { openUserStorage } from '../src/storage/user-data';
import { nodeFetch } from './node-fetch';
import { createCredentials, SERVER_URL } from './test-server';

export function createPhone() {
  return createFakeServices({
    platform: Platform.OS,
    serverUrl: SERVER_URL,
    fetch: nodeFetch,
    clock: createFakeClock(),
    createUuid: randomUUID,
    backingStore: createMemoryStore(),
  });
}

/** Creates a scope on the phone's storage, as a launch does. Use it to arrange or inspect records with no UI. */
export function createUserScope(phone, { token, user } = phone.credentials) {
  return {
    userId: user.id,
    services: phone,
    api: createApiClient(phone, { token, onTokenRejected: jest.fn() }),
    storage: openUserStorage(phone.keyValueStores, user.id),
  };
}

/** Returns a phone that is signed in, past onboarding and holds `scripts`. `accountOptions` go to `createCredentials`. */
export async function createSignedInPhone({ scripts = [], ...accountOptions } = {}) {
  const phone = { ...createPhone(), credentials: await createCredentials(accountOptions) };
  createAuthStore(phone).getState().completeSignIn(phone.credentials);

  const scope = createUserScope(phone);
  completeOnboarding(scope.storage);
  for (const script of scripts) getScriptStore(scope).getState().saveScript(script);
  return phone;
}
