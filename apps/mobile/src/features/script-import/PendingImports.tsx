// SKELETON: replace this file.
export function PendingImports(): null {
  return null;
}
