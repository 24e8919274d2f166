import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceTime,
  findDialog,
  launchApp,
  launchSignedInApp,
  navigateBack,
  pressButton,
  pressControl,
  resumeApp,
  waitForRequests,
} from '../../../test/app-driver';
import { stallRequests } from '../../../test/network-faults';
import { openRehearsal } from '../../../test/rehearsal-driver';
import { createTestScript } from '../../../test/test-scripts';
import { sendServerRequest, setSubscriptionExpiry } from '../../../test/test-server';

const DAY_MS = 86_400_000;
const GATE_TIMEOUT_MS = 2000;
let phone;

async function openPaywall() {
  await pressButton('The Boathouse');
  await pressButton('Rehearse');
  await screen.findByRole('button', { name: 'Restore purchases' });
}

function findLineButton() {
  return screen.findByRole('button', { name: 'Line' });
}

describe('for a free user', () => {
  beforeEach(async () => {
    phone = await launchSignedInApp({ scripts: [createTestScript()] });
  });

  test('preselects the plan with the lowest yearly cost', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, 1 week free, Save 41%, $69.99 a year' })).toBeChecked();
  });

  test('states the terms of the selected plan', async () => {
    await openPaywall();

    expect(screen.getByText('1 week free, then $69.99 a year until you cancel.')).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    await openPaywall();

    await pressControl('radio', 'Monthly, $9.99 a month');
    await pressButton('Subscribe');
    await findLineButton();

    expect(phone.storeBilling.paidPurchaseTokens).toEqual([expect.stringContaining('rehearsal_reader_monthly')]);
  });

  test('returns to Script detail on Close', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Rehearse' })).toBeOnTheScreen();
  });

  test("links to the terms of the phone's store", async () => {
    await openPaywall();

    await pressButton('Terms');

    expect(new URL(phone.openedUrls[0]).host).toBe(
      Platform.select({ ios: 'www.apple.com', android: 'play.google.com' }),
    );
  });

  test('reloads plans that failed to load', async () => {
    phone.storeBilling.setAvailable(false);
    await openPaywall();
    phone.storeBilling.setAvailable(true);

    await pressButton('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  test('stays open with no message after a cancelled payment', async () => {
    phone.storeBilling.setPaymentResult('cancelled');
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(phone.dialogs.getVisibleDialog()).toBeNull();
  });

  test.each([
    ['declined', "The purchase didn't go through"],
    ['pending', 'Your payment is waiting for approval'],
  ])('reports a %s payment', async (paymentResult, expectedTitle) => {
    phone.storeBilling.setPaymentResult(paymentResult);
    await openPaywall();

    await pressButton('Subscribe');

    expect((await findDialog(phone)).title).toBe(expectedTitle);
  });

  test('opens Rehearse when a pending payment is approved', async () => {
    phone.storeBilling.setPaymentResult('pending');
    await openPaywall();
    await pressButton('Subscribe');

    await act(async () => phone.storeBilling.approvePendingPayment());

    expect(await findLineButton()).toBeOnTheScreen();
  });

  describe('after a purchase while the server is unreachable', () => {
    beforeEach(async () => {
      await openPaywall();
      phone.networkMonitor.setOnline(false);
      await pressButton('Subscribe');
    });

    test('opens Rehearse on reconnection', async () => {
      expect((await findDialog(phone)).title).toMatch(/^Your purchase is safe/);

      await act(async () => phone.networkMonitor.setOnline(true));

      expect(await findLineButton()).toBeOnTheScreen();
    });

    test('submits the purchase at the next launch', async () => {
      screen.unmount();
      phone.networkMonitor.setOnline(true);

      await launchApp(phone);

      expect(await sendServerRequest('GET', '/account', phone.credentials)).toMatchObject({
        isSubscriber: true,
      });
    });
  });
});

describe('for a subscriber', () => {
  beforeEach(async () => {
    phone = await launchSignedInApp({ isSubscriber: true, scripts: [createTestScript()] });
  });

  test('does not interrupt a rehearsal when the subscription lapses', async () => {
    await openRehearsal('The Boathouse');
    await setSubscriptionExpiry(phone.credentials, 0);

    await resumeApp(phone);

    expect(await findLineButton()).toBeOnTheScreen();
  });

  test('opens for the first rehearsal after a lapse', async () => {
    await openRehearsal('The Boathouse');
    await setSubscriptionExpiry(phone.credentials, 0);
    await navigateBack();
    await waitForRequests(phone);

    await pressButton('Rehearse');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('does not open when the user leaves while the renewal is checked', async () => {
    await pressButton('The Boathouse');
    await waitForRequests(phone);
    stallRequests(phone);
    await advanceTime(phone, 2 * DAY_MS);
    await pressButton('Rehearse');

    await navigateBack();
    await advanceTime(phone, GATE_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Import PDF' })).toBeOnTheScreen();
  });

  test('offers Restore when the cached subscription expires offline', async () => {
    phone.networkMonitor.setOnline(false);
    await advanceTime(phone, 2 * DAY_MS);

    await openPaywall();

    expect(screen.getByText(/^We couldn't check whether your subscription renewed/)).toBeOnTheScreen();
  });
});
