import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubscriptionPlan } from '../../../services/store-billing';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { formatFreeTrial, formatRecurringPrice } from './plan-terms';

interface PlanOptionProps {
  plan: SubscriptionPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** App Review requires the billed amount to be the most prominent price. */
export function PlanOption({ plan, savingPercent, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  const recurringPrice = formatRecurringPrice(plan);
  const details = [plan.title];
  if (plan.freeTrialPeriod) details.push(formatFreeTrial(plan.freeTrialPeriod));
  if (savingPercent > 0) details.push(`Save ${savingPercent}%`);

  return (
    <Touchable
      role="radio"
      label={[...details, recurringPrice].join(', ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.accentText : colors.separator },
      ]}
    >
      <Icon color={isSelected ? colors.accentText : colors.inputBorder} />
      <View style={styles.text}>
        <AppText variant="headline">{recurringPrice}</AppText>
        <AppText variant="caption" color="mutedText">
          {details.join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, gap: 2 },
});
