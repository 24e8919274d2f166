// SKELETON: replace this file.
export function RehearseScreen(): null {
  return null;
}
