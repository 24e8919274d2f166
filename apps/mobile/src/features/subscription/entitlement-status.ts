import { FREE_IMPORT_LIMIT, type User } from '@rehearsal-reader/contracts';

export interface EntitlementStatus {
  isSubscriber: boolean;
  /** The cached subscription has expired, and the server has not yet reported whether it renewed. */
  isRenewalUnknown: boolean;
  remainingFreeImportCount: number;
  canImport: boolean;
}

/** `user` can be a cached account, so its subscription counts only until `entitlementExpiresAt`. */
export function calculateEntitlementStatus(user: User, timeMs: number): EntitlementStatus {
  const isSubscriber =
    user.isSubscriber && user.entitlementExpiresAt !== null && Date.parse(user.entitlementExpiresAt) > timeMs;
  const remainingFreeImportCount = FREE_IMPORT_LIMIT - user.freeImportsUsed;
  return {
    isSubscriber,
    isRenewalUnknown: user.isSubscriber && !isSubscriber,
    remainingFreeImportCount,
    canImport: isSubscriber || remainingFreeImportCount > 0,
  };
}
