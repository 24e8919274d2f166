import { purchaseSubmissionSchema, userSchema } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { serializeUser } from '../account/users';
import { getAuthentication, getBearerToken } from '../auth/require-authentication';
import { requireProvider } from '../http/api-error';
import { ERROR_RESPONSES, type ApiServer } from '../http/route-schemas';
import { consumeRateLimit } from '../limits/rate-limiter';
import type { ServerDependencies } from '../server-dependencies';
import { recordNotification, recordPurchase } from './subscription-records';

const appleNotificationSchema = z.object({ signedPayload: z.string() });
const googlePushMessageSchema = z.object({ message: z.object({ data: z.string() }) });

const NOTIFICATION_RESPONSES = { 200: z.object({}), ...ERROR_RESPONSES };

export function registerPurchaseRoute(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, storeVerifiers } = dependencies;

  server.post(
    '/subscriptions/purchases',
    {
      schema: {
        summary: 'Verify and store a purchase',
        body: purchaseSubmissionSchema,
        response: { 200: userSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { user } = getAuthentication(request);
      const { store, purchaseToken } = request.body;
      await consumeRateLimit(dependencies, 'purchasesPerUser', user.id);
      const update = await requireProvider(storeVerifiers[store], `Store ${store}`).verifyPurchase(purchaseToken);
      return serializeUser(await recordPurchase(database, user.id, update));
    },
  );
}

/** A store redelivers a notification until it receives status 200. */
export function registerStoreNotificationRoutes(
  server: ApiServer,
  { database, storeVerifiers }: ServerDependencies,
): void {
  server.post(
    '/subscriptions/apple-notifications',
    { schema: { summary: 'App Store notification', body: appleNotificationSchema, response: NOTIFICATION_RESPONSES } },
    async (request) => {
      const verifier = requireProvider(storeVerifiers.apple, 'Store apple');
      const update = await verifier.verifyNotification(request.body.signedPayload);
      if (update) await recordNotification(database, update);
      return {};
    },
  );

  server.post(
    '/subscriptions/google-notifications',
    {
      schema: { summary: 'Google Play notification', body: googlePushMessageSchema, response: NOTIFICATION_RESPONSES },
    },
    async (request) => {
      const verifier = requireProvider(storeVerifiers.google, 'Store google');
      const update = await verifier.verifyNotification(getBearerToken(request), request.body.message.data);
      if (update) await recordNotification(database, update);
      return {};
    },
  );
}
