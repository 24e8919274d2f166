import { MAX_TITLE_LENGTH } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { getUserDirectory } from '../../storage/user-data';

export const DEFAULT_TITLE = 'Untitled sides';

/** An import whose script is not stored yet. It has no field for a PDF password, so none is ever written. */
export const pendingImportSchema = z.object({
  /** The `Idempotency-Key` of every upload, and the id of the resulting script. */
  id: z.uuid(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  source: z.discriminatedUnion('type', [
    z.object({ type: z.literal('pdf'), fileName: z.string() }),
    z.object({ type: z.literal('text'), text: z.string() }),
  ]),
  /** The options of the latest upload. Null until the first upload starts. */
  uploadOptions: z.object({ useOcr: z.boolean(), allowSingleCharacter: z.boolean() }).nullable(),
});
export type PendingImport = z.infer<typeof pendingImportSchema>;

export function getPendingPdfPath(userId: string, importId: string): string {
  return `${getUserDirectory(userId)}/imports/${importId}.pdf`;
}

/** Returns a valid script title for any `fileName`. */
export function deriveTitle(fileName: string): string {
  const words = fileName.replace(/\.pdf$/i, '').replace(/[\s_]+/g, ' ');
  return words.trim().slice(0, MAX_TITLE_LENGTH).trim() || DEFAULT_TITLE;
}
