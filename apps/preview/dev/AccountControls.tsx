import { emailCodeRequestSchema, emailCodeVerificationSchema } from '@rehearsal-reader/contracts';
import type { FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import {
  PAYMENT_RESULTS,
  type FakeStoreBilling,
  type PaymentResult,
} from '@rehearsal-reader/mobile/dev/fake-store-billing';
import { useState, type ReactElement } from 'react';
import { usePolling } from './use-polling';

const SUBSCRIPTION_DURATION_MS = 30 * 86_400_000;

/** Returns the code for the address that the app last submitted, or null if none has been sent. */
async function fetchEmailCode({ serverUrl, networkMonitor }: FakeServices): Promise<string | null> {
  const requestBody = networkMonitor.requests.findLast(({ path }) => path === '/auth/email/request')?.init.body;
  if (typeof requestBody !== 'string' || networkMonitor.getPendingRequestCount() > 0) return null;

  const { email } = emailCodeRequestSchema.parse(JSON.parse(requestBody));
  const response = await fetch(`${serverUrl}/dev/email-code?email=${encodeURIComponent(email)}`);
  return response.ok ? emailCodeVerificationSchema.pick({ code: true }).parse(await response.json()).code : null;
}

async function setSubscriptionDuration(services: FakeServices, durationMs: number): Promise<void> {
  await fetch(`${services.serverUrl}/dev/subscription`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${services.tokenStore.readToken() ?? ''}`, 'content-type': 'application/json' },
    body: JSON.stringify({ expiresAt: new Date(Date.now() + durationMs).toISOString() }),
  });
  // The app reads its account again on resume.
  services.appLifecycle.emitResume();
}

function PaymentControls({ storeBilling }: { storeBilling: FakeStoreBilling }): ReactElement {
  return (
    <>
      <label>
        Payment result{' '}
        <select onChange={(event) => storeBilling.setPaymentResult(event.target.value as PaymentResult)}>
          {PAYMENT_RESULTS.map((paymentResult) => (
            <option key={paymentResult}>{paymentResult}</option>
          ))}
        </select>
      </label>
      <button onClick={storeBilling.approvePendingPayment}>Approve pending payment</button>
    </>
  );
}

export function AccountControls({ services }: { services: FakeServices }): ReactElement {
  const [isSignedIn, setIsSignedIn] = useState(false);
  const [emailCode, setEmailCode] = useState<string | null>(null);

  usePolling(() => {
    const hasToken = services.tokenStore.readToken() !== null;
    setIsSignedIn(hasToken);
    if (!hasToken) void fetchEmailCode(services).then(setEmailCode);
  });

  return (
    <fieldset>
      <legend>Account</legend>
      {isSignedIn ? (
        <>
          <button onClick={() => void setSubscriptionDuration(services, SUBSCRIPTION_DURATION_MS)}>
            Grant subscription
          </button>
          <button onClick={() => void setSubscriptionDuration(services, 0)}>End subscription</button>
        </>
      ) : (
        <output aria-label="Emailed code">{emailCode ?? 'Enter any email address. Its code appears here.'}</output>
      )}
      <PaymentControls storeBilling={services.storeBilling} />
    </fieldset>
  );
}
