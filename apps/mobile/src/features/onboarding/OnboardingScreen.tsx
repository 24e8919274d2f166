// SKELETON: replace this file.
export function OnboardingScreen(): null {
  return null;
}
