import { calculateSavingPercent, formatPlanTerms } from './plan-terms';

function createPlan(priceAmount, unit, { unitCount = 1, freeTrialPeriod = null } = {}) {
  return { priceAmount, displayPrice: `$${priceAmount}`, period: { unit, unitCount }, freeTrialPeriod };
}

test.each([
  ['$9.99 a month until you cancel.', createPlan(9.99, 'month')],
  ['$24.99 every 3 months until you cancel.', createPlan(24.99, 'month', { unitCount: 3 })],
  [
    '3 days free, then $69.99 a year until you cancel.',
    createPlan(69.99, 'year', { freeTrialPeriod: { unit: 'day', unitCount: 3 } }),
  ],
])('formats the terms "%s"', (expectedTerms, plan) => {
  expect(formatPlanTerms(plan)).toBe(expectedTerms);
});

describe('calculateSavingPercent', () => {
  const monthlyPlan = createPlan(9.99, 'month');
  const yearlyPlan = createPlan(69.99, 'year');

  test('rounds a saving of 41.6% down', () => {
    expect(calculateSavingPercent(yearlyPlan, [monthlyPlan, yearlyPlan])).toBe(41);
  });

  test('returns 0 for the plan with the highest yearly cost', () => {
    expect(calculateSavingPercent(monthlyPlan, [monthlyPlan, yearlyPlan])).toBe(0);
  });
});
