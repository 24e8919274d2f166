import { MAX_CHARACTER_NAME_LENGTH, MAX_LINE_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@rehearsal-reader/contracts';
import { isDialogueLine } from '@rehearsal-reader/rehearsal-engine';
import { z } from 'zod';

function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z.string().trim().min(1, emptyMessage).max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const characterSchema = z.object({
  id: z.string(),
  name: createRequiredTextSchema(MAX_CHARACTER_NAME_LENGTH, 'Enter a name'),
  /** The voice that the actor chose. Null selects one automatically. */
  voiceId: z.string().nullable(),
  color: z.string(),
});
export type Character = z.infer<typeof characterSchema>;

export const scriptLineSchema = z.object({
  id: z.string(),
  /** Null for a stage direction. */
  characterId: z.string().nullable(),
  text: createRequiredTextSchema(MAX_LINE_TEXT_LENGTH, 'Enter the line'),
  /** An excluded line is shown dimmed, and is never spoken or expected. */
  isExcluded: z.boolean(),
});
export type ScriptLine = z.infer<typeof scriptLineSchema>;

const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title');

/** `startLineIndex` and `endLineIndex` are inclusive indexes into `Script.lines`. */
export const sceneSchema = z.object({
  id: z.string(),
  title: titleSchema,
  startLineIndex: z.int().min(0),
  endLineIndex: z.int().min(0),
});
export type Scene = z.infer<typeof sceneSchema>;

/** The ids of characters, lines and scenes are unique within their script. */
export const scriptSchema = z.object({
  id: z.uuid(),
  title: titleSchema,
  isDemo: z.boolean(),
  sourceFileName: z.string(),
  importedAt: z.iso.datetime(),
  lastRehearsedAt: z.iso.datetime().nullable(),
  myCharacterIds: z.array(z.string()),
  characters: z.array(characterSchema),
  lines: z.array(scriptLineSchema),
  scenes: z.array(sceneSchema),
});
export type Script = z.infer<typeof scriptSchema>;

export function listMyCharacterNames({ characters, myCharacterIds }: Script): string[] {
  return characters.filter(({ id }) => myCharacterIds.includes(id)).map(({ name }) => name);
}

export function toggleCharacterId(characterIds: readonly string[], characterId: string): string[] {
  const otherIds = characterIds.filter((id) => id !== characterId);
  return characterIds.includes(characterId) ? otherIds : [...otherIds, characterId];
}

/** Returns every line when `sceneId` is null or names no scene. */
export function listSceneLines({ lines, scenes }: Script, sceneId: string | null): ScriptLine[] {
  const scene = scenes.find(({ id }) => id === sceneId);
  return scene ? lines.slice(scene.startLineIndex, scene.endLineIndex + 1) : lines;
}

/** Counts the lines that are performed, which omits stage directions and excluded lines. */
export function countLinesByCharacterId(lines: readonly ScriptLine[]): Map<string, number> {
  const lineCountByCharacterId = new Map<string, number>();
  for (const line of lines) {
    if (!isDialogueLine(line)) continue;
    lineCountByCharacterId.set(line.characterId, (lineCountByCharacterId.get(line.characterId) ?? 0) + 1);
  }
  return lineCountByCharacterId;
}
