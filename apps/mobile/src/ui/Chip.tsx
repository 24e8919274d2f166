import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { RADIUS, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

export type ChipTone = 'neutral' | 'muted' | 'highlighted' | 'success';

const COLOR_NAMES_BY_TONE: Record<ChipTone, { fill: ColorName; content: ColorName }> = {
  neutral: { fill: 'control', content: 'text' },
  muted: { fill: 'background', content: 'mutedText' },
  highlighted: { fill: 'highlight', content: 'text' },
  success: { fill: 'success', content: 'surface' },
};

interface ChipProps {
  /** The accessibility label. */
  label: string;
  text: string;
  tone?: ChipTone;
  icon?: LucideIcon;
  onPress: () => void;
}

export function Chip({ label, text, tone = 'neutral', icon: Icon, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = COLOR_NAMES_BY_TONE[tone];

  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        <AppText variant="caption" color={content} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {Icon && <Icon size={14} strokeWidth={2.5} color={colors[content]} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
