import { z } from 'zod';

/** The subscription products. App Store Connect and Play Console must use the same identifiers. */
export const SUBSCRIPTION_PRODUCT_IDS: readonly string[] = ['rehearsal_reader_monthly', 'rehearsal_reader_yearly'];

export const purchaseSubmissionSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple: the signed transaction (JWS). Google: the purchase token. */
  purchaseToken: z.string().min(1),
});
export type PurchaseSubmission = z.infer<typeof purchaseSubmissionSchema>;
