import { screen } from '@testing-library/react-native';
import { requestAccountDeletion } from '../account-driver';
import { launchSignedInApp, navigateBack, openTab, pressButton, signInByEmail, waitForRequests } from '../app-driver';
import { logAudition } from '../audition-driver';
import { recordTake } from '../take-driver';
import { listServerAuditions } from '../test-auditions';
import { createUserScope } from '../test-phone';
import { createTestScript } from '../test-scripts';

describe('acceptance check 12: deleting an account with a script, a take and an audition', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedInApp({ isSubscriber: true, freeImportsUsed: 1, scripts: [createTestScript()] });
    await pressButton('The Boathouse');
    await recordTake(phone);
    await navigateBack();
    await openTab('Auditions');
    await logAudition(phone, { project: 'The Spare Key' });
    expect(phone.fileSystem.listPaths()).not.toEqual([]);
    expect(await listServerAuditions(phone.credentials)).toHaveLength(1);
  });

  test('removes its records and files from the phone', async () => {
    const { storage } = createUserScope(phone);

    await requestAccountDeletion(phone);

    expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
    expect(storage.listKeys()).toEqual([]);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  describe('the next sign-in', () => {
    beforeEach(async () => {
      await requestAccountDeletion(phone);
      await signInByEmail(phone.credentials.user.email);
      await pressButton('Skip');
    });

    test('shows Scripts in its empty state', async () => {
      expect(await screen.findByText('Import your sides to start')).toBeOnTheScreen();
      expect(screen.getByText('Imports left: 3 of 3')).toBeOnTheScreen();
    });

    test('has no auditions on the phone or the server', async () => {
      await openTab('Auditions');
      await waitForRequests(phone);

      expect(await screen.findByText('Log your first audition')).toBeOnTheScreen();
      expect(await listServerAuditions({ token: phone.tokenStore.readToken() })).toEqual([]);
    });
  });
});
