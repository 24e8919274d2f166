import { expect, test, vi } from 'vitest';
import { advanceSystemTime } from '../../test/system-time';
import {
  countOutcomes,
  createClient,
  createEmail,
  getOutcome,
  requestEmailCode,
  sendRequest,
  signInByEmail,
} from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../durations';

const postRequest = (server, email) => sendRequest(createClient(server), 'POST /auth/email/request', { email });
const verifyCode = (server, email, code) =>
  sendRequest(createClient(server), 'POST /auth/email/verify', { email, code });
const getWrongCode = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

async function startSignIn() {
  const server = await createTestServer();
  const email = createEmail();
  return { server, email, code: await requestEmailCode(server, email) };
}

async function exhaustCodes(server, email, codeCount) {
  for (let index = 0; index < codeCount; index++) {
    const wrongCode = getWrongCode(await requestEmailCode(server, email));
    await countOutcomes(5, () => verifyCode(server, email, wrongCode));
    advanceSystemTime(MINUTE_MS);
  }
}

test('creates a free account at the first sign-in', async () => {
  const { server, email, code } = await startSignIn();

  const response = await verifyCode(server, email, code);

  expect(response.json().user).toMatchObject({ email, freeImportsUsed: 0, isSubscriber: false });
});

test('matches an address regardless of case and surrounding spaces', async () => {
  const server = await createTestServer();
  const { user } = await signInByEmail(server);
  advanceSystemTime(MINUTE_MS);

  await postRequest(server, ` ${user.email.toUpperCase()}`);
  const response = await verifyCode(server, `${user.email.toUpperCase()} `, server.mailer.getLatestCode(user.email));

  expect(response.json().user.id).toBe(user.id);
});

test('refuses an address that would add a mail header', async () => {
  const response = await postRequest(await createTestServer(), 'a@example.com\r\nBcc: b@example.com');

  expect(getOutcome(response)).toBe('400 invalid_request');
});

test('accepts the correct code after four wrong ones', async () => {
  const { server, email, code } = await startSignIn();
  await countOutcomes(4, () => verifyCode(server, email, getWrongCode(code)));

  expect(getOutcome(await verifyCode(server, email, code))).toBe('200');
});

test('refuses the correct code after five wrong ones', async () => {
  const { server, email, code } = await startSignIn();
  await countOutcomes(5, () => verifyCode(server, email, getWrongCode(code)));

  expect(getOutcome(await verifyCode(server, email, code))).toBe('400 code_exhausted');
});

test('refuses a code after ten minutes', async () => {
  const { server, email, code } = await startSignIn();
  advanceSystemTime(10 * MINUTE_MS);

  expect(getOutcome(await verifyCode(server, email, code))).toBe('400 code_expired');
});

test('refuses the code of another address', async () => {
  const { server, code } = await startSignIn();

  expect(getOutcome(await verifyCode(server, createEmail(), code))).toBe('400 code_expired');
});

test('accepts a code once when two instances receive it concurrently', async () => {
  const { server, email, code } = await startSignIn();
  const servers = [server, await createTestServer()];

  const outcomeCounts = await countOutcomes(4, (index) => verifyCode(servers[index % 2], email, code));

  expect(outcomeCounts['200']).toBe(1);
});

test('compares only five of the guesses that two instances receive concurrently', async () => {
  const { server, email, code } = await startSignIn();
  const servers = [server, await createTestServer()];

  const outcomeCounts = await countOutcomes(12, (index) => verifyCode(servers[index % 2], email, getWrongCode(code)));

  expect(outcomeCounts).toEqual({ '400 code_incorrect': 5, '400 code_exhausted': 7 });
});

test('sends one code when two instances receive requests concurrently', async () => {
  const servers = [await createTestServer(), await createTestServer()];
  const email = createEmail();

  const outcomeCounts = await countOutcomes(8, (index) => postRequest(servers[index % 2], email));

  expect(outcomeCounts).toEqual({ 204: 1, '429 rate_limited': 7 });
});

test('reports the rest of the resend interval in Retry-After', async () => {
  advanceSystemTime(0);
  const { server, email } = await startSignIn();
  advanceSystemTime(45 * SECOND_MS);

  expect((await postRequest(server, email)).headers['retry-after']).toBe('15');
});

test('gives a resent code five new attempts', async () => {
  const { server, email } = await startSignIn();
  await exhaustCodes(server, email, 1);

  expect(getOutcome(await verifyCode(server, email, await requestEmailCode(server, email)))).toBe('200');
});

test('does not reset the daily limit of 20 failures on a resend', async () => {
  const { server, email } = await startSignIn();
  await exhaustCodes(server, email, 4);

  expect(getOutcome(await verifyCode(server, email, await requestEmailCode(server, email)))).toBe('429 rate_limited');
});

test('resets the limit on failures after a day', async () => {
  const { server, email } = await startSignIn();
  await exhaustCodes(server, email, 4);
  advanceSystemTime(DAY_MS);

  expect(getOutcome(await verifyCode(server, email, await requestEmailCode(server, email)))).toBe('200');
});

test('responds identically for an address with an account and one without', async () => {
  const server = await createTestServer();
  const { user } = await signInByEmail(server);
  advanceSystemTime(MINUTE_MS);
  const collectResponses = async (email) =>
    [
      await verifyCode(server, email, '000000'),
      await postRequest(server, email),
      await verifyCode(server, email, getWrongCode(server.mailer.getLatestCode(email))),
    ].map(({ statusCode, body }) => ({ statusCode, body }));

  expect(await collectResponses(user.email)).toEqual(await collectResponses(createEmail()));
});

test('keeps the previous code valid when a resend fails', async () => {
  const { server, email, code } = await startSignIn();
  advanceSystemTime(MINUTE_MS);
  vi.spyOn(server.mailer, 'sendEmailCode').mockRejectedValue(new Error('Connection refused'));
  await postRequest(server, email);

  expect(getOutcome(await verifyCode(server, email, code))).toBe('200');
});

test('stores neither the code nor the unverified address', async () => {
  const { server, email, code } = await startSignIn();

  const storedText = JSON.stringify(await server.database.selectFrom('email_codes').selectAll().execute());

  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(email);
});
