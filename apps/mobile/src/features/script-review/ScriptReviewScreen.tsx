// SKELETON: replace this file.
export function ScriptReviewScreen(): null {
  return null;
}
