import type { ParsedLine, ParsedScript } from '@rehearsal-reader/contracts';

function formatLine({ character, text }: ParsedLine): string {
  return character === null ? text : `${character} > ${text}`;
}

/** Returns each speech as "CHARACTER > text" and each stage direction as its text. */
export function formatLines({ lines }: ParsedScript): string[] {
  return lines.map(formatLine);
}

/** Returns the speeches that are not excluded, each as "CHARACTER > text". */
export function formatSpeeches({ lines }: ParsedScript): string[] {
  return lines.filter((line) => line.character !== null && !line.isExcluded).map(formatLine);
}
