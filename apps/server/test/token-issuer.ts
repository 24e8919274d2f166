import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

const TOKEN_HEADER = { alg: 'RS256', kid: 'test-key' };
const TOKEN_LIFETIME_SEC = 600;

const [publishedKeys, unpublishedKeys] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);

export const PUBLISHED_KEY_SET = { keys: [{ ...(await exportJWK(publishedKeys.publicKey)), ...TOKEN_HEADER }] };

/** A forged token has the id of the published key and the signature of another. */
export function signProviderToken({ isForged, ...claims }: JWTPayload & { isForged?: boolean }): Promise<string> {
  return new SignJWT({ exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SEC, ...claims })
    .setProtectedHeader(TOKEN_HEADER)
    .sign((isForged ? unpublishedKeys : publishedKeys).privateKey);
}
