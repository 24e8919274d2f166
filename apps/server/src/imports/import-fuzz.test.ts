import { createScreenplayPdf } from '@rehearsal-reader/script-parser/dev';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importPdf, importText, SCENE_LINES } from '../../test/imports';
import { startTestParserPool } from '../../test/parser-pool';
import { getOutcome, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

const originalPdfBytes = await createScreenplayPdf(SCENE_LINES);
const byteIndexArbitrary = fc.noBias(fc.nat(originalPdfBytes.length - 1));

const mutatedPdfArbitrary = fc.oneof(
  byteIndexArbitrary.map((byteCount) => originalPdfBytes.subarray(0, byteCount)),
  fc
    .tuple(byteIndexArbitrary, fc.nat(40), fc.uint8Array())
    .map(([index, removedCount, insertedBytes]) =>
      Uint8Array.from([...originalPdfBytes].toSpliced(index, removedCount, ...insertedBytes)),
    ),
  fc
    .array(fc.tuple(byteIndexArbitrary, fc.nat(255)), { minLength: 1 })
    .map((replacements) => replacements.reduce((bytes, [index, value]) => bytes.with(index, value), originalPdfBytes)),
);

const randomTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('\nMARA\n', '\n\nDEV (V.O.)\n', '\nMara: ', 'INT. HALL - DAY', 'START', 'END', '(', ')', ':'),
    fc.constantFrom('\n', '\r\n', '\t', ' ', '\0', '\ud800', 'ß'.repeat(40), 'A'.repeat(130), 'word '.repeat(450)),
    fc.string({ unit: 'binary' }),
  ),
  size: 'medium',
});

const parserPool = await startTestParserPool();

test.each([
  ['mutated PDF', mutatedPdfArbitrary, importPdf],
  ['random text', randomTextArbitrary, importText],
])('parses or refuses every %s', async (_description, contentArbitrary, importContent) => {
  const server = await createTestServer({ parserPool });

  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      const response = await importContent(await signInByEmail(server), content);

      expect(getOutcome(response)).toMatch(/^(200|413|422)/);
    }),
    { seed: 4, numRuns: 80, endOnFailure: true },
  );
});
