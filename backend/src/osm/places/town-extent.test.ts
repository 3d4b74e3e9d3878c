import { computeBounds, computeDistanceM, getBoundsCenter } from '@lookabout/domain';
import { buildTown } from '@lookabout/domain/test';
import { describe, expect, it } from 'vitest';
import { ExtractBuilder, toCoordinate } from '../../../test/extract-builder';
import { extractPlaces, roundCoordinate } from './extract-places';
import { computeDefaultBounds, computeTownCenter } from './town-extent';

const BOUNDS = buildTown().bounds!;

describe('computeDefaultBounds', () => {
  it('returns the extent of the buildings', () => {
    const builder = new ExtractBuilder();
    builder.addRectangle([0, 0], [20, 10], { building: 'yes' });
    builder.addWay(
      [
        [0, 0],
        [0, -90_000],
      ],
      { route: 'ferry' },
    );

    expect(computeDefaultBounds(builder.extract)).toEqual(
      computeBounds([toCoordinate([0, 0]), toCoordinate([20, 10])].map(roundCoordinate)),
    );
  });

  it('returns the extent of the nodes without buildings', () => {
    const builder = new ExtractBuilder();
    const nodes = [builder.addNode([0, 0]), builder.addNode([50, 80])];

    expect(computeDefaultBounds(builder.extract)).toEqual(
      computeBounds(nodes.map(roundCoordinate)),
    );
  });
});

describe('computeTownCenter', () => {
  it('returns the middle of the densest sights and food places', async () => {
    const builder = new ExtractBuilder();
    for (const eastM of [-2000, 900, 1000, 1100])
      builder.addNode([eastM, 0], { amenity: 'cafe', name: 'Bean' });
    for (const eastM of [0, 50, 100, 150])
      builder.addNode([eastM, 0], { office: 'it', name: 'Bytes' });
    const places = await extractPlaces(builder.extract, BOUNDS, {
      countryCode: 'DE',
      region: null,
    });

    expect(
      computeDistanceM(computeTownCenter(places, BOUNDS), toCoordinate([1000, 0])),
    ).toBeLessThan(1);
  });

  it('returns the middle of the bounds without such places', () => {
    expect(computeTownCenter([], BOUNDS)).toEqual(getBoundsCenter(BOUNDS));
  });
});
