import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useAdapters } from '@/contexts/adapters-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useCameraPermission } from '../hooks/use-camera-permission';
import { useCameraSupport } from '../hooks/use-camera-support';
import { DarkSurface } from './DarkSurface';
import { PermissionState } from './PermissionState';
import { UnsupportedState } from './UnsupportedState';

interface CameraGateProps extends PropsWithChildren {
  /** Shown above the unsupported and permission states. */
  fallbackHeader: ReactNode;
  /** Replaces the Map and List buttons of the unsupported state. */
  unsupportedActions?: ReactNode;
}

/** Mounts `children` over the live picture, or says why the camera view cannot run. */
export function CameraGate({
  fallbackHeader,
  unsupportedActions,
  children,
}: CameraGateProps): ReactElement {
  const { camera } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const support = useCameraSupport();
  const permission = useCameraPermission();

  const renderFallback = (state: ReactElement): ReactElement => (
    <Screen hasBackdrop>
      {fallbackHeader}
      {state}
    </Screen>
  );

  if (support.status === 'unknown' || permission.status === null) return <DarkSurface />;
  if (support.status !== 'supported') {
    return renderFallback(
      <UnsupportedState reason={support.status} actions={unsupportedActions} />,
    );
  }
  if (permission.status !== 'granted') {
    return renderFallback(
      <PermissionState status={permission.status} onRequest={permission.requestPermission} />,
    );
  }
  return (
    <DarkSurface>
      {isScreenActive && <camera.Preview onUnavailable={support.reportMissingCamera} />}
      {children}
    </DarkSurface>
  );
}
