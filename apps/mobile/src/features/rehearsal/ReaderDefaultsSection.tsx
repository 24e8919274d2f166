// SKELETON: replace this file.
export function ReaderDefaultsSection(): null {
  return null;
}
