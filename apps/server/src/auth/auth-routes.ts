import {
  appleCredentialSchema,
  emailCodeRequestSchema,
  emailCodeVerificationSchema,
  signInResponseSchema,
} from '@rehearsal-reader/contracts';
import { findOrCreateUser } from '../account/users';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type ApiServer } from '../http/route-schemas';
import { getClientNetwork } from '../limits/client-network';
import { consumeRateLimit } from '../limits/rate-limiter';
import type { ServerDependencies } from '../server-dependencies';
import { getAppleIdentityProvider, storeAppleGrant } from './apple-grants';
import { redeemAppleIdentity } from './apple-users';
import { revokeToken } from './auth-tokens';
import { redeemEmailCode, sendEmailCode } from './email-codes';
import { getAuthentication } from './require-authentication';
import { signInUser } from './sign-in';

const SIGN_IN_RESPONSES = { 200: signInResponseSchema, ...ERROR_RESPONSES };

export function registerSignInRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post(
    '/auth/email/request',
    { schema: { summary: 'Email a sign-in code', body: emailCodeRequestSchema, response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await consumeRateLimit(dependencies, 'emailCodesPerIp', getClientNetwork(request.ip));
      await sendEmailCode(dependencies, request.body.email);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/email/verify',
    { schema: { summary: 'Sign in with a code', body: emailCodeVerificationSchema, response: SIGN_IN_RESPONSES } },
    async (request) => {
      await consumeRateLimit(dependencies, 'signInsPerIp', getClientNetwork(request.ip));
      await redeemEmailCode(dependencies, request.body);
      return signInUser(dependencies, (transaction) => findOrCreateUser(transaction, request.body.email));
    },
  );

  server.post(
    '/auth/apple',
    { schema: { summary: 'Sign in with Apple', body: appleCredentialSchema, response: SIGN_IN_RESPONSES } },
    async (request) => {
      await consumeRateLimit(dependencies, 'signInsPerIp', getClientNetwork(request.ip));
      const identity = await getAppleIdentityProvider(dependencies).verifyIdentity(request.body);
      const response = await signInUser(dependencies, (transaction) => redeemAppleIdentity(transaction, identity));
      await storeAppleGrant(dependencies, identity.subject, request.body.authorizationCode).catch((error: unknown) => {
        request.log.warn(error, 'Storing the Apple grant failed');
      });
      return response;
    },
  );
}

export function registerSignOutRoute(server: ApiServer, { database }: ServerDependencies): void {
  server.delete(
    '/auth/token',
    { schema: { summary: 'Revoke the token', response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await revokeToken(database, getAuthentication(request).tokenHash);
      return reply.status(204).send();
    },
  );
}
