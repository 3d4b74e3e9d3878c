import type { PermissionAdapter, PermissionStatus } from '../permission';

type PermissionQuery = () => Promise<{ status: PermissionStatus; canAskAgain: boolean }>;

/**
 * Android reports an expired "Only this time" grant as denied. A permission that the system would
 * ask for again is therefore `undetermined`, unless the user has refused it since the app started.
 */
export function createPermissionAdapter(
  getResponse: PermissionQuery,
  requestResponse: PermissionQuery,
): PermissionAdapter {
  let wasRefused = false;
  return {
    async getPermission() {
      const { status, canAskAgain } = await getResponse();
      return status === 'denied' && canAskAgain && !wasRefused ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await requestResponse();
      wasRefused = status === 'denied';
      return status;
    },
  };
}
