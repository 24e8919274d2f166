import { compareVoiceQuality, type Voice } from '../../services/speech-synthesizer';
import { countLinesByCharacterId, type Character, type Script } from '../scripts/script';
import { getLanguageCode } from './locales';
import type { SpeechCapabilities } from './speech-capabilities';

type Cast = Pick<Script, 'characters' | 'myCharacterIds' | 'lines'>;
type InstalledVoices = Pick<SpeechCapabilities, 'voices' | 'recognitionLocale'>;

export interface VoiceAssignment {
  voiceIdByCharacterId: ReadonlyMap<string, string>;
  /** Speaks line prompts, and any character that is absent from `voiceIdByCharacterId`. */
  defaultVoiceId: string;
}

/** Lists the voices of the language that the actor speaks: best quality first, then the actor's own region. */
export function rankVoices({ voices, recognitionLocale }: InstalledVoices): Voice[] {
  return voices
    .filter(({ locale }) => getLanguageCode(locale) === getLanguageCode(recognitionLocale))
    .sort(
      (first, second) =>
        compareVoiceQuality(first, second) ||
        Number(second.locale === recognitionLocale) - Number(first.locale === recognitionLocale),
    );
}

/** Lists the characters that the reader performs in `lines`, largest part first. */
export function listReaderCharacters({ characters, myCharacterIds, lines }: Cast): Character[] {
  const lineCountByCharacterId = countLinesByCharacterId(lines);
  const getLineCount = ({ id }: Character): number => lineCountByCharacterId.get(id) ?? 0;
  return characters
    .filter((character) => !myCharacterIds.includes(character.id) && getLineCount(character) > 0)
    .sort((first, second) => getLineCount(second) - getLineCount(first));
}

/**
 * A character keeps its chosen voice while that voice is installed. The others get the best unused voices, starting
 * with `preferredVoiceId`, and share voices only when none is left. Returns null when no voice is usable.
 */
export function assignVoices(
  cast: Cast,
  installedVoices: InstalledVoices,
  preferredVoiceId: string | null,
): VoiceAssignment | null {
  const isInstalled = (voiceId: string | null): voiceId is string =>
    installedVoices.voices.some(({ id }) => id === voiceId);
  const rankedVoiceIds = rankVoices(installedVoices).map(({ id }) => id);
  const candidateVoiceIds = [...new Set([preferredVoiceId, ...rankedVoiceIds].filter(isInstalled))];

  const characters = listReaderCharacters(cast);
  const chosenVoiceIds = characters.map(({ voiceId }) => voiceId).filter(isInstalled);
  const defaultVoiceId = candidateVoiceIds[0] ?? chosenVoiceIds[0];
  if (defaultVoiceId === undefined) return null;

  const automaticVoiceIds = [
    ...candidateVoiceIds.filter((voiceId) => !chosenVoiceIds.includes(voiceId)),
    ...candidateVoiceIds.filter((voiceId) => chosenVoiceIds.includes(voiceId)),
  ];
  const voiceIdByCharacterId = new Map<string, string>();
  let automaticCount = 0;
  for (const { id, voiceId } of characters) {
    if (isInstalled(voiceId)) {
      voiceIdByCharacterId.set(id, voiceId);
    } else {
      voiceIdByCharacterId.set(id, automaticVoiceIds[automaticCount % automaticVoiceIds.length] ?? defaultVoiceId);
      automaticCount += 1;
    }
  }
  return { voiceIdByCharacterId, defaultVoiceId };
}
