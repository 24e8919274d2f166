import type { Message } from '../../services/dialogs';
import type { BillingOutcome } from './purchases';

/** Returns null for a cancellation, which the user needs no message about. */
export function getOutcomeMessage(outcome: BillingOutcome, storeName: string): Message | null {
  const messageByOutcome: Record<BillingOutcome, Message | null> = {
    cancelled: null,
    subscribed: { title: "You're subscribed", message: 'Your subscription is active on this phone.' },
    no_subscription: {
      title: 'No active subscription found',
      message: `If you have one, check that ${storeName} is signed in to the account that paid for it.`,
    },
    pending: {
      title: 'Your payment is waiting for approval',
      message: 'Your subscription starts as soon as it goes through.',
    },
    purchase_failed: {
      title: "The purchase didn't go through",
      message: `Check your connection and your payment method in ${storeName}, then try again.`,
    },
    restore_failed: { title: "Couldn't restore purchases", message: 'Check your connection and try again.' },
    server_unreachable: {
      title: "Your purchase is safe, but we couldn't confirm it yet",
      message: "Check your connection and tap Restore purchases. You won't be charged twice.",
    },
    purchase_owned_by_other_account: {
      title: 'This subscription belongs to another account',
      message: 'Sign out in Settings, then sign in the way you did when you subscribed.',
    },
    invalid_purchase: {
      title: "We couldn't verify this purchase",
      message: `Try Restore purchases later. If you were charged, you can ask ${storeName} for a refund.`,
    },
  };
  return messageByOutcome[outcome];
}
