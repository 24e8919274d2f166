import { screen } from '@testing-library/react-native';
import { launchSignedInApp, navigateBack } from '../app-driver';
import { pickFixture } from '../import-driver';
import { sendServerRequest } from '../test-server';

const FAILURE_MESSAGE = "Couldn't read this file; try a text-based PDF";

describe('acceptance check 5: a user imports a scanned-image PDF', () => {
  test('the failure message is shown', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 1 });

    await pickFixture(phone, 'scanned.pdf');

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('the counter is unchanged', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 1 });

    await pickFixture(phone, 'scanned.pdf');
    await screen.findByText(FAILURE_MESSAGE);
    await navigateBack();

    expect(screen.getByText('Imports left: 2 of 3')).toBeOnTheScreen();
    expect(await sendServerRequest('GET', '/account', phone.credentials)).toMatchObject({ freeImportsUsed: 1 });
  });
});
