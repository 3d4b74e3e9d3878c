import { computeAngleDifference, toDegrees, toRadians } from '@lookabout/domain';
import type { DeviceRotation } from '@/adapters/sensors';

/** Exactly upright is gimbal lock, at which the app discards a sample. */
const MIN_ANGLE_FROM_UPRIGHT_DEG = 0.15;
/** The world's x axis points east on Android and north on iOS. */
const WORLD_X_AXIS_ANGLES_DEG = { android: 0, ios: 90 };

export interface DevicePose {
  /** Of the rear camera, clockwise from magnetic north. */
  headingDeg: number;
  /** 0 is upright, -90 is flat with the screen up. */
  pitchDeg: number;
  /** Clockwise, as seen by the user. */
  rollDeg: number;
}

/** The rotation that DeviceMotion reports for `pose`: the inverse of `computeCameraPose`. */
export function computeDeviceRotation(
  { headingDeg, pitchDeg, rollDeg }: DevicePose,
  platform: 'ios' | 'android',
): DeviceRotation {
  const isUpright = Math.hypot(pitchDeg, rollDeg) < MIN_ANGLE_FROM_UPRIGHT_DEG;
  const pitch = toRadians(isUpright ? -MIN_ANGLE_FROM_UPRIGHT_DEG : pitchDeg);
  const roll = toRadians(rollDeg);

  // The Z-X-Y Euler angles of Rz(-heading) · Rx(90° + pitch) · Rz(-roll).
  const yawDeg =
    toDegrees(Math.atan2(-Math.sin(roll), -Math.sin(pitch) * Math.cos(roll))) - headingDeg;
  return {
    alpha: toRadians(computeAngleDifference(WORLD_X_AXIS_ANGLES_DEG[platform], yawDeg)),
    beta: Math.asin(Math.cos(pitch) * Math.cos(roll)),
    gamma: Math.atan2(Math.cos(pitch) * Math.sin(roll), -Math.sin(pitch)),
  };
}
