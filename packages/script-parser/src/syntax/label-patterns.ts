// The grammar of a speaker label. An exported pattern captures `name`, and can capture
// `qualifier`, `separator` and `suffix`.

const BULLET = String.raw`(?:[•-]\s)?`;
const DASH = String.raw`\.\s?[-–—]\s?|\s?[-–]{1,2}\s|\s?—\s?`;
/** "12. " before a label of an audio script. */
const CUE_NUMBER = String.raw`(?:\d{1,4}[.):]?\s+(?:[-–]\s+)?)?`;
/** A title whose period does not end the label: "Mrs", "DR", "No" before a number. */
const ABBREVIATION = String.raw`(?:M[RrSsXx]|M[Rr][Ss]|D[Rr]|S[TtRr]|S[Rr][Aa]|J[Rr]|L[Tt]|F[Rr]|N[Oo](?=\. ?\d)|SGT|Sgt|CAPT|Capt|DET|Det|PROF|Prof|REV|Rev|COL|Col|GEN|Gen|MME|Mme)`;
/** An abbreviation, initials, a word such as "O'NEIL", "JEAN-LUC" or "#2", or a conjunction. */
const NAME_WORD = String.raw`(?:${ABBREVIATION}\.|(?:\p{Lu}\.){1,3}|[\p{L}\p{N}#][\p{L}\p{M}\p{N}'’/#-]*(?<!-)(?:,(?! \p{Ll}))?|[&/+])`;
/** One to six words, the last of which is not an abbreviation. */
const NAME = String.raw`(?<name>${NAME_WORD}(?: ${NAME_WORD}){0,5}?)(?<!(?:^| )${ABBREVIATION}(?=\.))`;
const UPPER_CASE_WORD = String.raw`(?:${ABBREVIATION}\. )?\p{Lu}[\p{Lu}'’-]+`;
const CAPITALIZED_WORD = String.raw`\p{Lu}[\p{L}'’-]*\p{Ll}`;
const NAME_PREFIX = '(?:Old|Young|First|Second|Third|Lady|Lord|Sir|Miss|Aunt|Uncle)';
const PARENTHETICALS = String.raw`(?:,?\s?[(\[][^()\[\]]*[)\]])*`;
/** An extension without parentheses: "MARA V.O." */
const BARE_EXTENSION = String.raw` (?:V\.O\.?|V\/?O|O\.[SC]\.?|CONT['’]D\.?|[Vv]oice[- ]?[Oo]ver[^:]*|VOICE[- ]?OVER)`;
/** "MARA, softly:" */
const BARE_DIRECTION = String.raw`(?<=\p{Lu}), \p{Ll}[\p{L} ]{0,40}(?=:)`;
const QUALIFIER = String.raw`(?<qualifier>(?:${BARE_EXTENSION}|${BARE_DIRECTION})?${PARENTHETICALS})`;
const LABEL_END = String.raw`${QUALIFIER}\s?(?<separator>[.:：]?)(?<suffix>${PARENTHETICALS})(?: \*)?$`;

/** A label that fills its row: "MARA (V.O.)", "Mara:" */
export const STANDALONE_LABEL = new RegExp(`^${CUE_NUMBER}${NAME}${LABEL_END}`, 'u');
/** A label in capitals can be longer and have any punctuation inside: ASST. D.A. "RED" O'NEIL - AGE 9. */
export const LONG_STANDALONE_LABEL = new RegExp(
  String.raw`^${CUE_NUMBER}(?<name>["“]?[\p{Lu}\d][^\p{Ll}()\[\]:!?\t]*?[\p{Lu}\d"”])${LABEL_END}`,
  'u',
);
/** A label and the separator before its speech: "MARA: Where", "Mara (rising). Where", "MARA - Where" */
export const INLINE_LABEL = new RegExp(
  String.raw`^${BULLET}${CUE_NUMBER}${NAME}${QUALIFIER}(?<separator>\s?[:：](?!\d\d|\/)\s?|${DASH}|[.;]\s|\t| (?=[(\[][^)\]]*$))(?=\S)`,
  'u',
);
/** "MARA Where were you?" */
export const UNSEPARATED_LABEL = new RegExp(
  String.raw`^(?<name>${UPPER_CASE_WORD}(?: ${UPPER_CASE_WORD}){0,2}(?: #?\d)?) (?=[(\["“‘'¿¡.…]|\p{Lu}(?!\p{Lu}))`,
  'u',
);
/** A character that is named by a digit: "1", "#2 (rising)", "1: Where" */
export const NUMBER_LABEL = new RegExp(
  String.raw`^(?<name>#?\d)(?<qualifier>${PARENTHETICALS})(?<separator>:?$|(?::|\.|\s[-–—])\s|\t)`,
  'u',
);
/** A label that lost its bold type when it was copied: "Mara Where were you?", "Mrs. Bell (rising) Here." */
export const UNSTYLED_LABEL = new RegExp(
  String.raw`^(?<name>(?:${ABBREVIATION}\.? |${NAME_PREFIX} )?${CAPITALIZED_WORD}(?: #?\d)?) (?=[(\["“‘'\p{Lu}])`,
  'u',
);
