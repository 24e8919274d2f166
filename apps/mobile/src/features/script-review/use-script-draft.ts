import { useCallback, useState } from 'react';
import type { Script } from '../scripts/script';

export type ScriptEdit = (script: Script) => Script;

export interface EditorProps {
  script: Script;
  onEdit: (edit: ScriptEdit) => void;
}

export interface LineEditorProps extends EditorProps {
  lineIndex: number;
}

export interface EditorSheetProps extends EditorProps {
  onClose: () => void;
}

interface ScriptDraft {
  script: Script;
  hasEdits: boolean;
  /** Has the same identity in every render. */
  applyEdit: (edit: ScriptEdit) => void;
  undoEdit: () => void;
}

/** Keeps one version of the script per edit. Versions share their unchanged lines. */
export function useScriptDraft(storedScript: Script): ScriptDraft {
  const [versions, setVersions] = useState<Script[]>([]);
  const applyEdit = useCallback(
    (edit: ScriptEdit) => setVersions((oldVersions) => [...oldVersions, edit(oldVersions.at(-1) ?? storedScript)]),
    [storedScript],
  );

  return {
    script: versions.at(-1) ?? storedScript,
    hasEdits: versions.length > 0,
    applyEdit,
    undoEdit: () => setVersions((oldVersions) => oldVersions.slice(0, -1)),
  };
}
