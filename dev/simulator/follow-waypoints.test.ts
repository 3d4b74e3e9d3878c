import { computeDistanceM, offsetCoordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { describe, expect, it } from 'vitest';
import { followWaypoints } from './follow-waypoints';

const corner = offsetCoordinate(TOWN_CENTER, 0, 10);
const destination = offsetCoordinate(corner, 90, 10);
const start = { position: TOWN_CENTER, headingDeg: 180, waypoints: [corner, destination] };

describe('followWaypoints', () => {
  it('moves towards the next waypoint', () => {
    expect(computeDistanceM(followWaypoints(start, 4).position, corner)).toBeCloseTo(6);
  });

  it('continues past a waypoint with the remaining distance', () => {
    expect(computeDistanceM(followWaypoints(start, 13).position, destination)).toBeCloseTo(7);
  });

  it('faces the direction of travel', () => {
    expect(followWaypoints(start, 13).headingDeg).toBeCloseTo(90);
  });

  it('stops at the last waypoint', () => {
    expect(followWaypoints(start, 50)).toMatchObject({ position: destination, waypoints: [] });
  });
});
