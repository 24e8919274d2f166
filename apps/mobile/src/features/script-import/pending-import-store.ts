import { createStore, useStore, type StoreApi } from 'zustand';
import { memoizePerScope, useUserScope, type UserScope } from '../../app/user-scope';
import { createRecordCollection } from '../../storage/record-collection';
import { getPendingPdfPath, pendingImportSchema, type PendingImport } from './pending-import';

interface PendingImportState {
  /** The most recent comes first. */
  pendingImports: PendingImport[];
  /** Adds or replaces a pending import. Throws when the write fails. */
  savePendingImport: (pendingImport: PendingImport) => void;
  /** Deletes the record and its PDF. */
  deletePendingImport: (importId: string) => void;
}

function compareByRecency(a: PendingImport, b: PendingImport): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

function createPendingImportStore({ userId, storage, services }: UserScope): StoreApi<PendingImportState> {
  const records = createRecordCollection(storage, 'pending-import', pendingImportSchema);
  const readPendingImports = (): PendingImport[] => records.readAllRecords().sort(compareByRecency);

  return createStore<PendingImportState>((setState) => ({
    pendingImports: readPendingImports(),
    savePendingImport(pendingImport) {
      records.writeRecord(pendingImport.id, pendingImport);
      setState({ pendingImports: readPendingImports() });
    },
    deletePendingImport(importId) {
      services.fileSystem.deleteFile(getPendingPdfPath(userId, importId));
      records.deleteRecord(importId);
      setState({ pendingImports: readPendingImports() });
    },
  }));
}

export const getPendingImportStore = memoizePerScope(createPendingImportStore);

export function usePendingImportStore<Selection>(selectValue: (state: PendingImportState) => Selection): Selection {
  return useStore(getPendingImportStore(useUserScope()), selectValue);
}
