import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Fastify, { type FastifyInstance, type LightMyRequestResponse } from 'fastify';
import { jwtVerify, type JWTPayload } from 'jose';
import { DAY_MS, getDateAfter } from '../src/durations';
import { createGoogleStoreVerifier } from '../src/subscriptions/google-store-verifier';
import { createLoopbackFetch } from './loopback-fetch';
import { createClient, sendRequest, signInByEmail, type TestClient } from './test-client';
import { createTestServer, type TestServer } from './test-server';
import { PUBLISHED_KEY_SET, signProviderToken } from './token-issuer';

const APP = {
  packageName: 'com.example.reader',
  pushAudience: 'rehearsal-reader',
  pushServiceAccountEmail: 'push@example.com',
};
const APP_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP.packageName}`;
const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The state of the stand-in, which a test edits. */
interface GooglePlay {
  purchasesByToken: Map<string, object>;
  apiFailureStatus?: number;
  oauthFailureStatus?: number;
}

function createGoogleServer(googlePlay: GooglePlay): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  server.get('/www.googleapis.com/oauth2/v3/certs', () => PUBLISHED_KEY_SET);
  server.post<{ Body: { assertion: string } }>('/oauth2.googleapis.com/token', async ({ body }, reply) => {
    if (googlePlay.oauthFailureStatus)
      return reply.status(googlePlay.oauthFailureStatus).send({ error: 'invalid_grant' });
    await jwtVerify(body.assertion, serviceAccountKeys.publicKey);
    return { access_token: 'google-access-token', expires_in: 3600 };
  });
  server.get<{ Params: { token: string } }>(`${APP_PATH}/purchases/subscriptionsv2/tokens/:token`, (request, reply) => {
    if (request.headers.authorization !== 'Bearer google-access-token') return reply.status(401).send({});
    if (googlePlay.apiFailureStatus) return reply.status(googlePlay.apiFailureStatus).send({});
    return googlePlay.purchasesByToken.get(request.params.token) ?? reply.status(400).send({});
  });
  return server;
}

/** A server with the production Google verifier, connected to a loopback stand-in, and no Apple verifier. */
export async function createGoogleOnlyServer(): Promise<TestServer & { googlePlay: GooglePlay }> {
  const googlePlay = { purchasesByToken: new Map<string, object>() };
  const key = serviceAccountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const google = createGoogleStoreVerifier({
    ...APP,
    serviceAccount: { email: 'server@example.com', key },
    fetch: await createLoopbackFetch(createGoogleServer(googlePlay)),
  });
  return { ...(await createTestServer({ storeVerifiers: { apple: null, google } })), googlePlay };
}

/** A `SubscriptionPurchaseV2`. `state` omits the prefix `SUBSCRIPTION_STATE_`. */
export function createGooglePurchase({
  state = 'ACTIVE',
  expiresAt = getDateAfter(30 * DAY_MS),
  ...fields
} = {}): object {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: 'rehearsal_reader_monthly', expiryTime: expiresAt.toISOString() }],
    ...fields,
  };
}

export function submitGooglePurchase(client: TestClient, purchaseToken: string): Promise<LightMyRequestResponse> {
  return sendRequest(client, 'POST /subscriptions/purchases', { store: 'google', purchaseToken });
}

interface PurchaseFixture {
  server: TestServer & { googlePlay: GooglePlay };
  client: TestClient;
  purchaseToken: string;
}

/** A purchase that Google Play knows, and that the signed-in `client` has not yet submitted. */
export async function buyOnGooglePlay(fields?: object): Promise<PurchaseFixture> {
  const server = await createGoogleOnlyServer();
  const purchaseToken = randomUUID();
  server.googlePlay.purchasesByToken.set(purchaseToken, createGooglePurchase(fields));
  return { server, client: await signInByEmail(server), purchaseToken };
}

export async function createGoogleSubscriber(): Promise<PurchaseFixture> {
  const purchase = await buyOnGooglePlay();
  await submitGooglePurchase(purchase.client, purchase.purchaseToken);
  return purchase;
}

export async function sendGoogleNotification(
  server: TestServer,
  notification: object,
  claims: JWTPayload = {},
): Promise<LightMyRequestResponse> {
  const token = await signProviderToken({
    iss: 'https://accounts.google.com',
    aud: APP.pushAudience,
    email: APP.pushServiceAccountEmail,
    email_verified: true,
    ...claims,
  });
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');
  return sendRequest({ ...createClient(server), token }, 'POST /subscriptions/google-notifications', {
    message: { data },
  });
}
