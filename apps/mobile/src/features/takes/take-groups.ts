import type { Script } from '../scripts/script';
import type { Take } from './take';

interface TakeGroup {
  title: string;
  takes: Take[];
}

/** Groups the finished takes of `script` by scene, in script order, with the newest take of each scene first. */
export function groupTakesByScene(script: Script, takes: readonly Take[]): TakeGroup[] {
  const scriptTakes = takes
    .filter(({ scriptId, endReason }) => scriptId === script.id && endReason !== null)
    .sort((left, right) => right.number - left.number);
  const titleBySceneId = new Map<string | null, string>([
    [null, script.scenes.length > 1 ? 'Takes · Whole script' : 'Takes'],
    ...script.scenes.map(({ id, title }) => [id, `Takes · ${title}`] as const),
  ]);

  const groups = [...titleBySceneId].map(([sceneId, title]) => ({
    title,
    takes: scriptTakes.filter((take) => take.sceneId === sceneId),
  }));
  groups.push({
    title: 'Takes · Removed scenes',
    takes: scriptTakes.filter(({ sceneId }) => !titleBySceneId.has(sceneId)),
  });
  return groups.filter((group) => group.takes.length > 0);
}
