// Drives the account rows of Settings. Each function starts on a screen with the tab bar.
import { screen } from '@testing-library/react-native';
import { answerDialog, openTab, pressButton, waitForRequests } from './app-driver';

export async function signOut(phone) {
  await openTab('Settings');
  await pressButton('Sign out');
  await answerDialog(phone, 'Sign out');
  await screen.findByLabelText('Email');
  await waitForRequests(phone);
}

export async function requestAccountDeletion(phone, dialogButtonLabel = 'Delete') {
  await openTab('Settings');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await answerDialog(phone, dialogButtonLabel);
}
