import { computeAngleDifference } from '@lookabout/domain';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Marker, SharedPose } from '../types';

/** The place id of the marker nearest to the centre of the picture. */
export function useHighlightedId(markers: Marker[], pose: SharedPose): DerivedValue<string | null> {
  // A worklet copies what it captures to the UI thread, so it must not capture whole places.
  const candidates = markers.map(({ place, bearingDeg }) => ({ id: place.id, bearingDeg }));

  return useDerivedValue(() => {
    const headingDeg = pose.get()?.headingDeg;
    if (headingDeg === undefined || candidates.length === 0) return null;
    const offsetsDeg = candidates.map(({ bearingDeg }) =>
      Math.abs(computeAngleDifference(headingDeg, bearingDeg)),
    );
    return candidates[offsetsDeg.indexOf(Math.min(...offsetsDeg))].id;
  });
}
