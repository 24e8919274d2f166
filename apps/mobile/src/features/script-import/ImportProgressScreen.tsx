// SKELETON: replace this file.
export function ImportProgressScreen(): null {
  return null;
}
