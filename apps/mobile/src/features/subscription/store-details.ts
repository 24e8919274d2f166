import { useServices } from '../../app/services-context';
import type { StoreBilling } from '../../services/store-billing';

interface StoreDetails {
  /** As it appears in the middle of a sentence. */
  storeName: string;
  /** The store's standard terms, which govern the subscription. */
  termsUrl: string;
  /** Opens the store app's list of subscriptions, where the user changes plan or cancels. */
  managementUrl: string;
}

const DETAILS_BY_STORE: Record<StoreBilling['store'], StoreDetails> = {
  apple: {
    storeName: 'the App Store',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google: {
    storeName: 'Google Play',
    termsUrl: 'https://play.google.com/about/play-terms/',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function useStoreDetails(): StoreDetails {
  return DETAILS_BY_STORE[useServices().storeBilling.store];
}
