const INLINE_DIRECTION = /\([^()]*\)|\[[^[\]]*\]/g;
const BEAT_DIRECTION = /[([][^()[\]]*\b(?:beat|pause|pauses|silence)\b[^()[\]]*[)\]]/i;
const BARE_BEAT_DIRECTION = /^(?:\w+ ){0,2}(?:beat|pause|silence)\.?$/i;

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Replaces each direction in parentheses or square brackets with spaces, which preserves character offsets. */
export function maskDirections(text: string): string {
  return text.replace(INLINE_DIRECTION, (direction) => ' '.repeat(direction.length));
}

/** True for a stage direction such as "(beat)" or "A long pause." */
export function isBeatDirection(text: string): boolean {
  return BEAT_DIRECTION.test(text) || BARE_BEAT_DIRECTION.test(text);
}

/** Splits dialogue at each inline "(beat)", and returns the segments that have spoken words. */
export function splitAtBeats(text: string): string[] {
  return text.split(BEAT_DIRECTION).filter((segment) => hasLetterOrDigit(maskDirections(segment)));
}
