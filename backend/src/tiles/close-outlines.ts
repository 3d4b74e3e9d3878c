import { interpolatePoint, unprojectPoint, type MercatorPoint } from '@lookabout/domain';
import { isInsideRings } from '../osm/geometry';
import { computeBox, getBoxCenter, getBoxCorners, mergeBoxes, type Box } from './boxes';
import type { StreetCoverage } from './street-coverage';

// An extract cuts large outlines into open chains. These functions extend both ends of each chain
// to a frame, along rays from one origin so that no two cross, and connect them along the frame.
// Under the even-odd rule the resulting rings fill either the area or its complement. The area is
// the side with fewer streets.

/** Keeps the origin inside the data when all ends of a coastline lie on one edge. */
const ORIGIN_INSET_FRACTION = 0.1;

type Chain = MercatorPoint[];

export interface Outline {
  rings: Chain[];
  openChains: Chain[];
}

/** Grows clockwise from -π to π, starting due west of `origin`. */
function getAngleRad(origin: MercatorPoint, point: MercatorPoint): number {
  return Math.atan2(point.y - origin.y, point.x - origin.x);
}

function getEndpoints(chain: Chain): MercatorPoint[] {
  return [chain[0], chain[chain.length - 1]];
}

function findNearestEdgePoint(box: Box, { x, y }: MercatorPoint): MercatorPoint {
  const center = getBoxCenter(box);
  const edgeX = x < center.x ? box.minX : box.maxX;
  const edgeY = y < center.y ? box.minY : box.maxY;
  return Math.abs(edgeX - x) < Math.abs(edgeY - y) ? { x: edgeX, y } : { x, y: edgeY };
}

function extendToEdge(chain: Chain, box: Box): Chain {
  const [start, end] = getEndpoints(chain).map((point) => findNearestEdgePoint(box, point));
  return [start, ...chain, end];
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
    chain[0],
  ];
}

/** Inverts the fill of `rings` within `frame` if it covers most streets. */
function selectSideWithFewerStreets(rings: Chain[], frame: Box, streets: StreetCoverage): Chain[] {
  const coordinateRings = rings.map((ring) => ring.map(unprojectPoint));
  const coveredSamples = streets.samples.filter((sample) => isInsideRings(coordinateRings, sample));
  const coversMostStreets = coveredSamples.length > streets.samples.length / 2;
  const corners = getBoxCorners(frame);
  return coversMostStreets ? [[...corners, corners[0]], ...rings] : rings;
}

function computeDataBox({ rings, openChains }: Outline, streets: StreetCoverage): Box {
  return [...rings, ...openChains].map(computeBox).reduce(mergeBoxes, streets.box);
}

/** Returns the rings of an area whose `outline` leaves the extract. They end where the data ends. */
export function closeClippedOutline(outline: Outline, streets: StreetCoverage): Chain[] {
  const frame = computeDataBox(outline, streets);
  const rings = outline.openChains.map((chain) => closeChain(chain, frame, getBoxCenter(frame)));
  return selectSideWithFewerStreets([...rings, ...outline.rings], frame, streets);
}

/**
 * Returns the rings of the sea within all of `mapBox`. The origin lies between the ends of
 * `coastline`, so that beyond the data a coast continues in its overall direction.
 */
export function closeCoastline(coastline: Outline, streets: StreetCoverage, mapBox: Box): Chain[] {
  const dataBox = computeDataBox(coastline, streets);
  // A ray from an end inside dataBox could cross the town.
  const chains = coastline.openChains.map((chain) => extendToEdge(chain, dataBox));
  const endpointCenter = getBoxCenter(computeBox(chains.flatMap(getEndpoints)));
  const origin = interpolatePoint(endpointCenter, getBoxCenter(dataBox), ORIGIN_INSET_FRACTION);

  const frame = mergeBoxes(dataBox, mapBox);
  const rings = chains.map((chain) => closeChain(chain, frame, origin));
  return selectSideWithFewerStreets([...rings, ...coastline.rings], frame, streets);
}
