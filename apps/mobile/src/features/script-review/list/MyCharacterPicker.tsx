import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { formatCount } from '../../../ui/format-count';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { countLinesByCharacterId, toggleCharacterId } from '../../scripts/script';
import type { EditorProps } from '../use-script-draft';

// Sides rarely have more characters. A full screenplay has dozens, which would push its lines off the screen.
const MAX_CHIP_COUNT = 6;

interface CharacterChipProps {
  name: string;
  lineCount: number;
  isMine: boolean;
  onPress: () => void;
}

function CharacterChip({ name, lineCount, isMine, onPress }: CharacterChipProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isMine
    ? { backgroundColor: colors.highlight, borderColor: colors.accentText }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <Touchable role="checkbox" label={name} aria-checked={isMine} onPress={onPress} style={[styles.chip, colorStyle]}>
      {isMine && <Check size={16} strokeWidth={3} color={colors.accentText} />}
      <AppText variant="overline" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {formatCount(lineCount, 'line')}
      </AppText>
    </Touchable>
  );
}

/** Shows a chip for the characters with the most lines and for the actor's own. */
export function MyCharacterPicker({
  script,
  onEdit,
  onShowAll,
}: EditorProps & { onShowAll: () => void }): ReactElement {
  const { characters, lines, myCharacterIds } = script;
  const lineCountByCharacterId = countLinesByCharacterId(lines);
  const chips = characters
    .map(({ id, name }) => ({
      id,
      name,
      lineCount: lineCountByCharacterId.get(id) ?? 0,
      isMine: myCharacterIds.includes(id),
    }))
    .sort((a, b) => b.lineCount - a.lineCount)
    .filter(({ isMine }, rankIndex) => isMine || rankIndex < MAX_CHIP_COUNT);
  const moreLabel = `${characters.length - chips.length} more`;

  function toggleCharacter(characterId: string): void {
    onEdit((draft) => ({ ...draft, myCharacterIds: toggleCharacterId(draft.myCharacterIds, characterId) }));
  }

  return (
    <View style={styles.picker}>
      <AppText variant="overline" color="mutedText" role="heading">
        My character
      </AppText>
      <View style={styles.chips}>
        {chips.map(({ id, ...chip }) => (
          <CharacterChip key={id} {...chip} onPress={() => toggleCharacter(id)} />
        ))}
        {chips.length < characters.length && (
          <Touchable label={`${moreLabel} to choose from`} onPress={onShowAll} style={styles.chip}>
            <AppText variant="headline" color="accentText">
              {moreLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  name: { flexShrink: 1 },
});
