import { randomUUID } from 'node:crypto';
import { createSignedInPhone, createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { createCredentials, sendServerRequest } from '../../../test/test-server';
import { createAuthStore } from './auth-store';
import { revokeStoredToken } from './token-revocation';

let phone, authStore, token, scriptId;

beforeEach(async () => {
  const script = createTestScript();
  scriptId = script.id;
  phone = await createSignedInPhone({ scripts: [script] });
  token = phone.credentials.token;
  authStore = createAuthStore(phone);
});

function isScriptStored() {
  return createUserScope(phone)
    .storage.listKeys()
    .some((key) => key.includes(scriptId));
}

describe('at launch', () => {
  test('restores the stored credentials', () => {
    expect(authStore.getState().credentials).toEqual(phone.credentials);
  });

  test('is signed out after a reinstall, which keeps only the token', () => {
    phone.keyValueStores.deleteStore('device');

    expect(createAuthStore(phone).getState().credentials).toBeNull();
  });

  test('is signed out after a backup is restored, which keeps only the account', async () => {
    await phone.tokenStore.deleteToken();

    expect(createAuthStore(phone).getState().credentials).toBeNull();
  });
});

describe('updateUser', () => {
  test('caches the account for the next launch', () => {
    authStore.getState().updateUser({ id: phone.credentials.user.id, freeImportsUsed: 2 });

    expect(createAuthStore(phone).getState().credentials.user.freeImportsUsed).toBe(2);
  });

  test('ignores a response for another user', () => {
    authStore.getState().updateUser({ id: randomUUID(), freeImportsUsed: 2 });

    expect(authStore.getState().credentials).toEqual(phone.credentials);
  });
});

describe('rejectToken', () => {
  test.each([
    ['unauthorized', true],
    ['account_deleted', false],
  ])('signs out on %s, with isScriptStored %s', (code, expectedIsStored) => {
    authStore.getState().rejectToken(token, code);

    expect(authStore.getState().credentials).toBeNull();
    expect(isScriptStored()).toBe(expectedIsStored);
  });

  test('ignores the rejection of an earlier token', () => {
    authStore.getState().rejectToken('earlier-token', 'account_deleted');

    expect(authStore.getState().credentials).toEqual(phone.credentials);
  });

  test('takes effect when the last deferral ends', () => {
    const endFirstDeferral = authStore.getState().deferSignOut();
    const endSecondDeferral = authStore.getState().deferSignOut();
    authStore.getState().rejectToken(token, 'unauthorized');

    endFirstDeferral();
    expect(authStore.getState().credentials).not.toBeNull();

    endSecondDeferral();
    expect(authStore.getState().credentials).toBeNull();
  });

  test('keeps the credentials for the next launch when the erasure is interrupted', () => {
    jest.spyOn(phone.keyValueStores, 'deleteStore').mockImplementation(() => {
      throw new Error('the process was terminated');
    });

    expect(() => authStore.getState().rejectToken(token, 'account_deleted')).toThrow();

    expect(createAuthStore(phone).getState().credentials).toEqual(phone.credentials);
  });
});

describe('revokeStoredToken', () => {
  beforeEach(() => authStore.getState().clearCredentials());

  test('revokes the token, then deletes it', async () => {
    await revokeStoredToken(phone);

    await expect(sendServerRequest('GET', '/account', { token })).rejects.toThrow('unauthorized');
    expect(phone.tokenStore.readToken()).toBeNull();
  });

  test('keeps the token for a retry while offline, without signing in again', async () => {
    phone.networkMonitor.setOnline(false);

    await revokeStoredToken(phone);

    expect(phone.tokenStore.readToken()).toBe(token);
    expect(createAuthStore(phone).getState().credentials).toBeNull();
  });

  test('erases the data of an account that turns out to be deleted', async () => {
    await sendServerRequest('DELETE', '/account', { token });

    await revokeStoredToken(phone);

    expect(isScriptStored()).toBe(false);
  });

  test('keeps the token of a sign-in that completes during the request', async () => {
    const nextCredentials = await createCredentials();

    const revocationPromise = revokeStoredToken(phone);
    authStore.getState().completeSignIn(nextCredentials);
    await revocationPromise;

    expect(phone.tokenStore.readToken()).toBe(nextCredentials.token);
  });
});
