import { computeDistanceM, type Coordinate } from '@lookabout/domain';
import { useState } from 'react';
import { useUserPosition } from './use-user-position';

const MIN_DISPLACEMENT_M = 3;

/** The user's position without the jitter of a resting phone, which would reorder nearby places. */
export function useFilteredPosition(): Coordinate | null {
  const fix = useUserPosition();
  const [position, setPosition] = useState(fix);
  const hasMoved =
    fix && position ? computeDistanceM(position, fix) >= MIN_DISPLACEMENT_M : fix !== position;
  if (hasMoved) setPosition(fix);
  return position;
}
