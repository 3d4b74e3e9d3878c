export { useCameraPermission } from './hooks/use-camera-permission';
export { useCameraPose, useCompassHeading } from './hooks/use-orientation';
