import { afterAll } from 'vitest';
import { startParserPool, type ParserPool } from '../src/imports/parser-pool';

/** Call it at the top level of a test file. The pool closes after the file's last test. */
export async function startTestParserPool(workerCount = 1, workerUrl?: URL): Promise<ParserPool> {
  const parserPool = await startParserPool({ workerCount, workerUrl });
  afterAll(() => parserPool.close());
  return parserPool;
}
