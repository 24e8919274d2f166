import type { ErrorCode, ParsedScript } from '@rehearsal-reader/contracts';

/** The message that the pool sends to a worker. */
export interface ParseJob {
  /** The bytes of a PDF, or pasted text. */
  content: Uint8Array | string;
  password: string | undefined;
  useOcr: boolean;
  allowSingleCharacter: boolean;
}

/** A refusal is a value, because the structured clone of an `Error` loses its `code`. */
export type ParseResult = { script: ParsedScript } | { errorCode: ErrorCode; message: string };
