import type { ReactElement } from 'react';
import type { AppleAuthenticator, AppleSignInButtonProps } from '../src/services/apple-authenticator';
import { Button } from '../src/ui/Button';

type AuthorizationResult = 'authorized' | 'cancelled' | 'failed';

/** One Apple Account. The dev server accepts its identity token. */
export interface FakeAppleAuthenticator extends AppleAuthenticator {
  email: string;
  /** Sets how Apple's sheet ends. The default is `authorized`. */
  setAuthorizationResult: (authorizationResult: AuthorizationResult) => void;
}

function FakeSignInButton({ onPress }: AppleSignInButtonProps): ReactElement {
  return <Button label="Sign in with Apple" variant="secondary" onPress={onPress} />;
}

export function createFakeAppleAuthenticator(createUuid: () => string): FakeAppleAuthenticator {
  const subject = createUuid();
  const email = `apple-${subject.slice(0, 8)}@example.com`;
  let nextResult: AuthorizationResult = 'authorized';

  return {
    email,
    SignInButton: FakeSignInButton,
    requestCredential() {
      if (nextResult === 'failed') return Promise.reject(new Error(`authorization of subject ${subject} failed`));
      if (nextResult === 'cancelled') return Promise.resolve(null);
      const identityToken = `sandbox:${subject}:${email}`;
      return Promise.resolve({ identityToken, authorizationCode: createUuid(), nonce: createUuid() });
    },
    setAuthorizationResult(authorizationResult) {
      nextResult = authorizationResult;
    },
  };
}
