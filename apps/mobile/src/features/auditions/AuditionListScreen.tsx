// SKELETON: replace this file.
export function AuditionListScreen(): null {
  return null;
}
