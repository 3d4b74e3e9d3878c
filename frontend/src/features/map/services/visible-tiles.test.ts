import { buildViewport } from '../../../../test/map-builders';
import { listTileLevels, listVisibleTiles } from './visible-tiles';

describe('listTileLevels', () => {
  it.each([
    [12, [12]],
    [13, [12, 13]],
    [15.6, [12, 15, 16]],
    [19, [12, 16, 17]],
  ])('stacks at zoom %d the levels %j', (zoom, expectedLevels) => {
    expect(listTileLevels(zoom)).toEqual(expectedLevels);
  });
});

describe('listVisibleTiles', () => {
  it('lists the four tiles that meet at the centre of a small viewport', () => {
    const viewport = buildViewport({ center: { lat: 0, lon: 0 }, zoom: 12, width: 99, height: 99 });

    const addresses = listVisibleTiles(viewport, 12).map(({ column, row }) => `${column}/${row}`);

    expect(addresses).toEqual(['2047/2047', '2048/2047', '2047/2048', '2048/2048']);
  });

  it('extends half a tile past the viewport', () => {
    const viewport = buildViewport({ center: { lat: 0, lon: 0 }, width: 260, height: 260 });

    expect(listVisibleTiles(viewport, 16)).toHaveLength(16);
  });
});
