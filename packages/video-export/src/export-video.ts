import { ExportError } from './export-error';
import type { FileAccess } from './file-access';
import { findFormatDifference } from './video-format';
import { openVideoInput } from './video-input';
import { findVideoRange, type Trim } from './video-range';
import { writeMp4, type Segment } from './write-mp4';

export interface Clip extends Trim {
  path: string;
}

interface ExportOptions {
  clips: readonly Clip[];
  outputPath: string;
  signal?: AbortSignal;
  /** The export waits for the result. File access is synchronous, so this is where a caller lets its UI run. */
  onProgress?: (fraction: number) => Promise<void>;
}

/**
 * Trims and joins `clips` into one MP4, without re-encoding. The first clip starts exactly at its `startSec`, and each
 * later one at the preceding key frame. After a rejection, the caller deletes the incomplete file at `outputPath`.
 */
export async function exportVideo(fileAccess: FileAccess, options: ExportOptions): Promise<void> {
  const { clips, outputPath, signal, onProgress } = options;
  if (clips.some(({ path }) => path === outputPath)) throw new Error(`outputPath ${outputPath} is the path of a clip`);

  const openFiles: { close: () => void }[] = [];
  try {
    const segments: Segment[] = [];
    for (const clip of clips) {
      const input = await openVideoInput(fileAccess, clip.path);
      openFiles.push(input);
      segments.push({ input, range: await findVideoRange(input.video.track, clip) });
    }
    const [firstSegment, ...laterSegments] = segments;
    if (!firstSegment) throw new ExportError('empty_range', 'clips is empty');
    const formatDifference = findFormatDifference(segments.map(({ input }) => input.format));
    if (formatDifference) throw new ExportError('format_mismatch', `clips differ in ${formatDifference}`);

    const writer = fileAccess.openWriter(outputPath);
    openFiles.push(writer);
    await writeMp4([firstSegment, ...laterSegments], writer, async (fraction) => {
      await onProgress?.(fraction);
      if (signal?.aborted) throw new ExportError('cancelled', `signal was aborted at fraction ${fraction}`);
    });
  } finally {
    for (const file of openFiles) file.close();
  }
}
