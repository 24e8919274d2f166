import {
  auditionDeletionSchema,
  auditionSchema,
  type Audition,
  type AuditionDeletion,
  type AuditionFields,
} from '@rehearsal-reader/contracts';
import { z } from 'zod';

/** The result of one write. A deletion is a write with its own timestamp. */
export type AuditionVersion = Audition | AuditionDeletion;

/**
 * The sync status is stored with the version, so that one atomic write changes both.
 * The schema is compiled, because opening the list validates every record.
 */
export const auditionRecordSchema = z.compile(
  z.object({
    version: z.union([auditionSchema, auditionDeletionSchema]),
    /** `invalid` and `over_limit` are the server's reasons for rejecting the version. */
    syncStatus: z.enum(['synced', 'pending', 'invalid', 'over_limit']),
  }),
);
export type AuditionRecord = z.infer<typeof auditionRecordSchema>;
export type SyncStatus = AuditionRecord['syncStatus'];

export function isAudition(version: AuditionVersion): version is Audition {
  return 'updatedAt' in version;
}

/** Omits deletions. */
export function extractAuditions(records: readonly AuditionRecord[]): Audition[] {
  return records.map(({ version }) => version).filter(isAudition);
}

export function getVersionTimeMs(version: AuditionVersion): number {
  return Date.parse(isAudition(version) ? version.updatedAt : version.deletedAt);
}

export interface WriteContext {
  id: string;
  previousVersion: AuditionVersion | undefined;
  timeMs: number;
}

/** The timestamp is later than that of `previousVersion`, even when the phone's clock is slow. */
function createNextTimestamp({ previousVersion, timeMs }: WriteContext): string {
  const minTimeMs = previousVersion ? getVersionTimeMs(previousVersion) + 1 : timeMs;
  return new Date(Math.max(timeMs, minTimeMs)).toISOString();
}

export function createEditVersion(fields: AuditionFields, context: WriteContext): Audition {
  const { id, previousVersion } = context;
  const updatedAt = createNextTimestamp(context);
  const createdAt = previousVersion && isAudition(previousVersion) ? previousVersion.createdAt : updatedAt;
  return { ...fields, id, createdAt, updatedAt };
}

export function createDeletionVersion(context: WriteContext): AuditionDeletion {
  return { id: context.id, deletedAt: createNextTimestamp(context) };
}
