export type MarkType = 'start' | 'end' | 'fyi';

export interface MarkWording {
  type: MarkType;
  /** The text has only keywords and filler words, as "START SCENE 2 HERE" does. */
  isExact: boolean;
  /** Only filler words precede the keyword. */
  startsWithKeyword: boolean;
}

const MAX_MARK_LENGTH = 80;
const KEYWORDS: Record<MarkType, string[]> = {
  start: ['starts?', 'begins?', 'from here', 'pick up(?= (?:from )?here)', 'top(?= of (?:the )?s(?:cene|ide))'],
  end: ['ends?', 'stops?', 'finish(?:es)?', '(?:to|until) here', 'cut(?= here)'],
  fyi: [
    String.raw`f\.?y\.?i`,
    'for (?:your )?(?:info(?:rmation)?|context|reference)',
    '(?:info(?:rmation)?|context|reference|background|read) only',
    "(?:do not|don['’]t|no need to) (?:read|tape|prepare|perform|record|film|learn|memori[sz]e)",
    'not (?:needed|required)',
    '^context$',
    'not to be (?:read|taped|prepared|performed|recorded)',
    'not (?:for|part of|in)(?: the| your)? (?:audition|scene|(?:self-)?tap(?:e|ing))',
    '(?:skip|omit|ignore)(?= (?:this )?page)',
  ],
};
const MARK_TYPES: readonly MarkType[] = ['start', 'end', 'fyi'];
const FILLER_WORDS = new Set(
  [
    'here of for from is the this your please only page scene sc side sides excerpt section selection',
    'audition reading read self tape taping one two three four five first second third',
  ].flatMap((words) => words.split(' ')),
);
/** Matches "2", "2nd", "sc2" and "b". */
const SCENE_IDENTIFIER = /^(?:(?:sc)?\d+[a-z]{0,2}|[a-d])$/;
const LETTER_SPACED_WORD = /^\p{L}(?: \p{L})+ ?$/u;
const SCRIPT_STRUCTURE = /\b(?:the end|act|play|episode|pilot|teaser|open|tag|flashback|montage|song|dates?|time)\b/i;
const DECORATION = /[<>←-⇿➔-➾▶►◀◄]|^[*=#[]|^--.*--$|^\(.* here\)$/;

function createKeywordPattern(keywords: readonly string[]): RegExp {
  return new RegExp(String.raw`\b(?:${keywords.join('|')})\b`, 'i');
}

const ANY_KEYWORD = createKeywordPattern(Object.values(KEYWORDS).flat());
const KEYWORD_PATTERNS = MARK_TYPES.map((type) => ({ type, pattern: createKeywordPattern(KEYWORDS[type]) }));

function hasOnlyFillerWords(text: string): boolean {
  return (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).every(
    (word) => FILLER_WORDS.has(word) || SCENE_IDENTIFIER.test(word),
  );
}

/** Returns undefined unless `text` has keywords of exactly one type: "from START to END" is an instruction. */
export function parseMarkWording(printedText: string): MarkWording | undefined {
  if (printedText.length > MAX_MARK_LENGTH) return undefined;
  const text = LETTER_SPACED_WORD.test(printedText) ? printedText.replaceAll(' ', '') : printedText;
  if (!ANY_KEYWORD.test(text) || SCRIPT_STRUCTURE.test(text)) return undefined;
  const [match, otherMatch] = KEYWORD_PATTERNS.filter(({ pattern }) => pattern.test(text));
  if (!match || otherMatch) return undefined;
  const otherParts = text.split(match.pattern);
  return {
    type: match.type,
    isExact: otherParts.every(hasOnlyFillerWords),
    startsWithKeyword: hasOnlyFillerWords(otherParts[0] ?? ''),
  };
}

/** Returns whether `text` has arrows, asterisks or brackets around it. */
export function isDecorated(text: string): boolean {
  return DECORATION.test(text);
}
