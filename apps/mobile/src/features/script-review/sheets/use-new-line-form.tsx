import { useState, type ReactElement } from 'react';
import { useServices } from '../../../app/services-context';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import type { Option } from '../../../ui/selection';
import { scriptLineSchema } from '../../scripts/script';
import { getLine, insertLine, type InsertPosition } from '../edits/line-edits';
import type { LineEditorProps } from '../use-script-draft';
import { LineTextField } from './LineTextField';
import { SpeakerOptions } from './SpeakerOptions';
import { useTextEdit } from './use-text-edit';

const POSITION_OPTIONS: Option<InsertPosition>[] = [
  { value: 'before', label: 'Above' },
  { value: 'after', label: 'Below' },
];

interface NewLineForm {
  fields: ReactElement;
  /** Inserts the line, unless its text is blank. Returns false when the text is invalid. */
  commitLine: () => boolean;
}

/** A hook, because the enclosing sheet's Done button submits the form. */
export function useNewLineForm({ script, lineIndex, onEdit }: LineEditorProps): NewLineForm {
  const { createUuid } = useServices();
  const [position, setPosition] = useState<InsertPosition>('after');
  const [characterId, setCharacterId] = useState(getLine(script, lineIndex).characterId);
  const { fieldProps, commitText } = useTextEdit('', scriptLineSchema.shape.text, (text) => {
    const id = createUuid();
    onEdit((draft) => insertLine(draft, lineIndex, position, { id, characterId, text }));
  });

  const fields = (
    <>
      <SegmentedControl label="Position" options={POSITION_OPTIONS} value={position} onChange={setPosition} />
      <LineTextField {...fieldProps} label="New line" autoFocus />
      <SpeakerOptions characters={script.characters} characterId={characterId} onChange={setCharacterId} />
    </>
  );
  return { fields, commitLine: commitText };
}
