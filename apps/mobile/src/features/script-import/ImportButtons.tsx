// SKELETON: replace this file.
export function ImportButtons(): null {
  return null;
}
