import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme';
import type { ScriptLine } from '../../scripts/script';

/** A stage direction or an excluded line. */
export function UnspokenRow({ line, characterName }: { line: ScriptLine; characterName?: string }): ReactElement {
  return (
    <AppText variant="stageDirection" color="mutedText" style={[styles.row, line.isExcluded && styles.excluded]}>
      {characterName === undefined ? line.text : `${characterName}: ${line.text}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The margin equals the border width of `DialogueRow`, which aligns their text.
  row: { marginHorizontal: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  excluded: { textDecorationLine: 'line-through' },
});
