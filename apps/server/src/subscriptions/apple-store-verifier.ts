import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type Data,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { SUBSCRIPTION_PRODUCT_IDS } from '@rehearsal-reader/contracts';
import { ApiError } from '../http/api-error';
import type { AppleStoreVerifier, SubscriptionUpdate } from './store-verifier';

// Apple omits `appAppleId` from a sandbox notification, which the production verifier reports as a wrong app.
const WRONG_ENVIRONMENT_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

interface AppleStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Checks each certificate's revocation with OCSP. */
  enableOnlineChecks: boolean;
}

function convertToDate(timeMs: number | undefined): Date | null {
  return timeMs === undefined ? null : new Date(timeMs);
}

/** Returns null for a product that is not one of our subscriptions. The library checks neither product nor refund. */
function convertTransaction(transaction: JWSTransactionDecodedPayload): SubscriptionUpdate | null {
  const { originalTransactionId, productId = '', purchaseDate = 0, signedDate = 0 } = transaction;
  if (originalTransactionId === undefined || !SUBSCRIPTION_PRODUCT_IDS.includes(productId)) return null;

  const isRevoked = transaction.revocationDate !== undefined;
  const environment = transaction.environment === Environment.PRODUCTION ? 'production' : 'sandbox';
  return {
    key: { store: 'apple', environment, id: originalTransactionId },
    accessExpiresAt: isRevoked ? null : convertToDate(transaction.expiresDate),
    periodStartedAt: new Date(purchaseDate),
    // An unrevoked transaction only proves the purchase. It ranks below every notification about its period, so
    // submitting it again can neither undo a refund nor end a grace period.
    observedAt: new Date(isRevoked ? signedDate : 0),
    purchaserId: transaction.appAccountToken,
  };
}

async function readGracePeriodExpiry(verifier: SignedDataVerifier, data: Data): Promise<Date | null> {
  if (data.status !== Status.BILLING_GRACE_PERIOD || data.signedRenewalInfo === undefined) return null;
  const { gracePeriodExpiresDate } = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  return convertToDate(gracePeriodExpiresDate);
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<SubscriptionUpdate | null> {
  const { data, notificationUUID, signedDate = 0 } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (data?.status === undefined || data.signedTransactionInfo === undefined) return null;
  const update = convertTransaction(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
  if (!update) return null;
  return {
    ...update,
    accessExpiresAt:
      data.status === Status.ACTIVE.valueOf() ? update.accessExpiresAt : await readGracePeriodExpiry(verifier, data),
    observedAt: new Date(signedDate),
    notificationId: notificationUUID,
  };
}

function throwVerificationError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  const message = `Verifying Apple's signature failed with ${VerificationStatus[error.status]}`;
  throw new ApiError(isRetryable ? 'provider_unavailable' : 'invalid_purchase', message, { cause: error });
}

export function createAppleStoreVerifier(options: AppleStoreOptions): AppleStoreVerifier {
  const { bundleId, appAppleId, rootCertificates, enableOnlineChecks } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  // App Review buys in the sandbox against the production server. The payload must never select the environment,
  // because the library accepts unsigned data in the Xcode and LocalTesting environments.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  function decodeInEitherEnvironment<Result>(
    decodeData: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    return decodeData(productionVerifier)
      .catch((error: unknown) => {
        if (!(error instanceof VerificationException && WRONG_ENVIRONMENT_STATUSES.includes(error.status))) throw error;
        return decodeData(sandboxVerifier);
      })
      .catch(throwVerificationError);
  }

  return {
    async verifyPurchase(signedTransaction) {
      const transaction = await decodeInEitherEnvironment((verifier) =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      const update = convertTransaction(transaction);
      if (!update) throw new ApiError('invalid_purchase', 'productId is not in SUBSCRIPTION_PRODUCT_IDS');
      return update;
    },
    verifyNotification: (signedPayload) =>
      decodeInEitherEnvironment((verifier) => decodeNotification(verifier, signedPayload)),
  };
}
