import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeAppleAuthenticator } from '../../../dev/fake-apple-authenticator';
import { advanceTime, findDialog, launchApp, pressButton, typeText, waitForRequests } from '../../../test/app-driver';
import { failNextRequest, stallRequests } from '../../../test/network-faults';
import { createPhone } from '../../../test/test-phone';
import { createEmailAddress, readEmailCode, sendServerRequest } from '../../../test/test-server';

const RESEND_INTERVAL_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;
let phone, email;

beforeEach(async () => {
  phone = { ...createPhone(), appleAuthenticator: createFakeAppleAuthenticator(randomUUID) };
  email = createEmailAddress();
  await launchApp(phone);
});

async function submitEmail(typedEmail = email) {
  await typeText('Email', typedEmail);
  await pressButton('Email me a code');
  await waitForRequests(phone);
}

async function submitCode(code) {
  await typeText('Code', code);
  await waitForRequests(phone);
}

function pressReturnKey(label) {
  return act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

async function createIncorrectCode() {
  const code = await readEmailCode(email);
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}

async function fetchSignedInEmail() {
  await waitFor(() => expect(phone.tokenStore.readToken()).not.toBeNull());
  await waitForRequests(phone);
  const user = await sendServerRequest('GET', '/account', { token: phone.tokenStore.readToken() });
  return user.email;
}

describe('requesting a code', () => {
  test('ignores the case of the address and the spaces around it', async () => {
    await submitEmail(` ${email.toUpperCase()} `);
    await submitCode(await readEmailCode(email));

    expect(await fetchSignedInEmail()).toBe(email);
  });

  test('sends no second request while the first is in progress', async () => {
    stallRequests(phone);
    await typeText('Email', email);
    await pressButton('Email me a code');

    await pressReturnKey('Email');

    expect(phone.fetch).toHaveBeenCalledTimes(1);
  });

  test('explains a malformed address', async () => {
    await submitEmail('mara@');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('keeps the address when the phone is offline', async () => {
    phone.networkMonitor.setOnline(false);

    await submitEmail();

    expect(await screen.findByText(/^Couldn't connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('reports an email that was not sent', async () => {
    failNextRequest(phone, '/auth/email/request', 'email_not_sent');

    await submitEmail();

    expect(await screen.findByText(/^We couldn't send the email/)).toBeOnTheScreen();
  });

  test('asks for the earlier code when a new one is rate-limited', async () => {
    failNextRequest(phone, '/auth/email/request', 'rate_limited');

    await submitEmail();

    expect(await screen.findByText(/Use the last one we sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  beforeEach(async () => {
    await submitEmail();
    await screen.findByLabelText('Code');
  });

  test('offers one-time-code autofill', () => {
    expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('signs in at the last digit', async () => {
    await typeText('Code', await readEmailCode(email));

    expect(await fetchSignedInEmail()).toBe(email);
  });

  test('ignores the spaces in a pasted code', async () => {
    const code = await readEmailCode(email);

    await typeText('Code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await fetchSignedInEmail()).toBe(email);
  });

  test('sends no second request while the first is in progress', async () => {
    stallRequests(phone);
    await typeText('Code', '123456');

    await pressReturnKey('Code');

    expect(phone.fetch).toHaveBeenCalledTimes(1);
  });

  test('explains an incomplete code', async () => {
    await typeText('Code', '123');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6 digits from the email');
  });

  test('retries the same code with the Sign in button after a server error', async () => {
    failNextRequest(phone, '/auth/email/verify', 'internal_error');
    await submitCode(await readEmailCode(email));

    await pressButton('Sign in');

    expect(await fetchSignedInEmail()).toBe(email);
  });

  test('clears an incorrect code', async () => {
    await submitCode(await createIncorrectCode());
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test('explains an incorrect code', async () => {
    await submitCode(await createIncorrectCode());

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  test('explains an expired code', async () => {
    failNextRequest(phone, '/auth/email/verify', 'code_expired');

    await submitCode(await readEmailCode(email));

    expect(await screen.findByText('That code has expired. Send a new one.')).toBeOnTheScreen();
  });

  test('explains an exhausted code', async () => {
    const incorrectCode = await createIncorrectCode();

    for (let attemptIndex = 0; attemptIndex <= MAX_ATTEMPT_COUNT; attemptIndex++) await submitCode(incorrectCode);

    expect(await screen.findByText('Too many wrong tries for this code. Send a new one.')).toBeOnTheScreen();
  });

  test('counts down to the next resend', async () => {
    await advanceTime(phone, RESEND_INTERVAL_MS - 1000);

    expect(screen.getByText(/send a new code in 1 s/)).toBeOnTheScreen();
  });

  test('restarts the countdown after a resend', async () => {
    await advanceTime(phone, RESEND_INTERVAL_MS);

    await pressButton('Send a new code');

    expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
    expect(screen.getByText(/send a new code in 60 s/)).toBeOnTheScreen();
  });

  test('allows an immediate retry after a failed resend', async () => {
    await advanceTime(phone, RESEND_INTERVAL_MS);
    failNextRequest(phone, '/auth/email/request', 'email_not_sent');

    await pressButton('Send a new code');

    expect((await findDialog(phone)).title).toBe('No code sent');
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('Sign in with Apple', () => {
  test('signs in to the address that Apple reports', async () => {
    await pressButton('Sign in with Apple');

    expect(await fetchSignedInEmail()).toBe(phone.appleAuthenticator.email);
  });

  test('shows no message after a cancellation', async () => {
    phone.appleAuthenticator.setAuthorizationResult('cancelled');

    await pressButton('Sign in with Apple');

    expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
    expect(phone.dialogs.getVisibleDialog()).toBeNull();
  });

  test('suggests email after a failure', async () => {
    phone.appleAuthenticator.setAuthorizationResult('failed');

    await pressButton('Sign in with Apple');

    expect((await findDialog(phone)).message).toBe('Try again, or sign in with your email.');
  });
});
