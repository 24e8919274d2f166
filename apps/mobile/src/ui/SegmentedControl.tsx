import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

/** Selects one of two to four short options. Segments wrap to a second row when their labels do not fit. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SelectionProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.control }]}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <AppText variant="caption" color={option.value === value ? 'text' : 'mutedText'} style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md - TRACK_PADDING,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
