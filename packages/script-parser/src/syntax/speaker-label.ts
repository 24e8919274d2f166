import { MAX_CHARACTER_NAME_LENGTH } from '@rehearsal-reader/contracts';
import {
  INLINE_LABEL,
  LONG_STANDALONE_LABEL,
  NUMBER_LABEL,
  STANDALONE_LABEL,
  UNSEPARATED_LABEL,
  UNSTYLED_LABEL,
} from './label-patterns';
import { isFunctionWord, isReservedName } from './reserved-names';
import { hasLetter, isProductionCue, isSceneBoundary, isUpperCase as isUpperCaseText } from './text-patterns';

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

/** A note on how a voice is heard, or that it continues: "(V.O.)", "(O.S./CONT'D)", " VO". */
const EXTENSION =
  /\((?:[\s/,;.]|V\.?\/?O|O\.?[SC]|CONT(?:['’`]?D|INUED|INUING)?|OFF(?:[- ]?(?:SCREEN|STAGE|CAMERA))?|VOICE[- ]?OVER)*\)|^ (?:V\.?\/?O|O\.[SC]|CONT['’]D|VOICE[- ]?OVER)\.?/gi;
/** Lower-case parts of a name in capitals: McKAY, MARA and DEV, 2nd GUARD. */
const LOWER_CASE_AFFIX =
  /\b(?:Ma?c|D[aeiu]|L[ae]|Mrs?\.?|Ms\.?|Dr\.?) ?(?=\p{Lu}{2})| (?:and|und|et|y|og|de|van|von) |(?<=\d)(?:st|nd|rd|th)|['’]s\b|ß/gu;
/** A word in lower case, other than the particles of a name such as "Joan of Arc". */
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
  if (name.endsWith(',') || character.length > MAX_CHARACTER_NAME_LENGTH || isReservedName(character)) return undefined;
  const direction = (qualifier + suffix).replace(EXTENSION, '').replace(/^,/, '').trim();
  return { character, direction, separator, isUpperCase, isInline, endOffset: match[0].length };
}

function createNamedLabel(match: RegExpExecArray | null, isInline: boolean): SpeakerLabel | undefined {
  const label = createLabel(match, isInline);
  return label && hasLetter(label.character) ? label : undefined;
}

/** Returns the label that fills the whole of `text`. */
export function parseStandaloneLabel(text: string): SpeakerLabel | undefined {
  if (text.length > MAX_LABEL_LENGTH) return undefined;
  const label = createNamedLabel(STANDALONE_LABEL.exec(text) ?? LONG_STANDALONE_LABEL.exec(text), false);
  return label && !isSceneBoundary(text) && !isProductionCue(text) ? label : undefined;
}

function parseInlineLabel(text: string): SpeakerLabel | undefined {
  const prefix = text.slice(0, MAX_LABEL_LENGTH);
  const separatedLabel = createNamedLabel(INLINE_LABEL.exec(prefix), true);
  const isCertain = separatedLabel?.isUpperCase === true || separatedLabel?.separator === 'colon';
  const label = isCertain ? separatedLabel : (createNamedLabel(UNSEPARATED_LABEL.exec(prefix), true) ?? separatedLabel);
  return label && !isSceneBoundary(text) && !isProductionCue(text) ? label : undefined;
}

/** Returns the label at the start of `text` whose character is a digit. It is as distinct as a name in capitals. */
export function parseNumberLabels(text: string): SpeakerLabel[] {
  const match = NUMBER_LABEL.exec(text.slice(0, MAX_LABEL_LENGTH));
  const label = createLabel(match, match?.[0] !== text);
  return label ? [{ ...label, isUpperCase: true }] : [];
}

/** Returns the label of `text` that only the next capital letter delimits, as in "Mara Where were you?". */
export function parseUnstyledLabels(text: string): SpeakerLabel[] {
  const label = createLabel(UNSTYLED_LABEL.exec(text), true);
  return label && !isFunctionWord(label.character) ? [label] : [];
}

/** Returns every reading of `text` as a row that has a speaker label. "MARA. NO." has two. */
export function parseSpeakerLabels(text: string): SpeakerLabel[] {
  if (PROSE_OPENING.test(text) && !/[:：]/.test(text)) return [];
  const standaloneLabel = parseStandaloneLabel(text);
  const inlineLabel = parseInlineLabel(text);
  if (standaloneLabel && standaloneLabel.character === inlineLabel?.character) return [standaloneLabel];
  return [standaloneLabel, inlineLabel].filter((label) => label !== undefined);
}
