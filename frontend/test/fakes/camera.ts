import { useEffect } from 'react';
import type { CameraPreviewProps } from '@/adapters/camera';
import type { PermissionStatus } from '@/adapters/permission';
import { createFakePermission } from './permission';

export interface FakeCameraOptions {
  cameraPermission?: PermissionStatus;
  hasCamera?: boolean;
}

export function createFakeCamera({
  cameraPermission = 'granted',
  hasCamera = true,
}: FakeCameraOptions) {
  let previewCount = 0;
  const countPreview = () => {
    previewCount++;
    return () => void previewCount--;
  };

  function Preview({ onUnavailable }: CameraPreviewProps) {
    useEffect(countPreview, []);
    useEffect(() => {
      if (!hasCamera) onUnavailable();
    }, [onUnavailable]);
    return null;
  }

  return { ...createFakePermission(cameraPermission), Preview, isRunning: () => previewCount > 0 };
}
