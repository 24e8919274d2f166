import { createAuthStore } from '../src/features/auth/auth-store';
import { createSignedInPhone, createUserScope } from './test-phone';

/** Creates an `AccountScope` on a new signed-in phone, which is its `services`. */
export async function createAccountScope(accountOptions) {
  const phone = await createSignedInPhone(accountOptions);
  return { ...createUserScope(phone), authStore: createAuthStore(phone) };
}
