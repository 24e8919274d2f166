import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import { createProviderTokenVerifier } from '../auth/provider-tokens';
import { ApiError } from '../http/api-error';
import { convertGooglePurchase } from './google-purchase';
import type { GoogleStoreVerifier, SubscriptionUpdate } from './store-verifier';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const REQUEST_TIMEOUT_MS = 10_000;
// The token becomes a path segment, so it must hold no separator and must not be a dot segment.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;
// 410 means that the subscription expired too long ago to be read.
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

interface GoogleStoreOptions {
  packageName: string;
  serviceAccount: { email: string; key: string };
  pushAudience: string;
  pushServiceAccountEmail: string;
  fetch: typeof fetch;
}

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function readNotifiedPurchaseToken(base64Data: string): string | undefined {
  try {
    const notification = developerNotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    throw new ApiError('invalid_request', 'message.data is not a DeveloperNotification');
  }
}

export function createGoogleStoreVerifier(options: GoogleStoreOptions): GoogleStoreVerifier {
  // The credentials are explicit, because the library's default ones probe a cloud metadata address.
  const apiClient = new JWT({
    ...options.serviceAccount,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: options.fetch, timeout: REQUEST_TIMEOUT_MS },
  });
  const verifyPushToken = createProviderTokenVerifier({
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: options.pushAudience,
    fetch: options.fetch,
  });

  /** Resolves to null if `purchaseToken` names none of our subscriptions. */
  async function fetchSubscription(purchaseToken: string): Promise<SubscriptionUpdate | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return null;
    const url = `${APPLICATIONS_URL}/${options.packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`;
    const observedAt = new Date();
    try {
      const response = await apiClient.request<unknown>({ url });
      return convertGooglePurchase(purchaseToken, response.data, observedAt);
    } catch (error) {
      // The OAuth endpoint also answers 400, for invalid credentials, which says nothing about the purchase.
      const isApiResponse = error instanceof gaxios.GaxiosError && String(error.config.url) === url;
      if (isApiResponse && UNKNOWN_PURCHASE_STATUSES.includes(error.status ?? 0)) return null;
      throw new ApiError('provider_unavailable', 'The Play Developer API request failed', { cause: error });
    }
  }

  return {
    async verifyPurchase(purchaseToken) {
      const update = await fetchSubscription(purchaseToken);
      if (!update) throw new ApiError('invalid_purchase', 'purchaseToken names no product in SUBSCRIPTION_PRODUCT_IDS');
      return update;
    },

    // A notification only names the purchase. Reading its state from the API makes a duplicate or late one harmless.
    async verifyNotification(pushToken, base64Data) {
      const claims = await verifyPushToken(pushToken);
      if (claims.email !== options.pushServiceAccountEmail || claims.email_verified !== true) {
        throw new ApiError('unauthorized', 'The push token does not name pushServiceAccountEmail');
      }
      const purchaseToken = readNotifiedPurchaseToken(base64Data);
      return purchaseToken === undefined ? null : fetchSubscription(purchaseToken);
    },
  };
}
