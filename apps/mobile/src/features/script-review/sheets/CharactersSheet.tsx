import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { formatCount } from '../../../ui/format-count';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { countLinesByCharacterId, type Character } from '../../scripts/script';
import { addCharacter, createCharacterNameSchema, mergeCharacter, renameCharacter } from '../edits/character-edits';
import type { EditorSheetProps } from '../use-script-draft';
import { AddCharacterRow } from './AddCharacterRow';
import { TextEditSheet } from './TextEditSheet';

function CharacterSheet({
  script,
  character,
  onEdit,
  onClose,
}: EditorSheetProps & { character: Character }): ReactElement {
  const otherCharacters = script.characters.filter(({ id }) => id !== character.id);

  function mergeInto(targetId: string | null): void {
    onEdit((draft) => mergeCharacter(draft, character.id, targetId));
    onClose();
  }

  return (
    <TextEditSheet
      title={character.name}
      label="Name"
      text={character.name}
      schema={createCharacterNameSchema(otherCharacters)}
      onCommit={(name) => onEdit((draft) => renameCharacter(draft, character.id, name))}
      onClose={onClose}
    >
      <Section>
        <ActionRow
          label="Not a character"
          description="Its lines become stage directions."
          onPress={() => mergeInto(null)}
        />
      </Section>
      {otherCharacters.length > 0 && (
        <Section title="Same person under two names?">
          {otherCharacters.map(({ id, name }) => (
            <ActionRow key={id} label={`Merge into ${name}`} onPress={() => mergeInto(id)} />
          ))}
        </Section>
      )}
    </TextEditSheet>
  );
}

/** Adds, renames and merges characters. */
export function CharactersSheet({ script, onEdit, onClose }: EditorSheetProps): ReactElement {
  const [openCharacter, setOpenCharacter] = useState<Character | null>(null);
  const lineCountByCharacterId = countLinesByCharacterId(script.lines);

  return (
    <Sheet title="Characters" onClose={onClose}>
      <Section footnote="Tap a character to rename it or merge it with another.">
        {script.characters.map((character) => (
          <LinkRow
            key={character.id}
            label={character.name}
            value={formatCount(lineCountByCharacterId.get(character.id) ?? 0, 'line')}
            onPress={() => setOpenCharacter(character)}
          />
        ))}
        <AddCharacterRow script={script} onAdd={(id, name) => onEdit((draft) => addCharacter(draft, id, name))} />
      </Section>
      {openCharacter && (
        <CharacterSheet
          script={script}
          character={openCharacter}
          onEdit={onEdit}
          onClose={() => setOpenCharacter(null)}
        />
      )}
    </Sheet>
  );
}
