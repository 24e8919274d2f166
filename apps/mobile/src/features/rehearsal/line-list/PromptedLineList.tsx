import type { RehearsalLine } from '@rehearsal-reader/rehearsal-engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { RehearsalController } from '../rehearsal-controller';

interface PromptedLineListProps {
  controller: RehearsalController;
  lines: readonly RehearsalLine[];
}

/** Replaces the script after a run that had line prompts. */
export function PromptedLineList({ controller, lines }: PromptedLineListProps): ReactElement {
  const { promptedLineIds } = controller.getSummary();
  const promptedLines = lines.filter(({ id }) => promptedLineIds.includes(id));

  return (
    <Section title="Needed a prompt">
      {promptedLines.map((line) => (
        <Touchable
          key={line.id}
          label={line.text}
          accessibilityHint="Starts from this line"
          onPress={() => controller.playFromLine(lines.indexOf(line))}
          style={styles.row}
        >
          <AppText variant="dialogue">{line.text}</AppText>
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
