import { z } from 'zod';
import type { KeyValueStore } from '../../services/key-value-store';
import { createRecordCollection } from '../../storage/record-collection';
import { auditionRecordSchema, type AuditionRecord } from './audition-record';

/** The stored records. Each is read and validated once, on first use. */
interface AuditionRepository {
  /** Returns null when the record is missing or unreadable. */
  getRecord: (id: string) => AuditionRecord | null;
  /** Returns the records that satisfy `isActive`, and reads no other record. */
  listActiveRecords: () => AuditionRecord[];
  listAllRecords: () => AuditionRecord[];
  listUnreadableIds: () => string[];
  writeRecord: (record: AuditionRecord) => void;
  deleteRecord: (id: string) => void;
}

/**
 * Maintains a partial index of the records that satisfy `isActive`. An index entry is written before its record and
 * deleted after it, so an interrupted write can leave a stale entry but never a missing one.
 */
export function createAuditionRepository(
  storage: KeyValueStore,
  isActive: (record: AuditionRecord) => boolean,
): AuditionRepository {
  const records = createRecordCollection(storage, 'audition', auditionRecordSchema);
  const indexEntries = createRecordCollection(storage, 'active-audition', z.literal(true));
  const activeIds = new Set(indexEntries.listIds());
  const recordCache = new Map<string, AuditionRecord | null>();
  let isCacheComplete = false;

  function getRecord(id: string): AuditionRecord | null {
    if (!recordCache.has(id)) recordCache.set(id, records.readRecord(id));
    return recordCache.get(id) ?? null;
  }

  function deleteIndexEntry(id: string): void {
    if (activeIds.delete(id)) indexEntries.deleteRecord(id);
  }

  function listActiveRecords(): AuditionRecord[] {
    return [...activeIds].map(getRecord).filter((record) => record !== null);
  }

  function listAllRecords(): AuditionRecord[] {
    if (!isCacheComplete) records.listIds().forEach(getRecord);
    isCacheComplete = true;
    return [...recordCache.values()].filter((record) => record !== null);
  }

  function writeRecord(record: AuditionRecord): void {
    const { id } = record.version;
    const isRecordActive = isActive(record);
    if (isRecordActive && !activeIds.has(id)) indexEntries.writeRecord(id, true);
    records.writeRecord(id, record);
    recordCache.set(id, record);
    if (isRecordActive) activeIds.add(id);
    else deleteIndexEntry(id);
  }

  function deleteRecord(id: string): void {
    records.deleteRecord(id);
    recordCache.delete(id);
    deleteIndexEntry(id);
  }

  for (const record of listActiveRecords()) {
    if (!isActive(record)) deleteIndexEntry(record.version.id);
  }

  const { listUnreadableIds } = records;
  return { getRecord, listActiveRecords, listAllRecords, listUnreadableIds, writeRecord, deleteRecord };
}
