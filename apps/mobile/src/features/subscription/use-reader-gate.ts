import { useRootNavigation } from '../../app/routes';
import { DEMO_SCRIPT_ID } from '../scripts/demo-script';
import { useEntitlementService } from './use-entitlement';

/**
 * Returns a function that resolves to whether the calling screen may open Rehearse or Self-tape for `scriptId`.
 * The demo is free. For any other script, a user with no subscription sees the Paywall first.
 */
export function useReaderGate(): (scriptId: string) => Promise<boolean> {
  const navigation = useRootNavigation();
  const entitlementService = useEntitlementService();

  return async function requestReaderAccess(scriptId) {
    if (scriptId === DEMO_SCRIPT_ID) return true;
    const { isSubscriber } = await entitlementService.getStatus();
    // The user can leave, or open another screen, while `getStatus` waits for the server.
    if (!navigation.isFocused()) return false;
    return isSubscriber || entitlementService.showPaywall('rehearse_locked');
  };
}
