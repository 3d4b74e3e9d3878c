import type { PermissionAdapter, PermissionStatus } from '@/adapters/permission';
import { APP_NAME } from '@/constants/config';
import { updateSimulator, useSimulator } from '../simulator/store';

export function createPreviewPermission(capability: 'location' | 'camera'): PermissionAdapter {
  const field = `${capability}Permission` as const;
  const getPermission = (): Promise<PermissionStatus> =>
    Promise.resolve(useSimulator.getState()[field]);

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        const isAllowed = confirm(`Allow ${APP_NAME} to use your ${capability}?`);
        updateSimulator({ [field]: isAllowed ? 'granted' : 'denied' });
      }
      return getPermission();
    },
  };
}
