/** Returns the `code` with which an Expo module rejected, or null if `error` has none. */
export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
}
