import { useMemo, useState } from 'react';
import { useDiscardGuard } from '../../../app/use-discard-guard';
import { useSaveGuard } from '../../../app/use-save-guard';
import { useUserScope } from '../../../app/user-scope';
import { listMyCharacterNames, type Script } from '../../scripts/script';
import { useSlateStore } from '../slate/slate-store';
import { createSlateClip, createTakeClip, type TapeClip, type TapeFile } from '../tape-clip';
import { createTapeFiles, listDraftFiles, type DraftFile } from './draft-files';
import { readExportPreferences, saveExportPreferences, type ExportPreferences } from './export-preferences';
import { useJoinConflict } from './use-join-conflict';
import { useTakeSelection, type TakeSelection } from './use-take-selection';

/** The choices on the Export screen, and the files that follow from them. */
export interface TapeDraft {
  selection: TakeSelection;
  preferences: ExportPreferences;
  slateClip: TapeClip | null;
  /** In the order of the tape. */
  clips: TapeClip[];
  /** When it is not null, the files are separate whatever `preferences` says. */
  joinConflict: string | null;
  isJoined: boolean;
  files: DraftFile[];
  updatePreferences: (changes: Partial<ExportPreferences>) => void;
  renameFile: (fileKey: string, baseName: string) => void;
  /** Stores the preferences for the next export, and returns the files to write. */
  submitDraft: () => TapeFile[];
}

/** Returns null also when the file is missing, as it is after a restore from backup. */
function useSlateClip(): TapeClip | null {
  const { fileSystem } = useUserScope().services;
  const { slate } = useSlateStore();

  return useMemo(
    () => (slate && fileSystem.getByteCount(slate.filePath) !== null ? createSlateClip(slate) : null),
    [slate, fileSystem],
  );
}

export function useTapeDraft(script: Script, initialTakeId: string | undefined): TapeDraft {
  const scope = useUserScope();
  const guardSave = useSaveGuard();
  const selection = useTakeSelection(script, initialTakeId);
  const slateClip = useSlateClip();
  const [preferences, setPreferences] = useState(() => readExportPreferences(scope));
  const [typedNameByFileKey, setTypedNameByFileKey] = useState<Record<string, string>>({});
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const { actorName, shouldJoin, slatePosition } = preferences;
  useDiscardGuard(hasUnsavedText);

  const clips = useMemo(() => {
    const takeClips = selection.selectedTakes.map((take) => createTakeClip(script, take));
    if (!slateClip || slatePosition === 'omitted') return takeClips;
    return slatePosition === 'first' ? [slateClip, ...takeClips] : [...takeClips, slateClip];
  }, [script, selection.selectedTakes, slateClip, slatePosition]);
  const joinConflict = useJoinConflict(clips);
  const isJoined = shouldJoin && joinConflict === null;
  const roleNames = listMyCharacterNames(script);
  const files = listDraftFiles(clips, { actorName, roleNames, isJoined, typedNameByFileKey });

  function updatePreferences(changes: Partial<ExportPreferences>): void {
    setPreferences({ ...preferences, ...changes });
    if ('actorName' in changes) setHasUnsavedText(true);
  }

  function renameFile(fileKey: string, baseName: string): void {
    setTypedNameByFileKey({ ...typedNameByFileKey, [fileKey]: baseName });
    setHasUnsavedText(true);
  }

  function submitDraft(): TapeFile[] {
    guardSave(() => saveExportPreferences(scope, preferences));
    setHasUnsavedText(false);
    return createTapeFiles(files);
  }

  const actions = { updatePreferences, renameFile, submitDraft };
  return { selection, preferences, slateClip, clips, joinConflict, isJoined, files, ...actions };
}
