import type { Unsubscribe } from './subscription';

/** Z-X-Y Euler angles in radians. Their reference frame differs by platform. */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/**
 * An Android phone without a gyroscope delivers raw vectors instead of a rotation. At rest,
 * `acceleration` points away from the ground.
 */
export type OrientationSample =
  | { kind: 'rotation'; rotation: DeviceRotation; platform: 'ios' | 'android' }
  | { kind: 'vectors'; acceleration: Vector3; magneticField: Vector3 };

export interface SensorsAdapter {
  /** False without a compass or a motion sensor. */
  isAvailable: () => Promise<boolean>;
  /** Delivers no sample unless `isAvailable` resolves to true. */
  watchOrientation: (onSample: (sample: OrientationSample) => void) => Unsubscribe;
}
