import { z } from 'zod';
import { memoizePerScope, type UserScope } from '../../app/user-scope';
import { createRecordCollection } from '../../storage/record-collection';
import { readerDefaultsSchema, scriptSettingsSchema } from './rehearsal-settings';

/** The duration of each actor turn when it was last rehearsed, by the id of its first line. */
type TurnDurations = Readonly<Record<string, number>>;

/** `settingOverrides` and `turnDurations` have one record per script id. */
export const getRehearsalRecords = memoizePerScope(({ storage }) => ({
  readerDefaults: createRecordCollection(storage, 'reader-defaults', readerDefaultsSchema),
  settingOverrides: createRecordCollection(storage, 'rehearsal-settings', scriptSettingsSchema.partial()),
  turnDurations: createRecordCollection(storage, 'turn-durations', z.record(z.string(), z.number())),
}));

export function readTurnDurations(scope: UserScope, scriptId: string): TurnDurations {
  return getRehearsalRecords(scope).turnDurations.readRecord(scriptId) ?? {};
}

/** Keeps the stored duration of each turn that is absent from `turnDurationsMs`. Throws when the write fails. */
export function saveTurnDurations(scope: UserScope, scriptId: string, turnDurationsMs: TurnDurations): void {
  if (Object.keys(turnDurationsMs).length === 0) return;
  const mergedDurationsMs = { ...readTurnDurations(scope, scriptId), ...turnDurationsMs };
  getRehearsalRecords(scope).turnDurations.writeRecord(scriptId, mergedDurationsMs);
}

export function deleteRehearsalRecords(scope: UserScope, scriptId: string): void {
  const { settingOverrides, turnDurations } = getRehearsalRecords(scope);
  settingOverrides.deleteRecord(scriptId);
  turnDurations.deleteRecord(scriptId);
}
