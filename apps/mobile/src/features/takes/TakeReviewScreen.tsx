// SKELETON: replace this file.
export function TakeReviewScreen(): null {
  return null;
}
