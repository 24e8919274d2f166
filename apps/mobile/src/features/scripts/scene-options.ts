import { formatCount } from '../../ui/format-count';
import type { Option } from '../../ui/selection';
import { countLinesByCharacterId, listSceneLines, type Script } from './script';

/** Returns text such as "14 lines · 7 yours". A null `sceneId` describes the whole script. */
export function describeLineCounts(script: Script, sceneId: string | null): string {
  let lineCount = 0;
  let myLineCount = 0;
  for (const [characterId, characterLineCount] of countLinesByCharacterId(listSceneLines(script, sceneId))) {
    lineCount += characterLineCount;
    if (script.myCharacterIds.includes(characterId)) myLineCount += characterLineCount;
  }
  return `${formatCount(lineCount, 'line')} · ${myLineCount} yours`;
}

export function listSceneOptions(script: Script): Option<string | null>[] {
  return [{ id: null, title: 'Whole script' }, ...script.scenes].map(({ id, title }) => ({
    value: id,
    label: title,
    description: describeLineCounts(script, id),
  }));
}
