import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScreenplayPdf } from '../dev/sample-pdfs';
import { SCENE_ROWS } from '../dev/sample-scene';
import { SCRIPT_FORMATS } from '../dev/script-layout';
import { parseRows } from '../dev/parse-generated';
import { parsePdf, parseText } from '.';

const SEED = 4;
const NAMES = ['MARA', 'DEV', 'DR. OKAFOR', 'OFFICER #2', 'JEAN-LUC', "O'MALLEY", 'ZOË', 'YOUNG TOM'];
const WORDS = ['key', 'garage', 'never', 'under', 'a', 'flowerpot', 'yesterday', 'we', 'found', 'nothing', 'café'];

const sentenceArbitrary = fc
  .tuple(
    fc.constantFrom('You', 'Maybe', 'But', 'I'),
    fc.array(fc.constantFrom(...WORDS), { minLength: 1 }),
    fc.constantFrom('.', '?', '!', '...'),
  )
  .map(([firstWord, words, punctuation]) => `${firstWord} ${words.join(' ')}${punctuation}`);
const speechArbitrary = fc
  .array(sentenceArbitrary, { minLength: 1, maxLength: 4 })
  .map((sentences) => sentences.join(' '));
const sceneArbitrary = fc
  .tuple(
    fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 3 }),
    fc.array(speechArbitrary, { minLength: 6, maxLength: 40, size: 'max' }),
  )
  .map(([names, speeches]) => speeches.map((text, index) => ({ character: names[index % names.length], text })));
const layoutArbitrary = fc.record({
  format: fc.constantFrom(...Object.values(SCRIPT_FORMATS)),
  font: fc.constantFrom('Courier', 'Helvetica', 'TimesRoman'),
  fontSize: fc.integer({ min: 10, max: 13 }),
  leftMargin: fc.integer({ min: 40, max: 110 }),
  lineHeight: fc.constantFrom(1, 1.2, 1.5),
  pageSize: fc.constantFrom([612, 792], [595, 842]),
  isSideways: fc.boolean(),
});

/** Rows of any shape and indent. Each has one word, such as "word7x", that occurs nowhere else. */
const irregularRowsArbitrary = fc
  .array(
    fc.tuple(
      fc.nat(30),
      fc.constantFrom(
        '@',
        'The @ falls.',
        '(@)',
        '(@',
        '@)',
        '[@]',
        'MARA: @',
        'DEV (@)',
        'DEV     @',
        'left      @',
        'INT. @ - DAY',
        'SFX: @',
        'MARA',
        '',
      ),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((rows) => rows.map(([indent, template], index) => ' '.repeat(indent) + template.replace('@', `word${index}x`)));

const listUniqueWords = (value) =>
  (
    JSON.stringify(value)
      .toLowerCase()
      .match(/word\d+x/g) ?? []
  ).toSorted();

test('recovers every speech from any layout', async () => {
  const property = fc.asyncProperty(sceneArbitrary, layoutArbitrary, async (elements, layout) => {
    const { lines } = await parsePdf(await createScreenplayPdf(elements, layout));

    expect(lines).toMatchObject(elements);
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('keeps every word of pasted text exactly once', () => {
  const property = fc.property(irregularRowsArbitrary, (rows) => {
    const { lines } = parseText([...SCENE_ROWS, ...rows].join('\n'), { allowSingleCharacter: true });

    expect(listUniqueWords(lines)).toEqual(listUniqueWords(rows));
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('keeps every word of a PDF page exactly once', async () => {
  const property = fc.asyncProperty(irregularRowsArbitrary, async (rows) => {
    const { lines } = await parseRows([...rows, '', ...SCENE_ROWS]);

    expect(listUniqueWords(lines)).toEqual(listUniqueWords(rows));
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('gives the same script for every line ending', () => {
  const lineEndingArbitrary = fc.constantFrom('\r\n', '\r', '\u2028', ' \n');
  const property = fc.property(irregularRowsArbitrary, lineEndingArbitrary, (irregularRows, lineEnding) => {
    const rows = [...SCENE_ROWS, ...irregularRows];
    const options = { allowSingleCharacter: true };

    expect(parseText(rows.join(lineEnding), options)).toEqual(parseText(rows.join('\n'), options));
  });

  fc.assert(property, { seed: SEED });
});
