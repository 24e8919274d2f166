import { randomUUID } from 'node:crypto';
import { createScript } from '../src/features/scripts/create-script';

const DEFAULT_LINES = [
  ['DEV', 'You came back for something.'],
  ['MARA', 'I came back because you kept the key to the boathouse all winter.'],
  ['DEV', 'Somebody had to check the roof.'],
  ['MARA', 'And did it hold?'],
  ['DEV', 'Better than we did.'],
];

/**
 * `lines` are `[character, text]` pairs, with a null character for a stage direction.
 * `scenes` have the server's form: `{ title, startOrder, endOrder }`.
 */
export function createTestScript({
  title = 'The Boathouse',
  lines = DEFAULT_LINES,
  scenes = [{ title: 'Scene 1', startOrder: 1, endOrder: lines.length }],
  myCharacterNames = ['MARA'],
  importedAt = new Date().toISOString(),
} = {}) {
  const script = createScript(
    {
      characters: [...new Set(lines.map(([character]) => character).filter(Boolean))],
      lines: lines.map(([character, text], index) => ({ order: index + 1, character, text, isExcluded: false })),
      scenes,
    },
    { id: randomUUID(), title, sourceFileName: 'sides.pdf', importedAt },
  );
  const myCharacters = script.characters.filter(({ name }) => myCharacterNames.includes(name));
  return { ...script, myCharacterIds: myCharacters.map(({ id }) => id) };
}
