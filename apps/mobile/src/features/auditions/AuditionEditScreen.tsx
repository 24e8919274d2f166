// SKELETON: replace this file.
export function AuditionEditScreen(): null {
  return null;
}
