import { computeDistanceM } from '@lookabout/domain';
import { buildTown } from '@lookabout/domain/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { ExtractBuilder, toCoordinate, type Offset } from '../../../test/extract-builder';
import { extractPlaces } from './extract-places';

const MUSEUM = { tourism: 'museum', name: 'Town Museum' };
const BAKERY = { shop: 'bakery', name: 'Crust' };
const BUS_STOP = { highway: 'bus_stop', name: 'Market' };
const ADDRESS = { 'addr:street': 'Mill Lane', 'addr:housenumber': '4', 'addr:postcode': '01234' };

let builder: ExtractBuilder;

beforeEach(() => {
  builder = new ExtractBuilder();
});

async function listPlaces(countryCode = 'DE') {
  const places = await extractPlaces(builder.extract, buildTown().bounds!, {
    countryCode,
    region: null,
  });
  return places.map(({ osmIds, fields }) => ({ osmId: osmIds[0], ...fields }));
}

async function measurePlaceDistanceM(offset: Offset) {
  const [place] = await listPlaces();
  return computeDistanceM(place, toCoordinate(offset));
}

describe('selection', () => {
  it('omits a place outside the bounds', async () => {
    builder.addNode([9000, 0], MUSEUM);

    expect(await listPlaces()).toEqual([]);
  });

  it('reads a multipolygon', async () => {
    const outer = [builder.addRectangle([0, 0], [20, 20])];
    builder.addRelation({ outer }, { type: 'multipolygon', ...MUSEUM });

    expect(await listPlaces()).toMatchObject([{ osmId: 'relation/1', name: 'Town Museum' }]);
  });

  it('omits a relation whose members are not in the extract', async () => {
    builder.addRelation({ outer: [builder.addRectangle([0, 0], [20, 20])] }, MUSEUM);
    builder.extract.ways.clear();

    expect(await listPlaces()).toEqual([]);
  });

  it('represents a notable footpath by its street relation', async () => {
    const tags = { highway: 'footway', name: 'Poets Walk', wikipedia: 'en:Poets Walk' };
    const street = [0, 400].map((eastM) =>
      builder.addWay(
        [
          [eastM, 0],
          [eastM + 50, 0],
        ],
        tags,
      ),
    );
    builder.addRelation({ street }, { type: 'street', name: 'Poets Walk' });

    expect(await listPlaces()).toMatchObject([{ osmId: 'relation/1', categoryId: 'landmark' }]);
  });

  it('omits a bed inside a garden', async () => {
    builder.addRectangle([0, 0], [100, 100], { leisure: 'garden', name: 'Botanical Garden' });
    builder.addRectangle([10, 10], [20, 20], { leisure: 'garden', name: 'Ferns' });

    expect(await listPlaces()).toMatchObject([{ name: 'Botanical Garden' }]);
  });
});

describe('duplicates', () => {
  it('merges the tags of a node and its building', async () => {
    builder.addNode([10, 10], { ...MUSEUM, phone: '+49 6221 111' });
    builder.addRectangle([0, 0], [20, 20], { ...MUSEUM, name: 'Town-Museum', wheelchair: 'yes' });

    expect(await listPlaces()).toMatchObject([{ phone: '+49 6221 111', wheelchair: 'yes' }]);
  });

  it('merges an unnamed copy into the named one', async () => {
    builder.addNode([10, 10], { amenity: 'parking' });
    builder.addRectangle([0, 0], [50, 50], { amenity: 'parking', name: 'Riverside' });

    expect(await listPlaces()).toMatchObject([{ name: 'Riverside' }]);
  });

  it('merges the platforms of a stop', async () => {
    builder.addNode([0, 0], BUS_STOP);
    builder.addNode([120, 10], BUS_STOP);

    expect(await listPlaces()).toHaveLength(1);
  });

  it('keeps a stop that is named after a sight', async () => {
    builder.addNode([0, 0], MUSEUM);
    builder.addNode([10, 0], { ...BUS_STOP, name: MUSEUM.name });

    expect(await listPlaces()).toHaveLength(2);
  });

  it('keeps two branches of a chain', async () => {
    builder.addNode([0, 0], BAKERY);
    builder.addNode([60, 0], BAKERY);

    expect(await listPlaces()).toHaveLength(2);
  });

  it('keeps a hotel and its restaurant', async () => {
    builder.addRectangle([0, 0], [20, 20], { tourism: 'hotel', name: 'Swan' });
    builder.addNode([10, 10], { amenity: 'restaurant', name: 'Swan' });

    expect(await listPlaces()).toHaveLength(2);
  });
});

describe('coordinate of an area', () => {
  const addPath = (eastM: number, tags = {}) =>
    builder.addWay(
      [
        [eastM, 30],
        [eastM * 2, 30],
      ],
      { highway: 'footway', ...tags },
    );

  it('is the main entrance', async () => {
    const entrance = builder.addNode([0, 30], { entrance: 'main' });
    builder.addClosedWay([[0, 0], [60, 0], [60, 60], entrance], MUSEUM);
    addPath(65);

    expect(await measurePlaceDistanceM([0, 30])).toBeLessThan(0.1);
  });

  it('is the outline point nearest to a walkable way without a main entrance', async () => {
    builder.addRectangle([0, 0], [60, 60], MUSEUM);
    addPath(70);

    expect(await measurePlaceDistanceM([60, 30])).toBeLessThan(2);
  });

  it.each([{ access: 'private' }, { tunnel: 'yes' }])(
    'ignores a nearer way with %o',
    async (tags) => {
      builder.addRectangle([0, 0], [60, 60], MUSEUM);
      addPath(70);
      addPath(-2, tags);

      expect(await measurePlaceDistanceM([60, 30])).toBeLessThan(2);
    },
  );
});

describe('address', () => {
  it.each([
    ['DE', 'Mill Lane 4'],
    ['FR', '4 Mill Lane'],
  ])('has the order of %s', async (countryCode, street) => {
    builder.addNode([0, 0], { ...BAKERY, ...ADDRESS });

    expect(await listPlaces(countryCode)).toMatchObject([{ street }]);
  });

  it('comes from the enclosing building when the node has none', async () => {
    builder.addNode([10, 10], BAKERY);
    builder.addRectangle([0, 0], [20, 20], { building: 'yes', ...ADDRESS });

    expect(await listPlaces()).toMatchObject([{ street: 'Mill Lane 4', postcode: '01234' }]);
  });

  it('does not come from a neighbouring building', async () => {
    builder.addNode([2, 18], BAKERY);
    builder.addClosedWay(
      [
        [0, 0],
        [20, 0],
        [20, 20],
      ],
      { building: 'yes', ...ADDRESS },
    );

    expect(await listPlaces()).toMatchObject([{ street: '', postcode: '' }]);
  });
});
