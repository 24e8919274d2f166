import type { KeyValueStore } from '../../services/key-value-store';

const COMPLETION_KEY = 'onboarding-complete';

export function isOnboardingComplete(userStorage: KeyValueStore): boolean {
  return userStorage.getString(COMPLETION_KEY) !== undefined;
}

export function completeOnboarding(userStorage: KeyValueStore): void {
  userStorage.setString(COMPLETION_KEY, 'true');
}
