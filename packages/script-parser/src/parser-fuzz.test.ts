import { parsedScriptSchema } from '@rehearsal-reader/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createContentStreamPdf } from '../dev/sample-pdfs';
import { SCENE_ROWS } from '../dev/sample-scene';
import { ImportError, parsePdf, parseText } from '.';

const SEED = 4;
const TEXT_FRAGMENTS = [
  'MARA',
  'DEV',
  'Ana: ',
  ': ',
  '\n',
  '\n\n',
  '\t',
  '     ',
  '(',
  ')',
  '[',
  '.',
  '*',
  'INT. ',
  'START',
  'END',
  'FYI',
  '12',
];

const ACCEPTED_OUTCOMES = ['valid script', ImportError.name];

/** Returns "valid script", or the name of the error that `parse` or the validation throws. */
async function getOutcome(parse) {
  try {
    parsedScriptSchema.parse(await parse());
    return 'valid script';
  } catch (error) {
    return error.name;
  }
}

test('parses or refuses any mutation of a PDF', async () => {
  const rowOperators = SCENE_ROWS.map((row) => `(${row})'`).join('\n');
  const pdfBytes = await createContentStreamPdf(
    `BT /Courier 12 Tf 12 TL 1 0 0 1 108 700 Tm ${rowOperators} ET 170 660 m 420 600 l S`,
  );
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-. ')));
  const mutationsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat(pdfBytes.length - 1)), byteArbitrary), {
    minLength: 1,
  });
  const property = fc.asyncProperty(mutationsArbitrary, async (mutations) => {
    const mutatedBytes = mutations.reduce((bytes, [offset, value]) => bytes.with(offset, value), pdfBytes);

    expect(await getOutcome(() => parsePdf(mutatedBytes))).toBeOneOf(ACCEPTED_OUTCOMES);
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('parses or refuses any text', async () => {
  const fragmentArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...TEXT_FRAGMENTS), weight: 5 },
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  const property = fc.asyncProperty(
    fc.array(fragmentArbitrary, { size: 'medium' }),
    fc.boolean(),
    async (fragments, allowSingleCharacter) => {
      expect(await getOutcome(() => parseText(fragments.join(''), { allowSingleCharacter }))).toBeOneOf(
        ACCEPTED_OUTCOMES,
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 500 });
});
