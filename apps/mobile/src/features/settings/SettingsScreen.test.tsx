import { screen } from '@testing-library/react-native';
import { requestAccountDeletion, signOut } from '../../../test/account-driver';
import {
  findDialog,
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  resumeApp,
  signInByEmail,
  waitForRequests,
} from '../../../test/app-driver';
import { createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { createEmailAddress, sendServerRequest, setSubscriptionExpiry } from '../../../test/test-server';

describe('for a free user with a script', () => {
  let phone, storage;

  beforeEach(async () => {
    phone = await launchSignedInApp({ scripts: [createTestScript()] });
    storage = createUserScope(phone).storage;
  });

  describe('Settings', () => {
    beforeEach(() => openTab('Settings'));

    test('shows the signed-in address', () => {
      expect(screen.getByText(phone.credentials.user.email)).toBeOnTheScreen();
    });

    test('shows the subscription that the server reports on resume', async () => {
      expect(screen.getByText('Free plan')).toBeOnTheScreen();
      await setSubscriptionExpiry(phone.credentials, new Date(2099, 2, 14, 12).getTime());

      await resumeApp(phone);

      expect(await screen.findByText('Current period ends March 14, 2099')).toBeOnTheScreen();
    });

    test("opens the store's subscription list", async () => {
      await pressButton('Manage subscription');

      expect(phone.openedUrls).toEqual([expect.stringMatching(/\/account\/subscriptions$/)]);
    });

    test('reports a restore that finds nothing', async () => {
      await pressButton('Restore purchases');

      expect((await findDialog(phone)).title).toBe('No active subscription found');
    });

    test('opens a privacy note that rules out AI training', async () => {
      await pressButton('What leaves your phone');

      expect(screen.getByText('Your scripts, rehearsals and self-tapes are never used to train AI.')).toBeOnTheScreen();
    });
  });

  describe('sign-out', () => {
    test('revokes the token', async () => {
      await signOut(phone);

      await expect(sendServerRequest('GET', '/account', phone.credentials)).rejects.toThrow('unauthorized');
    });

    test('works offline, and revokes the token on reconnection', async () => {
      phone.networkMonitor.setOnline(false);
      await signOut(phone);

      phone.networkMonitor.setOnline(true);
      await waitForRequests(phone);

      await expect(sendServerRequest('GET', '/account', phone.credentials)).rejects.toThrow('unauthorized');
    });

    test("keeps the scripts for the user's next sign-in", async () => {
      await signOut(phone);

      await signInByEmail(phone.credentials.user.email);

      expect(await screen.findByText('The Boathouse')).toBeOnTheScreen();
    });

    test('hides the scripts from a second user', async () => {
      await signOut(phone);

      await signInByEmail(createEmailAddress());
      await pressButton('Skip');

      expect(await screen.findByText('Import your sides to start')).toBeOnTheScreen();
      expect(screen.queryByText('The Boathouse')).toBeNull();
    });

    test('is explained when the server refuses the token', async () => {
      await sendServerRequest('DELETE', '/auth/token', phone.credentials);

      await resumeApp(phone);

      expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
    });
  });

  describe('account deletion', () => {
    test('sends no request when the user cancels', async () => {
      await requestAccountDeletion(phone, 'Cancel');

      expect(phone.networkMonitor.requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
    });

    test('removes nothing offline, and says so', async () => {
      phone.networkMonitor.setOnline(false);

      await requestAccountDeletion(phone);

      const expectedMessage = 'Deleting your account needs a connection. Nothing was removed from this phone.';
      expect((await findDialog(phone)).message).toBe(expectedMessage);
      await restartApp(phone);
      expect(await screen.findByText('The Boathouse')).toBeOnTheScreen();
    });

    test('finishes at the next launch when the response is lost', async () => {
      phone.networkMonitor.dropNextResponse(({ method }) => method === 'DELETE');
      await requestAccountDeletion(phone);
      await findDialog(phone);

      await restartApp(phone);

      expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
      expect(storage.listKeys()).toEqual([]);
    });

    test("erases the data on the user's other phone when that phone resumes", async () => {
      await sendServerRequest('DELETE', '/account', phone.credentials);

      await resumeApp(phone);

      expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
      expect(storage.listKeys()).toEqual([]);
    });
  });
});
