import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useServices } from '../../app/services-context';
import { ActionRow } from '../../ui/ActionRow';
import { LinkRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useUser } from '../auth/auth-context';
import { useStoreDetails } from './store-details';
import { useBillingActions } from './use-billing-actions';
import { useEntitlementService, useEntitlementStatus } from './use-entitlement';

function StatusRow(): ReactElement {
  const { deviceLocale } = useServices();
  const { entitlementExpiresAt } = useUser();
  const { isSubscriber, isRenewalUnknown, remainingFreeImportCount } = useEntitlementStatus();

  if (isRenewalUnknown) {
    return <ListRow label="Couldn't check your subscription" description="Get online, then tap Restore purchases." />;
  }
  if (isSubscriber && entitlementExpiresAt !== null) {
    const expiryDate = new Date(entitlementExpiresAt).toLocaleDateString(deviceLocale, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
    return <ListRow label="Subscribed" description={`Current period ends ${expiryDate}`} />;
  }
  return (
    <ListRow label="Free plan" description={`${remainingFreeImportCount} of ${FREE_IMPORT_LIMIT} free imports left`} />
  );
}

export function SubscriptionSection(): ReactElement {
  const { openUrl } = useServices();
  const { managementUrl } = useStoreDetails();
  const { isSubscriber } = useEntitlementStatus();
  const entitlementService = useEntitlementService();
  const { activeAction, startRestore } = useBillingActions(entitlementService);

  return (
    <Section title="Subscription">
      <StatusRow />
      {!isSubscriber && <LinkRow label="See plans" onPress={() => void entitlementService.showPaywall('settings')} />}
      {/* Also for a user with no entitlement, whose failed payment the store can still be retrying. */}
      <LinkRow label="Manage subscription" onPress={() => openUrl(managementUrl)} />
      <ActionRow label="Restore purchases" onPress={startRestore} isBusy={activeAction === 'restore'} />
    </Section>
  );
}
