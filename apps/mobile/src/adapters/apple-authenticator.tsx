import type * as AppleAuthentication from 'expo-apple-authentication';
import type * as Crypto from 'expo-crypto';
import type { ReactElement } from 'react';
import { type PlatformOSType, StyleSheet } from 'react-native';
import type { AppleAuthenticator, AppleSignInButtonProps } from '../services/apple-authenticator';
import { RADIUS, useTheme } from '../ui/theme';
import { getNativeErrorCode } from './native-error-code';

type CryptoModule = Pick<typeof Crypto, 'CryptoDigestAlgorithm' | 'digestStringAsync' | 'randomUUID'>;

interface NativeSignInButtonProps extends AppleSignInButtonProps {
  appleModule: typeof AppleAuthentication;
}

/** Returns null on Android, where sign-in is by email only. */
export function createAppleAuthenticator(
  appleModule: typeof AppleAuthentication,
  cryptoModule: CryptoModule,
  platformName: PlatformOSType,
): AppleAuthenticator | null {
  if (platformName !== 'ios') return null;

  return {
    SignInButton: (props) => <NativeSignInButton {...props} appleModule={appleModule} />,

    async requestCredential() {
      const nonce = cryptoModule.randomUUID();
      try {
        const { identityToken, authorizationCode } = await appleModule.signInAsync({
          requestedScopes: [appleModule.AppleAuthenticationScope.EMAIL],
          // The library passes `nonce` unchanged, and the server expects the digest in the identity token.
          nonce: await cryptoModule.digestStringAsync(cryptoModule.CryptoDigestAlgorithm.SHA256, nonce),
        });
        if (!identityToken || !authorizationCode) {
          throw new Error('signInAsync returned no identityToken or no authorizationCode');
        }
        return { identityToken, authorizationCode, nonce };
      } catch (error) {
        if (getNativeErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      }
    },
  };
}

function NativeSignInButton({ appleModule, onPress }: NativeSignInButtonProps): ReactElement {
  const { isDark } = useTheme();
  const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } = appleModule;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.md}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The native view has no intrinsic size.
  button: { width: '100%', height: 50 },
});
