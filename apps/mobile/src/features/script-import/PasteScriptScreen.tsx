// SKELETON: replace this file.
export function PasteScriptScreen(): null {
  return null;
}
