import { z } from 'zod';
import { userSchema } from './account';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MIN = 10;
export const EMAIL_CODE_RESEND_INTERVAL_SEC = 60;

// RFC 5321 limits a path to 256 octets, including the angle brackets.
const MAX_EMAIL_LENGTH = 254;

/** Normalizes case and surrounding whitespace, so that one mailbox maps to one account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@example.com').max(MAX_EMAIL_LENGTH, 'This address is too long'));

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const emailCodeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Enter the ${EMAIL_CODE_LENGTH} digits from the email`),
});
export type EmailCodeVerification = z.infer<typeof emailCodeVerificationSchema>;

export const appleCredentialSchema = z.object({
  identityToken: z.string().min(1),
  authorizationCode: z.string().min(1),
  /** The raw nonce. The identity token holds its SHA-256 digest in hexadecimal. */
  nonce: z.string().min(1),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
