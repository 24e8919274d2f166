import { createStore, useStore, type StoreApi } from 'zustand';
import { getErrorCode, type ApiErrorCode } from '../../../api/api-error';
import { subscribeToSyncTriggers } from '../../../api/sync-triggers';
import { memoizePerScope, useUserScope, type UserScope } from '../../../app/user-scope';
import type { CancelTimer } from '../../../services/clock';
import type { Unsubscribe } from '../../../services/unsubscribe';
import { getAuditionStore } from '../audition-store';
import { hasPulledAuditions, pullAuditions } from './pull-auditions';
import { pushAuditions } from './push-auditions';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

interface SyncState {
  /** True until the first run ends, on a phone that has never pulled this user's list. */
  isLoading: boolean;
  /** Why the last run failed, or null when it succeeded. */
  errorCode: ApiErrorCode | null;
  /** Syncs now and on every trigger, until the returned function is called. */
  startSync: () => () => void;
  /** Resolves when a run that started after this call has ended. Never rejects. */
  requestSync: () => Promise<void>;
}

/** Resolves to the code of the error that requires a retry, or null. */
async function runSync(scope: UserScope, signal: AbortSignal): Promise<ApiErrorCode | null> {
  try {
    const { hasServerError } = await pushAuditions(scope, signal);
    await pullAuditions(scope, signal);
    return hasServerError ? 'internal_error' : null;
  } catch (error) {
    return getErrorCode(error);
  }
}

function subscribeToEnqueue(scope: UserScope, onEnqueue: () => void): Unsubscribe {
  return getAuditionStore(scope).subscribe((state, previousState) => {
    if (state.enqueueCount !== previousState.enqueueCount) onEnqueue();
  });
}

function createSyncStore(scope: UserScope): StoreApi<SyncState> {
  let abortController: AbortController | null = null;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelRetry: CancelTimer | null = null;

  async function executeQueuedRun(): Promise<void> {
    isRunQueued = false;
    if (abortController === null) return;
    const { signal } = abortController;
    cancelRetry?.();
    const errorCode = await runSync(scope, signal);
    if (signal.aborted) return;

    if (errorCode !== null) cancelRetry = scope.services.clock.startTimer(retryDelayMs, () => void requestSync());
    retryDelayMs = errorCode === null ? INITIAL_RETRY_DELAY_MS : Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    store.setState({ isLoading: false, errorCode });
  }

  /** One run executes at a time, and all requests made during it share the next one. */
  function requestSync(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(executeQueuedRun);
    isRunQueued = true;
    return lastRun;
  }

  function startSync(): () => void {
    abortController = new AbortController();
    const unsubscribeFunctions = [
      subscribeToSyncTriggers(scope.services, () => void requestSync()),
      subscribeToEnqueue(scope, () => void requestSync()),
    ];
    void requestSync();

    return function stopSync() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      cancelRetry?.();
      abortController?.abort();
      abortController = null;
    };
  }

  const isLoading = !hasPulledAuditions(scope);
  const store = createStore<SyncState>(() => ({ isLoading, errorCode: null, startSync, requestSync }));
  return store;
}

export const getSyncStore = memoizePerScope(createSyncStore);

export function useSyncStore<Selection>(selectValue: (state: SyncState) => Selection): Selection {
  return useStore(getSyncStore(useUserScope()), selectValue);
}
