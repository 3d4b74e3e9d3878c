import { computeBounds, expandBounds, unprojectPoint } from '@lookabout/domain';
import { expect, it } from 'vitest';
import { listMapTiles } from './map-tiles';

const CENTER = unprojectPoint({ x: 68_707.25 / 2 ** 17, y: 44_785.75 / 2 ** 17 });

it('offsets a tile so that the coordinate lies at the origin', () => {
  const tiles = listMapTiles(CENTER, expandBounds(computeBounds([CENTER]), 2000));

  expect(tiles).toContainEqual({
    zoom: 17,
    x: 68_707,
    y: 44_785,
    offset: { left: -64, top: -192 },
  });
});

it('omits the tiles beyond those of the town', () => {
  expect(listMapTiles(CENTER, computeBounds([CENTER]))).toHaveLength(4);
});
