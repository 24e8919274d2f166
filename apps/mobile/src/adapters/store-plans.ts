import { SUBSCRIPTION_PRODUCT_IDS } from '@rehearsal-reader/contracts';
import type * as Iap from 'expo-iap';
import type { BillingPeriod, SubscriptionPlan } from '../services/store-billing';

export type ProductModule = Pick<typeof Iap, 'fetchProducts' | 'isEligibleForIntroOfferIOS'>;

const UNIT_BY_ISO_DESIGNATOR: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };
// `ProductDetails.RecurrenceMode.INFINITE_RECURRING` of the Play Billing Library.
const INFINITE_RECURRENCE_MODE = 1;

function createPeriod(unitName: string | null | undefined, unitCount: number): BillingPeriod | null {
  const unit = Object.values(UNIT_BY_ISO_DESIGNATOR).find((knownUnit) => knownUnit === unitName);
  return unit && unitCount > 0 ? { unit, unitCount } : null;
}

/** Parses an ISO 8601 period with one unit, such as `P1M`. */
function parseIsoPeriod(isoPeriod: string): BillingPeriod | null {
  const [, unitCount, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  return createPeriod(UNIT_BY_ISO_DESIGNATOR[designator], Number(unitCount));
}

/** StoreKit lists the introductory offer even for a user who has already used it. */
async function fetchAppleTrialPeriod(
  iapModule: ProductModule,
  { subscriptionOffers, subscriptionGroupIdIOS }: Iap.ProductSubscriptionIOS,
): Promise<BillingPeriod | null> {
  const trial = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  if (!trial?.period || !subscriptionGroupIdIOS) return null;
  const isEligible = await iapModule.isEligibleForIntroOfferIOS(subscriptionGroupIdIOS);
  return isEligible ? createPeriod(trial.period.unit, trial.period.value) : null;
}

async function convertAppleProduct(
  iapModule: ProductModule,
  product: Iap.ProductSubscriptionIOS,
): Promise<SubscriptionPlan | null> {
  const period = createPeriod(product.subscriptionPeriodUnitIOS, Number(product.subscriptionPeriodNumberIOS));
  if (!period || !product.price) return null;
  return {
    productId: product.id,
    title: product.displayNameIOS,
    displayPrice: product.displayPrice,
    priceAmount: product.price,
    period,
    freeTrialPeriod: await fetchAppleTrialPeriod(iapModule, product),
    offerToken: null,
  };
}

/** Returns null unless `offer` is a recurring price, alone or after a free trial: the terms that the Paywall states. */
function convertGoogleOffer(
  product: Iap.ProductSubscriptionAndroid,
  offer: Iap.SubscriptionOffer,
): SubscriptionPlan | null {
  const [firstPhase, secondPhase] = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const freeTrialPeriod = firstPhase?.priceAmountMicros === '0' ? parseIsoPeriod(firstPhase.billingPeriod) : null;
  const paidPhase = freeTrialPeriod ? secondPhase : firstPhase;
  if (paidPhase?.recurrenceMode !== INFINITE_RECURRENCE_MODE) return null;

  const period = parseIsoPeriod(paidPhase.billingPeriod);
  if (!period || !offer.offerTokenAndroid) return null;
  return {
    productId: product.id,
    title: product.nameAndroid,
    displayPrice: paidPhase.formattedPrice,
    priceAmount: Number(paidPhase.priceAmountMicros) / 1e6,
    period,
    freeTrialPeriod,
    offerToken: offer.offerTokenAndroid,
  };
}

/** Google Play lists only the offers for which the user is eligible. */
function convertGoogleProduct(product: Iap.ProductSubscriptionAndroid): SubscriptionPlan | null {
  const plans = product.subscriptionOffers.flatMap((offer) => convertGoogleOffer(product, offer) ?? []);
  return plans.find((plan) => plan.freeTrialPeriod !== null) ?? plans[0] ?? null;
}

export async function fetchStorePlans(iapModule: ProductModule): Promise<SubscriptionPlan[]> {
  const products = await iapModule.fetchProducts({ skus: [...SUBSCRIPTION_PRODUCT_IDS], type: 'subs' });
  const plans: SubscriptionPlan[] = [];
  for (const product of products ?? []) {
    if (product.type !== 'subs') continue;
    const plan =
      product.platform === 'ios' ? await convertAppleProduct(iapModule, product) : convertGoogleProduct(product);
    if (plan) plans.push(plan);
  }
  return plans;
}
