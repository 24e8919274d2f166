import { createHash, type KeyObject } from 'node:crypto';
import { emailSchema, type AppleCredential } from '@rehearsal-reader/contracts';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';
import { createProviderTokenVerifier } from './provider-tokens';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

export interface AppleIdentity {
  subject: string;
  verifiedEmail: string | null;
  /** Identifies the identity token, which is accepted once. */
  nonceDigest: string;
  expiresAt: Date;
}

export interface AppleIdentityProvider {
  verifyIdentity(credential: AppleCredential): Promise<AppleIdentity>;
  /** Resolves to a refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

interface AppleIdentityOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  fetch: typeof fetch;
}

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean claim as either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

function signClientSecret({ bundleId, teamId, keyId, privateKey }: AppleIdentityOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

async function postForm(
  options: AppleIdentityOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await options.fetch(new URL(path, APPLE_ORIGIN), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: options.bundleId,
      client_secret: await signClientSecret(options),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple's ${path} returned status ${response.status}`);
  return response;
}

export function createAppleIdentityProvider(options: AppleIdentityOptions): AppleIdentityProvider {
  const verifyToken = createProviderTokenVerifier({
    keySetUrl: `${APPLE_ORIGIN}/auth/keys`,
    issuer: APPLE_ORIGIN,
    audience: options.bundleId,
    fetch: options.fetch,
  });

  return {
    async verifyIdentity({ identityToken, nonce }) {
      const claims = identityClaimsSchema.safeParse(await verifyToken(identityToken)).data;
      if (claims?.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw new ApiError('unauthorized', 'identityToken lacks sub or the SHA-256 digest of nonce');
      }
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified ? claims.email : null,
        nonceDigest: claims.nonce,
        expiresAt: new Date(claims.exp * SECOND_MS),
      };
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm(options, '/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm(options, '/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
