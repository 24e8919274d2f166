import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { scriptLineSchema } from '../../scripts/script';
import { deleteLine, getLine, updateLine } from '../edits/line-edits';
import type { EditorSheetProps, LineEditorProps, ScriptEdit } from '../use-script-draft';
import { LineActions } from './LineActions';
import { LineTextField } from './LineTextField';
import { SceneActions } from './SceneActions';
import { SplitLineForm } from './SplitLineForm';
import { useNewLineForm } from './use-new-line-form';
import { useTextEdit } from './use-text-edit';

const TITLE_BY_MODE = { edit: 'Edit line', split: 'Split in two', insert: 'Add a line' };
type Mode = keyof typeof TITLE_BY_MODE;

/** Its modes share one sheet, because iOS cannot dismiss one sheet while it presents another. */
export function LineSheet({ script, lineIndex, onEdit, onClose }: EditorSheetProps & LineEditorProps): ReactElement {
  const [mode, setMode] = useState<Mode>('edit');
  const newLineForm = useNewLineForm({ script, lineIndex, onEdit });
  const { fieldProps, commitText } = useTextEdit(getLine(script, lineIndex).text, scriptLineSchema.shape.text, (text) =>
    onEdit((draft) => updateLine(draft, lineIndex, { text })),
  );

  function commitAndClose(): void {
    if (commitText() && newLineForm.commitLine()) onClose();
  }

  function enterMode(newMode: Mode): void {
    if (commitText()) setMode(newMode);
  }

  function editAndClose(edit: ScriptEdit): void {
    if (!commitText()) return;
    onEdit(edit);
    onClose();
  }

  // Every action commits the typed text first, so its availability depends on that text.
  const typedText = fieldProps.value.trim();
  const typedScript = typedText === '' ? script : updateLine(script, lineIndex, { text: typedText });
  const actionProps = { script: typedScript, lineIndex, onEdit: editAndClose };

  return (
    <Sheet title={TITLE_BY_MODE[mode]} onClose={commitAndClose}>
      {mode === 'edit' && (
        <>
          <LineTextField {...fieldProps} label="Text" />
          <LineActions
            {...actionProps}
            onStartSplit={() => enterMode('split')}
            onStartInsertion={() => enterMode('insert')}
          />
          <SceneActions {...actionProps} />
          <Button
            label="Delete line"
            variant="destructive"
            isDisabled={script.lines.length === 1}
            onPress={() => editAndClose((draft) => deleteLine(draft, lineIndex))}
          />
        </>
      )}
      {mode === 'split' && <SplitLineForm {...actionProps} />}
      {mode === 'insert' && newLineForm.fields}
    </Sheet>
  );
}
