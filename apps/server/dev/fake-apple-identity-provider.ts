import { randomUUID } from 'node:crypto';
import { emailSchema } from '@rehearsal-reader/contracts';
import type { AppleIdentityProvider } from '../src/auth/apple-identity-provider';
import { getDateAfter, HOUR_MS } from '../src/durations';
import { ApiError } from '../src/http/api-error';

const SANDBOX_IDENTITY_TOKEN = /^sandbox:([^:\0]{1,200}):(.+)$/;

/** Accepts the identity token `sandbox:SUBJECT:EMAIL`, with any nonce. */
export function createFakeAppleIdentityProvider(): AppleIdentityProvider {
  return {
    verifyIdentity({ identityToken }) {
      const [, subject, email] = SANDBOX_IDENTITY_TOKEN.exec(identityToken) ?? [];
      const verifiedEmail = emailSchema.safeParse(email).data;
      if (subject === undefined || verifiedEmail === undefined) {
        return Promise.reject(new ApiError('unauthorized', 'identityToken does not match sandbox:SUBJECT:EMAIL'));
      }
      return Promise.resolve({ subject, verifiedEmail, nonceDigest: randomUUID(), expiresAt: getDateAfter(HOUR_MS) });
    },
    exchangeAuthorizationCode: () => Promise.resolve(randomUUID()),
    revokeRefreshToken: () => Promise.resolve(),
  };
}
