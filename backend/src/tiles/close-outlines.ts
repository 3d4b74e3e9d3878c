import type { MercatorPoint } from '@lookabout/domain';
import { computeBox, getBoxCenter, getBoxCorners, mergeBoxes, type Box } from './boxes';

// An extract cuts large outlines into open chains. These functions extend both ends of each chain
// to a frame, along rays from one origin, and connect them along the frame. Rays from one origin
// do not cross, and no connection passes the ray that points west, so under the even-odd rule
// the rings fill either the area or its complement. Adding the frame as a ring inverts the fill.

type Chain = MercatorPoint[];

/** Grows clockwise from -π to π, starting due west of `origin`. */
function getAngleRad(origin: MercatorPoint, point: MercatorPoint): number {
  return Math.atan2(point.y - origin.y, point.x - origin.x);
}

function getEndpoints(chain: Chain): [start: MercatorPoint, end: MercatorPoint] {
  return [chain[0], chain[chain.length - 1]];
}

function intersectFrame(frame: Box, origin: MercatorPoint, angleRad: number): MercatorPoint {
  const [directionX, directionY] = [Math.cos(angleRad), Math.sin(angleRad)];
  const distance = Math.min(
    Math.abs(((directionX > 0 ? frame.maxX : frame.minX) - origin.x) / directionX),
    Math.abs(((directionY > 0 ? frame.maxY : frame.minY) - origin.y) / directionY),
  );
  return { x: origin.x + directionX * distance, y: origin.y + directionY * distance };
}

function closeChain(chain: Chain, frame: Box, origin: MercatorPoint): Chain {
  const [startRad, endRad] = getEndpoints(chain).map((point) => getAngleRad(origin, point));
  const corners = getBoxCorners(frame).filter((corner) => {
    const cornerRad = getAngleRad(origin, corner);
    return cornerRad > Math.min(startRad, endRad) && cornerRad < Math.max(startRad, endRad);
  });
  return [
    ...chain,
    intersectFrame(frame, origin, endRad),
    ...(endRad < startRad ? corners : corners.reverse()),
    intersectFrame(frame, origin, startRad),
  ];
}

/**
 * Returns the rings of an area whose outline leaves `extractBox`. `openChains` have no meaningful
 * direction, so the area is taken to be the side with the smaller share of the box's edge.
 */
export function closeClippedOutline(openChains: Chain[], extractBox: Box): Chain[] {
  const frame = openChains.map(computeBox).reduce(mergeBoxes, extractBox);
  const origin = getBoxCenter(frame);
  const filledRad = openChains
    .flatMap(getEndpoints)
    .map((point) => getAngleRad(origin, point))
    .sort((first, second) => first - second)
    .reduce((sumRad, angleRad, index) => sumRad + (index % 2 === 0 ? -angleRad : angleRad), 0);

  const rings = openChains.map((chain) => closeChain(chain, frame, origin));
  return filledRad > Math.PI ? [...rings, getBoxCorners(frame)] : rings;
}

/**
 * Returns the rings of the sea within `mapBox`. The sea is on the right of each of `openChains`.
 * The origin lies between their endpoints, so a single coast continues in its overall direction.
 */
export function closeCoastline(openChains: Chain[], mapBox: Box): Chain[] {
  const frame = openChains.map(computeBox).reduce(mergeBoxes, mapBox);
  const origin = getBoxCenter(computeBox(openChains.flatMap(getEndpoints)));
  const endpoints = openChains.map(getEndpoints);
  const firstStartRad = Math.min(...endpoints.map(([start]) => getAngleRad(origin, start)));
  const firstEndRad = Math.min(...endpoints.map(([, end]) => getAngleRad(origin, end)));
  // Clockwise along the frame, the sea begins at the end of a chain and stops at the next start.
  const isLandDueWest = firstEndRad < firstStartRad;

  const rings = openChains.map((chain) => closeChain(chain, frame, origin));
  return isLandDueWest ? rings : [...rings, getBoxCorners(frame)];
}
