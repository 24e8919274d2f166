// SKELETON: replace this file.
export function DeleteAccountScreen(): null {
  return null;
}
