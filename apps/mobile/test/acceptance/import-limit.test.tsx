import { screen } from '@testing-library/react-native';
import { launchSignedInApp } from '../app-driver';
import { listUploads, pickFixture } from '../import-driver';

describe('acceptance check 4: a free user with 3 imports used taps Import PDF', () => {
  test('the Paywall appears and no upload is made', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 3 });

    await pickFixture(phone, 'screenplay.pdf');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    expect(phone.documentPicker.getOpenCount()).toBe(0);
    expect(listUploads(phone)).toEqual([]);
  });
});
