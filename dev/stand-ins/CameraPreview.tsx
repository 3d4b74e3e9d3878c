import { useEffect, type ReactElement } from 'react';
import type { CameraPreviewProps } from '@/adapters/camera';
import { useSimulator } from '../simulator/store';

export function CameraPreview({ onUnavailable }: CameraPreviewProps): ReactElement {
  const hasCamera = useSimulator((state) => state.hasCamera);
  useEffect(() => {
    if (!hasCamera) onUnavailable();
  }, [hasCamera, onUnavailable]);
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: 'linear-gradient(#79b8ec 50%, #a39a8c 50%)',
      }}
    />
  );
}
