export type PermissionName = 'microphone' | 'speechRecognition' | 'camera';

export interface Permissions {
  /** Reads the permission and shows no dialog. */
  hasPermission: (permissionName: PermissionName) => Promise<boolean>;
  /** Shows the system dialog if the platform still allows one. Resolves to true when the permission is granted. */
  requestPermission: (permissionName: PermissionName) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
}
