import { useState, type ReactElement } from 'react';
import { createApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import { verifyAppleCredential } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { useSaveGuard } from '../../app/use-save-guard';
import type { AppleAuthenticator } from '../../services/apple-authenticator';
import { Button } from '../../ui/Button';
import { useAuthStore } from './auth-context';

const APPLE_FAILURE_MESSAGE = 'Try again, or sign in with your email.';

function getFailureMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return APPLE_FAILURE_MESSAGE;
  return getErrorMessage(error, { unauthorized: APPLE_FAILURE_MESSAGE, provider_unavailable: APPLE_FAILURE_MESSAGE });
}

export function AppleSignIn({ authenticator }: { authenticator: AppleAuthenticator }): ReactElement {
  const services = useServices();
  const authStore = useAuthStore();
  const guardSave = useSaveGuard();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signInWithApple(): Promise<void> {
    setIsSigningIn(true);
    try {
      const appleCredential = await authenticator.requestCredential();
      if (appleCredential === null) return;
      const credentials = await verifyAppleCredential(createApiClient(services), appleCredential);
      guardSave(() => authStore.getState().completeSignIn(credentials));
    } catch (error) {
      services.dialogs.showMessage({ title: "Couldn't sign in with Apple", message: getFailureMessage(error) });
    } finally {
      setIsSigningIn(false);
    }
  }

  const handlePress = (): void => void signInWithApple();

  // Apple's button has no busy or disabled state.
  if (isSigningIn) return <Button label="Signing in" variant="secondary" onPress={handlePress} isBusy />;
  return <authenticator.SignInButton onPress={handlePress} />;
}
