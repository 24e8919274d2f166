import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { addCharacter } from '../edits/character-edits';
import { getLine, updateLine } from '../edits/line-edits';
import type { EditorSheetProps, LineEditorProps } from '../use-script-draft';
import { AddCharacterRow } from './AddCharacterRow';
import { SpeakerOptions } from './SpeakerOptions';

/** Reassigns one line. */
export function SpeakerSheet({ script, lineIndex, onEdit, onClose }: EditorSheetProps & LineEditorProps): ReactElement {
  const line = getLine(script, lineIndex);

  function assignCharacter(characterId: string | null): void {
    if (characterId !== line.characterId) onEdit((draft) => updateLine(draft, lineIndex, { characterId }));
    onClose();
  }

  function assignNewCharacter(characterId: string, name: string): void {
    onEdit((draft) => updateLine(addCharacter(draft, characterId, name), lineIndex, { characterId }));
  }

  return (
    <Sheet title="Who says this?" onClose={onClose}>
      <AppText variant="dialogue" numberOfLines={3}>
        {line.text}
      </AppText>
      <SpeakerOptions characters={script.characters} characterId={line.characterId} onChange={assignCharacter} />
      <Section>
        <AddCharacterRow script={script} onAdd={assignNewCharacter} />
      </Section>
    </Sheet>
  );
}
