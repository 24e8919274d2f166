import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../http/api-error';

interface ProviderTokenOptions {
  keySetUrl: string;
  issuer: string | string[];
  audience: string;
  fetch: typeof fetch;
}

/**
 * Verifies RS256 tokens against the public keys that Apple or Google publishes. The returned function rejects with
 * `unauthorized` for an invalid token, and with `provider_unavailable` if the keys cannot be fetched.
 */
export function createProviderTokenVerifier(options: ProviderTokenOptions): (token: string) => Promise<JWTPayload> {
  const { keySetUrl, issuer, audience } = options;
  const getRemoteKey = createRemoteJWKSet(new URL(keySetUrl), { [customFetch]: options.fetch });
  const resolveKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('provider_unavailable', `Fetching ${keySetUrl} failed`, { cause: error });
    });

  return async (token) => {
    try {
      const verifyOptions = { algorithms: ['RS256'], issuer, audience, requiredClaims: ['exp'] };
      return (await jwtVerify(token, resolveKey, verifyOptions)).payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('unauthorized', `The identity token is invalid: ${error.message}`);
    }
  };
}
