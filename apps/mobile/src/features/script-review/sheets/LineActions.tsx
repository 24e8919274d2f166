import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Italic from 'lucide-react-native/icons/italic';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import {
  findMergeConflict,
  getLine,
  listWords,
  mergeLineWithNext,
  restoreLine,
  updateLine,
  type MergeConflict,
} from '../edits/line-edits';
import type { LineEditorProps } from '../use-script-draft';

const MESSAGE_BY_MERGE_CONFLICT: Record<MergeConflict, string> = {
  too_long: 'Together they would be too long for one line.',
  exclusion_differs: 'Restore the skipped line first.',
};

function MergeRow({
  script,
  lineIndex,
  onEdit,
  direction,
}: LineEditorProps & { direction: 'above' | 'below' }): ReactElement {
  const firstLineIndex = direction === 'above' ? lineIndex - 1 : lineIndex;
  const conflict = findMergeConflict(script, firstLineIndex);

  return (
    <ActionRow
      label={`Merge with the line ${direction}`}
      icon={direction === 'above' ? ArrowUpToLine : ArrowDownToLine}
      description={conflict ? MESSAGE_BY_MERGE_CONFLICT[conflict] : undefined}
      isDisabled={conflict !== null}
      onPress={() => onEdit((draft) => mergeLineWithNext(draft, firstLineIndex))}
    />
  );
}

interface LineActionsProps extends LineEditorProps {
  onStartSplit: () => void;
  onStartInsertion: () => void;
}

export function LineActions({ onStartSplit, onStartInsertion, ...editorProps }: LineActionsProps): ReactElement {
  const { script, lineIndex, onEdit } = editorProps;
  const { characterId, isExcluded, text } = getLine(script, lineIndex);

  return (
    <Section>
      {listWords(text).length > 1 && <LinkRow label="Split in two" icon={Scissors} onPress={onStartSplit} />}
      {lineIndex > 0 && <MergeRow {...editorProps} direction="above" />}
      {lineIndex < script.lines.length - 1 && <MergeRow {...editorProps} direction="below" />}
      <LinkRow label="Add a line" icon={ListPlus} onPress={onStartInsertion} />
      {characterId !== null && (
        <ActionRow
          label="Mark as stage direction"
          icon={Italic}
          onPress={() => onEdit((draft) => updateLine(draft, lineIndex, { characterId: null }))}
        />
      )}
      {isExcluded ? (
        <ActionRow
          label="Restore this line"
          icon={Eye}
          onPress={() => onEdit((draft) => restoreLine(draft, lineIndex))}
        />
      ) : (
        <ActionRow
          label="Skip this line"
          icon={EyeOff}
          onPress={() => onEdit((draft) => updateLine(draft, lineIndex, { isExcluded: true }))}
        />
      )}
    </Section>
  );
}
