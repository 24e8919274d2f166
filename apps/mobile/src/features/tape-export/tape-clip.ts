import type { FileSystem } from '../../services/file-system';
import { formatDuration } from '../../ui/format-duration';
import type { Script } from '../scripts/script';
import type { PlayableTake } from '../takes/take';
import { calculatePresetTrim, type Trim } from '../takes/trim';
import type { Slate } from './slate/slate-store';

export const SLATE_NAME = 'Slate';
export const SEVERAL_SCENES_NAME = 'SelfTape';

/** A take or the slate, as a part of a tape. */
export interface TapeClip {
  /** Text such as "The dock · Take 2". */
  label: string;
  /** The last part of its file name, such as "Scene1". */
  contentName: string;
  /** The `FileSystem` path of the original. */
  filePath: string;
  /** The duration before `trim`. */
  durationSec: number;
  trim: Trim;
}

/** One MP4 file to export. */
export interface TapeFile {
  fileName: string;
  clips: TapeClip[];
}

export function createTakeClip({ scenes }: Script, take: PlayableTake): TapeClip {
  // In a script with one scene, a take of the whole script is a take of that scene.
  const sceneIndex = scenes.length === 1 ? 0 : scenes.findIndex(({ id }) => id === take.sceneId);
  const scene = scenes[sceneIndex];

  return {
    label: scene && scenes.length > 1 ? `${scene.title} · Take ${take.number}` : `Take ${take.number}`,
    contentName: scene ? `Scene${sceneIndex + 1}` : SEVERAL_SCENES_NAME,
    filePath: take.filePath,
    durationSec: take.durationSec,
    trim: take.trim ?? calculatePresetTrim(take, take.durationSec),
  };
}

export function createSlateClip(slate: Slate): TapeClip {
  return { ...slate, label: 'My slate', contentName: SLATE_NAME };
}

export function sumTrimmedDurationSec(clips: readonly TapeClip[]): number {
  return clips.reduce((sum, { trim }) => sum + trim.endSec - trim.startSec, 0);
}

/** Assumes a constant bit rate. */
export function estimateByteCount(fileSystem: FileSystem, clips: readonly TapeClip[]): number {
  return clips.reduce((sum, clip) => {
    const keptFraction = clip.durationSec > 0 ? sumTrimmedDurationSec([clip]) / clip.durationSec : 1;
    return sum + keptFraction * (fileSystem.getByteCount(clip.filePath) ?? 0);
  }, 0);
}

/** Returns text such as "0:42, trimmed from 0:48". */
export function describeClipDuration(clip: TapeClip): string {
  const trimmedText = formatDuration(sumTrimmedDurationSec([clip]));
  const originalText = formatDuration(clip.durationSec);
  return trimmedText === originalText ? originalText : `${trimmedText}, trimmed from ${originalText}`;
}
