import { formatDuration } from '../../ui/format-duration';
import type { Take } from './take';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, so that a file is never larger than it appears beside an upload limit. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

/** Returns text such as "1:05 · 65 MB". `byteCount` is null when the file is missing. */
export function describeTake({ durationSec }: Take, byteCount: number | null): string {
  if (byteCount === null) return 'Video file missing';
  return `${durationSec === null ? 'Cut short' : formatDuration(durationSec)} · ${formatMegabytes(byteCount)}`;
}

/** Returns null for a take that ended normally. */
export function describeEarlyEnd({ endReason }: Take): string | null {
  switch (endReason) {
    case 'interrupted':
      return 'Recording was interrupted. The take is saved up to that point.';
    case 'storageFull':
      return 'Your phone ran out of storage. The take is saved up to that point.';
    case 'failed':
      return 'The camera stopped unexpectedly. Check the picture and sound before you send this take.';
    case 'appClosed':
      return 'The app closed during this take, so its last seconds may be missing.';
    case 'stopped':
    case null:
      return null;
  }
}
