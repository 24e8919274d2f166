import { screen } from '@testing-library/react-native';
import { launchSignedInApp, openTab } from '../app-driver';

describe('acceptance check 1: a new account has no data', () => {
  beforeEach(() => launchSignedInApp());

  test('Scripts shows only the demo card and three imports', () => {
    expect(screen.getAllByRole('button', { name: /\d+ characters? · / })).toHaveLength(1);
    expect(screen.getByRole('button', { name: /demo scene/i })).toBeOnTheScreen();
    expect(screen.getByText('Imports left: 3 of 3')).toBeOnTheScreen();
  });

  test('Auditions shows its empty state', async () => {
    await openTab('Auditions');

    expect(screen.getByRole('heading', { name: 'Log your first audition' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Booking rate: —')).toBeOnTheScreen();
  });
});
