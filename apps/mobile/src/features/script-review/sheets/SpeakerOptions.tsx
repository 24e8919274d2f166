import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { Character } from '../../scripts/script';

interface SpeakerOptionsProps {
  characters: readonly Character[];
  /** Null selects "Stage direction". */
  characterId: string | null;
  onChange: (characterId: string | null) => void;
}

export function SpeakerOptions({ characters, characterId, onChange }: SpeakerOptionsProps): ReactElement {
  return (
    <Section>
      {[{ id: null, name: 'Stage direction' }, ...characters].map(({ id, name }) => (
        <ChoiceRow key={name} role="radio" label={name} isChecked={id === characterId} onPress={() => onChange(id)} />
      ))}
    </Section>
  );
}
