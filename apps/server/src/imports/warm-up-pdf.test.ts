import { parsePdf } from '@rehearsal-reader/script-parser';
import { expect, test } from 'vitest';
import { WARM_UP_PDF } from './warm-up-pdf';

test('is a script that passes through every stage of the parser', async () => {
  expect((await parsePdf(WARM_UP_PDF)).characters).toEqual(['MARA', 'DEV']);
});
