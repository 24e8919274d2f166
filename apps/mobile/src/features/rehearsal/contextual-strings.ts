import { isDialogueLine } from '@rehearsal-reader/rehearsal-engine';
import type { Script } from '../scripts/script';

// A capitalized word inside a sentence is probably a name.
const PROPER_NOUN = /(?<=[\p{L},;] )\p{Lu}\p{Ll}+/gu;
// Word length stands in for rarity, which would need a frequency table for each language.
const LONG_WORD = /\p{L}{9,}/gu;

/** Lists the words that the recognizer should prefer, most useful first: names, then the actor's unusual words. */
export function listContextualStrings({
  characters,
  myCharacterIds,
  lines,
}: Pick<Script, 'characters' | 'myCharacterIds' | 'lines'>): string[] {
  const actorText = lines
    .filter((line) => isDialogueLine(line) && myCharacterIds.includes(line.characterId))
    .map(({ text }) => text)
    .join('\n');
  const characterNames = characters.map(({ name }) => name.charAt(0) + name.slice(1).toLowerCase());
  return [
    ...new Set([...(actorText.match(PROPER_NOUN) ?? []), ...characterNames, ...(actorText.match(LONG_WORD) ?? [])]),
  ];
}
