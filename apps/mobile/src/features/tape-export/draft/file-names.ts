import { SEVERAL_SCENES_NAME, SLATE_NAME, type TapeClip } from '../tape-clip';

// A UTF-16 code unit is at most 3 bytes of UTF-8, and a file name at most 255 bytes.
export const MAX_BASE_NAME_LENGTH = 80;
const MAX_ACTOR_PART_LENGTH = 36;
const MAX_ROLE_PART_LENGTH = 24;
// The remaining characters are safe in a path and in a URI, on both phones and on Windows.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} _.,'’()&+-]+/gu;

export interface NameParts {
  actorName: string;
  roleNames: readonly string[];
}

function listWords(text: string): string[] {
  return text.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

function selectContentName(clips: readonly TapeClip[]): string {
  const sceneNames = new Set(clips.map(({ contentName }) => contentName).filter((name) => name !== SLATE_NAME));
  return sceneNames.size > 1 ? SEVERAL_SCENES_NAME : ([...sceneNames][0] ?? SLATE_NAME);
}

/**
 * Returns a name such as "Firstname_Lastname_Role_Scene1" for `clips`, which is one element of `clipGroups`.
 * Files of one scene are numbered from 1, so casting does not learn how many takes were filmed.
 */
export function suggestBaseName(
  { actorName, roleNames }: NameParts,
  clips: TapeClip[],
  clipGroups: readonly TapeClip[][],
): string {
  const actorPart = listWords(actorName).join('_').slice(0, MAX_ACTOR_PART_LENGTH);
  const rolePart = roleNames
    .map((roleName) => listWords(roleName).map(capitalizeWord).join(''))
    .join('-')
    .slice(0, MAX_ROLE_PART_LENGTH);
  const contentName = selectContentName(clips);
  const sceneGroups = clipGroups.filter((group) => selectContentName(group) === contentName);
  const takePart = sceneGroups.length > 1 ? `Take${sceneGroups.indexOf(clips) + 1}` : '';

  return [actorPart, rolePart, contentName, takePart].filter((part) => part !== '').join('_');
}

function sanitizeBaseName(text: string): string {
  const baseName = text
    .normalize()
    .trim()
    .replace(/\.(mp4|mov)$/i, '')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[. ]+|[. ]+$/g, '');
  return baseName === '' ? SEVERAL_SCENES_NAME : baseName;
}

/** Turns typed text into an MP4 file name that is one path segment, and differs from `usedNames` in more than case. */
export function createFileName(text: string, usedNames: readonly string[]): string {
  const lowerCaseNames = usedNames.map((name) => name.toLowerCase());
  const baseName = sanitizeBaseName(text);
  let fileName = `${baseName}.mp4`;
  for (let suffix = 2; lowerCaseNames.includes(fileName.toLowerCase()); suffix++)
    fileName = `${baseName}_${suffix}.mp4`;
  return fileName;
}
