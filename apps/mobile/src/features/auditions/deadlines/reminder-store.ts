import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { memoizePerScope, type UserScope } from '../../../app/user-scope';
import type { ReminderPermission } from '../../../services/reminder-scheduler';
import { extractAuditions } from '../audition-record';
import { getAuditionStore } from '../audition-store';
import { selectDueAuditions, type DueAudition } from './due-auditions';
import { planReminders } from './plan-reminders';

const PERMISSION_REQUESTED_KEY = 'reminder-permission-requested';

interface ReminderState {
  /** Null until the platform has answered. */
  permission: ReminderPermission | null;
  /** Keeps the reminders consistent with the auditions, until the returned function is called. */
  startScheduling: () => () => void;
  requestPermission: () => Promise<void>;
  /** Has no effect after the first call. Android would otherwise show its dialog again after a denial. */
  requestPermissionOnce: () => Promise<void>;
}

function createReminderStore(scope: UserScope): StoreApi<ReminderState> {
  const { reminderScheduler, appLifecycle, clock, deviceLocale } = scope.services;
  const auditionStore = getAuditionStore(scope);
  let scheduledAuditions: DueAudition[] = [];

  function listDueAuditions(): DueAudition[] {
    return selectDueAuditions(extractAuditions(auditionStore.getState().activeRecords), clock.getTimeMs());
  }

  function scheduleReminders(): void {
    scheduledAuditions = listDueAuditions();
    void reminderScheduler.replaceReminders(planReminders(scheduledAuditions, clock.getTimeMs(), deviceLocale));
  }

  function refreshPermission(): void {
    void reminderScheduler.getPermission().then((permission) => store.setState({ permission }));
  }

  function startScheduling(): () => void {
    const unsubscribeFunctions = [
      auditionStore.subscribe(() => {
        if (!shallow(listDueAuditions(), scheduledAuditions)) scheduleReminders();
      }),
      // Each read of the permission notifies this subscription, so a launch and a resume also reschedule.
      store.subscribe(scheduleReminders),
      appLifecycle.subscribeToResume(refreshPermission),
    ];
    refreshPermission();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  async function requestPermission(): Promise<void> {
    store.setState({ permission: await reminderScheduler.requestPermission() });
  }

  async function requestPermissionOnce(): Promise<void> {
    if (scope.storage.getString(PERMISSION_REQUESTED_KEY) !== undefined) return;
    await requestPermission();
    try {
      scope.storage.setString(PERMISSION_REQUESTED_KEY, 'true');
    } catch {
      // With a full disk, the next due time requests the permission again.
    }
  }

  const store = createStore<ReminderState>(() => ({
    permission: null,
    startScheduling,
    requestPermission,
    requestPermissionOnce,
  }));
  return store;
}

export const getReminderStore = memoizePerScope(createReminderStore);
