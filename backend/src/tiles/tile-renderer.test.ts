import { MAP_COLORS, THEME_NAMES } from '@lookabout/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { ExtractBuilder, toCoordinate } from '../../test/extract-builder';
import { getTileAddress, readTileColor } from '../../test/tile-helpers';
import { collectMapFeatures } from './map-features';
import { getTileColors } from './tile-colors';
import { getMercatorBox, getTileRange } from './tile-grid';
import { createTileRenderer } from './tile-renderer';

const COLORS = getTileColors('light');
const MAP_BOX = getMercatorBox(
  getTileRange({ west: 8.7, south: 49.4, east: 8.72, north: 49.42 }, 12),
);
const COASTLINE = { natural: 'coastline' };
const LAKE = { type: 'multipolygon', natural: 'water' };
const STREET = { highway: 'residential' };
const CENTER = [0, 0];
const WEST = [-500, 0];
const EAST = [500, 0];
const NORTH = [0, 500];
const SOUTH = [0, -500];
const SOUTH_WEST = [-500, -500];
const SOUTH_EAST = [500, -500];
const NORTH_WEST = [-500, 500];
const NORTH_EAST = [500, 500];

let builder;

beforeEach(() => {
  builder = new ExtractBuilder();
});

async function renderColorAt(offset, theme = 'light') {
  const coordinate = toCoordinate(offset);
  const features = await collectMapFeatures(builder.extract, MAP_BOX);
  const content = { address: getTileAddress(coordinate, 17), features, labels: [] };
  return readTileColor(await createTileRenderer(theme)(content), coordinate);
}

function addSquare([eastM, northM], radiusM, tags = {}) {
  return builder.addRectangle(
    [eastM - radiusM, northM - radiusM],
    [eastM + radiusM, northM + radiusM],
    tags,
  );
}

describe('features', () => {
  it.each(THEME_NAMES)('draws empty land in the %s token colour', async (theme) => {
    expect(await renderColorAt(CENTER, theme)).toBe(MAP_COLORS[theme].land);
  });

  it.each([
    ['water', { natural: 'water' }],
    ['park', { leisure: 'park' }],
    ['wood', { landuse: 'forest' }],
    ['building', { building: 'church' }],
    ['pedestrian', { highway: 'pedestrian', area: 'yes' }],
    ['land', { highway: 'pedestrian' }],
    ['land', { building: 'no' }],
    ['land', { building: 'parking', location: 'underground' }],
  ])('draws %s inside a closed way with %o', async (role, tags) => {
    addSquare(CENTER, 50, tags);

    expect(await renderColorAt(CENTER)).toBe(COLORS[role]);
  });

  it('leaves a courtyard unfilled', async () => {
    const members = { inner: [addSquare(CENTER, 10)], outer: [addSquare(CENTER, 50)] };
    builder.addRelation(members, { type: 'multipolygon', building: 'yes' });

    expect(await renderColorAt(CENTER)).toBe(COLORS.land);
    expect(await renderColorAt([30, 0])).toBe(COLORS.building);
  });

  it('draws a pier over water', async () => {
    builder.addWay([WEST, EAST], { man_made: 'pier' });
    addSquare(CENTER, 50, { natural: 'water' });

    expect(await renderColorAt(CENTER)).toBe(COLORS.land);
  });

  it('draws a major road over a minor one', async () => {
    builder.addWay([WEST, EAST], { highway: 'primary' });
    builder.addWay([SOUTH, NORTH], STREET);

    expect(await renderColorAt(CENTER)).toBe(COLORS.majorRoad);
  });

  it('draws a bridge over a major road', async () => {
    builder.addWay([WEST, EAST], { highway: 'primary' });
    builder.addWay([SOUTH, NORTH], { ...STREET, bridge: 'yes' });

    expect(await renderColorAt(CENTER)).toBe(COLORS.road);
  });

  it('draws a pedestrian area on a bridge over water', async () => {
    addSquare(CENTER, 200, { natural: 'water' });
    addSquare(CENTER, 20, { highway: 'pedestrian', area: 'yes', bridge: 'yes' });

    expect(await renderColorAt(CENTER)).toBe(COLORS.pedestrian);
  });

  it('draws a building over a tunnel', async () => {
    builder.addWay([WEST, EAST], { ...STREET, tunnel: 'yes' });
    addSquare(CENTER, 50, { building: 'yes' });

    expect(await renderColorAt(CENTER)).toBe(COLORS.building);
  });
});

describe('sea', () => {
  beforeEach(() => {
    builder.addWay([CENTER, [0, 400]], STREET);
  });

  it('lies on the side of the coastline that has no streets', async () => {
    builder.addWay([SOUTH_WEST, SOUTH_EAST], COASTLINE);

    expect(await renderColorAt([0, -550])).toBe(COLORS.water);
    expect(await renderColorAt([0, -450])).toBe(COLORS.land);
  });

  it.each([
    ['south', [SOUTH_WEST, SOUTH_EAST], [4000, -3000]],
    ['east', [SOUTH_EAST, NORTH_EAST], [3000, 4000]],
    ['north', [NORTH_EAST, NORTH_WEST], [-4000, 3000]],
    ['west', [NORTH_WEST, SOUTH_WEST], [-3000, -4000]],
  ])('continues beyond the extract in the %s', async (_direction, coastline, [eastM, northM]) => {
    builder.addWay(coastline, COASTLINE);

    expect(await renderColorAt([eastM, northM])).toBe(COLORS.water);
    expect(await renderColorAt([-eastM, -northM])).toBe(COLORS.land);
  });

  it('leaves an offshore island as land', async () => {
    builder.addWay([SOUTH_WEST, SOUTH_EAST], COASTLINE);
    addSquare([0, -800], 50, COASTLINE);

    expect(await renderColorAt([0, -800])).toBe(COLORS.land);
    expect(await renderColorAt([0, -700])).toBe(COLORS.water);
  });

  it('surrounds a town on an island', async () => {
    addSquare(CENTER, 500, COASTLINE);

    expect(await renderColorAt([3000, 0])).toBe(COLORS.water);
    expect(await renderColorAt([100, 0])).toBe(COLORS.land);
  });

  it('lies on both sides of an isthmus', async () => {
    builder.addWay([SOUTH_WEST, SOUTH_EAST], COASTLINE);
    builder.addWay([NORTH_EAST, NORTH_WEST], COASTLINE);

    expect(await renderColorAt([0, 2000])).toBe(COLORS.water);
    expect(await renderColorAt([0, -2000])).toBe(COLORS.water);
    expect(await renderColorAt([2000, 0])).toBe(COLORS.land);
  });

  it('does not extend a short coastline across the town', async () => {
    builder.addWay([NORTH_WEST, NORTH_EAST], STREET);
    builder.addWay([SOUTH, [10, -400], [40, -440]], COASTLINE);

    expect(await renderColorAt([400, -200])).toBe(COLORS.land);
  });
});

describe('clipped areas', () => {
  beforeEach(() => {
    builder.addWay([CENTER, NORTH_WEST, NORTH_EAST], STREET);
  });

  it('fills a river whose outline has nodes outside the extract', async () => {
    const outsideNodes = [builder.addNode([900, -450]), builder.addNode([-900, -450])];
    const northBank = [builder.addNode([500, -400]), builder.addNode([-500, -400])];
    const outline = [SOUTH, SOUTH_EAST, outsideNodes[0], ...northBank, outsideNodes[1], SOUTH_WEST];
    builder.addClosedWay(outline, { waterway: 'riverbank' });
    for (const { id } of outsideNodes) builder.extract.nodes.delete(id);

    expect(await renderColorAt([0, -450])).toBe(COLORS.water);
    expect(await renderColorAt([0, -350])).toBe(COLORS.land);
  });

  it('fills a lake with a missing member around a peninsula', async () => {
    const shore = builder.addWay([NORTH_WEST, [0, -100], NORTH_EAST]);
    const island = addSquare([0, -900], 20);
    const farShore = builder.addWay([]);
    builder.addRelation({ outer: [shore, farShore], inner: [island] }, LAKE);
    builder.extract.ways.delete(farShore.id);

    expect(await renderColorAt([400, -400])).toBe(COLORS.water);
    expect(await renderColorAt([0, 300])).toBe(COLORS.land);
  });

  it('drops an outline that is complete but does not close', async () => {
    builder.addRelation({ outer: [builder.addWay([SOUTH_WEST, [0, -100], SOUTH_EAST])] }, LAKE);

    expect(await renderColorAt([0, -400])).toBe(COLORS.land);
  });
});
