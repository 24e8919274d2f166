import type { AppServices } from '../../../services/app-services';
import { BIT_RATE_BY_RESOLUTION, type VideoResolution } from '../../../services/camera';
import { formatDuration } from '../../../ui/format-duration';

const LOW_STORAGE_BYTE_COUNT = 500_000_000;
// A recording leaves this much free, so that its file can be closed and its record written.
const RESERVED_BYTE_COUNT = 200_000_000;
// About 10 s at 1080p.
const MIN_RECORDING_BYTE_COUNT = 10_000_000;

export function calculateBytesPerSecond(resolution: VideoResolution): number {
  return BIT_RATE_BY_RESOLUTION[resolution] / 8;
}

/** The result is never 0, which the recorder treats as no limit. */
export function calculateMaxByteCount(freeByteCount: number): number {
  return Math.max(MIN_RECORDING_BYTE_COUNT, freeByteCount - RESERVED_BYTE_COUNT);
}

/** Resolves to true if there is enough storage to record, or if it is low and the actor accepts the warning. */
export async function confirmFreeStorage(
  { dialogs, fileSystem }: AppServices,
  resolution: VideoResolution,
): Promise<boolean> {
  const freeByteCount = fileSystem.getFreeByteCount();
  if (freeByteCount >= LOW_STORAGE_BYTE_COUNT) return true;
  if (freeByteCount < RESERVED_BYTE_COUNT + MIN_RECORDING_BYTE_COUNT) {
    dialogs.showMessage({
      title: 'Not enough storage to record',
      message: 'Discard some old takes or free up space on your phone, then try again.',
    });
    return false;
  }
  const maxDurationSec = calculateMaxByteCount(freeByteCount) / calculateBytesPerSecond(resolution);
  return dialogs.confirmAction({
    title: 'Storage is low',
    message: `There is room for about ${formatDuration(maxDurationSec)} of video. If it runs out, recording stops and the take is saved.`,
    confirmLabel: 'Record anyway',
  });
}
