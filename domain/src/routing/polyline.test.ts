import { describe, expect, it } from 'vitest';
import { computeOutboundBearingDeg, crossesPolyline, projectOntoPolyline } from './polyline';

const CORNER = [
  { x: 0, y: 0 },
  { x: 20, y: 0 },
  { x: 20, y: 20 },
];

describe('projectOntoPolyline', () => {
  it('finds the nearest point on the nearest segment', () => {
    expect(projectOntoPolyline(CORNER, { x: 23, y: 10 })).toEqual({
      point: { x: 20, y: 10 },
      segmentIndex: 1,
      distanceM: 3,
    });
  });

  it('stops at the end of the polyline', () => {
    expect(projectOntoPolyline(CORNER, { x: 20, y: 50 }).point).toEqual({ x: 20, y: 20 });
  });

  it('accepts a segment without length', () => {
    expect(projectOntoPolyline([CORNER[0], CORNER[0]], { x: 3, y: 4 }).distanceM).toBe(5);
  });
});

describe('crossesPolyline', () => {
  it.each([
    ['crosses it', { x: 10, y: -5 }, true],
    ['passes through its corner', { x: 30, y: -5 }, true],
    ['ends on it', { x: 10, y: 0 }, false],
    ['ends before it', { x: 10, y: 1 }, false],
    ['runs parallel to it', { x: 15, y: 5 }, false],
    ['has no length', { x: 10, y: 5 }, false],
  ])('classifies a segment that %s', (_, to, expected) => {
    expect(crossesPolyline(CORNER, { x: 10, y: 5 }, to)).toBe(expected);
  });
});

describe('computeOutboundBearingDeg', () => {
  it('smooths a short kink', () => {
    const polyline = [
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 50 },
    ];

    expect(computeOutboundBearingDeg(polyline, 0, 1)).toBeCloseTo(6.3, 1);
  });
});
