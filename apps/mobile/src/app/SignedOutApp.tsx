import { useEffect, type ReactElement } from 'react';
import { SignInNavigator } from '../features/auth/SignInNavigator';
import { useTokenRevocation } from '../features/auth/token-revocation';
import { useServices } from './services-context';

/** Shows Sign-in, and removes the previous user's token and reminders, also at a launch that follows the sign-out. */
export function SignedOutApp(): ReactElement {
  const { reminderScheduler } = useServices();

  useTokenRevocation();
  useEffect(() => void reminderScheduler.clearReminders(), [reminderScheduler]);

  return <SignInNavigator />;
}
