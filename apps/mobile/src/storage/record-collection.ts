import type { z } from 'zod';
import type { KeyValueStore } from '../services/key-value-store';

/** The records of one type, each under its own key, validated on read and on write. */
export interface RecordCollection<StoredRecord> {
  /** Includes the ids of unreadable records. */
  listIds: () => string[];
  /** Returns null when the record is missing or unreadable. */
  readRecord: (id: string) => StoredRecord | null;
  readAllRecords: () => StoredRecord[];
  /** Lists the records that a read has found to be corrupt or invalid. They stay stored, unchanged. */
  listUnreadableIds: () => string[];
  /** Throws when `record` is invalid, when it would replace an unreadable record, or when the disk is full. */
  writeRecord: (id: string, record: StoredRecord) => void;
  deleteRecord: (id: string) => void;
}

export function createRecordCollection<StoredRecord>(
  store: KeyValueStore,
  collectionName: string,
  schema: z.ZodType<StoredRecord>,
): RecordCollection<StoredRecord> {
  const keyPrefix = `${collectionName}/`;
  const readableIds = new Set<string>();
  const unreadableIds = new Set<string>();

  function listIds(): string[] {
    return store
      .listKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  function readRecord(id: string): StoredRecord | null {
    const json = store.getString(keyPrefix + id);
    if (json === undefined) return null;
    try {
      const record = schema.parse(JSON.parse(json));
      readableIds.add(id);
      return record;
    } catch {
      unreadableIds.add(id);
      return null;
    }
  }

  return {
    listIds,
    readRecord,
    readAllRecords: () =>
      listIds()
        .map(readRecord)
        .filter((record) => record !== null),
    listUnreadableIds: () => [...unreadableIds],
    writeRecord(id, record) {
      // Only a read detects an unreadable record.
      if (!readableIds.has(id)) readRecord(id);
      if (unreadableIds.has(id)) throw new Error(`record ${keyPrefix}${id} is unreadable and must not be overwritten`);
      store.setString(keyPrefix + id, JSON.stringify(schema.parse(record)));
    },
    deleteRecord(id) {
      store.deleteKey(keyPrefix + id);
      unreadableIds.delete(id);
    },
  };
}
