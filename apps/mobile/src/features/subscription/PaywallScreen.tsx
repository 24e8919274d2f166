import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import type { SubscriptionPlan } from '../../services/store-billing';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { PaywallIntroduction } from './paywall/PaywallIntroduction';
import { formatPlanTerms } from './paywall/plan-terms';
import { PlanPicker } from './paywall/PlanPicker';
import { RenewalTerms } from './paywall/RenewalTerms';
import { usePlans } from './paywall/use-plans';
import { getPaywallCloseSignal } from './paywall-close-signal';
import { useBillingActions } from './use-billing-actions';
import { useEntitlementService, useEntitlementStatus } from './use-entitlement';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { notifyClose } = getPaywallCloseSignal(useUserScope());
  const { isSubscriber, isRenewalUnknown } = useEntitlementStatus();
  const isFocused = useIsFocused();
  const { activeAction, startPurchase, startRestore } = useBillingActions(useEntitlementService());
  const { plans, reloadPlans } = usePlans();
  const [pickedPlan, setPickedPlan] = useState<SubscriptionPlan | null>(null);
  const selectedPlan = pickedPlan ?? plans?.[0];

  useEffect(() => navigation.addListener('beforeRemove', notifyClose), [navigation, notifyClose]);

  // The subscription can also arrive from an approved payment, a reconnection or the user's other phone.
  useEffect(() => {
    if (isSubscriber && isFocused) navigation.goBack();
  }, [isSubscriber, isFocused, navigation]);

  const footer = selectedPlan && (
    <>
      <AppText variant="caption" style={styles.planTerms}>
        {formatPlanTerms(selectedPlan)}
      </AppText>
      <Button label="Subscribe" onPress={() => startPurchase(selectedPlan)} isBusy={activeAction === 'purchase'} />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={styles.toolbar}>
        <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />
        <View style={styles.restoreButton}>
          <Button
            label="Restore purchases"
            variant="plain"
            onPress={startRestore}
            isBusy={activeAction === 'restore'}
          />
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {isRenewalUnknown && (
          <Banner message="We couldn't check whether your subscription renewed. Get online, then tap Restore purchases." />
        )}
        <PaywallIntroduction placement={route.params.placement} />
        <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setPickedPlan} onReload={reloadPlans} />
        <RenewalTerms />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  restoreButton: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.xl },
  planTerms: { textAlign: 'center' },
});
