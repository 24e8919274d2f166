import type { BillingPeriod, SubscriptionPlan } from '../../../services/store-billing';
import { formatCount } from '../../../ui/format-count';

const UNIT_COUNT_PER_YEAR: Record<BillingPeriod['unit'], number> = { day: 365, week: 52, month: 12, year: 1 };

export function calculateYearlyCost({ priceAmount, period }: SubscriptionPlan): number {
  return (priceAmount * UNIT_COUNT_PER_YEAR[period.unit]) / period.unitCount;
}

/** Compares `plan` with the most expensive of `plans`. Rounds down, so that the saving is never overstated. */
export function calculateSavingPercent(plan: SubscriptionPlan, plans: readonly SubscriptionPlan[]): number {
  const highestYearlyCost = Math.max(...plans.map(calculateYearlyCost));
  return Math.floor((100 * (highestYearlyCost - calculateYearlyCost(plan))) / highestYearlyCost);
}

/** Returns "$9.99 a month" or "$24.99 every 3 months". */
export function formatRecurringPrice({ displayPrice, period: { unit, unitCount } }: SubscriptionPlan): string {
  return unitCount === 1 ? `${displayPrice} a ${unit}` : `${displayPrice} every ${formatCount(unitCount, unit)}`;
}

export function formatFreeTrial({ unit, unitCount }: BillingPeriod): string {
  return `${formatCount(unitCount, unit)} free`;
}

export function formatPlanTerms(plan: SubscriptionPlan): string {
  const trialPrefix = plan.freeTrialPeriod ? `${formatFreeTrial(plan.freeTrialPeriod)}, then ` : '';
  return `${trialPrefix}${formatRecurringPrice(plan)} until you cancel.`;
}
