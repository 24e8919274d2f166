import { z } from 'zod';

/** Per user. Deletions count towards it. */
export const MAX_AUDITION_RECORD_COUNT = 10_000;

export const MAX_AUDITION_ROLE_LENGTH = 80;

export const AUDITION_TYPES = ['self-tape', 'in-person', 'callback', 'chemistry'] as const;
export const AUDITION_STATUSES = ['submitted', 'callback', 'pinned', 'booked', 'passed'] as const;

// PostgreSQL text cannot hold U+0000, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/gu;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTER, ''))
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** The fields that the actor edits. */
export const auditionFieldsSchema = z.object({
  date: z.iso.date(),
  project: createTextSchema(120).min(1, 'Enter the project'),
  role: createTextSchema(MAX_AUDITION_ROLE_LENGTH),
  castingContact: createTextSchema(80),
  type: z.enum(AUDITION_TYPES),
  status: z.enum(AUDITION_STATUSES),
  notes: createTextSchema(2000),
  scriptId: z.uuid().nullable(),
  /** The deadline. Unlike `date`, it is an instant. */
  dueAt: z.iso.datetime().nullish(),
});
export type AuditionFields = z.infer<typeof auditionFieldsSchema>;

/** The body of `PUT /auditions/:id`. */
export const auditionWriteSchema = auditionFieldsSchema.extend({
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const auditionSchema = auditionWriteSchema.extend({ id: z.uuid() });
export type Audition = z.infer<typeof auditionSchema>;

export const auditionDeletionSchema = z.object({ id: z.uuid(), deletedAt: z.iso.datetime() });
export type AuditionDeletion = z.infer<typeof auditionDeletionSchema>;

export const auditionListSchema = z.object({
  auditions: z.array(auditionSchema),
  deletions: z.array(auditionDeletionSchema),
});
export type AuditionList = z.infer<typeof auditionListSchema>;
