import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Separator } from './Separator';
import { RADIUS, SPACING, useTheme } from './theme';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An inset group with a separator between its children. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="overline" color="mutedText" role="heading" style={styles.inset}>
          {title}
        </AppText>
      )}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="mutedText" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** A padded child of `Section`, for content that is not a row. */
export function SectionContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  group: { borderRadius: RADIUS.md, overflow: 'hidden' },
  content: { padding: SPACING.lg, gap: SPACING.md },
});
