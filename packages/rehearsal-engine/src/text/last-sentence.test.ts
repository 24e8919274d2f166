import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractLastSentence } from './last-sentence';

test.each([
  ['Window seat. Every time. Facing forward.', 'Facing forward.'],
  ['Blue? With a lighthouse on the lid?', 'With a lighthouse on the lid?'],
  ['Missing persons is upstairs.', 'Missing persons is upstairs.'],
  ['Sit down. Mr. Hale and Dr. Ruiz are late.', 'Mr. Hale and Dr. Ruiz are late.'],
  ['No. Ask J. Hale of the U.S. Navy.', 'Ask J. Hale of the U.S. Navy.'],
  ['So do I. Get in.', 'Get in.'],
  ['Wait. I thought... I thought you left.', 'I thought... I thought you left.'],
  ['Wait. I thought . . . I thought you left.', 'I thought . . . I thought you left.'],
  ['He said "Run." So I ran.', 'So I ran.'],
  ['Listen. "Why?" she said.', '"Why?" she said.'],
  ['Stop. I never--', 'I never--'],
  ['Count them. 24 in all.', '24 in all.'],
  ['Fine. Take it. (He sits. He sighs.)', 'Take it. (He sits. He sighs.)'],
  ['Fine. (sighs) Take it.', 'Take it.'],
  ['Ya voy. ¿Dónde estás?', '¿Dónde estás?'],
  ['Tu pars ? Reste ici.', 'Reste ici.'],
  ['待って。どこへ行くの？', 'どこへ行くの？'],
  ['...', '...'],
])('the last sentence of %j is %j', (text, expectedSentence) => {
  expect(extractLastSentence(text)).toBe(expectedSentence);
});

test('the last sentence is a suffix of the text', () => {
  const unit = fc.constantFrom('Go', 'now', 'Mr', ' ', '. ', '? ', '...', '--', '(sighs)', '"');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(text.trim().endsWith(extractLastSentence(text.trim()))).toBe(true);
    }),
    { seed: 8 },
  );
});
