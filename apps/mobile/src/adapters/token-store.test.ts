import { createTokenStore } from './token-store';

afterEach(() => jest.restoreAllMocks());

test('stores the token so that it is not restored to another phone', () => {
  const setItem = jest.fn();

  createTokenStore({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItem }).writeToken('token');

  expect(setItem).toHaveBeenCalledWith('bearer-token', 'token', { keychainAccessible: 1 });
});

test('reads a token that cannot be decrypted as missing', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const getItem = () => {
    throw new Error('Could not decrypt the value');
  };

  expect(createTokenStore({ getItem }).readToken()).toBeNull();
});
