import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN, type EmailCodeVerification } from '@rehearsal-reader/contracts';
import { getDateAfter, MINUTE_MS } from '../durations';
import { ApiError } from '../http/api-error';
import { computeKeyedHash, type ServerKeys } from '../keys';
import { consumeRateLimit, refundRateLimit } from '../limits/rate-limiter';
import type { ServerDependencies } from '../server-dependencies';

const MAX_ATTEMPT_COUNT = 5;

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

function computeCodeHash(keys: ServerKeys, { email, code }: EmailCodeVerification): string {
  return computeKeyedHash(keys, `${email}:${code}`);
}

/** Never reads `users`, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendEmailCode(dependencies: ServerDependencies, email: string): Promise<void> {
  const { database, keys, mailer } = dependencies;
  await consumeRateLimit(dependencies, 'emailCodeResend', email);
  await consumeRateLimit(dependencies, 'emailCodesPerAddress', email);

  const code = generateCode();
  try {
    await mailer.sendEmailCode(email, code);
  } catch (error) {
    await refundRateLimit(dependencies, 'emailCodeResend', email);
    await refundRateLimit(dependencies, 'emailCodesPerAddress', email);
    // `cause` is logged, and an SMTP server's refusal can quote the recipient.
    const cause = new Error(String(error).replaceAll(email, '[recipient]'));
    throw new ApiError('email_not_sent', 'The mail server did not accept the message', { cause });
  }

  // Stored after sending, so that a failed resend leaves the previous code valid.
  const codeColumns = {
    code_hash: computeCodeHash(keys, { email, code }),
    attempt_count: 0,
    expires_at: getDateAfter(EMAIL_CODE_LIFETIME_MIN * MINUTE_MS),
  };
  await database
    .insertInto('email_codes')
    .values({ email_hash: computeKeyedHash(keys, email), ...codeColumns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(codeColumns))
    .execute();
}

/** Throws unless `code` is the current code of `email`. Each step is one atomic statement. */
export async function redeemEmailCode(
  dependencies: ServerDependencies,
  { email, code }: EmailCodeVerification,
): Promise<void> {
  const { database, keys } = dependencies;
  const emailHash = computeKeyedHash(keys, email);

  // The attempt is counted before the comparison, so concurrent guesses cannot exceed either limit.
  const attempt = await database
    .updateTable('email_codes')
    .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
    .where('email_hash', '=', emailHash)
    .where('expires_at', '>', new Date())
    .returning('attempt_count')
    .executeTakeFirst();
  if (!attempt) throw new ApiError('code_expired', 'email has no unexpired code');
  if (attempt.attempt_count > MAX_ATTEMPT_COUNT) {
    throw new ApiError('code_exhausted', `The code has reached MAX_ATTEMPT_COUNT ${MAX_ATTEMPT_COUNT}`);
  }
  await consumeRateLimit(dependencies, 'codeFailuresPerAddress', email);

  const { numDeletedRows: deletedRowCount } = await database
    .deleteFrom('email_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', computeCodeHash(keys, { email, code }))
    .executeTakeFirstOrThrow();
  if (deletedRowCount === 0n) throw new ApiError('code_incorrect', 'code does not match the latest code sent to email');
  await refundRateLimit(dependencies, 'codeFailuresPerAddress', email);
}
