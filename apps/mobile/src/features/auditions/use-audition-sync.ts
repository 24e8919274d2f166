import { useEffect } from 'react';
import { useUserScope } from '../../app/user-scope';
import { useAuthStore } from '../auth/auth-context';
import { getReminderStore } from './deadlines/reminder-store';
import { getSyncStore } from './sync/sync-store';

/** Keeps the server and the phone's reminders consistent with the stored auditions while the user is signed in. */
export function useAuditionSync(): void {
  const scope = useUserScope();
  const authStore = useAuthStore();

  useEffect(() => getSyncStore(scope).getState().startSync(), [scope]);

  useEffect(() => {
    const stopScheduling = getReminderStore(scope).getState().startScheduling();
    return () => {
      stopScheduling();
      // Android also unmounts the app when it destroys the activity, and the reminders must outlive that.
      const isSignedOut = authStore.getState().credentials?.user.id !== scope.userId;
      if (isSignedOut) void scope.services.reminderScheduler.clearReminders();
    };
  }, [scope, authStore]);
}
