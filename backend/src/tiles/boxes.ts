import type { MercatorPoint } from '@lookabout/domain';
import Flatbush from 'flatbush';

/** Axis-aligned rectangle, in the units of the points that it was computed from. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the items that intersect `box`, in their original order. */
export type BoxSearch<Item> = (box: Box) => Item[];

export function computeBox(points: MercatorPoint[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function mergeBoxes(first: Box, second: Box): Box {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

export function expandBox({ minX, minY, maxX, maxY }: Box, margin: number): Box {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function scaleBox({ minX, minY, maxX, maxY }: Box, factor: number): Box {
  return { minX: minX * factor, minY: minY * factor, maxX: maxX * factor, maxY: maxY * factor };
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.minX <= inner.minX &&
    outer.maxX >= inner.maxX &&
    outer.minY <= inner.minY &&
    outer.maxY >= inner.maxY
  );
}

export function getBoxCenter({ minX, minY, maxX, maxY }: Box): MercatorPoint {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the corners clockwise from the north-west. */
export function getBoxCorners({ minX, minY, maxX, maxY }: Box): MercatorPoint[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function createBoxSearch<Item extends { box: Box }>(items: Item[]): BoxSearch<Item> {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const { box } of items) index.add(box.minX, box.minY, box.maxX, box.maxY);
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index
      .search(minX, minY, maxX, maxY)
      .sort((first, second) => first - second)
      .map((itemIndex) => items[itemIndex]);
}
