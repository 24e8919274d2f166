import type { ErrorCode } from '@rehearsal-reader/contracts';

/** The message that the pool sends to a worker. */
export interface ParseJob {
  /** The bytes of a PDF, or pasted text. */
  content: Uint8Array | string;
  password: string | undefined;
  useOcr: boolean;
  allowSingleCharacter: boolean;
}

/**
 * `scriptJson` is a serialized `ParsedScript`, so the main thread neither clones nor serializes thousands of lines. A
 * refusal is a value, because the structured clone of an `Error` loses its `code`.
 */
export type ParseResult = { scriptJson: string } | { errorCode: ErrorCode; message: string };
