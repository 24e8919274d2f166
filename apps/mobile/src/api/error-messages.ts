import { getErrorCode, type ApiErrorCode } from './api-error';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

const GENERAL_MESSAGES: ErrorMessages = {
  offline: "Couldn't connect. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  rate_limited: 'Too many tries. Wait a little and try again.',
};

/** Returns the user's wording for `error`. An entry in `specificMessages` takes precedence. */
export function getErrorMessage(error: unknown, specificMessages: ErrorMessages = {}): string {
  const code = getErrorCode(error);
  return specificMessages[code] ?? GENERAL_MESSAGES[code] ?? 'Something went wrong on our side. Try again in a moment.';
}
