import { MAX_TEXT_BYTE_COUNT, type ParsedScript } from '@rehearsal-reader/contracts';
import { assertWithinLimit } from './limits';
import { parsePages } from './parse-pages';
import { readPlainText } from './plain-text/read-plain-text';
import { mergePhrases } from './spans/phrases';

export interface ParseTextOptions {
  /** Accept a monologue, with or without a speaker label. */
  allowSingleCharacter?: boolean;
}

/** Parses pasted or typed text. Throws an `ImportError` if it is refused. */
export function parseText(text: string, { allowSingleCharacter = false }: ParseTextOptions = {}): ParsedScript {
  assertWithinLimit('textByteCount', Buffer.byteLength(text), MAX_TEXT_BYTE_COUNT);
  return parsePages([mergePhrases(readPlainText(text))], { allowSingleCharacter, isRecognized: false });
}
