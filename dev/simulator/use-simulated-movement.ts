import { offsetCoordinate, type Coordinate } from '@lookabout/domain';
import { useEffect } from 'react';
import { useActiveRoute } from '@/features/directions/store';
import { followWaypoints } from './follow-waypoints';
import { updateSimulator, useSimulator } from './store';

const STEP_INTERVAL_MS = 500;
/** About six times walking speed. */
const STEP_DISTANCE_M = 4;

function startMovement(): () => void {
  let waypoints: Coordinate[] = [];
  const unsubscribe = useActiveRoute.subscribe(({ routeLine }) => {
    waypoints = routeLine ?? [];
  });

  const timer = setInterval(() => {
    const { movement, position, headingDeg } = useSimulator.getState();
    if (movement === 'forward') {
      updateSimulator({ position: offsetCoordinate(position, headingDeg, STEP_DISTANCE_M) });
    } else if (movement === 'route' && waypoints.length > 0) {
      const walkState = followWaypoints({ position, headingDeg, waypoints }, STEP_DISTANCE_M);
      waypoints = walkState.waypoints;
      updateSimulator({ position: walkState.position, headingDeg: walkState.headingDeg });
    }
  }, STEP_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Moves the simulated position as `movement` says. Runs in the phone's frame, which has the route. */
export function useSimulatedMovement(): void {
  useEffect(startMovement, []);
}
