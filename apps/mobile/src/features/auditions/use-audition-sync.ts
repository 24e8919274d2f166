import { useEffect } from 'react';
import { useUserScope } from '../../app/user-scope';
import { getReminderStore } from './deadlines/reminder-store';
import { getSyncStore } from './sync/sync-store';

/** Keeps the server and the phone's reminders consistent with the stored auditions while the user is signed in. */
export function useAuditionSync(): void {
  const scope = useUserScope();

  useEffect(() => getSyncStore(scope).getState().startSync(), [scope]);
  useEffect(() => getReminderStore(scope).getState().startScheduling(), [scope]);
}
