import { MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import { expect, test } from 'vitest';
import { deriveKeys } from '../keys';
import { computeContentHash } from './content-hash';

const keys = deriveKeys('test');

test.each([0, -1])('distinguishes two large files that differ only at index %i', async (index) => {
  const bytes = new Uint8Array(MAX_PDF_BYTE_COUNT - 1);

  expect(await computeContentHash(keys, bytes.with(index, 1))).not.toBe(await computeContentHash(keys, bytes));
});

test('depends on the server secret', async () => {
  expect(await computeContentHash(deriveKeys('other'), 'text')).not.toBe(await computeContentHash(keys, 'text'));
});
