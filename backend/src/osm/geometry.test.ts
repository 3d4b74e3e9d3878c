import { describe, expect, it } from 'vitest';
import { ExtractBuilder, toCoordinate } from '../../test/extract-builder';
import type { OsmNode } from './extract';
import { getAreaRings, getWayLines, isInsideRings, joinWays } from './geometry';

function toNodeIds(lines: OsmNode[][]) {
  return lines.map((line) => line.map((node) => node.id));
}

describe('getWayLines', () => {
  it('splits a way at missing nodes and drops single nodes', () => {
    const builder = new ExtractBuilder();
    const way = builder.addWay([0, 1, 2, 3, 4, 5, 6].map((eastM) => [eastM, 0]));
    builder.extract.nodes.delete(3);
    builder.extract.nodes.delete(6);

    expect(toNodeIds(getWayLines(builder.extract, way))).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });
});

describe('joinWays', () => {
  it('extends a list at both ends, whatever the direction of the others', () => {
    expect(
      joinWays([
        [2, 3],
        [4, 3],
        [2, 1],
      ]),
    ).toEqual([[1, 2, 3, 4]]);
  });

  it('keeps rings that touch apart', () => {
    const rings = [
      [1, 2, 3, 1],
      [1, 4, 5, 1],
    ];

    expect(joinWays(rings)).toEqual(rings);
  });
});

describe('getAreaRings', () => {
  it('assembles the outer and inner rings of a multipolygon', () => {
    const builder = new ExtractBuilder();
    const [west, east] = [builder.addNode([-50, 0]), builder.addNode([50, 0])];
    const outer = [builder.addWay([west, [0, 50], east]), builder.addWay([west, [0, -50], east])];
    const inner = [builder.addRectangle([-5, -5], [5, 5])];

    const rings = getAreaRings(builder.extract, builder.addRelation({ outer, inner }, {}));

    expect(toNodeIds(rings.outer)).toEqual([[1, 3, 2, 4, 1]]);
    expect(toNodeIds(rings.inner)).toEqual([[5, 6, 7, 8, 5]]);
  });

  it('returns no ring for an open way', () => {
    const builder = new ExtractBuilder();
    const way = builder.addWay([
      [0, 0],
      [10, 0],
      [10, 10],
      [0, 10],
    ]);

    expect(getAreaRings(builder.extract, way).outer).toEqual([]);
  });

  it('closes a ring across its missing nodes', () => {
    const builder = new ExtractBuilder();
    const way = builder.addRectangle([0, 0], [10, 10]);
    builder.extract.nodes.delete(1);

    expect(toNodeIds(getAreaRings(builder.extract, way).outer)).toEqual([[2, 3, 4, 2]]);
  });
});

describe('isInsideRings', () => {
  const builder = new ExtractBuilder();
  const rings = [
    builder.addRectangle([-50, -50], [50, 50]),
    builder.addRectangle([-5, -5], [5, 5]),
  ].flatMap((way) => getWayLines(builder.extract, way));

  it.each([
    { region: 'the hole', eastM: 0, expected: false },
    { region: 'the area', eastM: 20, expected: true },
    { region: 'the exterior', eastM: -60, expected: false },
  ])('is $expected in $region', ({ eastM, expected }) => {
    expect(isInsideRings(rings, toCoordinate([eastM, 0]))).toBe(expected);
  });
});
