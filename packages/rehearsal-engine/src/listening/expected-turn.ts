import { maskDirections } from '../text/directions';
import { encodePhonemes } from '../text/phonemes';
import { applyPronunciations, type Pronunciations } from '../text/speakable-text';
import { splitSpokenWords, type SpokenWord } from '../text/words';

const CUT_OFF_ENDING = /[-–—]["'”’?!\s]*$/;
const SENTENCE_ENDING = /[.!?…;–—。！？]|--/;

interface TurnLine {
  readonly lineIndex: number;
  readonly lineId: string;
  readonly text: string;
}

interface ExpectedWord extends SpokenWord {
  readonly lineIndex: number;
  readonly lineId: string;
}

/** The script's text for one actor turn. A position is a count of its phonemes. */
export interface ExpectedTurn {
  readonly words: readonly ExpectedWord[];
  readonly phonemes: string;
  /** The index of the first word that starts at each word boundary, except the turn's end. */
  readonly wordIndexByPosition: ReadonlyMap<number, number>;
  readonly sentenceStartPositions: readonly number[];
  /** True if the turn ends in a dash: the next speaker interrupts it. */
  readonly isCutOff: boolean;
  /** Applied to `phonemes`, and so to the transcript, which can spell a name as the script does. */
  readonly pronunciations: Pronunciations;
}

export function createExpectedTurn(lines: readonly TurnLine[], pronunciations: Pronunciations): ExpectedTurn {
  const words = lines.flatMap(({ lineIndex, lineId, text: lineText }) =>
    splitSpokenWords(lineText).map(({ text, displayWordIndex }) => ({ text, displayWordIndex, lineIndex, lineId })),
  );
  const wordIndexByPosition = new Map<number, number>();
  const sentenceStartPositions: number[] = [];
  let phonemes = '';
  for (const [wordIndex, { text }] of words.entries()) {
    if (!wordIndexByPosition.has(phonemes.length)) wordIndexByPosition.set(phonemes.length, wordIndex);
    if (SENTENCE_ENDING.test(words[wordIndex - 1]?.text ?? '')) sentenceStartPositions.push(phonemes.length);
    phonemes += encodePhonemes(applyPronunciations(text, pronunciations));
  }
  wordIndexByPosition.delete(phonemes.length);
  return {
    words,
    phonemes,
    wordIndexByPosition,
    sentenceStartPositions,
    pronunciations,
    isCutOff: CUT_OFF_ENDING.test(maskDirections(lines.at(-1)?.text ?? '')),
  };
}
