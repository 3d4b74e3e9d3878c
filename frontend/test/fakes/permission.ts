import type { PermissionStatus } from '@/adapters/permission';

export function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  return {
    getPermission: async () => status,
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = 'granted';
      return status;
    }),
    /** As on a phone, no event reports the change. */
    setPermission(newStatus: PermissionStatus) {
      status = newStatus;
    },
  };
}
