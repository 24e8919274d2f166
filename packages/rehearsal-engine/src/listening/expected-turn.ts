import { maskDirections } from '../text/directions';
import { encodePhonemes } from '../text/phonemes';
import { applyPronunciations, type Pronunciations } from '../text/speakable-text';
import { splitSpokenWords, type SpokenWord } from '../text/words';

const CUT_OFF_ENDING = /[-–—]["'”’?!\s]*$/;

interface TurnLine {
  readonly lineIndex: number;
  readonly lineId: string;
  readonly text: string;
}

interface ExpectedWord extends SpokenWord {
  readonly lineIndex: number;
  readonly lineId: string;
  /** The word's range in the turn's phonemes. */
  readonly startPosition: number;
  readonly endPosition: number;
}

/** The script's text for one actor turn. A position is a count of its phonemes. */
export interface ExpectedTurn {
  readonly words: readonly ExpectedWord[];
  readonly phonemes: string;
  /** True if the turn ends in a dash: the next speaker interrupts it. */
  readonly isCutOff: boolean;
}

export function createExpectedTurn(lines: readonly TurnLine[], pronunciations: Pronunciations): ExpectedTurn {
  const words: ExpectedWord[] = [];
  let phonemes = '';
  for (const { lineIndex, lineId, text: lineText } of lines) {
    for (const { text, displayWordIndex } of splitSpokenWords(lineText)) {
      const startPosition = phonemes.length;
      phonemes += encodePhonemes(applyPronunciations(text, pronunciations));
      words.push({ text, displayWordIndex, lineIndex, lineId, startPosition, endPosition: phonemes.length });
    }
  }
  return { words, phonemes, isCutOff: CUT_OFF_ENDING.test(maskDirections(lines.at(-1)?.text ?? '')) };
}
