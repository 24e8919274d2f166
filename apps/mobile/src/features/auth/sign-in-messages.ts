import type { TokenRejectionCode } from '../../api/api-client';
import type { ErrorMessages } from '../../api/error-messages';

export const CODE_REQUEST_MESSAGES = {
  email_not_sent: "We couldn't send the email. Check the address and try again.",
  rate_limited: "We can't send another code just yet. Use the last one we sent, or try again later.",
} satisfies ErrorMessages;

export const CODE_VERIFICATION_MESSAGES: ErrorMessages = {
  code_incorrect: "That code isn't right. Check the newest email from us.",
  code_expired: 'That code has expired. Send a new one.',
  code_exhausted: 'Too many wrong tries for this code. Send a new one.',
  rate_limited: 'Too many wrong codes. Try again later; it can take up to a day.',
};

export const TOKEN_REJECTION_MESSAGES: Record<TokenRejectionCode, string> = {
  unauthorized: 'Please sign in again. Your scripts, takes and auditions are still on this phone.',
  account_deleted: 'Your account has been deleted, along with its scripts, takes and auditions.',
};
