import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getLine, listWords, splitLine } from '../edits/line-edits';
import type { LineEditorProps } from '../use-script-draft';

export function SplitLineForm({ script, lineIndex, onEdit }: LineEditorProps): ReactElement {
  const { colors } = useTheme();
  const { createUuid } = useServices();

  function splitAtOffset(textOffset: number): void {
    const newLineId = createUuid();
    onEdit((draft) => splitLine(draft, lineIndex, textOffset, newLineId));
  }

  return (
    <>
      <AppText color="mutedText">Tap the word that starts the second line.</AppText>
      <View style={styles.words}>
        {listWords(getLine(script, lineIndex).text).map(({ word, offset }, wordIndex) => (
          <Touchable
            key={offset}
            label={`Split before ${word}`}
            disabled={wordIndex === 0}
            onPress={() => splitAtOffset(offset)}
            style={[styles.word, { backgroundColor: colors.control }]}
          >
            <AppText variant="dialogue">{word}</AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.sm },
  word: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
});
