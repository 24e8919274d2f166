import type { Clip } from '@rehearsal-reader/video-export';
import type { UserScope } from '../../../app/user-scope';
import { loadVideoExport } from '../../takes/load-video-export';
import { TRIM_STEP_SEC } from '../../takes/trim';
import { estimateByteCount, type TapeClip, type TapeFile } from '../tape-clip';
import { deleteExpiredExports, getExportDirectory, registerExport } from './export-directories';
import { createProgressReporter } from './progress-reporter';

// Covers the error of the size estimate, and leaves room for the app's records.
const RESERVED_BYTE_COUNT = 20_000_000;

export type ExportFailure = { status: 'storageFull'; missingByteCount: number } | { status: 'unreadable' | 'failed' };
type ExportOutcome = { status: 'exported'; exportId: string } | { status: 'cancelled' } | ExportFailure;

interface ExportJob {
  files: readonly TapeFile[];
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

function convertClip({ filePath, durationSec, trim: { startSec, endSec } }: TapeClip): Clip {
  // The recorder's duration can be shorter than the file's, so an end that is not trimmed has no bound.
  return { path: filePath, startSec, endSec: endSec > durationSec - TRIM_STEP_SEC ? undefined : endSec };
}

function findStorageFailure({ services: { fileSystem } }: UserScope, { files }: ExportJob): ExportFailure | null {
  const clips = files.flatMap((file) => file.clips);
  const missingByteCount = estimateByteCount(fileSystem, clips) + RESERVED_BYTE_COUNT - fileSystem.getFreeByteCount();
  return missingByteCount > 0 ? { status: 'storageFull', missingByteCount } : null;
}

async function writeFiles(scope: UserScope, { files, signal, onProgress }: ExportJob): Promise<ExportOutcome> {
  const { clock, createUuid, fileSystem } = scope.services;
  const reportProgress = createProgressReporter(clock, onProgress);
  await reportProgress(0);
  const { exportVideo } = await loadVideoExport();
  const exportId = createUuid();
  registerExport(scope, exportId);
  for (const [fileIndex, { fileName, clips }] of files.entries()) {
    await exportVideo(fileSystem, {
      clips: clips.map(convertClip),
      outputPath: `${getExportDirectory(scope, exportId)}/${fileName}`,
      signal,
      onProgress: (fraction) => reportProgress((fileIndex + fraction) / files.length),
    });
  }
  if (signal.aborted) throw new Error(`signal was aborted after the last packet of exportId ${exportId}`);
  return { status: 'exported', exportId };
}

/** Writes the files of `job` to a new export directory. A failure or a cancellation leaves no file. */
export async function exportTape(scope: UserScope, job: ExportJob): Promise<ExportOutcome> {
  const releaseWakeLock = scope.services.wakeLock.acquireLock();
  try {
    deleteExpiredExports(scope);
    return findStorageFailure(scope, job) ?? (await writeFiles(scope, job));
  } catch (error) {
    deleteExpiredExports(scope);
    if (job.signal.aborted) return { status: 'cancelled' };
    if (error instanceof Error && 'code' in error && error.code === 'unreadable_video') return { status: 'unreadable' };
    return findStorageFailure(scope, job) ?? { status: 'failed' };
  } finally {
    releaseWakeLock();
  }
}
