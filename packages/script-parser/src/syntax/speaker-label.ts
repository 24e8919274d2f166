import { MAX_CHARACTER_NAME_LENGTH } from '@rehearsal-reader/contracts';
import { isReservedName } from './reserved-names';
import { isProductionCue, isSceneBoundary, isUpperCase as isUpperCaseText } from './text-patterns';

/** One way to read the start of a row as a speaker label. The document's layout decides whether it is one. */
export interface SpeakerLabel {
  /** Upper case, without a cue number or an extension. */
  character: string;
  /** The label's parentheticals other than extensions, such as "(rising)". */
  direction: string;
  separator: 'colon' | 'period' | 'dash' | 'tab' | 'none';
  isUpperCase: boolean;
  /** The speech starts on the label's row. */
  isInline: boolean;
  /** The offset in the row's text at which the label ends. */
  endOffset: number;
}

const MAX_LABEL_LENGTH = 160;
const MAX_MIXED_CASE_WORD_COUNT = 4;

const BULLET = String.raw`(?:[•-]\s)?`;
const DASH = String.raw`\.\s?[-–—]\s?|\s?[-–]{1,2}\s|\s?—\s?`;
const CUE_NUMBER = String.raw`(?:\d{1,4}[.):]?\s+(?:[-–]\s+)?)?`;
const ABBREVIATION = String.raw`(?:M[RrSsXx]|M[Rr][Ss]|D[Rr]|S[TtRr]|S[Rr][Aa]|J[Rr]|L[Tt]|F[Rr]|N[Oo](?=\. ?\d)|SGT|Sgt|CAPT|Capt|DET|Det|PROF|Prof|REV|Rev|COL|Col|GEN|Gen|MME|Mme)`;
const NAME_WORD = String.raw`(?:${ABBREVIATION}\.|(?:\p{Lu}\.){1,3}|[\p{L}\p{N}#][\p{L}\p{M}\p{N}'’/#-]*(?<!-)(?:,(?! \p{Ll}))?|[&/+])`;
const NAME = String.raw`(?<name>${NAME_WORD}(?: ${NAME_WORD}){0,5}?)(?<!(?:^| )${ABBREVIATION}(?=\.))`;
const UPPER_CASE_WORD = String.raw`(?:${ABBREVIATION}\. )?\p{Lu}[\p{Lu}'’-]+`;
const PARENTHETICALS = String.raw`(?:,?\s?[(\[][^()\[\]]*[)\]])*`;
const BARE_EXTENSION = String.raw` (?:V\.O\.?|V\/?O|O\.[SC]\.?|CONT['’]D\.?|[Vv]oice[- ]?[Oo]ver[^:]*|VOICE[- ]?OVER)`;
/** "MARA, softly:" */
const BARE_DIRECTION = String.raw`(?<=\p{Lu}), \p{Ll}[\p{L} ]{0,40}(?=:)`;
const QUALIFIER = String.raw`(?<qualifier>(?:${BARE_EXTENSION}|${BARE_DIRECTION})?${PARENTHETICALS})`;
const LABEL_END = String.raw`${QUALIFIER}\s?(?<separator>[.:：]?)(?<suffix>${PARENTHETICALS})(?: \*)?$`;

const STANDALONE_LABEL = new RegExp(`^${CUE_NUMBER}${NAME}${LABEL_END}`, 'u');
/** A label in capitals can be longer and have any punctuation inside: ASST. D.A. "RED" O'NEIL - AGE 9. */
const LONG_STANDALONE_LABEL = new RegExp(
  String.raw`^${CUE_NUMBER}(?<name>["“]?[\p{Lu}\d][^\p{Ll}()\[\]:!?\t]*?[\p{Lu}\d"”])${LABEL_END}`,
  'u',
);
const INLINE_LABEL = new RegExp(
  String.raw`^${BULLET}${CUE_NUMBER}${NAME}${QUALIFIER}(?<separator>\s?[:：](?!\d\d|\/)\s?|${DASH}|[.;]\s|\t| (?=[(\[][^)\]]*$))(?=\S)`,
  'u',
);
/** "MARA Where were you?" */
const UNSEPARATED_LABEL = new RegExp(
  String.raw`^(?<name>${UPPER_CASE_WORD}(?: ${UPPER_CASE_WORD}){0,2}(?: \d)?) (?=[(\["“‘'¿¡.…]|\p{Lu}(?!\p{Lu}))`,
  'u',
);
const EXTENSION =
  /\((?:[\s/,;.]|V\.?\/?O|O\.?[SC]|CONT(?:['’`]?D|INUED|INUING)?|OFF(?:[- ]?(?:SCREEN|STAGE|CAMERA))?|VOICE[- ]?OVER)*\)|^ (?:V\.?\/?O|O\.[SC]|CONT['’]D|VOICE[- ]?OVER)\.?/gi;
/** Lower-case parts of a name in capitals: McKAY, MARA and DEV, 2nd GUARD. */
const LOWER_CASE_AFFIX =
  /\b(?:Ma?c|D[aeiu]|L[ae]|Mrs?\.?|Ms\.?|Dr\.?) ?(?=\p{Lu}{2})| (?:and|und|et|y|og|de|van|von) |(?<=\d)(?:st|nd|rd|th)|['’]s\b|ß/gu;
const UNCAPITALIZED_WORD = /(?:^| )(?!(?:and|of|the|de|van|von) )\p{Ll}/u;

/** Most rows start like this, which is quicker to test than the label patterns. */
const PROSE_OPENING = /^(?:[A-Z][A-Za-z'’,]* )?(?!(?:and|of|the|de|van|von) )[a-z]/;

function classifySeparator(separator: string): SpeakerLabel['separator'] {
  if (/[:：]/.test(separator)) return 'colon';
  if (/[-–—]/.test(separator)) return 'dash';
  // A semicolon is a mistyped colon, but prose has it as often as a period.
  if (/[.;]/.test(separator)) return 'period';
  return separator === '\t' ? 'tab' : 'none';
}

function createLabel(match: RegExpExecArray | null, isInline: boolean): SpeakerLabel | undefined {
  if (!match?.groups) return undefined;
  const { name = '', qualifier = '', suffix = '' } = match.groups;
  const separator = classifySeparator(match.groups.separator ?? '');
  if (separator !== 'colon' && UNCAPITALIZED_WORD.test(name)) return undefined;
  const isUpperCase = isUpperCaseText(name) || isUpperCaseText(name.replace(LOWER_CASE_AFFIX, ''));
  if (!isUpperCase && name.split(' ').length > MAX_MIXED_CASE_WORD_COUNT) return undefined;

  const character = name.toUpperCase().replaceAll('’', "'");
  if (
    !/\p{L}/u.test(name) ||
    name.endsWith(',') ||
    character.length > MAX_CHARACTER_NAME_LENGTH ||
    isReservedName(character)
  )
    return undefined;
  const direction = (qualifier + suffix).replace(EXTENSION, '').replace(/^,/, '').trim();
  return { character, direction, separator, isUpperCase, isInline, endOffset: match[0].length };
}

/** Returns the label that fills the whole of `text`. */
export function parseStandaloneLabel(text: string): SpeakerLabel | undefined {
  if (text.length > MAX_LABEL_LENGTH) return undefined;
  const label = createLabel(STANDALONE_LABEL.exec(text) ?? LONG_STANDALONE_LABEL.exec(text), false);
  return label && !isSceneBoundary(text) && !isProductionCue(text) ? label : undefined;
}

function parseInlineLabel(text: string): SpeakerLabel | undefined {
  const prefix = text.slice(0, MAX_LABEL_LENGTH);
  const separatedLabel = createLabel(INLINE_LABEL.exec(prefix), true);
  const isCertain = separatedLabel?.isUpperCase === true || separatedLabel?.separator === 'colon';
  const label = isCertain ? separatedLabel : (createLabel(UNSEPARATED_LABEL.exec(prefix), true) ?? separatedLabel);
  return label && !isSceneBoundary(text) && !isProductionCue(text) ? label : undefined;
}

/** Returns every reading of `text` as a row that has a speaker label. "MARA. NO." has two. */
export function parseSpeakerLabels(text: string): SpeakerLabel[] {
  if (PROSE_OPENING.test(text) && !/[:：]/.test(text)) return [];
  const standaloneLabel = parseStandaloneLabel(text);
  const inlineLabel = parseInlineLabel(text);
  if (standaloneLabel && standaloneLabel.character === inlineLabel?.character) return [standaloneLabel];
  return [standaloneLabel, inlineLabel].filter((label) => label !== undefined);
}
