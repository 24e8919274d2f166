import { EMAIL_CODE_RESEND_INTERVAL_SEC } from '@rehearsal-reader/contracts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../durations';

export const DEFAULT_RATE_LIMITS = {
  // A mobile carrier puts many phones behind one IP address, so these two are well above one user's needs.
  emailCodesPerIp: { maxCount: 60, windowMs: HOUR_MS },
  signInsPerIp: { maxCount: 200, windowMs: HOUR_MS },
  emailCodeResend: { maxCount: 1, windowMs: EMAIL_CODE_RESEND_INTERVAL_SEC * SECOND_MS },
  emailCodesPerAddress: { maxCount: 20, windowMs: DAY_MS },
  // Bounds the probability of guessing a six-digit code at 1 in 50,000 a day, however often it is resent.
  codeFailuresPerAddress: { maxCount: 20, windowMs: DAY_MS },
  importsPerUser: { maxCount: 60, windowMs: HOUR_MS },
  // A restore on iOS submits every past renewal.
  purchasesPerUser: { maxCount: 300, windowMs: HOUR_MS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
