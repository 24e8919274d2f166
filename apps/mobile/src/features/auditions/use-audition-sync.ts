import { useEffect } from 'react';
import { useUserScope } from '../../app/user-scope';
import { getSyncStore } from './sync/sync-store';

/** Keeps the server consistent with the stored auditions while the user is signed in. */
export function useAuditionSync(): void {
  const scope = useUserScope();

  useEffect(() => getSyncStore(scope).getState().startSync(), [scope]);
}
