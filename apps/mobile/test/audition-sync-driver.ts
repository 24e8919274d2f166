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
