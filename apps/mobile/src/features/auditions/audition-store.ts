import { auditionFieldsSchema, type Audition, type AuditionFields } from '@rehearsal-reader/contracts';
import { createStore, useStore, type StoreApi } from 'zustand';
import { memoizePerScope, useUserScope } from '../../app/user-scope';
import type { Clock } from '../../services/clock';
import type { KeyValueStore } from '../../services/key-value-store';
import {
  createDeletionVersion,
  createEditVersion,
  extractAuditions,
  isAudition,
  type AuditionRecord,
  type AuditionVersion,
  type SyncStatus,
  type WriteContext,
} from './audition-record';
import { createAuditionRepository } from './audition-repository';
import { isDue } from './deadlines/due-auditions';
import { listMergeChanges } from './sync/merge-versions';

interface AuditionState {
  /** Includes every unsynced or due record. A launch reads only these. */
  activeRecords: AuditionRecord[];
  /** Increases each time that a record becomes pending. */
  enqueueCount: number;
  /** Returns the latest date first. The first call reads every record. */
  listAuditions: () => Audition[];
  /** Returns null when the audition is missing, deleted or unreadable. */
  getAudition: (id: string) => Audition | null;
  getSyncStatus: (id: string) => SyncStatus;
  getUnreadableCount: () => number;
  /** Adds or replaces an audition. Throws when the write fails. */
  saveAudition: (id: string, fields: AuditionFields) => void;
  deleteAudition: (id: string) => void;
  /** Has no effect when a later write has replaced `pushedVersion`, so that write stays pending. */
  completePush: (pushedVersion: AuditionVersion, syncStatus: SyncStatus) => void;
  mergeServerVersions: (serverVersions: readonly AuditionVersion[]) => void;
}

function isActiveRecord({ version, syncStatus }: AuditionRecord, timeMs: number): boolean {
  return syncStatus !== 'synced' || (isAudition(version) && isDue(version, timeMs));
}

function compareAuditions(a: Audition, b: Audition): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

export function createAuditionStore(storage: KeyValueStore, clock: Clock): StoreApi<AuditionState> {
  const repository = createAuditionRepository(storage, (record) => isActiveRecord(record, clock.getTimeMs()));
  let sortedAuditions: Audition[] | null = null;

  function writeRecords(records: readonly AuditionRecord[]): void {
    if (records.length === 0) return;
    const pendingCount = records.filter(({ syncStatus }) => syncStatus === 'pending').length;
    sortedAuditions = null;
    records.forEach(repository.writeRecord);
    const enqueueCount = store.getState().enqueueCount + pendingCount;
    store.setState({ activeRecords: repository.listActiveRecords(), enqueueCount });
  }

  function enqueueVersion(id: string, createVersion: (context: WriteContext) => AuditionVersion): void {
    const context = { id, previousVersion: repository.getRecord(id)?.version, timeMs: clock.getTimeMs() };
    writeRecords([{ version: createVersion(context), syncStatus: 'pending' }]);
  }

  const store = createStore<AuditionState>((setState) => ({
    activeRecords: repository.listActiveRecords(),
    enqueueCount: 0,
    listAuditions: () => (sortedAuditions ??= extractAuditions(repository.listAllRecords()).sort(compareAuditions)),
    getAudition(id) {
      const version = repository.getRecord(id)?.version;
      return version && isAudition(version) ? version : null;
    },
    getSyncStatus: (id) => repository.getRecord(id)?.syncStatus ?? 'synced',
    getUnreadableCount: () => repository.listUnreadableIds().length,
    saveAudition(id, fields) {
      enqueueVersion(id, (context) => createEditVersion(auditionFieldsSchema.parse(fields), context));
    },
    deleteAudition: (id) => enqueueVersion(id, createDeletionVersion),
    completePush(pushedVersion, syncStatus) {
      if (repository.getRecord(pushedVersion.id)?.version !== pushedVersion) return;
      // The limit applies only to an id that the server does not have, so it has nothing to delete.
      if (syncStatus === 'over_limit' && !isAudition(pushedVersion)) repository.deleteRecord(pushedVersion.id);
      else repository.writeRecord({ version: pushedVersion, syncStatus });
      setState({ activeRecords: repository.listActiveRecords() });
    },
    mergeServerVersions(serverVersions) {
      const changedRecords = listMergeChanges(repository.listAllRecords(), serverVersions);
      const unreadableIds = new Set(repository.listUnreadableIds());
      writeRecords(changedRecords.filter(({ version }) => !unreadableIds.has(version.id)));
    },
  }));
  return store;
}

export const getAuditionStore = memoizePerScope(({ storage, services }) =>
  createAuditionStore(storage, services.clock),
);

export function useAuditionStore<Selection>(selectValue: (state: AuditionState) => Selection): Selection {
  return useStore(getAuditionStore(useUserScope()), selectValue);
}
