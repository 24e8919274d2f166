import { screen } from '@testing-library/react-native';
import { openTab, restartApp } from '../app-driver';
import { launchAuditionList, listVisibleProjects, logAudition, reconnectPhone } from '../audition-driver';

describe('acceptance check 11: an audition that is added in airplane mode', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAuditionList();
    phone.networkMonitor.setOnline(false);
    await logAudition(phone, { project: 'Pilot' });
  });

  test('is saved on the phone and marked as not synced', async () => {
    await restartApp(phone);
    await openTab('Auditions');

    expect(listVisibleProjects()).toEqual(['Pilot']);
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  test('loses the mark after a reconnection', async () => {
    await reconnectPhone(phone);

    expect(screen.queryByText('Not synced yet')).toBeNull();
  });

  test('appears on a second device after a reconnection', async () => {
    await reconnectPhone(phone);
    screen.unmount();

    await launchAuditionList([], { email: phone.credentials.user.email });

    expect(listVisibleProjects()).toEqual(['Pilot']);
  });
});
