import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { LIGHTS, type Light } from './drawing/light';
import { closeRing, smoothLine } from './map/plane-geometry';
import { SCENES } from './pictures/scenes';
import { DISPLAYS } from './pictures/shopfront/displays';
import { PAINTS } from './pictures/shopfront/shopfront';

const DATA_DIRECTORY = new URL('data/', import.meta.url);

/** `east,north` in metres from the start position. */
const pointSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([z.number(), z.number()]));

const pointsSchema = z
  .string()
  .transform((text) => text.split(' '))
  .pipe(z.array(pointSchema));

/** Accepts a key of `table`, and returns its value. */
function createLookupSchema<Value>(table: Record<string, Value>): z.ZodType<Value, string> {
  return z.enum(Object.keys(table)).transform((key) => table[key]);
}

const lightSchema = createLookupSchema<Light>(LIGHTS);
const pictureSchema = z.object({
  scene: createLookupSchema(SCENES),
  light: lightSchema,
  caption: z.string(),
});
const shopfrontSchema = z.object({
  paint: createLookupSchema(PAINTS),
  display: createLookupSchema(DISPLAYS),
  light: lightSchema,
});

/** An entry of a data file. Each key that is not listed here is an OpenStreetMap tag. */
const featureSchema = z
  .object({
    position: pointSchema.optional(),
    /** `12 High Street`. An entry without other geometry is at that generated house's door. */
    address: z.string().optional(),
    /** Lines that share a point form a junction. */
    line: pointsSchema.transform(smoothLine).optional(),
    outline: pointsSchema.transform(closeRing).optional(),
    curvedOutline: pointsSchema.transform(closeRing).transform(smoothLine).optional(),
    /** The type of the houses that are generated along the line or outline. */
    houses: z.enum(['terraced', 'detached']).optional(),
    pictures: z.array(pictureSchema).default([]),
    shopfront: shopfrontSchema.optional(),
  })
  .catchall(z.string())
  .transform(
    ({
      position,
      address,
      line,
      outline,
      curvedOutline,
      houses,
      pictures,
      shopfront,
      ...tags
    }) => ({
      position,
      address,
      line,
      outline: outline ?? curvedOutline,
      houses,
      pictures,
      shopfront,
      tags,
    }),
  );

export type Feature = z.infer<typeof featureSchema>;

export interface TownData {
  baseMap: Feature[];
  places: Feature[];
}

function readFeatures(relativePath: string): Feature[] {
  const text = readFileSync(new URL(relativePath, DATA_DIRECTORY), 'utf8');
  // The failsafe schema reads each scalar as a string, as OpenStreetMap tags are.
  return z.array(featureSchema).parse(parse(text, { schema: 'failsafe' }));
}

export function readTownData(): TownData {
  const placeFileNames = readdirSync(new URL('places', DATA_DIRECTORY)).sort();
  return {
    baseMap: ['streets.yaml', 'landscape.yaml'].flatMap(readFeatures),
    places: placeFileNames.flatMap((fileName) => readFeatures(`places/${fileName}`)),
  };
}
