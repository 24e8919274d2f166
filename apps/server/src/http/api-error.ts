import type { ErrorCode } from '@rehearsal-reader/contracts';

const BUSY_RETRY_AFTER_SEC = 5;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSec?: number;
}

/** A failure that the client receives as `{ error: { code, message } }`. `cause` is logged and never sent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function requireProvider<Provider>(provider: Provider | null, providerName: string): Provider {
  if (provider === null) throw new ApiError('provider_unavailable', `${providerName} is not configured`);
  return provider;
}

export function createServerBusyError(message: string): ApiError {
  return new ApiError('server_busy', message, { retryAfterSec: BUSY_RETRY_AFTER_SEC });
}
