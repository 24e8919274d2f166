import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format-count';
import { ChoiceRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { countLinesByCharacterId, toggleCharacterId, type Script } from './script';

interface MyCharactersSheetProps {
  script: Script;
  onChange: (myCharacterIds: string[]) => void;
  onClose: () => void;
}

export function MyCharactersSheet({ script, onChange, onClose }: MyCharactersSheetProps): ReactElement {
  const { characters, lines, myCharacterIds } = script;
  const lineCountByCharacterId = countLinesByCharacterId(lines);

  return (
    <Sheet title="Who do you play?" onClose={onClose}>
      <Section footnote="Pick more than one if you're reading several roles. The reader plays everyone else.">
        {characters.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            label={name}
            description={formatCount(lineCountByCharacterId.get(id) ?? 0, 'line')}
            isChecked={myCharacterIds.includes(id)}
            onPress={() => onChange(toggleCharacterId(myCharacterIds, id))}
          />
        ))}
      </Section>
    </Sheet>
  );
}
