import { createTestScript } from '../../../test/test-scripts';
import { listContextualStrings } from './contextual-strings';

test("lists the actor's proper nouns, the characters' names and the actor's long words, once each", () => {
  const script = createTestScript({
    lines: [
      ['DEV', 'Ask the harbourmaster in Galway.'],
      ['MARA', 'Thanks, Dev. Tell Niamh about the boathouse.'],
    ],
  });

  expect(listContextualStrings(script)).toEqual(['Dev', 'Niamh', 'Mara', 'boathouse']);
});
