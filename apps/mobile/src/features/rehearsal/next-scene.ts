import { countLinesByCharacterId, listSceneLines, type Script } from '../scripts/script';

/** Returns the first scene after `sceneId` in which the actor has a line, or null if there is none. */
export function findNextSceneId(script: Script, sceneId: string | null): string | null {
  if (sceneId === null) return null;
  const laterScenes = script.scenes.slice(script.scenes.findIndex(({ id }) => id === sceneId) + 1);
  const nextScene = laterScenes.find(({ id }) => {
    const lineCountByCharacterId = countLinesByCharacterId(listSceneLines(script, id));
    return script.myCharacterIds.some((characterId) => lineCountByCharacterId.has(characterId));
  });
  return nextScene?.id ?? null;
}
