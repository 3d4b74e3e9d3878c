import { computeBounds, expandBounds, type Coordinate } from '@lookabout/domain';
import Flatbush from 'flatbush';

/** Returns, in input order, the items whose bounds are within `marginM` of those of `coordinates`. */
export type SpatialSearch<Item> = (coordinates: Coordinate[], marginM: number) => Item[];

export function createSpatialSearch<Item>(
  items: Item[],
  getCoordinates: (item: Item) => Coordinate[],
): SpatialSearch<Item> {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = computeBounds(getCoordinates(item));
    index.add(west, south, east, north);
  }
  index.finish();

  return (coordinates, marginM) => {
    const { west, south, east, north } = expandBounds(computeBounds(coordinates), marginM);
    const itemIndexes = index.search(west, south, east, north).sort((a, b) => a - b);
    return itemIndexes.map((itemIndex) => items[itemIndex]);
  };
}
