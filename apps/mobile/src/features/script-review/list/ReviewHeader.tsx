import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { ICON_SIZE, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { SheetRequest } from '../sheets/ReviewSheet';
import type { EditorProps } from '../use-script-draft';
import { MyCharacterPicker } from './MyCharacterPicker';

const EDIT_HINT = 'Tap a name to change who speaks, or a line to fix it.';
const EXCLUSION_HINT = "Crossed-out lines aren't part of your scene, so the reader skips them.";

interface ReviewHeaderProps extends EditorProps {
  onOpenSheet: (request: SheetRequest) => void;
}

export function ReviewHeader({ script, onEdit, onOpenSheet }: ReviewHeaderProps): ReactElement {
  const { colors } = useTheme();
  const hasExcludedLines = script.lines.some(({ isExcluded }) => isExcluded);
  const hasLaterScene = script.scenes.some(({ startLineIndex }) => startLineIndex > 0);

  return (
    <View style={styles.header}>
      <Touchable
        label={`Rename ${script.title}`}
        onPress={() => onOpenSheet({ type: 'title' })}
        style={styles.titleRow}
      >
        <AppText variant="largeDialogue" numberOfLines={3} style={styles.title}>
          {script.title}
        </AppText>
        <Pencil size={ICON_SIZE} color={colors.mutedText} />
      </Touchable>
      <MyCharacterPicker script={script} onEdit={onEdit} onShowAll={() => onOpenSheet({ type: 'myCharacters' })} />
      <Section footnote={hasExcludedLines ? `${EDIT_HINT} ${EXCLUSION_HINT}` : EDIT_HINT}>
        <LinkRow label="Edit characters" onPress={() => onOpenSheet({ type: 'characters' })} />
        {hasLaterScene && <LinkRow label="Go to a scene" onPress={() => onOpenSheet({ type: 'sceneList' })} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1, fontWeight: '700' },
});
