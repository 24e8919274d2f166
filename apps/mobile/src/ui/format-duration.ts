/** Formats 65 as "1:05". */
export function formatDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  return `${Math.floor(roundedSec / 60)}:${String(roundedSec % 60).padStart(2, '0')}`;
}
