import type { PermissionName, Permissions } from '../src/services/permissions';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The user grants each undetermined permission when it is requested. */
export interface FakePermissions extends Permissions {
  setStatus: (permissionName: PermissionName, status: PermissionStatus) => void;
  requestedNames: PermissionName[];
  getSettingsOpenCount: () => number;
}

export function createFakePermissions(): FakePermissions {
  const statusByName = new Map<PermissionName, PermissionStatus>();
  const requestedNames: PermissionName[] = [];
  let settingsOpenCount = 0;

  function hasPermission(permissionName: PermissionName): Promise<boolean> {
    return Promise.resolve(statusByName.get(permissionName) === 'granted');
  }

  return {
    requestedNames,
    hasPermission,
    requestPermission(permissionName) {
      requestedNames.push(permissionName);
      if (statusByName.get(permissionName) !== 'denied') statusByName.set(permissionName, 'granted');
      return hasPermission(permissionName);
    },
    openSettings() {
      settingsOpenCount += 1;
    },
    setStatus: (permissionName, status) => statusByName.set(permissionName, status),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
