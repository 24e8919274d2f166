import { z } from 'zod';
import { memoizePerScope, type UserScope } from '../../../app/user-scope';
import { createRecordCollection } from '../../../storage/record-collection';

const exportPreferencesSchema = z.object({
  actorName: z.string().default(''),
  shouldJoin: z.boolean().default(true),
  slatePosition: z.enum(['first', 'last', 'omitted']).default('first'),
});
export type ExportPreferences = z.infer<typeof exportPreferencesSchema>;

const getPreferenceRecords = memoizePerScope(({ storage }) =>
  createRecordCollection(storage, 'export-preferences', exportPreferencesSchema),
);

/** Returns the choices of the previous export, or the defaults. */
export function readExportPreferences(scope: UserScope): ExportPreferences {
  return getPreferenceRecords(scope).readRecord(scope.userId) ?? exportPreferencesSchema.parse({});
}

export function saveExportPreferences(scope: UserScope, preferences: ExportPreferences): void {
  getPreferenceRecords(scope).writeRecord(scope.userId, preferences);
}
