export type MarkType = 'start' | 'end' | 'fyi';

export interface MarkWording {
  type: MarkType;
  /** The text has only keywords and filler words, as "START SCENE 2 HERE" does. */
  isExact: boolean;
  /** The text can also be a title or a heading of the script, as "Dead End" and "END OF ACT ONE" can. */
  canBeHeading: boolean;
  /** The keyword is an everyday word, such as "IN", that is a mark only as half of a pair. */
  isAmbiguous: boolean;
}

const MAX_MARK_LENGTH = 80;
const MAX_AMBIGUOUS_MARK_LENGTH = 20;
const KEYWORDS: Record<MarkType, string[]> = {
  start: [
    'start(?:s|ing(?= here))?',
    'begins?',
    'from here',
    'pick up(?= (?:from )?here)',
    'top(?= of (?:the )?s(?:cene|ide))',
  ],
  end: ['end(?:s|ing(?= here))?', 'stops?', 'finish(?:es)?', '(?:to|until) here', 'cut(?= here)'],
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
const AMBIGUOUS_KEYWORD_PATTERNS = [
  { type: 'start', pattern: /\b(?:in|continue|resume)\b/i },
  { type: 'end', pattern: /\b(?:out|cut)\b/i },
] as const;
const MARK_TYPES: readonly MarkType[] = ['start', 'end', 'fyi'];
const FILLER_WORDS = new Set(
  [
    'here of for from is the this your please only page scene sc side sides excerpt section selection',
    'audition reading read self tape taping one two three four five first second third',
  ].flatMap((words) => words.split(' ')),
);
/** Matches "2", "2nd", "sc2" and "b". */
const SCENE_IDENTIFIER = /^(?:(?:sc)?\d+[a-z]{0,2}|[a-d])$/;
/** Matches "S T A R T". */
const LETTER_SPACED_WORD = /^\p{L}(?: \p{L})+ ?$/u;
/** Words that make a keyword part of the script, as in "END OF ACT ONE". */
const SCRIPT_STRUCTURE = /\b(?:the end|act|play|episode|pilot|teaser|open|tag|flashback|montage|song)\b/i;
/** Matches "START DATE". */
const SCHEDULE_FIELD = /\b(?:dates?|time)\b/i;
/** The first half of "END 1 / START 2", which is redundant because a start ends the previous range. */
const END_BEFORE_START = /^(?:end|stop)\b[\w .#]*[/,-] ?(?=start|begin)/i;
const DECORATION = /[<>←-⇿➔-➾▶►◀◄]|^[*=#[]|^--.*--$|^\(.* here\)$/;

/** A digit can follow a keyword directly, as in "START2". */
function createKeywordPattern(keywords: readonly string[]): RegExp {
  return new RegExp(String.raw`\b(?:${keywords.join('|')})(?![a-z])`, 'i');
}

// One test that rejects nearly every phrase of a script.
const ANY_KEYWORD = createKeywordPattern(Object.values(KEYWORDS).flat());
const KEYWORD_PATTERNS = MARK_TYPES.map((type) => ({ type, pattern: createKeywordPattern(KEYWORDS[type]) }));

function hasOnlyFillerWords(text: string): boolean {
  return (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).every(
    (word) => FILLER_WORDS.has(word) || SCENE_IDENTIFIER.test(word),
  );
}

function parseAmbiguousWording(text: string): MarkWording | undefined {
  if (text.length > MAX_AMBIGUOUS_MARK_LENGTH) return undefined;
  const match = AMBIGUOUS_KEYWORD_PATTERNS.find(({ pattern }) => pattern.test(text));
  if (!match || !hasOnlyFillerWords(text.replace(match.pattern, ''))) return undefined;
  return { type: match.type, isExact: true, canBeHeading: false, isAmbiguous: true };
}

/** Returns undefined unless `text` has keywords of exactly one type: "from START to END" is an instruction. */
function parseKeywordWording(text: string): MarkWording | undefined {
  const [match, otherMatch] = KEYWORD_PATTERNS.filter(({ pattern }) => pattern.test(text));
  if (!match || otherMatch || SCHEDULE_FIELD.test(text)) return undefined;
  const otherParts = text.split(match.pattern);
  const isStructural = SCRIPT_STRUCTURE.test(text);
  return {
    type: match.type,
    isExact: !isStructural && otherParts.every(hasOnlyFillerWords),
    canBeHeading: isStructural || !hasOnlyFillerWords(otherParts[0] ?? ''),
    isAmbiguous: false,
  };
}

export function parseMarkWording(printedText: string): MarkWording | undefined {
  if (printedText.length > MAX_MARK_LENGTH) return undefined;
  const text = LETTER_SPACED_WORD.test(printedText) ? printedText.replaceAll(' ', '') : printedText;
  return ANY_KEYWORD.test(text) ? parseKeywordWording(text.replace(END_BEFORE_START, '')) : parseAmbiguousWording(text);
}

/** Returns whether `text` has arrows, asterisks or brackets around it. */
export function isDecorated(text: string): boolean {
  return DECORATION.test(text);
}
