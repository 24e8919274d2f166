import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import type { AppleCredential } from '@rehearsal-reader/contracts';
import Fastify from 'fastify';
import { jwtVerify, type JWTPayload } from 'jose';
import { createAppleIdentityProvider, type AppleIdentityProvider } from '../src/auth/apple-identity-provider';
import { createLoopbackFetch } from './loopback-fetch';
import { PUBLISHED_KEY_SET, signProviderToken } from './token-issuer';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const CLIENT = { bundleId: 'com.example.reader', teamId: 'TEAM', keyId: 'KEY' };
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

interface FormRoute {
  Body: Record<'client_id' | 'client_secret' | 'code' | 'token', string>;
}

async function verifyClientSecret(form: FormRoute['Body']): Promise<void> {
  const expectedClaims = { issuer: CLIENT.teamId, subject: form.client_id, audience: APPLE_ORIGIN };
  await jwtVerify(form.client_secret, clientKeys.publicKey, expectedClaims);
}

/** The production provider, connected to a loopback stand-in for Apple. A code's refresh token is `refresh-CODE`. */
export async function startAppleIdServer(
  failingPath?: string,
): Promise<{ appleIdentityProvider: AppleIdentityProvider; revokedTokens: string[] }> {
  const revokedTokens: string[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', (request, _reply, done) => {
    done(failingPath && request.url.endsWith(failingPath) ? new Error(`${failingPath} is failing`) : undefined);
  });
  server.get('/appleid.apple.com/auth/keys', () => PUBLISHED_KEY_SET);
  server.post<FormRoute>('/appleid.apple.com/auth/token', async ({ body }) => {
    await verifyClientSecret(body);
    return { refresh_token: `refresh-${body.code}` };
  });
  server.post<FormRoute>('/appleid.apple.com/auth/revoke', async ({ body }) => {
    await verifyClientSecret(body);
    revokedTokens.push(body.token);
    return '';
  });
  const options = { ...CLIENT, privateKey: clientKeys.privateKey, fetch: await createLoopbackFetch(server) };
  return { appleIdentityProvider: createAppleIdentityProvider(options), revokedTokens };
}

export async function createAppleCredential(claims: JWTPayload = {}): Promise<AppleCredential> {
  const nonce = randomUUID();
  const identityToken = await signProviderToken({
    iss: APPLE_ORIGIN,
    aud: CLIENT.bundleId,
    sub: randomUUID(),
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...claims,
  });
  return { identityToken, authorizationCode: randomUUID(), nonce };
}
