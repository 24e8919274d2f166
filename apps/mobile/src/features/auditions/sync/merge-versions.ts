import { getVersionTimeMs, type AuditionRecord, type AuditionVersion } from '../audition-record';

function hasEqualFields(a: Record<string, unknown>, b: Record<string, unknown>): boolean {
  const fieldNames = Object.keys(a);
  return fieldNames.length === Object.keys(b).length && fieldNames.every((name) => a[name] === b[name]);
}

/** Last write wins, and the server wins a tie. Returns `record` itself when it needs no change. */
function mergeRecord(record: AuditionRecord, serverVersion: AuditionVersion | undefined): AuditionRecord {
  const isSynced = record.syncStatus === 'synced';
  if (serverVersion && isSynced && hasEqualFields(record.version, serverVersion)) return record;
  if (serverVersion && getVersionTimeMs(serverVersion) >= getVersionTimeMs(record.version)) {
    return { version: serverVersion, syncStatus: 'synced' };
  }
  // The server lacks a synced version only after a data loss, such as a restore from backup.
  return isSynced ? { ...record, syncStatus: 'pending' } : record;
}

/** Returns the records that a pull adds or changes. `serverVersions` is the server's complete list. */
export function listMergeChanges(
  localRecords: readonly AuditionRecord[],
  serverVersions: readonly AuditionVersion[],
): AuditionRecord[] {
  const unmatchedVersionById = new Map(serverVersions.map((version) => [version.id, version]));
  const changedRecords: AuditionRecord[] = [];

  for (const record of localRecords) {
    const mergedRecord = mergeRecord(record, unmatchedVersionById.get(record.version.id));
    unmatchedVersionById.delete(record.version.id);
    if (mergedRecord !== record) changedRecords.push(mergedRecord);
  }
  for (const version of unmatchedVersionById.values()) changedRecords.push({ version, syncStatus: 'synced' });
  return changedRecords;
}
