import { z } from 'zod';
import { getUserDirectory } from '../../storage/user-data';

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
