// In the order in which they are reported: a different resolution always implies a different encoding.
const FORMAT_PROPERTIES = ['orientation', 'resolution', 'audio', 'encoding'] as const;

export type FormatDifference = (typeof FORMAT_PROPERTIES)[number];

/** Each value is a comparison key. One MP4 track can hold several videos only if all their keys are equal. */
export type VideoFormat = Record<FormatDifference, string>;

/** Returns the property that prevents joining videos of these `formats` without re-encoding, or null. */
export function findFormatDifference(formats: readonly VideoFormat[]): FormatDifference | null {
  return FORMAT_PROPERTIES.find((property) => new Set(formats.map((format) => format[property])).size > 1) ?? null;
}
