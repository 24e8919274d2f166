import {
  signInResponseSchema,
  type AppleCredential,
  type EmailCodeVerification,
  type SignInResponse,
} from '@rehearsal-reader/contracts';
import type { ApiClient } from './api-client';

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/email/request', body: { email } });
}

export async function verifyEmailCode(api: ApiClient, verification: EmailCodeVerification): Promise<SignInResponse> {
  const { body } = await api.sendRequest({ method: 'POST', path: '/auth/email/verify', body: verification });
  return signInResponseSchema.parse(body);
}

export async function verifyAppleCredential(api: ApiClient, credential: AppleCredential): Promise<SignInResponse> {
  const { body } = await api.sendRequest({ method: 'POST', path: '/auth/apple', body: credential });
  return signInResponseSchema.parse(body);
}

/** Revokes the token that `api` sends. */
export async function revokeToken(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/auth/token' });
}
