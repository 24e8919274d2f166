import type { ApiClient } from '../api/api-client';
import type { AppServices } from '../services/app-services';
import type { KeyValueStore } from '../services/key-value-store';
import { createRequiredContext } from './required-context';

/** What a feature needs to act for the signed-in user. Each sign-in and each launch creates a new scope. */
export interface UserScope {
  userId: string;
  services: AppServices;
  /** Sends this user's token. */
  api: ApiClient;
  /** Holds only this user's records. */
  storage: KeyValueStore;
}

export const [UserScopeContext, useUserScope] = createRequiredContext<UserScope>('UserScopeContext');

/** Returns a getter that calls `createValue` once per scope, on first use. A feature creates its store this way. */
export function memoizePerScope<Value extends object>(
  createValue: (scope: UserScope) => Value,
): (scope: UserScope) => Value {
  const valueByScope = new WeakMap<UserScope, Value>();

  return (scope) => {
    const value = valueByScope.get(scope) ?? createValue(scope);
    valueByScope.set(scope, value);
    return value;
  };
}
