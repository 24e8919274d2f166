import { z } from 'zod';
import { memoizePerScope, type UserScope } from '../../../app/user-scope';
import { createRecordCollection } from '../../../storage/record-collection';
import { getUserDirectory } from '../../../storage/user-data';

// The receiving app can open a file long after the share sheet has closed, for example from an upload queue.
const SHARED_RETENTION_MS = 60 * 60 * 1000;

const exportRecordSchema = z.object({ expiryTimeMs: z.number() });

const getExportRecords = memoizePerScope(({ storage }) =>
  createRecordCollection(storage, 'export', exportRecordSchema),
);

export function getExportDirectory({ userId }: UserScope, exportId: string): string {
  return `${getUserDirectory(userId)}/exports/${exportId}`;
}

/** Call it before writing files, so that `deleteExpiredExports` finds them also after a crash. */
export function registerExport(scope: UserScope, exportId: string): void {
  getExportRecords(scope).writeRecord(exportId, { expiryTimeMs: 0 });
}

/** Call it before sharing a file. An export that was never shared counts as expired. */
export function retainExport(scope: UserScope, exportId: string): void {
  const expiryTimeMs = scope.services.clock.getTimeMs() + SHARED_RETENTION_MS;
  try {
    getExportRecords(scope).writeRecord(exportId, { expiryTimeMs });
  } catch {
    // A full disk must not prevent sharing. The files still stay until the next export or launch.
  }
}

export function deleteExpiredExports(scope: UserScope): void {
  const { clock, fileSystem } = scope.services;
  const exportRecords = getExportRecords(scope);
  for (const exportId of exportRecords.listIds()) {
    if ((exportRecords.readRecord(exportId)?.expiryTimeMs ?? 0) > clock.getTimeMs()) continue;
    try {
      fileSystem.deleteDirectory(getExportDirectory(scope, exportId));
      exportRecords.deleteRecord(exportId);
    } catch {
      // The record remains, so the next call retries.
    }
  }
}
