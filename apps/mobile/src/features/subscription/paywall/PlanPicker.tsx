import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubscriptionPlan } from '../../../services/store-billing';
import { Banner } from '../../../ui/Banner';
import { LoadingIndicator } from '../../../ui/LoadingIndicator';
import { SPACING } from '../../../ui/theme';
import { useStoreDetails } from '../store-details';
import { calculateSavingPercent } from './plan-terms';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  /** Null while loading. */
  plans: SubscriptionPlan[] | null;
  selectedPlan: SubscriptionPlan | undefined;
  onSelect: (plan: SubscriptionPlan) => void;
  onReload: () => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect, onReload }: PlanPickerProps): ReactElement {
  const { storeName } = useStoreDetails();

  if (plans === null) {
    return <LoadingIndicator label="Loading plans" style={styles.spinner} />;
  }
  if (plans.length === 0) {
    return (
      <Banner
        tone="error"
        message={`Couldn't load the plans from ${storeName}. Check your connection.`}
        action={{ label: 'Try again', onPress: onReload }}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          savingPercent={calculateSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of two options, so that the layout does not shift when they load.
  spinner: { height: 150 },
  options: { gap: SPACING.sm },
});
