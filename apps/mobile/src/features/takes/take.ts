import { z } from 'zod';
import { RECORDING_END_REASONS } from '../../services/camera';
import { trimSchema } from './trim';

export const takeSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  /** Null for a take of the whole script. */
  sceneId: z.string().nullable(),
  /** Counts from 1 within the scene. */
  number: z.int().min(1),
  /** A `FileSystem` path, in a directory that holds only this take. */
  filePath: z.string(),
  /** The 1-based position, in the script, of the line at which the take starts. */
  startLineOrder: z.int().min(1),
  createdAt: z.iso.datetime(),
  /** Null from before the recording starts until its file is closed or recovered. */
  endReason: z.enum([...RECORDING_END_REASONS, 'appClosed']).nullable(),
  /** Null during the recording, and for a recovered take whose file cannot be read. */
  durationSec: z.number().nullable(),
  /** Seconds into the file. Null if unknown. */
  firstLineStartSec: z.number().nullable(),
  /** Seconds into the file. Null if the last line was not reached, or ended on a timed guess. */
  lastLineEndSec: z.number().nullable(),
  /** Null until the actor changes the preset trim. */
  trim: trimSchema.nullable(),
  /** False until the actor chooses Keep. Only Discard deletes a take. */
  isKept: z.boolean(),
  isFavorite: z.boolean(),
});
export type Take = z.infer<typeof takeSchema>;
export type PlayableTake = Take & { durationSec: number };

export function isPlayableTake(take: Take): take is PlayableTake {
  return take.durationSec !== null;
}
