export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
