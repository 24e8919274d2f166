import { expect, test } from 'vitest';
import { advanceSystemTime } from '../../test/system-time';
import {
  countOutcomes,
  createClient,
  createEmail,
  getOutcome,
  sendRequest,
  signInByEmail,
  signInWithFakeApple,
} from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { DEFAULT_RATE_LIMITS } from './rate-limits';

/** The limit `limitName` allows one request an hour. */
const createLimitedServer = (limitName) =>
  createTestServer({ rateLimits: { ...DEFAULT_RATE_LIMITS, [limitName]: { maxCount: 1, windowMs: HOUR_MS } } });

test('limits the codes for one address beyond the resend interval', async () => {
  const server = await createLimitedServer('emailCodesPerAddress');
  const email = createEmail();
  await sendRequest(createClient(server), 'POST /auth/email/request', { email });
  advanceSystemTime(2 * MINUTE_MS);

  const response = await sendRequest(createClient(server), 'POST /auth/email/request', { email });

  expect(getOutcome(response)).toBe('429 rate_limited');
});

test("counts an IP address's email and Apple sign-ins together", async () => {
  const client = await signInByEmail(await createLimitedServer('signInsPerIp'));

  const response = await signInWithFakeApple(client, createEmail());

  expect(getOutcome(response)).toBe('429 rate_limited');
});

test("limits a user's purchase submissions", async () => {
  const client = await signInByEmail(await createLimitedServer('purchasesPerUser'));
  const submission = { store: 'google', purchaseToken: 'unknown' };

  const outcomeCounts = await countOutcomes(2, () => sendRequest(client, 'POST /subscriptions/purchases', submission));

  expect(outcomeCounts).toEqual({ '400 invalid_purchase': 1, '429 rate_limited': 1 });
});

test('sends at most 60 codes an hour for one IP address', async () => {
  const client = createClient(await createTestServer());

  const outcomeCounts = await countOutcomes(62, () =>
    sendRequest(client, 'POST /auth/email/request', { email: createEmail() }),
  );

  expect(outcomeCounts).toEqual({ 204: 60, '429 rate_limited': 2 });
});
