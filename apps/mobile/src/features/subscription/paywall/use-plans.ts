import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services-context';
import type { SubscriptionPlan } from '../../../services/store-billing';
import { calculateYearlyCost } from './plan-terms';

interface PlanQuery {
  /** Ordered by yearly cost. Null while loading, and empty when the store fails or offers none. */
  plans: SubscriptionPlan[] | null;
  reloadPlans: () => void;
}

export function usePlans(): PlanQuery {
  const { storeBilling } = useServices();
  const [plans, setPlans] = useState<SubscriptionPlan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (!isLoading) return;
    storeBilling.fetchPlans().then(
      (storePlans) => setPlans([...storePlans].sort((a, b) => calculateYearlyCost(a) - calculateYearlyCost(b))),
      () => setPlans([]),
    );
  }, [storeBilling, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
