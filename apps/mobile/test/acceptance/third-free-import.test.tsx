import { screen } from '@testing-library/react-native';
import { launchSignedInApp, navigateBack, pressButton, pressControl } from '../app-driver';
import { findSpeakerNames, pickFixture, waitForReview } from '../import-driver';

describe('acceptance check 3: a free user with 2 imports used imports a text PDF with two characters', () => {
  test('Script review shows the lines attributed', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 2 });

    await pickFixture(phone, 'screenplay.pdf');

    expect(await findSpeakerNames()).toEqual(['Stage direction', 'MARA', 'DEV', 'MARA', 'DEV']);
    expect(screen.getByText('You kept the key?')).toBeOnTheScreen();
  });

  test('the counter reads 0 of 3 after Save', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 2 });
    await pickFixture(phone, 'screenplay.pdf');
    await waitForReview();

    await pressControl('checkbox', 'MARA');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'My character, MARA' });
    await navigateBack();

    expect(screen.getByText('Imports left: 0 of 3')).toBeOnTheScreen();
  });
});
