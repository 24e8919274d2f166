import { MAX_TITLE_LENGTH, type ParsedScene } from '@rehearsal-reader/contracts';
import { groupAdjacent } from '../grouping';
import { isSceneHeading } from '../syntax/text-patterns';
import type { MarkedLine } from './build-lines';
import { truncateText } from './split-text';

function isHeading(line: MarkedLine): boolean {
  return line.character === null && isSceneHeading(line.text);
}

function isPerformed(line: MarkedLine): boolean {
  return line.character !== null && !line.isExcluded;
}

function createTitle(heading: MarkedLine | undefined, sceneIndex: number): string {
  return heading ? truncateText(heading.text, MAX_TITLE_LENGTH) : `Scene ${sceneIndex + 1}`;
}

/** A range takes the title of the last heading before its first speech, unless an earlier range has taken it. */
function buildMarkedScenes(lines: readonly MarkedLine[]): ParsedScene[] {
  const scenes: ParsedScene[] = [];
  let searchStartIndex = 0;
  for (const run of groupAdjacent(lines, (previousLine, line) => previousLine.rangeIndex === line.rangeIndex)) {
    const firstSpeech = run.find(isPerformed);
    if (firstSpeech?.rangeIndex === undefined) continue;
    const heading = lines.slice(searchStartIndex, firstSpeech.order).findLast(isHeading);
    const startOrder = run[0].order;
    scenes.push({ title: createTitle(heading, scenes.length), startOrder, endOrder: startOrder + run.length - 1 });
    searchStartIndex = firstSpeech.order;
  }
  return scenes;
}

/** A heading with no dialogue under it cannot be rehearsed, so its lines stay in the scene before it. */
function buildHeadingScenes(lines: readonly MarkedLine[]): ParsedScene[] {
  const firstLines = groupAdjacent(lines, (_, line) => !isHeading(line))
    .filter((run) => run.some(isPerformed))
    .map(([firstLine]) => firstLine);
  return firstLines.map((firstLine, sceneIndex) => ({
    title: createTitle(isHeading(firstLine) ? firstLine : undefined, sceneIndex),
    startOrder: firstLine.order,
    endOrder: (firstLines[sceneIndex + 1]?.order ?? lines.length + 1) - 1,
  }));
}

/** Returns the START/END ranges if there are any, otherwise the scenes under headings, otherwise one scene. */
export function buildScenes(lines: readonly MarkedLine[]): ParsedScene[] {
  const markedScenes = buildMarkedScenes(lines);
  const scenes = markedScenes.length > 0 ? markedScenes : buildHeadingScenes(lines);
  return scenes.length > 0 ? scenes : [{ title: createTitle(undefined, 0), startOrder: 1, endOrder: lines.length }];
}
