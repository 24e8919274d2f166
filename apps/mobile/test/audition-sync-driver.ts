// Runs the production audition store and sync on a simulated phone, with no UI.
import { getAuditionStore } from '../src/features/auditions/audition-store';
import { getSyncStore } from '../src/features/auditions/sync/sync-store';
import { createPhone, createUserScope } from './test-phone';

function launchSync(phone) {
  const scope = createUserScope(phone);
  return { scope, stopSync: getSyncStore(scope).getState().startSync() };
}

/** Resolves after the sync that a launch runs. `phoneOverrides` replaces services of the phone. */
export async function createSyncClient(credentials, phoneOverrides = {}) {
  const phone = { ...createPhone(), credentials, ...phoneOverrides };
  let launch = launchSync(phone);
  const getAuditionState = () => getAuditionStore(launch.scope).getState();
  const runSync = () => getSyncStore(launch.scope).getState().requestSync();
  await runSync();

  return {
    phone,
    runSync,
    network: phone.networkMonitor,
    saveAudition: (audition) => getAuditionState().saveAudition(audition.id, audition),
    deleteAudition: (id) => getAuditionState().deleteAudition(id),
    listAuditions: () => getAuditionState().listAuditions(),
    getSyncStatus: (id) => getAuditionState().getSyncStatus(id),
    listActiveRecords: () => getAuditionState().activeRecords,
    /** Aborts the current request and discards everything that is not in storage. */
    restartApp() {
      launch.stopSync();
      launch = launchSync(phone);
    },
  };
}

/** Passes each later request of `phone` to `handleRequest(url, init, forwardRequest)`. */
export function interceptRequests(phone, handleRequest) {
  const forwardRequest = phone.fetch;
  phone.fetch = (url, init) => handleRequest(url, init, forwardRequest);
}

/** Answers each later request for `auditionId` with an error response, as the server would. */
export function failAuditionRequests(phone, auditionId, { status, code }) {
  const response = {
    status,
    headers: new Map([['content-type', 'application/json']]),
    text: async () => JSON.stringify({ error: { code, message: `request failed with code ${code}` } }),
  };
  interceptRequests(phone, async (url, init, forwardRequest) =>
    url.includes(auditionId) ? response : forwardRequest(url, init),
  );
}
