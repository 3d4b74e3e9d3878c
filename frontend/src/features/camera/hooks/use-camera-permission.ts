import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@/adapters/permission';
import { useAdapters } from '@/contexts/adapters-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { logRejection } from '@/services/logger';

interface CameraPermission {
  /** Null until the first answer from the system. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

/** Reads the permission again whenever the screen becomes visible, such as on return from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isScreenActive)
      logRejection('camera.getPermission', camera.getPermission().then(setStatus));
  }, [camera, isScreenActive]);

  return {
    status,
    requestPermission: () =>
      logRejection('camera.requestPermission', camera.requestPermission().then(setStatus)),
  };
}
