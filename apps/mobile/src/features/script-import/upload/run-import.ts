import { MAX_PDF_BYTE_COUNT, type ParsedScript } from '@rehearsal-reader/contracts';
import { getErrorCode, type ApiErrorCode } from '../../../api/api-error';
import { uploadScript, type ImportContent, type ImportOptions } from '../../../api/import-api';
import type { UserScope } from '../../../app/user-scope';
import { getTimestamp } from '../../../services/clock';
import { createScript } from '../../scripts/create-script';
import { getScriptStore } from '../../scripts/script-store';
import { getPendingPdfPath, type PendingImport } from '../pending-import';
import { getPendingImportStore } from '../pending-import-store';

export type ImportErrorCode = ApiErrorCode | 'file_missing' | 'write_failed';

/** A failure that the phone detects with no request. */
class LocalImportError extends Error {
  override name = 'LocalImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}

export function getImportErrorCode(error: unknown): ImportErrorCode {
  return error instanceof LocalImportError ? error.code : getErrorCode(error);
}

function runStorageWrite(importId: string, writeData: () => void): void {
  try {
    writeData();
  } catch (cause) {
    throw new LocalImportError('write_failed', `storage write for importId ${importId} failed`, cause);
  }
}

async function readContent({ userId, services }: UserScope, { id, source }: PendingImport): Promise<ImportContent> {
  if (source.type === 'text') return source.text;
  const path = getPendingPdfPath(userId, id);
  const byteCount = services.fileSystem.getByteCount(path);
  if (byteCount === null) throw new LocalImportError('file_missing', `no file exists at path ${path}`);
  if (byteCount > MAX_PDF_BYTE_COUNT) {
    throw new LocalImportError('too_large', `byteCount ${byteCount} exceeds MAX_PDF_BYTE_COUNT ${MAX_PDF_BYTE_COUNT}`);
  }
  return services.fileSystem.readBytes(path);
}

function storeScript(scope: UserScope, { id, title, source }: PendingImport, parsedScript: ParsedScript): void {
  const { getScript, saveScript } = getScriptStore(scope).getState();
  // A pending import outlives its script's write if the app closes in between, and the script may have edits since.
  if (getScript(id) !== null) return;

  const sourceFileName = source.type === 'pdf' ? source.fileName : '';
  const script = createScript(parsedScript, {
    id,
    title,
    sourceFileName,
    importedAt: getTimestamp(scope.services.clock),
  });
  const isMonologue = script.characters.length === 1;
  saveScript({ ...script, myCharacterIds: isMonologue ? script.characters.map((character) => character.id) : [] });
}

/**
 * Uploads `pendingImport`, replaces it with its script, and resolves to the account's `freeImportsUsed`.
 * After a rejection the import is still pending, and the server counts a repeated call once.
 */
export async function runImport(
  scope: UserScope,
  pendingImport: PendingImport,
  options: ImportOptions,
  signal: AbortSignal,
): Promise<number> {
  const { savePendingImport, deletePendingImport } = getPendingImportStore(scope).getState();
  const { id } = pendingImport;
  const uploadOptions = { useOcr: options.useOcr, allowSingleCharacter: options.allowSingleCharacter };

  const content = await readContent(scope, pendingImport);
  runStorageWrite(id, () => savePendingImport({ ...pendingImport, uploadOptions }));
  const response = await uploadScript(scope.api, { idempotencyKey: id, content, options, signal });
  runStorageWrite(id, () => {
    storeScript(scope, pendingImport, response);
    deletePendingImport(id);
  });
  return response.freeImportsUsed;
}
