import type { ComponentType } from 'react';
import type { PermissionAdapter } from './permission';

export interface CameraPreviewProps {
  /** Called when the device has no usable rear camera. */
  onUnavailable: () => void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Fills its parent with the live picture. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
