import { MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import type { UserScope } from '../../app/user-scope';
import { getTimestamp } from '../../services/clock';
import type { FileSystem } from '../../services/file-system';
import { getPendingPdfPath, type PendingImport } from './pending-import';
import { getPendingImportStore } from './pending-import-store';
import { deriveTitle } from './script-title';

interface NewPdf {
  id: string;
  fileName: string;
  /** Moves the file to `destinationPath`. */
  moveFile: (destinationPath: string) => Promise<void>;
}

function addPendingImport(scope: UserScope, fields: Pick<PendingImport, 'id' | 'title' | 'source'>): PendingImport {
  const pendingImport = { ...fields, createdAt: getTimestamp(scope.services.clock), uploadOptions: null };
  getPendingImportStore(scope).getState().savePendingImport(pendingImport);
  return pendingImport;
}

/** Storage ignores writes after the account's deletion, which can happen while the picker downloads a file. */
function assertImportIsPending(scope: UserScope, importId: string): void {
  const { pendingImports } = getPendingImportStore(scope).getState();
  if (!pendingImports.some(({ id }) => id === importId)) throw new Error(`importId ${importId} has no stored record`);
}

/** Returns false, with no read, for a file above `MAX_PDF_BYTE_COUNT`. */
async function areFilesEqual(fileSystem: FileSystem, path: string, otherPath: string): Promise<boolean> {
  const byteCount = fileSystem.getByteCount(path) ?? Infinity;
  if (byteCount > MAX_PDF_BYTE_COUNT || byteCount !== fileSystem.getByteCount(otherPath)) return false;
  const [bytes, otherBytes] = await Promise.all([fileSystem.readBytes(path), fileSystem.readBytes(otherPath)]);
  return bytes.every((byte, index) => byte === otherBytes[index]);
}

export function addPendingText(scope: UserScope, title: string, text: string): PendingImport {
  return addPendingImport(scope, { id: scope.services.createUuid(), title, source: { type: 'text', text } });
}

/** A file that is already pending resolves to the existing import, whose key the server may have counted. */
export async function addPendingPdf(scope: UserScope, { id, fileName, moveFile }: NewPdf): Promise<PendingImport> {
  const { pendingImports, deletePendingImport } = getPendingImportStore(scope).getState();
  const path = getPendingPdfPath(scope.userId, id);
  // The record is written first, so that an interrupted move leaves no file without a record.
  const newImport = addPendingImport(scope, { id, title: deriveTitle(fileName), source: { type: 'pdf', fileName } });
  try {
    await moveFile(path);
    assertImportIsPending(scope, id);
  } catch (error) {
    deletePendingImport(id);
    throw error;
  }

  for (const otherImport of pendingImports.filter((pendingImport) => pendingImport.id !== id)) {
    if (await areFilesEqual(scope.services.fileSystem, path, getPendingPdfPath(scope.userId, otherImport.id))) {
      deletePendingImport(id);
      return otherImport;
    }
  }
  return newImport;
}
