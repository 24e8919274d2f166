// SKELETON: replace this file.
export function PaywallScreen(): null {
  return null;
}
