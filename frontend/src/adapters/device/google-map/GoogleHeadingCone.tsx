import { toRadians } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import { Polygon } from 'react-native-maps';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HEADING_CONE, type HeadingCone } from '@/adapters/map';
import { applyOpacity } from '@/constants/theme';
import { applyScreenOffset } from '@/services/map-projection';
import { toLatLng } from './conversions';
import { OVERLAY_Z_INDEXES } from './map-style';

/** Each step costs a render. */
const HEADING_STEP_DEG = 5;
const FILL_OPACITY = 0.3;
/** The arc's vertices, as shares of the half angle. */
const ARC_SHARES = [-1, -0.5, 0, 0.5, 1];

/** A polygon, because an Android marker ignores changes of its `rotation`. */
export function GoogleHeadingCone({
  coordinate,
  headingDeg,
  zoom,
  color,
}: HeadingCone & { zoom: number; color: string }): ReactElement | null {
  const [steppedHeadingDeg, setSteppedHeadingDeg] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const angleDeg = headingDeg.get();
      return angleDeg === null ? null : Math.round(angleDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
    },
    (angleDeg, previousAngleDeg) => {
      if (angleDeg !== previousAngleDeg) scheduleOnRN(setSteppedHeadingDeg, angleDeg);
    },
  );
  if (steppedHeadingDeg === null) return null;

  const { length, halfAngleDeg } = HEADING_CONE;
  const arc = ARC_SHARES.map((share) => {
    const angleRad = toRadians(steppedHeadingDeg + share * halfAngleDeg);
    const offset = { x: length * Math.sin(angleRad), y: -length * Math.cos(angleRad) };
    return applyScreenOffset(coordinate, offset, zoom);
  });
  return (
    <Polygon
      coordinates={[coordinate, ...arc].map(toLatLng)}
      fillColor={applyOpacity(color, FILL_OPACITY)}
      strokeColor={applyOpacity(color, 0)}
      zIndex={OVERLAY_Z_INDEXES.headingCone}
    />
  );
}
