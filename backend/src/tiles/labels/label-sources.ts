import { groupBy, MAX_TILE_ZOOM, projectCoordinate, type MercatorPoint } from '@lookabout/domain';
import polylabel from 'polylabel';
import { forEachInTimeSlices } from '../../core/time-slices';
import type { OsmExtract, OsmNode, OsmWay } from '../../osm/extract';
import { joinWays } from '../../osm/geometry';
import { computeBox } from '../boxes';
import { createKindMatcher, getLevel, getLineKind, type FeatureKind } from '../feature-kinds';
import { projectChain, type MapFeature } from '../map-features';
import { Polyline } from '../polyline';
import { getWorldSizePx } from '../tile-grid';
import { selectLabelName, type LabelName } from './label-font';
import { compareLabelKinds, type LabelKind } from './label-styles';

const ANCHOR_PRECISION = 4 / getWorldSizePx(MAX_TILE_ZOOM);

const AREA_LABEL_KINDS: Partial<Record<FeatureKind, LabelKind>> = {
  water: 'water',
  square: 'square',
  park: 'park',
  wood: 'park',
};

const LINE_LABEL_KINDS: Partial<Record<FeatureKind, LabelKind>> = {
  majorRoad: 'majorRoad',
  mediumRoad: 'mediumRoad',
  minorRoad: 'minorRoad',
  pedestrianStreet: 'pedestrianStreet',
  serviceRoad: 'path',
  path: 'path',
  steps: 'path',
  river: 'river',
  stream: 'stream',
};

const matchNodeKind = createKindMatcher({
  city: { place: ['city'] },
  town: { place: ['town'] },
  village: { place: ['village'] },
  suburb: { place: ['suburb', 'borough'] },
  neighbourhood: { place: ['quarter', 'neighbourhood', 'hamlet', 'island'] },
  bay: { natural: ['bay', 'strait'], place: ['sea'] },
  square: { place: ['square'] },
});

/** A name and the geometry that it can be drawn on, in Mercator units. */
export interface LabelSource {
  kind: LabelKind;
  name: LabelName;
  geometry: Polyline | MercatorPoint;
  /** Length of a line, or diameter of the largest circle in an area. Null for a node. */
  size: number | null;
}

interface NamedWay {
  kind: LabelKind;
  name: LabelName;
  nodeIds: number[];
}

function buildNodeSources(node: OsmNode): LabelSource[] {
  const kind = node.tags.name && matchNodeKind(node.tags);
  const name = kind && selectLabelName(node.tags);
  return name ? [{ kind, name, geometry: projectCoordinate(node), size: null }] : [];
}

function computeBoxArea(ring: MercatorPoint[]): number {
  const { minX, minY, maxX, maxY } = computeBox(ring);
  return (maxX - minX) * (maxY - minY);
}

function buildAreaSources({ kind: featureKind, level, tags, paths }: MapFeature): LabelSource[] {
  const kind = AREA_LABEL_KINDS[featureKind];
  const name = kind && selectLabelName(tags);
  const hasCenterLine = tags.waterway === 'riverbank' || tags.water === 'river';
  if (!name || hasCenterLine || level === 'tunnel') return [];

  // polylabel searches the box of the first ring only, and a relation lists its rings in any order.
  const rings = paths
    .toSorted((first, second) => computeBoxArea(second) - computeBoxArea(first))
    .map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const anchor = polylabel(rings, ANCHOR_PRECISION);
  return [{ kind, name, geometry: { x: anchor[0], y: anchor[1] }, size: anchor.distance * 2 }];
}

function buildNamedWays({ tags, nodeIds }: OsmWay): NamedWay[] {
  const lineKind = tags.name && getLineKind(tags);
  const kind = lineKind && LINE_LABEL_KINDS[lineKind];
  const name = kind && selectLabelName(tags);
  return name && getLevel(tags) !== 'tunnel' ? [{ kind, name, nodeIds }] : [];
}

/** Joins `ways`, which share a name. A chain takes the highest priority of the ways in it. */
function buildLineSources(extract: OsmExtract, ways: NamedWay[]): LabelSource[] {
  const sortedWays = ways.toSorted((first, second) => compareLabelKinds(first.kind, second.kind));
  return joinWays(sortedWays.map((way) => way.nodeIds)).flatMap((chain) => {
    const chainNodeIds = new Set(chain);
    const [{ kind, name }] = sortedWays.filter((way) =>
      way.nodeIds.every((id) => chainNodeIds.has(id)),
    );
    return projectChain(extract, chain)
      .map((points) => new Polyline(points))
      .map((line) => ({ kind, name, geometry: line, size: line.length }));
  });
}

/** Returns the names of `extract` and of the areas among `features`, in descending priority. */
export async function collectLabelSources(
  extract: OsmExtract,
  features: MapFeature[],
): Promise<LabelSource[]> {
  const sources: LabelSource[] = [];
  await forEachInTimeSlices(extract.nodes.values(), (node) =>
    sources.push(...buildNodeSources(node)),
  );
  await forEachInTimeSlices(features, (feature) => sources.push(...buildAreaSources(feature)));

  const namedWays: NamedWay[] = [];
  await forEachInTimeSlices(extract.ways.values(), (way) => namedWays.push(...buildNamedWays(way)));
  // Paths appear at a higher zoom than streets, so a street's label must not continue on one.
  const wayGroups = groupBy(namedWays, ({ kind, name }) => `${kind === 'path'}/${name.text}`);
  await forEachInTimeSlices(wayGroups.values(), (ways) =>
    sources.push(...buildLineSources(extract, ways)),
  );

  return sources.sort(
    (first, second) =>
      compareLabelKinds(first.kind, second.kind) || (second.size ?? 0) - (first.size ?? 0),
  );
}
