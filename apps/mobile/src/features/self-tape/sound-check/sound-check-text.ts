import { splitDisplayWords } from '@rehearsal-reader/rehearsal-engine';
import { getLanguageCode } from '../../rehearsal/locales';
import type { Script } from '../../scripts/script';
import { listStartLines } from '../setup/start-lines';

const EXCERPT_WORD_COUNT = 8;

export interface SoundCheckText {
  readerText: string;
  actorText: string;
}

const ENGLISH_TEXT: SoundCheckText = {
  readerText: 'This is your reader. Shall we begin?',
  actorText: 'I know my lines and I am ready to go.',
};

function findLongestExcerpt(script: Script, isMine: boolean): string | undefined {
  const [longestLine] = listStartLines(script, null)
    .filter((line) => line.isMine === isMine)
    .sort((left, right) => right.text.length - left.text.length);
  return longestLine && splitDisplayWords(longestLine.text).slice(0, EXCERPT_WORD_COUNT).join('').trim();
}

/** A recognizer for another language would not match the English sentence, so the script supplies the words. */
export function selectSoundCheckText(script: Script, recognitionLocale: string): SoundCheckText {
  if (getLanguageCode(recognitionLocale) === 'en') return ENGLISH_TEXT;
  return {
    readerText: findLongestExcerpt(script, false) ?? ENGLISH_TEXT.readerText,
    actorText: findLongestExcerpt(script, true) ?? ENGLISH_TEXT.actorText,
  };
}
