import { computeBounds, expandBounds, projectCoordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { beforeEach, expect, it } from 'vitest';
import { ExtractBuilder } from '../../../test/extract-builder';
import { getBoxCenter } from '../boxes';
import { collectMapFeatures } from '../map-features';
import { getMercatorBox, getTileRange, getWorldSizePx } from '../tile-grid';
import { collectLabelSources } from './label-sources';
import { layOutLabels } from './layout-labels';

const BOUNDS = expandBounds(computeBounds([TOWN_CENTER]), 500);
const STREET = { highway: 'residential', name: 'Millbrook Lane' };
const CENTER = [0, 0];
const CENTER_X_PX = projectCoordinate(TOWN_CENTER).x * getWorldSizePx(17);
const WEST = [-30, 0];
const EAST = [30, 0];
const NORTH = [0, 30];
const SOUTH = [0, -30];

let builder;

beforeEach(() => {
  builder = new ExtractBuilder();
});

async function listLabels(zoom = 17) {
  const range = getTileRange(BOUNDS, zoom);
  const features = await collectMapFeatures(builder.extract, getMercatorBox(range));
  return layOutLabels(await collectLabelSources(builder.extract, features), features, range);
}

async function listLabelTexts(zoom = 17) {
  return (await listLabels(zoom)).map((label) => label.name.text);
}

it('lays out a westward street from left to right', async () => {
  builder.addWay([EAST, WEST], STREET);

  const [{ glyphs }] = await listLabels();

  expect(glyphs[0]).toMatchObject({ character: 'M', angleDeg: expect.closeTo(0) });
  expect(glyphs[0].x).toBeLessThan(glyphs[1].x);
});

it('rotates glyphs to the direction of the street', async () => {
  builder.addWay([CENTER, [60, 60]], STREET);

  const [{ glyphs }] = await listLabels();

  expect(glyphs[0].angleDeg).toBeCloseTo(-45, 1);
});

it('omits a name that is much longer than its street', async () => {
  builder.addWay([WEST, CENTER], STREET);

  expect(await listLabelTexts()).toEqual([]);
});

it('joins short ways that share a name', async () => {
  const junction = builder.addNode(CENTER);
  builder.addWay([WEST, junction], STREET);
  builder.addWay([EAST, junction], { ...STREET, highway: 'pedestrian' });

  expect(await listLabelTexts()).toEqual([STREET.name]);
});

it('does not bend a name around a right angle', async () => {
  builder.addWay([WEST, CENTER, NORTH], STREET);

  expect(await listLabelTexts()).toEqual([]);
});

it('repeats the name of a long street', async () => {
  builder.addWay([builder.addNode([-400, 0]), builder.addNode([400, 0])], STREET);

  expect(await listLabelTexts()).toHaveLength(3);
});

it('names a dual carriageway once', async () => {
  builder.addWay([WEST, EAST], STREET);
  builder.addWay([NORTH, [60, 30]], STREET);

  expect(await listLabelTexts()).toEqual([STREET.name]);
});

it('keeps the higher road class where two names would cross', async () => {
  builder.addWay([WEST, EAST], STREET);
  builder.addWay([SOUTH, NORTH], { highway: 'primary', name: 'High Street' });

  expect(await listLabelTexts()).toEqual(['High Street']);
});

it('does not name a tunnel', async () => {
  builder.addWay([WEST, EAST], { ...STREET, tunnel: 'yes' });

  expect(await listLabelTexts()).toEqual([]);
});

it('moves the name of a river off a bridge', async () => {
  const riverNodes = [builder.addNode([-150, 0]), builder.addNode([150, 0])];
  builder.addWay(riverNodes, { waterway: 'river', name: 'Mill River' });
  builder.addWay([SOUTH, NORTH], { highway: 'residential', bridge: 'yes' });

  const [{ box }] = await listLabels();

  expect(box.maxX).toBeLessThan(CENTER_X_PX);
});

it('names a district at low zooms only', async () => {
  builder.addNode(CENTER, { place: 'suburb', name: 'Old Town' });

  expect(await listLabelTexts(14)).toEqual(['Old Town']);
  expect(await listLabelTexts(17)).toEqual([]);
});

it('wraps a long district name', async () => {
  builder.addNode(CENTER, { place: 'suburb', name: 'Upper Millbrook Common' });

  const [{ glyphs }] = await listLabels(14);

  expect(new Set(glyphs.map(({ y }) => y)).size).toBe(2);
});

it('centres the name of a lake on it', async () => {
  builder.addClosedWay([WEST, SOUTH, EAST, NORTH], { natural: 'water', name: 'Mill Pond' });

  const [{ box }] = await listLabels();

  expect(getBoxCenter(box).x).toBeCloseTo(CENTER_X_PX, -1);
});

it('does not name an area that is small at the zoom', async () => {
  builder.addClosedWay([WEST, SOUTH, EAST, NORTH], { natural: 'water', name: 'Mill Pond' });

  expect(await listLabelTexts(14)).toEqual([]);
});
