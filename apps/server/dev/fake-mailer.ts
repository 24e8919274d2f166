import type { Mailer } from '../src/auth/mailer';

export interface FakeMailer extends Mailer {
  getLatestCode(email: string): string | undefined;
}

export function createFakeMailer(onCodeSent?: (email: string, code: string) => void): FakeMailer {
  const codesByEmail = new Map<string, string>();
  return {
    sendEmailCode(email, code) {
      codesByEmail.set(email, code);
      onCodeSent?.(email, code);
      return Promise.resolve();
    },
    getLatestCode: (email) => codesByEmail.get(email),
  };
}
