import { useState } from 'react';
import type { SubscriptionPlan } from '../../services/store-billing';
import { useAccountScope } from './account-cache';
import type { EntitlementService } from './entitlement-service';
import { getOutcomeMessage } from './outcome-messages';
import { purchasePlan, type BillingOutcome } from './purchases';
import { useStoreDetails } from './store-details';

type BillingAction = 'purchase' | 'restore';

interface BillingActions {
  activeAction: BillingAction | null;
  startPurchase: (plan: SubscriptionPlan) => void;
  startRestore: () => void;
}

/** Runs one purchase or restore at a time, and shows its outcome in an alert. */
export function useBillingActions({ restorePurchases }: EntitlementService): BillingActions {
  const scope = useAccountScope();
  const { storeName } = useStoreDetails();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);

  async function runAction(action: BillingAction, requestOutcome: () => Promise<BillingOutcome>): Promise<void> {
    if (activeAction !== null) return;
    setActiveAction(action);
    const outcome = await requestOutcome();
    setActiveAction(null);

    // The store's payment sheet has already confirmed a successful purchase.
    if (action === 'purchase' && outcome === 'subscribed') return;
    const message = getOutcomeMessage(outcome, storeName);
    if (message) scope.services.dialogs.showMessage(message);
  }

  return {
    activeAction,
    startPurchase: (plan) => void runAction('purchase', () => purchasePlan(scope, plan)),
    startRestore: () => void runAction('restore', restorePurchases),
  };
}
