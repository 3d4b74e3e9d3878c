import { describe, expect, it } from 'vitest';
import { TOWN_CENTER } from '../../test/builders';
import { computeBearingDeg, computeDistanceM, offsetCoordinate, sortByDistance } from './distance';

describe('computeDistanceM', () => {
  it('measures one degree of latitude on a sphere of 6,371 km', () => {
    expect(computeDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93, 1);
  });

  it('takes the short way across the antimeridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      111_194.93,
      1,
    );
  });
});

describe('sortByDistance', () => {
  it('puts the nearest coordinate first', () => {
    const far = offsetCoordinate(TOWN_CENTER, 0, 110);
    const near = offsetCoordinate(TOWN_CENTER, 90, 100);

    expect(sortByDistance([far, near], TOWN_CENTER)).toEqual([near, far]);
  });
});

describe('computeBearingDeg', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('points from the origin to %o at %d°', (destination, expectedDeg) => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, destination)).toBeCloseTo(expectedDeg);
  });
});

describe('offsetCoordinate', () => {
  it('inverts distance and bearing', () => {
    const destination = offsetCoordinate(TOWN_CENTER, 130, 450);

    expect(computeDistanceM(TOWN_CENTER, destination)).toBeCloseTo(450, 1);
    expect(computeBearingDeg(TOWN_CENTER, destination)).toBeCloseTo(130, 1);
  });
});
