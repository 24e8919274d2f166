import type { ErrorCode } from '@rehearsal-reader/contracts';

/** The server's codes, plus the three ways in which a request ends with no response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns `internal_error` for an error that no request caused. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
