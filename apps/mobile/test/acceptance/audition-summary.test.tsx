import { screen } from '@testing-library/react-native';
import { launchAuditionList, logAudition } from '../audition-driver';

describe('acceptance check 10: four auditions, one booked, three with the same contact in differing case', () => {
  beforeEach(async () => {
    const phone = await launchAuditionList();
    await logAudition(phone, { project: 'Pilot', castingContact: 'northside casting' });
    await logAudition(phone, { project: 'Feature', castingContact: 'NORTHSIDE CASTING', statusLabel: 'Booked' });
    await logAudition(phone, { project: 'Short', castingContact: 'Northside Casting' });
    await logAudition(phone, { project: 'Commercial', castingContact: 'Harbour Casting' });
  });

  test('the summary shows 4 total, 1 booked and 25%', () => {
    expect(screen.getByLabelText('Total: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Booked: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Booking rate: 25%')).toBeOnTheScreen();
  });

  test('that contact is first, with 3', () => {
    const [topContact] = screen.getAllByRole('button', { name: /, \d+ auditions?$/ });

    expect(topContact).toHaveAccessibleName(/^Northside Casting, 3 auditions$/i);
  });
});
