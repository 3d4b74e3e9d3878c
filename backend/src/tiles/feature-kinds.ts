import type { OsmTags } from '../osm/extract';

/** The tag values that select each kind. The first kind that matches applies. */
type KindRules<Kind extends string> = Record<Kind, Record<string, string[]>>;

const AREA_RULES = {
  water: {
    natural: ['water'],
    waterway: ['riverbank', 'dock'],
    landuse: ['reservoir', 'basin'],
    leisure: ['swimming_pool'],
  },
  pierArea: { man_made: ['pier', 'breakwater', 'groyne', 'quay'] },
  square: { highway: ['pedestrian', 'footway'], place: ['square'] },
  sand: { natural: ['beach', 'sand', 'shingle'] },
  pitch: { leisure: ['pitch', 'playground'] },
  park: {
    leisure: ['park', 'garden', 'golf_course', 'common', 'dog_park'],
    landuse: ['grass', 'village_green', 'recreation_ground', 'cemetery'],
    amenity: ['grave_yard'],
    tourism: ['zoo'],
  },
  wood: { natural: ['wood'], landuse: ['forest'] },
  meadow: {
    natural: ['scrub', 'grassland', 'heath', 'wetland'],
    landuse: ['meadow', 'orchard', 'vineyard', 'allotments'],
  },
  builtUp: { landuse: ['residential', 'commercial', 'retail', 'industrial'] },
};

const LINE_RULES = {
  majorRoad: { highway: ['motorway', 'trunk', 'primary'] },
  mediumRoad: {
    highway: ['secondary', 'tertiary', 'motorway_link', 'trunk_link', 'primary_link'],
  },
  minorRoad: {
    highway: [
      'residential',
      'unclassified',
      'living_street',
      'road',
      'secondary_link',
      'tertiary_link',
    ],
  },
  pedestrianStreet: { highway: ['pedestrian'] },
  serviceRoad: { highway: ['service', 'busway'] },
  path: { highway: ['footway', 'path', 'cycleway', 'bridleway', 'track'] },
  steps: { highway: ['steps'] },
  railway: { railway: ['rail', 'narrow_gauge', 'light_rail', 'subway', 'funicular', 'monorail'] },
  minorRailway: { railway: ['tram'] },
  river: { waterway: ['river', 'canal'] },
  stream: { waterway: ['stream'] },
  pier: { man_made: ['pier', 'breakwater', 'groyne'] },
  cityWall: { barrier: ['city_wall'] },
};

export type AreaKind = keyof typeof AREA_RULES | 'building' | 'sea';
export type LineKind = keyof typeof LINE_RULES;
export type FeatureKind = AreaKind | LineKind;
export type Level = 'tunnel' | 'ground' | 'bridge';

export function createKindMatcher<Kind extends string>(
  rules: KindRules<Kind>,
): (tags: OsmTags) => Kind | undefined {
  const conditions = (Object.keys(rules) as Kind[]).flatMap((kind) =>
    Object.entries(rules[kind]).map(([key, values]) => ({ kind, key, values })),
  );
  return (tags) => conditions.find(({ key, values }) => values.includes(tags[key] ?? ''))?.kind;
}

const matchAreaKind = createKindMatcher(AREA_RULES);
const matchLineKind = createKindMatcher(LINE_RULES);

function hasTag(tags: OsmTags, key: string): boolean {
  return tags[key] !== undefined && tags[key] !== 'no';
}

export function getLevel(tags: OsmTags): Level {
  if (hasTag(tags, 'bridge')) return 'bridge';
  if (tags.tunnel === 'building_passage') return 'ground';
  const isUnderground = tags.location === 'underground' || tags.parking === 'underground';
  return isUnderground || hasTag(tags, 'tunnel') ? 'tunnel' : 'ground';
}

/** Whether a closed way with `tags` encloses an area. A highway is a loop by default. */
export function isAreaOutline(tags: OsmTags): boolean {
  return tags.area ? tags.area === 'yes' : !hasTag(tags, 'highway');
}

export function getAreaKind(tags: OsmTags): AreaKind | undefined {
  return hasTag(tags, 'building') ? 'building' : matchAreaKind(tags);
}

export function getLineKind(tags: OsmTags): LineKind | undefined {
  // A sidewalk or a crossing would only duplicate the line of its street.
  if (tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
  if (hasTag(tags, 'indoor') || hasTag(tags, 'area')) return undefined;

  const kind = matchLineKind(tags);
  return kind === 'railway' && hasTag(tags, 'service') ? 'minorRailway' : kind;
}
