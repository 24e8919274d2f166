import { userSchema, type PurchaseSubmission, type User } from '@rehearsal-reader/contracts';
import type { ApiClient } from './api-client';

/** Resolves to the account with the resulting entitlement. It is idempotent. */
export async function submitPurchase(api: ApiClient, submission: PurchaseSubmission): Promise<User> {
  const { body } = await api.sendRequest({ method: 'POST', path: '/subscriptions/purchases', body: submission });
  return userSchema.parse(body);
}
