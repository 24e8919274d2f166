import { randomUUID } from 'node:crypto';
import { Status, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import type { LightMyRequestResponse } from 'fastify';
import { DAY_MS } from '../src/durations';
import { createAppleStoreVerifier } from '../src/subscriptions/apple-store-verifier';
import { createAppleSigner, type AppleSigner } from './apple-certificates';
import { createClient, sendRequest, type TestClient } from './test-client';
import { createTestServer, type TestServer } from './test-server';

type Transaction = JWSTransactionDecodedPayload;

const APP = { bundleId: 'com.example.reader', appAppleId: 1234 };
const trustedSigner = await createAppleSigner();

/** A server with the production Apple verifier, which trusts the root of `signer`, and no Google verifier. */
export function createAppleOnlyServer({
  signer = trustedSigner,
  enableOnlineChecks = false,
} = {}): Promise<TestServer> {
  const apple = createAppleStoreVerifier({ ...APP, rootCertificates: [signer.rootCertificate], enableOnlineChecks });
  return createTestServer({ storeVerifiers: { apple, google: null } });
}

/** By default, the second day of a new monthly subscription. */
export function createTransaction(overrides: Transaction = {}): Transaction {
  return {
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: 'rehearsal_reader_monthly',
    originalTransactionId: randomUUID(),
    purchaseDate: Date.now() - DAY_MS,
    expiresDate: Date.now() + 29 * DAY_MS,
    ...overrides,
  };
}

export async function submitTransaction(
  client: TestClient,
  transaction: Transaction,
  signer = trustedSigner,
): Promise<LightMyRequestResponse> {
  const purchaseToken = await signer.signPayload({ signedDate: Date.now(), ...transaction });
  return sendRequest(client, 'POST /subscriptions/purchases', { store: 'apple', purchaseToken });
}

interface NotificationOptions {
  status?: Status;
  signedDate?: number;
  notificationUUID?: string;
  gracePeriodExpiresDate?: number;
  notificationSigner?: AppleSigner;
  transactionSigner?: AppleSigner;
}

/** Without `transaction`, sends Apple's TEST notification. */
export async function sendAppleNotification(
  server: TestServer,
  transaction?: Transaction,
  options: NotificationOptions = {},
): Promise<LightMyRequestResponse> {
  const { status = Status.ACTIVE, signedDate = Date.now(), notificationUUID = randomUUID() } = options;
  const { gracePeriodExpiresDate, notificationSigner = trustedSigner, transactionSigner = trustedSigner } = options;
  const environment = transaction?.environment ?? 'Production';
  const subscriptionData = transaction && {
    status,
    signedTransactionInfo: await transactionSigner.signPayload({ ...transaction, signedDate }),
    signedRenewalInfo: await trustedSigner.signPayload({ environment, signedDate, gracePeriodExpiresDate }),
  };
  const appAppleId = environment === 'Production' ? APP.appAppleId : undefined;
  const data = { bundleId: APP.bundleId, appAppleId, environment, ...subscriptionData };
  const signedPayload = await notificationSigner.signPayload({ notificationUUID, signedDate, data });
  return sendRequest(createClient(server), 'POST /subscriptions/apple-notifications', { signedPayload });
}
