import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { IconButton } from '../../../ui/IconButton';
import { ChoiceRow, LinkRow, ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { SPACING } from '../../../ui/theme';
import type { Script } from '../../scripts/script';
import { createTakeClip, describeClipDuration } from '../tape-clip';
import type { TakeSelection } from './use-take-selection';

interface TakeSelectionProps {
  script: Script;
  selection: TakeSelection;
}

function TakeSheet({ script, selection, onClose }: TakeSelectionProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Choose takes" onClose={onClose}>
      <Section>
        {selection.availableTakes.map((take) => {
          const clip = createTakeClip(script, take);
          return (
            <ChoiceRow
              key={take.id}
              role="checkbox"
              label={clip.label}
              description={describeClipDuration(clip)}
              icon={take.isFavorite ? Star : undefined}
              isChecked={selection.selectedTakes.includes(take)}
              onPress={() => selection.toggleTake(take.id)}
            />
          );
        })}
      </Section>
    </Sheet>
  );
}

export function TakesSection({ script, selection }: TakeSelectionProps): ReactElement {
  const navigation = useRootNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { availableTakes, selectedTakes, moveTake } = selection;

  return (
    <>
      <Section title="Takes">
        {selectedTakes.map((take, takeIndex) => {
          const clip = createTakeClip(script, take);
          return (
            <ListRow key={take.id} label={clip.label} description={describeClipDuration(clip)}>
              <View style={styles.actions}>
                {takeIndex > 0 && (
                  <IconButton
                    label={`Move ${clip.label} earlier`}
                    icon={ArrowUp}
                    color="accentText"
                    onPress={() => moveTake(take.id, takeIndex - 1)}
                  />
                )}
                <IconButton
                  label={`Trim ${clip.label}`}
                  icon={Scissors}
                  color="accentText"
                  onPress={() => navigation.navigate('TakeTrim', { takeId: take.id })}
                />
              </View>
            </ListRow>
          );
        })}
        <LinkRow
          label="Choose takes"
          value={`${selectedTakes.length} of ${availableTakes.length}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </Section>
      {isSheetOpen && <TakeSheet script={script} selection={selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
