// Every edit keeps the scenes ordered, non-empty and disjoint. A line can be outside all of them.
import type { Scene, Script } from '../../scripts/script';

function containsLine({ startLineIndex, endLineIndex }: Scene, lineIndex: number): boolean {
  return startLineIndex <= lineIndex && lineIndex <= endLineIndex;
}

function replaceScene(script: Script, newScene: Scene): Script {
  return { ...script, scenes: script.scenes.map((scene) => (scene.id === newScene.id ? newScene : scene)) };
}

/** As with START and END marks, a line that leaves the scene is excluded, and one that enters it is restored. */
function resizeScene(script: Script, scene: Scene, newScene: Scene): Script {
  const lines = script.lines.map((line, lineIndex) => {
    const isInScene = containsLine(newScene, lineIndex);
    return isInScene === containsLine(scene, lineIndex) ? line : { ...line, isExcluded: !isInScene };
  });
  return replaceScene({ ...script, lines }, newScene);
}

/** Returns the scene that contains the line, or else the next scene. */
export function findSceneAtOrAfter({ scenes }: Script, lineIndex: number): Scene | undefined {
  return scenes.find(({ endLineIndex }) => lineIndex <= endLineIndex);
}

/** Returns the scene that contains the line, or else the previous scene. */
export function findSceneAtOrBefore({ scenes }: Script, lineIndex: number): Scene | undefined {
  return scenes.findLast(({ startLineIndex }) => startLineIndex <= lineIndex);
}

export function setSceneStart(script: Script, startLineIndex: number): Script {
  const scene = findSceneAtOrAfter(script, startLineIndex);
  return scene ? resizeScene(script, scene, { ...scene, startLineIndex }) : script;
}

export function setSceneEnd(script: Script, endLineIndex: number): Script {
  const scene = findSceneAtOrBefore(script, endLineIndex);
  return scene ? resizeScene(script, scene, { ...scene, endLineIndex }) : script;
}

/** Extends the nearest scene to a line that is outside all scenes, and changes no line. */
export function extendNearestScene(script: Script, lineIndex: number): Script {
  const previousScene = findSceneAtOrBefore(script, lineIndex);
  const nextScene = findSceneAtOrAfter(script, lineIndex);
  if (previousScene === nextScene) return script;

  const distanceToPrevious = previousScene ? lineIndex - previousScene.endLineIndex : Infinity;
  if (nextScene && nextScene.startLineIndex - lineIndex < distanceToPrevious) {
    return replaceScene(script, { ...nextScene, startLineIndex: lineIndex });
  }
  return previousScene ? replaceScene(script, { ...previousScene, endLineIndex: lineIndex }) : script;
}

/** Returns the scene that contains both the line and the line before it. */
export function findSplittableScene({ scenes }: Script, lineIndex: number): Scene | undefined {
  return scenes.find((scene) => containsLine(scene, lineIndex - 1) && containsLine(scene, lineIndex));
}

function createUnusedTitle(scenes: readonly Scene[]): string {
  const titles = new Set(scenes.map(({ title }) => title));
  let sceneNumber = scenes.length + 1;
  while (titles.has(`Scene ${sceneNumber}`)) sceneNumber += 1;
  return `Scene ${sceneNumber}`;
}

/** Moves the line and the rest of its scene into a new scene. */
export function splitScene(script: Script, lineIndex: number, newSceneId: string): Script {
  const splittableScene = findSplittableScene(script, lineIndex);
  const scenes = script.scenes.flatMap((scene) => {
    if (scene !== splittableScene) return [scene];
    return [
      { ...scene, endLineIndex: lineIndex - 1 },
      { ...scene, id: newSceneId, title: createUnusedTitle(script.scenes), startLineIndex: lineIndex },
    ];
  });
  return { ...script, scenes };
}

/** Excluded lines between the two scenes stay excluded. */
export function mergeSceneWithPrevious(script: Script, sceneIndex: number): Script {
  const previousScene = script.scenes[sceneIndex - 1];
  const scene = script.scenes[sceneIndex];
  if (!previousScene || !scene) return script;
  const mergedScene = { ...previousScene, endLineIndex: scene.endLineIndex };
  return { ...script, scenes: script.scenes.toSpliced(sceneIndex - 1, 2, mergedScene) };
}

export function renameScene(script: Script, sceneIndex: number, title: string): Script {
  const scene = script.scenes[sceneIndex];
  return scene ? replaceScene(script, { ...scene, title }) : script;
}
