import type { AppleAuthenticator } from '../src/services/apple-authenticator';

export type FakeAppleAuthenticator = AppleAuthenticator;

export function createFakeAppleAuthenticator(_createUuid: () => string): FakeAppleAuthenticator {
  return { SignInButton: () => null, requestCredential: () => Promise.resolve(null) };
}
