export { useCameraPermission } from './hooks/use-camera-permission';
