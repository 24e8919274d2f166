import { userSchema, type User } from '@rehearsal-reader/contracts';
import type { ApiClient } from './api-client';

export async function fetchAccount(api: ApiClient): Promise<User> {
  const { body } = await api.sendRequest({ method: 'GET', path: '/account' });
  return userSchema.parse(body);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/account' });
}
