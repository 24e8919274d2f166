import { createScriptedIapModule } from '../../test/scripted-iap-module';
import { fetchStorePlans } from './store-plans';

const YEARLY_PLAN = {
  productId: 'rehearsal_reader_yearly',
  title: 'Yearly',
  displayPrice: '69,99 €',
  priceAmount: 69.99,
  period: { unit: 'year', unitCount: 1 },
};
const ONE_WEEK = { unit: 'week', unitCount: 1 };
let iapModule;

beforeEach(() => {
  iapModule = createScriptedIapModule();
});

describe('an App Store product', () => {
  const FREE_TRIAL = { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } };

  function fetchPlansWithOffers(subscriptionOffers) {
    iapModule.fetchProducts.mockResolvedValue([
      {
        id: 'rehearsal_reader_yearly',
        platform: 'ios',
        type: 'subs',
        displayNameIOS: 'Yearly',
        displayPrice: '69,99 €',
        price: 69.99,
        subscriptionGroupIdIOS: '21000001',
        subscriptionPeriodNumberIOS: '1',
        subscriptionPeriodUnitIOS: 'year',
        subscriptionOffers,
      },
    ]);
    return fetchStorePlans(iapModule);
  }

  test('has its price, period and free trial', async () => {
    const plans = await fetchPlansWithOffers([FREE_TRIAL]);

    expect(plans).toEqual([{ ...YEARLY_PLAN, freeTrialPeriod: ONE_WEEK, offerToken: null }]);
  });

  test('has no trial for a user who is not eligible', async () => {
    iapModule.isEligibleForIntroOfferIOS.mockResolvedValue(false);

    expect(await fetchPlansWithOffers([FREE_TRIAL])).toMatchObject([{ freeTrialPeriod: null }]);
  });

  test.each([{ type: 'promotional' }, { paymentMode: 'pay-up-front' }])(
    'has no trial from an offer with %j',
    async (fields) => {
      expect(await fetchPlansWithOffers([{ ...FREE_TRIAL, ...fields }])).toMatchObject([{ freeTrialPeriod: null }]);
    },
  );
});

describe('a Google Play product', () => {
  const FREE_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: '0', recurrenceMode: 2 };
  const DISCOUNT_PHASE = {
    billingPeriod: 'P1Y',
    formattedPrice: '9,99 €',
    priceAmountMicros: '9990000',
    recurrenceMode: 2,
  };
  const RECURRING_PHASE = {
    billingPeriod: 'P1Y',
    formattedPrice: '69,99 €',
    priceAmountMicros: '69990000',
    recurrenceMode: 1,
  };

  function fetchPlansWithOffers(phasesByOfferToken) {
    const subscriptionOffers = Object.entries(phasesByOfferToken).map(([offerTokenAndroid, pricingPhaseList]) => ({
      offerTokenAndroid,
      pricingPhasesAndroid: { pricingPhaseList },
    }));
    iapModule.fetchProducts.mockResolvedValue([
      { id: 'rehearsal_reader_yearly', platform: 'android', type: 'subs', nameAndroid: 'Yearly', subscriptionOffers },
    ]);
    return fetchStorePlans(iapModule);
  }

  test('has the trial offer, at the price that follows the trial', async () => {
    const plans = await fetchPlansWithOffers({ base: [RECURRING_PHASE], trial: [FREE_PHASE, RECURRING_PHASE] });

    expect(plans).toEqual([{ ...YEARLY_PLAN, freeTrialPeriod: ONE_WEEK, offerToken: 'trial' }]);
  });

  test('has the base plan instead of an offer with a temporary price', async () => {
    const plans = await fetchPlansWithOffers({ discount: [DISCOUNT_PHASE, RECURRING_PHASE], base: [RECURRING_PHASE] });

    expect(plans).toEqual([{ ...YEARLY_PLAN, freeTrialPeriod: null, offerToken: 'base' }]);
  });

  test('is omitted when it has no offer', async () => {
    expect(await fetchPlansWithOffers({})).toEqual([]);
  });
});
