import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CharacterLabel } from '../../scripts/CharacterLabel';
import type { Character, ScriptLine } from '../../scripts/script';

/** Each handler keeps its identity between renders, so that an edit renders only the rows that it changes. */
export interface LineHandlers {
  onReassign: (lineIndex: number) => void;
  onOpen: (lineIndex: number) => void;
  onRestore: (lineIndex: number) => void;
}

interface SpeakerChipProps {
  /** Undefined for a stage direction. */
  character: Character | undefined;
  isMine: boolean;
}

const SpeakerChip = memo(function SpeakerChip({ character, isMine }: SpeakerChipProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.chip, { borderColor: colors.separator }, character && { backgroundColor: colors.surface }]}>
      {character ? (
        <CharacterLabel character={character} isMine={isMine} />
      ) : (
        <AppText variant="overline" color="mutedText">
          Direction
        </AppText>
      )}
      <ChevronDown size={14} color={colors.mutedText} />
    </View>
  );
});

interface ReviewLineRowProps extends LineHandlers, SpeakerChipProps {
  line: ScriptLine;
  lineIndex: number;
}

export const ReviewLineRow = memo(function ReviewLineRow(props: ReviewLineRowProps): ReactElement {
  const { line, lineIndex, character, isMine, onReassign, onOpen, onRestore } = props;
  const { colors } = useTheme();
  const lineNumber = lineIndex + 1;
  const openLine = (): void => onOpen(lineIndex);

  return (
    // The row's own gestures duplicate its "Edit line" button, so assistive technology skips them.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openLine}
      onLongPress={openLine}
      style={({ pressed }) => [
        styles.row,
        isMine && !line.isExcluded && { backgroundColor: colors.highlight },
        pressed && { backgroundColor: colors.control },
      ]}
    >
      <View style={styles.controls}>
        <Touchable
          label={`Line ${lineNumber}: ${character?.name ?? 'Stage direction'}`}
          accessibilityHint="Changes who says this line"
          onPress={() => onReassign(lineIndex)}
          style={styles.chipTarget}
        >
          <SpeakerChip character={character} isMine={isMine} />
        </Touchable>
        {line.isExcluded && (
          <Touchable label={`Restore line ${lineNumber}`} onPress={() => onRestore(lineIndex)} style={styles.restore}>
            <AppText variant="overline" color="accentText">
              Restore
            </AppText>
          </Touchable>
        )}
        <IconButton label={`Edit line ${lineNumber}`} icon={Ellipsis} color="mutedText" onPress={openLine} />
      </View>
      <AppText
        variant={character ? 'dialogue' : 'stageDirection'}
        color={character && !line.isExcluded ? 'text' : 'mutedText'}
        style={[styles.text, line.isExcluded && styles.excludedText]}
      >
        {line.text}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.sm, marginBottom: SPACING.xs, paddingLeft: SPACING.sm, borderRadius: RADIUS.md },
  controls: { flexDirection: 'row' },
  chipTarget: { flexShrink: 1, justifyContent: 'center', marginRight: 'auto' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  restore: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  text: { paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  excludedText: { textDecorationLine: 'line-through' },
});
