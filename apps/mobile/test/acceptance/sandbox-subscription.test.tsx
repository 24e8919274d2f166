import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedInApp, pressButton } from '../app-driver';
import { getPendingText } from '../rehearsal-driver';
import { createTestScript } from '../test-scripts';
import { sendServerRequest } from '../test-server';

describe('acceptance check 6: a free user rehearses an imported script', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedInApp({ scripts: [createTestScript()] });
    await pressButton('The Boathouse');
    await pressButton('Rehearse');
  });

  test('the Paywall opens in place of Rehearse', async () => {
    expect(await screen.findByText('Subscribe to rehearse and self-tape your own scripts.')).toBeOnTheScreen();
    expect(getPendingText(phone)).toBeNull();
  });

  test('Rehearse opens after a sandbox purchase', async () => {
    await pressButton('Subscribe');

    await waitFor(() => expect(getPendingText(phone)).toBe('You came back for something.'));
    expect(screen.getByRole('button', { name: 'Line' })).toBeOnTheScreen();
    expect(await sendServerRequest('GET', '/account', phone.credentials)).toMatchObject({
      isSubscriber: true,
    });
  });
});
