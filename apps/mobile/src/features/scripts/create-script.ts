import type { ParsedScript } from '@rehearsal-reader/contracts';
import type { Character, Script } from './script';

// Mid-tones that are distinct from the amber accent and visible on both themes.
const CHARACTER_COLORS = [
  '#3F8FBF',
  '#D0605E',
  '#4C9F70',
  '#9672CB',
  '#C96CA5',
  '#2F9C9C',
  '#8A9234',
  '#A87C5A',
] as const;

type ScriptOrigin = Pick<Script, 'id' | 'title' | 'sourceFileName' | 'importedAt'>;

/** `characterIndex` is the character's index in `Script.characters`, and selects its colour. */
export function createCharacter(id: string, name: string, characterIndex: number): Character {
  const color = CHARACTER_COLORS[characterIndex % CHARACTER_COLORS.length] ?? CHARACTER_COLORS[0];
  return { id, name, voiceId: null, color };
}

/** Converts the server's parse result to the stored form. No character is the actor's yet. */
export function createScript(parsedScript: ParsedScript, origin: ScriptOrigin): Script {
  const characters = parsedScript.characters.map((name, index) =>
    createCharacter(`character-${index + 1}`, name, index),
  );
  const characterIdByName = new Map<string | null, string>(characters.map(({ name, id }) => [name, id]));

  return {
    ...origin,
    isDemo: false,
    lastRehearsedAt: null,
    myCharacterIds: [],
    characters,
    lines: parsedScript.lines.map(({ order, character, text, isExcluded }) => ({
      id: `line-${order}`,
      characterId: characterIdByName.get(character) ?? null,
      text,
      isExcluded,
    })),
    scenes: parsedScript.scenes.map(({ title, startOrder, endOrder }, index) => ({
      id: `scene-${index + 1}`,
      title,
      startLineIndex: startOrder - 1,
      endLineIndex: endOrder - 1,
    })),
  };
}
