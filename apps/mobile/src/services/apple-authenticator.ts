import type { AppleCredential } from '@rehearsal-reader/contracts';
import type { ComponentType } from 'react';

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export interface AppleAuthenticator {
  /** Apple's own button, which App Review requires. */
  SignInButton: ComponentType<AppleSignInButtonProps>;
  /** Resolves to null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
}
