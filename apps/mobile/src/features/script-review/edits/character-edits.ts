import { z } from 'zod';
import { createCharacter } from '../../scripts/create-script';
import { characterSchema, type Character, type Script } from '../../scripts/script';

/** Converts a name to upper case, as the parser does, and rejects the name of any of `otherCharacters`. */
export function createCharacterNameSchema(otherCharacters: readonly Character[]): z.ZodType<string, string> {
  const isUnused = (name: string): boolean => otherCharacters.every((character) => character.name !== name);
  return z.string().toUpperCase().pipe(characterSchema.shape.name.refine(isUnused, 'Another character has this name'));
}

export function addCharacter(script: Script, characterId: string, name: string): Script {
  const { characters } = script;
  return { ...script, characters: [...characters, createCharacter(characterId, name, characters.length)] };
}

export function renameCharacter(script: Script, characterId: string, name: string): Script {
  const characters = script.characters.map((character) =>
    character.id === characterId ? { ...character, name } : character,
  );
  return { ...script, characters };
}

/**
 * Deletes the character `sourceId` and gives its lines to `targetId`. The actor keeps playing those lines.
 * A null `targetId` makes them stage directions.
 */
export function mergeCharacter(script: Script, sourceId: string, targetId: string | null): Script {
  const myCharacterIds = script.myCharacterIds.map((id) => (id === sourceId ? targetId : id));
  return {
    ...script,
    myCharacterIds: [...new Set(myCharacterIds)].filter((id) => id !== null),
    characters: script.characters.filter(({ id }) => id !== sourceId),
    lines: script.lines.map((line) => (line.characterId === sourceId ? { ...line, characterId: targetId } : line)),
  };
}
