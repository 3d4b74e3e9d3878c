import { projectCoordinate, type MercatorPoint } from '@lookabout/domain';
import type { OsmExtract, OsmNode, OsmRelation, OsmTags, OsmWay } from '../osm/extract';
import { getWayLines, joinWays } from '../osm/geometry';
import { computeBox, intersectsBox, mergeBoxes, type Box } from './boxes';
import { closeClippedOutline, closeCoastline, type Outline } from './close-outlines';
import {
  getAreaKind,
  getLevel,
  getLineKind,
  isAreaOutline,
  type AreaKind,
  type FeatureKind,
  type Level,
} from './feature-kinds';
import { computeStreetCoverage, type StreetCoverage } from './street-coverage';
import { forEachInTimeSlices } from '../core/time-slices';

/** Kinds that lie apart from the streets, which `closeClippedOutline` relies on. */
const CLOSABLE_KINDS: AreaKind[] = ['water', 'wood', 'park', 'meadow', 'sand'];

export interface MapFeature {
  kind: FeatureKind;
  level: Level;
  tags: OsmTags;
  /** The parts of a line, or the rings of an area under the even-odd rule. */
  paths: MercatorPoint[][];
  box: Box;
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
  return kind && createFeature(kind, way.tags, projectChain(extract, way.nodeIds));
}

function buildArea(
  extract: OsmExtract,
  element: OsmWay | OsmRelation,
  streets: StreetCoverage,
): MapFeature | undefined {
  const kind = findAreaKind(element);
  if (!kind) return undefined;

  const ways = getOutlineWays(extract, element);
  const presentWays = ways.filter((way) => way !== undefined);
  const outline = assembleOutline(extract, presentWays);
  // An open chain of a complete outline is a mapping error, and may be far from the extract's edge.
  const isComplete = ways.every((way) => way?.nodeIds.every((id) => extract.nodes.has(id)));
  const needsClosing = !isComplete && CLOSABLE_KINDS.includes(kind);
  const rings = needsClosing ? closeClippedOutline(outline, streets) : outline.rings;
  return createFeature(kind, element.tags, rings);
}

function buildSea(extract: OsmExtract, streets: StreetCoverage, mapBox: Box): MapFeature {
  const ways = [...extract.ways.values()].filter((way) => way.tags.natural === 'coastline');
  return createFeature('sea', {}, closeCoastline(assembleOutline(extract, ways), streets, mapBox));
}

/** Returns the lines and areas of `extract` that intersect `mapBox`, in Mercator units. */
export async function collectMapFeatures(extract: OsmExtract, mapBox: Box): Promise<MapFeature[]> {
  const features: MapFeature[] = [];
  const addFeature = (feature: MapFeature | undefined): void => {
    if (feature && intersectsBox(feature.box, mapBox)) features.push(feature);
  };

  const streets = await computeStreetCoverage(extract);
  await forEachInTimeSlices(extract.ways.values(), (way) =>
    addFeature(buildArea(extract, way, streets) ?? buildLine(extract, way)),
  );
  await forEachInTimeSlices(extract.relations.values(), (relation) =>
    addFeature(buildArea(extract, relation, streets)),
  );
  addFeature(buildSea(extract, streets, mapBox));
  return features;
}
