import { Camera, CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { logRejection } from '@/services/logger';
import type { CameraAdapter, CameraPreviewProps } from '../camera';
import { createPermissionAdapter } from './permission';

function Preview({ onUnavailable }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  // Without a camera, iOS reports no mount error and still emits `onCameraReady`.
  const checkLenses = async (): Promise<void> => {
    if (Platform.OS !== 'ios') return;
    const lenses = await cameraRef.current?.getAvailableLensesAsync();
    if (lenses?.length === 0) onUnavailable();
  };

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      onCameraReady={() => logRejection('camera.checkLenses', checkLenses())}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Preview,
};
