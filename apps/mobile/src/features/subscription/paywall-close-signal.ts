import { memoizePerScope } from '../../app/user-scope';

interface PaywallCloseSignal {
  waitForClose: () => Promise<void>;
  notifyClose: () => void;
}

/** Connects the Paywall to the callers of `showPaywall`. Route parameters must be serializable, so cannot do this. */
export const getPaywallCloseSignal = memoizePerScope((): PaywallCloseSignal => {
  const resolvers: (() => void)[] = [];

  return {
    waitForClose: () => new Promise((resolve) => resolvers.push(resolve)),
    notifyClose: () => resolvers.splice(0).forEach((resolve) => resolve()),
  };
});
