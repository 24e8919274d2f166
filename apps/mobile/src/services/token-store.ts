/** Holds the bearer token in the iOS Keychain or the Android Keystore. On iOS it survives a reinstall. */
export interface TokenStore {
  readToken: () => string | null;
  writeToken: (token: string) => void;
  deleteToken: () => Promise<void>;
}
