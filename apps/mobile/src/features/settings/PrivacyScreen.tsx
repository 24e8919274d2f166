// SKELETON: replace this file.
export function PrivacyScreen(): null {
  return null;
}
