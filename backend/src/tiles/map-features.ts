import { projectCoordinate, type MercatorPoint } from '@lookabout/domain';
import type { OsmExtract, OsmNode, OsmRelation, OsmTags, OsmWay } from '../osm/extract';
import { getWayLines, joinWays } from '../osm/geometry';
import { computeBox, intersectsBox, mergeBoxes, type Box } from './boxes';
import { closeClippedOutline, closeCoastline } from './close-outlines';
import {
  getAreaKind,
  getLevel,
  getLineKind,
  isAreaOutline,
  type AreaKind,
  type FeatureKind,
  type Level,
} from './feature-kinds';
import { forEachInTimeSlices } from './time-slices';

export interface MapFeature {
  kind: FeatureKind;
  level: Level;
  tags: OsmTags;
  /** The parts of a line, or the rings of an area under the even-odd rule. */
  paths: MercatorPoint[][];
  box: Box;
}

interface Outline {
  rings: MercatorPoint[][];
  openChains: MercatorPoint[][];
}

function createFeature(kind: FeatureKind, tags: OsmTags, paths: MercatorPoint[][]): MapFeature {
  const box = paths.map(computeBox).reduce(mergeBoxes, computeBox([]));
  return { kind, level: getLevel(tags), tags, paths, box };
}

function projectLine(line: OsmNode[]): MercatorPoint[] {
  return line.map(projectCoordinate);
}

/** Returns the parts of the chain `nodeIds` that `extract` contains. */
export function projectChain(extract: OsmExtract, nodeIds: number[]): MercatorPoint[][] {
  return getWayLines(extract, { nodeIds }).map(projectLine);
}

function isClosed<Item>(chain: Item[]): boolean {
  return chain[0] === chain[chain.length - 1];
}

/** Makes a ring start at a missing node, so that its original start is not taken for a cut. */
function rotateToMissingNode(extract: OsmExtract, nodeIds: number[]): number[] {
  const index = nodeIds.findIndex((nodeId) => !extract.nodes.has(nodeId));
  if (index < 0 || !isClosed(nodeIds)) return nodeIds;
  return [...nodeIds.slice(index), ...nodeIds.slice(1, index + 1)];
}

function assembleOutline(extract: OsmExtract, ways: OsmWay[]): Outline {
  const lines = joinWays(ways.map((way) => way.nodeIds)).flatMap((nodeIds) =>
    getWayLines(extract, { nodeIds: rotateToMissingNode(extract, nodeIds) }),
  );
  return {
    rings: lines.filter(isClosed).map(projectLine),
    openChains: lines.filter((line) => !isClosed(line)).map(projectLine),
  };
}

/** A member that `extract` lacks is undefined. */
function getOutlineWays(extract: OsmExtract, area: OsmWay | OsmRelation): (OsmWay | undefined)[] {
  if (area.type === 'way') return [area];
  return area.members.filter(({ type }) => type === 'way').map(({ id }) => extract.ways.get(id));
}

function findAreaKind(element: OsmWay | OsmRelation): AreaKind | undefined {
  const isArea =
    element.type === 'way'
      ? isClosed(element.nodeIds) && isAreaOutline(element.tags)
      : element.tags.type === 'multipolygon';
  return isArea ? getAreaKind(element.tags) : undefined;
}

function buildLine(extract: OsmExtract, way: OsmWay): MapFeature | undefined {
  const kind = getLineKind(way.tags);
  if (!kind || findAreaKind(way)) return undefined;
  return createFeature(kind, way.tags, projectChain(extract, way.nodeIds));
}

function buildArea(
  extract: OsmExtract,
  element: OsmWay | OsmRelation,
  extractBox: Box,
): MapFeature | undefined {
  const kind = findAreaKind(element);
  if (!kind) return undefined;

  const ways = getOutlineWays(extract, element);
  const presentWays = ways.filter((way) => way !== undefined);
  const { rings, openChains } = assembleOutline(extract, presentWays);
  const isComplete = ways.every((way) => way?.nodeIds.every((id) => extract.nodes.has(id)));
  // An open chain of a complete outline is a mapping error, and may be far from the extract's edge.
  if (isComplete || kind === 'building') return createFeature(kind, element.tags, rings);

  const clippedRings = closeClippedOutline(openChains, extractBox);
  return createFeature(kind, element.tags, [...rings, ...clippedRings]);
}

function buildSea(extract: OsmExtract, mapBox: Box): MapFeature | undefined {
  const ways = [...extract.ways.values()].filter((way) => way.tags.natural === 'coastline');
  const { rings: islands, openChains } = assembleOutline(extract, ways);
  if (islands.length + openChains.length === 0) return undefined;
  return createFeature('sea', {}, [...closeCoastline(openChains, mapBox), ...islands]);
}

/** Returns the lines and areas of `extract` that intersect `mapBox`, in Mercator units. */
export async function collectMapFeatures(extract: OsmExtract, mapBox: Box): Promise<MapFeature[]> {
  const features: MapFeature[] = [];
  const addFeature = (feature: MapFeature | undefined): void => {
    if (feature && intersectsBox(feature.box, mapBox)) features.push(feature);
  };

  // Streets show where the data ends. Ferry routes and borders reach far beyond it.
  let extractBox = computeBox([]);
  await forEachInTimeSlices(extract.ways.values(), (way) => {
    const line = buildLine(extract, way);
    if (line && way.tags.highway) extractBox = mergeBoxes(extractBox, line.box);
    addFeature(line);
  });
  await forEachInTimeSlices([...extract.ways.values(), ...extract.relations.values()], (element) =>
    addFeature(buildArea(extract, element, extractBox)),
  );
  addFeature(buildSea(extract, mapBox));
  return features;
}
