import { listSceneLines, type Script } from '../../scripts/script';

/** A dialogue line at which a take can start. */
export interface StartLine {
  /** Counts the scene's dialogue lines from 1. */
  number: number;
  /** An index into the scene's lines. */
  lineIndex: number;
  /** The 1-based position in the script's lines. */
  lineOrder: number;
  isMine: boolean;
  characterName: string;
  text: string;
}

export function listStartLines(script: Script, sceneId: string | null): StartLine[] {
  const sceneStartIndex = script.scenes.find(({ id }) => id === sceneId)?.startLineIndex ?? 0;
  const startLines: StartLine[] = [];
  for (const [lineIndex, { characterId, isExcluded, text }] of listSceneLines(script, sceneId).entries()) {
    const character = script.characters.find(({ id }) => id === characterId);
    if (!character || isExcluded) continue;
    startLines.push({
      number: startLines.length + 1,
      lineIndex,
      lineOrder: sceneStartIndex + lineIndex + 1,
      isMine: script.myCharacterIds.includes(character.id),
      characterName: character.name,
      text,
    });
  }
  return startLines;
}

/** Returns the `lineIndex` of the actor's closing turn, or of the reader's last line if that ends the scene. */
export function findLastTurnLineIndex(startLines: readonly StartLine[]): number {
  const lastReaderIndex = startLines.findLastIndex(({ isMine }) => !isMine);
  const lastTurnLine = startLines[lastReaderIndex + 1] ?? startLines[lastReaderIndex];
  return lastTurnLine?.lineIndex ?? 0;
}
