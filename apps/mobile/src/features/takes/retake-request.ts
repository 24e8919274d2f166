import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { memoizePerScope, useUserScope, type UserScope } from '../../app/user-scope';
import type { Take } from './take';

/** What "Record again" asks of the Self-tape screen that gains focus next. */
interface RetakeRequest {
  take: Take;
  /** False when the take was opened later, because the phone is then no longer set up. */
  shouldStartCountdown: boolean;
}

const getRequestQueue = memoizePerScope((): RetakeRequest[] => []);

export function enqueueRetakeRequest(scope: UserScope, request: RetakeRequest): void {
  getRequestQueue(scope).push(request);
}

/** Passes the pending request, if any, to `onRequest` when the calling screen mounts or regains focus. */
export function useRetakeRequest(onRequest: (request: RetakeRequest) => void): void {
  const scope = useUserScope();
  const isFocused = useIsFocused();
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    const request = isFocused && getRequestQueue(scope).splice(0).at(-1);
    if (request) handleRequest(request);
  }, [scope, isFocused]);
}
