import { computeBounds, getBoundsCenter, type Coordinate } from '@lookabout/domain';
import { z } from 'zod';
import { InvalidInputError } from '../core/errors';
import { decodeText } from './decode-text';
import { formatCell } from './format-cell';
import { assertColumnCount, assertRowCount } from './limits';
import { createUniqueHeaders, type Table } from './table';

export const GEOMETRY_HEADERS = { lat: 'Geometry latitude', lon: 'Geometry longitude' };

/** The nesting depth of the positions of a MultiPolygon. */
const MAX_POSITION_DEPTH = 3;

const simpleGeometrySchema = z.object({ coordinates: z.array(z.unknown()).optional() });

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: simpleGeometrySchema
    .extend({ geometries: z.array(simpleGeometrySchema).optional() })
    .nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const featuresSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = (error as SyntaxError).message.replace(/\s+/g, ' ');
    throw new InvalidInputError(`The file is not valid JSON: ${reason}`);
  }
}

function parseFeatures(text: string): Feature[] {
  const { data: values } = featuresSchema.safeParse(parseJson(text));
  if (!values) throw new InvalidInputError('The file is not GeoJSON: it has no "features" list.');
  assertRowCount(values.length);

  return values.map((value, index) => {
    const { data: feature } = featureSchema.safeParse(value);
    if (!feature) throw new InvalidInputError(`Feature ${index + 1} is not valid GeoJSON.`);
    return feature;
  });
}

/** Some portals write the numbers of a position as strings. */
function listCoordinates(value: unknown, depth = 0): Coordinate[] {
  if (!Array.isArray(value) || depth > MAX_POSITION_DEPTH) return [];
  if (Array.isArray(value[0])) return value.flatMap((item) => listCoordinates(item, depth + 1));
  const [lon, lat] = value.map((item) => Number(formatCell(item) || NaN));
  return Number.isFinite(lat) && Number.isFinite(lon) ? [{ lat, lon }] : [];
}

function computeCenter({ geometry }: Feature): Coordinate | null {
  const parts = geometry?.geometries ?? [geometry];
  const coordinates = parts.flatMap((part) => listCoordinates(part?.coordinates));
  return coordinates.length > 0 ? getBoundsCenter(computeBounds(coordinates)) : null;
}

function getProperties({ id, properties }: Feature): Map<string, unknown> {
  return new Map(Object.entries({ ...(id !== undefined && { id }), ...properties }));
}

/** Returns one row a feature: the centre of its geometry, then its properties. */
export function readGeoJson(bytes: Buffer, countryCode: string | null = null): Table {
  const { text, encoding } = decodeText(bytes, countryCode);
  const features = parseFeatures(text).map((feature) => ({
    center: computeCenter(feature),
    properties: getProperties(feature),
  }));
  const keys = [...new Set(features.flatMap(({ properties }) => [...properties.keys()]))];
  assertColumnCount(keys.length);

  return {
    encoding,
    headers: createUniqueHeaders([GEOMETRY_HEADERS.lat, GEOMETRY_HEADERS.lon, ...keys]),
    rows: features.map(({ center, properties }, index) => ({
      rowNumber: index + 1,
      cells: [center?.lat, center?.lon, ...keys.map((key) => properties.get(key))].map(formatCell),
    })),
  };
}
