// The 'worklet' directives let the app call these functions on its UI thread.

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Maps `angleDeg` to [0, 360). */
export function normalizeHeading(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, clockwise positive, in [-180, 180). */
export function computeAngleDifference(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeHeading(toDeg - fromDeg + 180) - 180;
}
