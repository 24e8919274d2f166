import { z } from 'zod';

/** Every error code of the HTTP API, with its status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_exhausted: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  account_deleted: 401,
  import_limit: 402,
  not_found: 404,
  idempotency_conflict: 409,
  purchase_owned_by_other_account: 409,
  audition_limit: 409,
  too_large: 413,
  scanned: 422,
  password_required: 422,
  password_incorrect: 422,
  too_few_characters: 422,
  no_dialogue: 422,
  invalid_pdf: 422,
  rate_limited: 429,
  internal_error: 500,
  parse_failed: 500,
  email_not_sent: 503,
  provider_unavailable: 503,
  server_busy: 503,
  parse_timeout: 504,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is a plain string, because an installed app can be older than the server. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, code);
}
