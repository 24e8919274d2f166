// SKELETON: replace this file.
export function SettingsScreen(): null {
  return null;
}
