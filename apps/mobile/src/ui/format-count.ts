/** Formats `count` with a noun whose plural adds "s": "1 line", "2 lines". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
