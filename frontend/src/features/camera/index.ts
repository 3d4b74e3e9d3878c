export { CameraGate } from './components/CameraGate';
export { LiveOverlay } from './components/LiveOverlay';
export { OverlayFrame } from './components/OverlayFrame';
export { HintCard } from './components/controls/HintCard';
export { RaisePhoneHint } from './components/controls/RaisePhoneHint';
export { LookAround } from './components/look-around/LookAround';
export { MarkerLayer } from './components/markers/MarkerLayer';
export { COMPASS_POINTS, FIELD_OF_VIEW_DEG } from './constants';
export { useCameraPermission } from './hooks/use-camera-permission';
export { useCameraPose, useCompassHeading } from './hooks/use-orientation';
export { useOverlayMetrics } from './hooks/use-overlay-metrics';
export { useOverlayView } from './hooks/use-overlay-view';
export { usePoseSelector } from './hooks/use-pose-selector';
export {
  computeSingleRowMetrics,
  projectBearing,
  type OverlayMetrics,
} from './services/overlay-geometry';
export { useLiveOverlayStatus } from './store';
export type { SharedPose } from './types';
