import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from './AppText';
import { ICON_SIZE, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface RowText {
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface ListRowProps extends RowText {
  /** Wraps below `label` when the two do not fit on one line. */
  value?: string;
  /** The trailing content. */
  children?: ReactNode;
}

/** A row of a `Section` that is not interactive. */
export function ListRow({ label, value, description, icon: Icon, children }: ListRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {Icon && <Icon size={ICON_SIZE} color={colors.accentText} />}
      <View style={styles.text}>
        <View style={styles.labelAndValue}>
          <AppText style={styles.wrappingText}>{label}</AppText>
          {value !== undefined && (
            <AppText color="mutedText" numberOfLines={2} style={styles.wrappingText}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends RowText {
  value?: string;
  onPress: () => void;
}

/** A row that opens a screen, a sheet or a link. */
export function LinkRow({ value, onPress, ...rowText }: LinkRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      label={value === undefined ? rowText.label : `${rowText.label}, ${value}`}
      accessibilityHint={rowText.description}
      onPress={() => onPress()}
    >
      <ListRow {...rowText} value={value}>
        <ChevronRight size={ICON_SIZE} color={colors.mutedText} />
      </ListRow>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowText {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...rowText }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      label={rowText.label}
      accessibilityHint={rowText.description}
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <ListRow {...rowText}>
        {isChecked && <Check size={ICON_SIZE} strokeWidth={3} color={colors.accentText} />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowText }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow {...rowText}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowText.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.inputBorder }}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  labelAndValue: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  wrappingText: { flexShrink: 1, maxWidth: '100%' },
});
