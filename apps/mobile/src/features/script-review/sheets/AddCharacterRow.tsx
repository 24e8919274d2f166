import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../app/services-context';
import { ActionRow } from '../../../ui/ActionRow';
import type { Script } from '../../scripts/script';
import { createCharacterNameSchema } from '../edits/character-edits';
import { TextEditSheet } from './TextEditSheet';

interface AddCharacterRowProps {
  script: Script;
  onAdd: (characterId: string, name: string) => void;
}

export function AddCharacterRow({ script, onAdd }: AddCharacterRowProps): ReactElement {
  const { createUuid } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionRow label="Add a character" icon={UserPlus} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TextEditSheet
          title="New character"
          label="Name"
          text=""
          schema={createCharacterNameSchema(script.characters)}
          onCommit={(name) => onAdd(createUuid(), name)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
