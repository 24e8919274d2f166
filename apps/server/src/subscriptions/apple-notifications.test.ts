import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';
import {
  createAppleOnlyServer,
  createTransaction,
  sendAppleNotification,
  submitTransaction,
} from '../../test/app-store';
import { createAppleSigner } from '../../test/apple-certificates';
import { advanceSystemTime } from '../../test/system-time';
import { fetchAccount, getOutcome, signInByEmail } from '../../test/test-client';
import { DAY_MS, HOUR_MS } from '../durations';

async function createSubscriber(fields) {
  const server = await createAppleOnlyServer();
  const client = await signInByEmail(server);
  const transaction = createTransaction({ appAccountToken: client.user.id, ...fields });
  await submitTransaction(client, transaction);
  return { server, client, transaction };
}

const renewTransaction = (transaction) => ({
  ...transaction,
  purchaseDate: transaction.expiresDate,
  expiresDate: transaction.expiresDate + 30 * DAY_MS,
});
const sendRefund = (server, transaction) =>
  sendAppleNotification(server, { ...transaction, revocationDate: Date.now() }, { status: Status.REVOKED });
const fetchExpiryMs = async (client) => Date.parse((await fetchAccount(client)).entitlementExpiresAt);

test.each(['Production', 'Sandbox'])('extends access on a %s renewal', async (environment) => {
  const { server, client, transaction } = await createSubscriber({ environment });
  const renewal = renewTransaction(transaction);

  await sendAppleNotification(server, renewal);

  expect(await fetchExpiryMs(client)).toBe(renewal.expiresDate);
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])('ends access on status %s', async (statusName) => {
  const { server, client, transaction } = await createSubscriber();

  await sendAppleNotification(server, transaction, { status: Status[statusName] });

  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test('grants a grace period that resubmitting the expired transaction does not end', async () => {
  const { server, client, transaction } = await createSubscriber({ expiresDate: Date.now() - HOUR_MS });
  const gracePeriodExpiresDate = Date.now() + 16 * DAY_MS;

  await sendAppleNotification(server, transaction, { status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate });
  await submitTransaction(client, transaction);

  expect(await fetchExpiryMs(client)).toBe(gracePeriodExpiresDate);
});

test('takes the expiry of the new plan on a plan change', async () => {
  const yearlyPlan = { productId: 'rehearsal_reader_yearly', expiresDate: Date.now() + 364 * DAY_MS };
  const { server, client, transaction } = await createSubscriber(yearlyPlan);
  const monthlyPlan = { productId: 'rehearsal_reader_monthly', expiresDate: Date.now() + 30 * DAY_MS };

  await sendAppleNotification(server, { ...transaction, ...monthlyPlan, purchaseDate: Date.now() });

  expect(await fetchExpiryMs(client)).toBe(monthlyPlan.expiresDate);
});

test('does not let a replayed transaction undo a refund', async () => {
  const { server, client, transaction } = await createSubscriber();
  await sendRefund(server, transaction);

  expect((await submitTransaction(client, transaction)).json().isSubscriber).toBe(false);
});

test('restores access when Apple reverses a refund', async () => {
  const { server, client, transaction } = await createSubscriber();
  await sendRefund(server, transaction);
  advanceSystemTime(HOUR_MS);

  await sendAppleNotification(server, transaction);

  expect((await fetchAccount(client)).isSubscriber).toBe(true);
});

test('keeps the current period when an earlier one is refunded', async () => {
  const { server, client, transaction } = await createSubscriber();
  await sendAppleNotification(server, renewTransaction(transaction));

  await sendRefund(server, transaction);

  expect((await fetchAccount(client)).isSubscriber).toBe(true);
});

test('ignores a late notification that was signed before a refund', async () => {
  const { server, client, transaction } = await createSubscriber();
  await sendRefund(server, transaction);

  await sendAppleNotification(server, transaction, { signedDate: Date.now() - HOUR_MS });

  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test('acknowledges and ignores a duplicate notification', async () => {
  const { server, client, transaction } = await createSubscriber();
  const notificationUUID = randomUUID();
  await sendAppleNotification(server, transaction, { notificationUUID });
  await sendRefund(server, transaction);

  const response = await sendAppleNotification(server, transaction, { notificationUUID });

  expect(getOutcome(response)).toBe('200');
  expect((await fetchAccount(client)).isSubscriber).toBe(false);
});

test.each(['notificationSigner', 'transactionSigner'])(
  'refuses a notification with a forged %s',
  async (optionName) => {
    const { server, client, transaction } = await createSubscriber();

    const response = await sendAppleNotification(server, renewTransaction(transaction), {
      [optionName]: await createAppleSigner(),
    });

    expect(getOutcome(response)).toBe('400 invalid_purchase');
    expect(await fetchExpiryMs(client)).toBe(transaction.expiresDate);
  },
);

test("grants access from a notification that precedes the app's request", async () => {
  const client = await signInByEmail(await createAppleOnlyServer());

  await sendAppleNotification(client.server, createTransaction({ appAccountToken: client.user.id.toUpperCase() }));

  expect((await fetchAccount(client)).isSubscriber).toBe(true);
});

test('keeps a notification that names no known user for the account that claims it', async () => {
  const client = await signInByEmail(await createAppleOnlyServer());
  const transaction = createTransaction({ appAccountToken: randomUUID() });
  const renewal = renewTransaction(transaction);
  await sendAppleNotification(client.server, renewal);

  await submitTransaction(client, transaction);

  expect(await fetchExpiryMs(client)).toBe(renewal.expiresDate);
});

test('acknowledges a notification without a transaction', async () => {
  expect(getOutcome(await sendAppleNotification(await createAppleOnlyServer()))).toBe('200');
});
