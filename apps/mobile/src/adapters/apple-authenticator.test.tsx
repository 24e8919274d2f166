import { createHash, randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native';
import * as AppleAuthentication from 'expo-apple-authentication';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';
import { createAppleAuthenticator } from './apple-authenticator';

const APPLE_TOKENS = { identityToken: 'identity-token', authorizationCode: 'authorization-code' };
const cryptoModule = {
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};
let appleModule, authenticator;

beforeEach(() => {
  appleModule = {
    ...AppleAuthentication,
    signInAsync: jest.fn().mockResolvedValue(APPLE_TOKENS),
    AppleAuthenticationButton: jest.fn(() => null),
  };
  authenticator = createAppleAuthenticator(appleModule, cryptoModule, 'ios');
});

test('is absent on Android', () => {
  expect(createAppleAuthenticator(appleModule, cryptoModule, 'android')).toBeNull();
});

test("returns Apple's tokens", async () => {
  expect(await authenticator.requestCredential()).toMatchObject(APPLE_TOKENS);
});

test('gives Apple the SHA-256 digest of the nonce that it returns', async () => {
  const { nonce } = await authenticator.requestCredential();

  expect(appleModule.signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

test('uses a new nonce for each request', async () => {
  const firstCredential = await authenticator.requestCredential();
  const secondCredential = await authenticator.requestCredential();

  expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
});

test('resolves to null when the user cancels', async () => {
  appleModule.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await authenticator.requestCredential()).toBeNull();
});

test('rejects after any other error', async () => {
  appleModule.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(authenticator.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});

test.each([
  ['BLACK', 'light', LIGHT_THEME],
  ['WHITE', 'dark', DARK_THEME],
])('shows the %s native button in the %s theme', (styleName, _themeName, theme) => {
  const onPress = jest.fn();

  render(
    <ThemeContext value={theme}>
      <authenticator.SignInButton onPress={onPress} />
    </ThemeContext>,
  );

  const buttonStyle = AppleAuthentication.AppleAuthenticationButtonStyle[styleName];
  expect(appleModule.AppleAuthenticationButton.mock.lastCall[0]).toMatchObject({ buttonStyle, onPress });
});
