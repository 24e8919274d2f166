import { z } from 'zod';

const BYTES_PER_MB = 1024 * 1024;

export const MAX_PDF_BYTE_COUNT = 25 * BYTES_PER_MB;
export const MAX_TEXT_BYTE_COUNT = BYTES_PER_MB;
export const MAX_PAGE_COUNT = 300;
export const MAX_OCR_PAGE_COUNT = 10;
export const MAX_LINE_TEXT_LENGTH = 2000;
export const MAX_CHARACTER_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 120;
export const PARSE_TIMEOUT_MS = 45_000;

export const textImportSchema = z.object({ text: z.string(), fileName: z.string() });

const parsedLineSchema = z.object({
  /** One-based position in `lines`. */
  order: z.int().min(1),
  /** Null for a stage direction. */
  character: z.string().min(1).max(MAX_CHARACTER_NAME_LENGTH).nullable(),
  text: z.string().min(1).max(MAX_LINE_TEXT_LENGTH),
  isExcluded: z.boolean(),
});
export type ParsedLine = z.infer<typeof parsedLineSchema>;

/** `startOrder` and `endOrder` are inclusive. */
const parsedSceneSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  startOrder: z.int().min(1),
  endOrder: z.int().min(1),
});
export type ParsedScene = z.infer<typeof parsedSceneSchema>;

export const parsedScriptSchema = z.object({
  characters: z.array(z.string()),
  lines: z.array(parsedLineSchema),
  scenes: z.array(parsedSceneSchema),
});
export type ParsedScript = z.infer<typeof parsedScriptSchema>;

export const importResponseSchema = parsedScriptSchema.extend({ freeImportsUsed: z.int().min(0) });
export type ImportResponse = z.infer<typeof importResponseSchema>;
