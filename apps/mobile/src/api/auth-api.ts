import { signInResponseSchema, type EmailCodeVerification, type SignInResponse } from '@rehearsal-reader/contracts';
import type { ApiClient } from './api-client';

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/email/request', body: { email } });
}

export async function verifyEmailCode(api: ApiClient, verification: EmailCodeVerification): Promise<SignInResponse> {
  const { body } = await api.sendRequest({ method: 'POST', path: '/auth/email/verify', body: verification });
  return signInResponseSchema.parse(body);
}
