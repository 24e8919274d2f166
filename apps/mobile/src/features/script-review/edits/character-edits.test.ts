import { createTestScript } from '../../../../test/test-scripts';
import { createCharacterNameSchema, mergeCharacter } from './character-edits';

const script = createTestScript({ myCharacterNames: ['MARA'] });
const [dev, mara] = script.characters;

test("moves a merged character's lines to the target", () => {
  const { characters, lines } = mergeCharacter(script, mara.id, dev.id);

  expect(characters).toEqual([dev]);
  expect(new Set(lines.map(({ characterId }) => characterId))).toEqual(new Set([dev.id]));
});

test("gives the actor the character into which the actor's own is merged", () => {
  expect(mergeCharacter(script, mara.id, dev.id).myCharacterIds).toEqual([dev.id]);
});

test('turns the lines into stage directions when the target is null', () => {
  const { lines } = mergeCharacter(script, mara.id, null);

  expect(lines.map(({ characterId }) => characterId)).toEqual([dev.id, null, dev.id, null, dev.id]);
});

test('trims a name and converts it to upper case', () => {
  expect(createCharacterNameSchema([dev]).parse(' Zoë ')).toBe('ZOË');
});

test("rejects another character's name in any case", () => {
  expect(createCharacterNameSchema([dev]).safeParse('dev ').success).toBe(false);
});
