// SKELETON: replace this file.
export function SelfTapeScreen(): null {
  return null;
}
