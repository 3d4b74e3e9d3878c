import type { PermissionStatus } from '@/adapters/permission';

export function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  let dialogResult: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = dialogResult;
      return status;
    }),
    /** As on a phone, no event reports the change. */
    setPermission(newStatus: PermissionStatus) {
      status = newStatus;
    },
    setDialogResult(result: PermissionStatus) {
      dialogResult = result;
    },
  };
}
