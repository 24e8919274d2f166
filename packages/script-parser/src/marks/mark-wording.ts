export type MarkType = 'start' | 'end' | 'fyi';

const MAX_MARK_LENGTH = 70;
const KEYWORDS: Record<MarkType, RegExp> = {
  start: /\b(?:starts?|begins?|from here|pick up(?= here))\b/i,
  end: /\b(?:ends?|stops?|finish(?:es)?|(?:to|until) here|cut(?= here))\b/i,
  fyi: /\b(?:f\.?y\.?i|for (?:your )?(?:info(?:rmation)?|context|reference)|(?:info(?:rmation)?|context|reference|background) only|(?:do not|don['’]t|no need to) (?:read|tape|prepare|perform|record|learn|memori[sz]e)|not (?:for|part of)(?: the| your)? (?:audition|tap(?:e|ing)))\b/i,
};
const MARK_TYPES: readonly MarkType[] = ['fyi', 'start', 'end'];
/** Words that can accompany a keyword, as in "START SCENE 2 HERE". */
const FILLER_WORD =
  /^(?:here|of|scene|sc|sides?|audition|reading|read|tape|taping|excerpt|section|selection|please|only|this|page|one|two|three|four|five|\d+[a-z]?|[a-d])$/i;
const DECORATION = /[<>←-⇿➔-➾▶►◀◄]|^[*=#[]|^--.*--$/;

/** Returns the type of the only keyword in `text`. An instruction such as "from START to END" has none. */
export function findMarkType(text: string): MarkType | undefined {
  if (text.length > MAX_MARK_LENGTH) return undefined;
  const types = MARK_TYPES.filter((type) => KEYWORDS[type].test(text));
  return types.length === 1 ? types[0] : undefined;
}

/** Returns whether `text` has arrows, asterisks or brackets around it. */
export function isDecorated(text: string): boolean {
  return DECORATION.test(text);
}

/** Returns whether `text` consists of keywords of `type` and filler words, unlike "END OF ACT ONE". */
export function hasOnlyMarkWords(text: string, type: MarkType): boolean {
  const otherWords =
    text
      .split(KEYWORDS[type])
      .join(' ')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return otherWords.every((word) => FILLER_WORD.test(word));
}
