import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { RADIUS, SPACING } from '../../ui/theme';
import type { Character } from './script';

/** A character's name with its colour. */
export function CharacterLabel({ character, isMine }: { character: Character; isMine: boolean }): ReactElement {
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: character.color }]} />
      <AppText variant="overline" style={styles.name}>
        {character.name}
      </AppText>
      {isMine && (
        <AppText variant="overline" color="accentText">
          You
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
  name: { flexShrink: 1 },
});
