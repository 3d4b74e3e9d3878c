import { expect, it } from 'vitest';
import { projectCoordinate, unprojectPoint } from './mercator';

it('projects the north-west corner of the world to the origin', () => {
  expect(projectCoordinate({ lat: 85.05112878, lon: -180 })).toEqual({
    x: 0,
    y: expect.closeTo(0, 8),
  });
});

it('unprojects a projected coordinate', () => {
  const point = projectCoordinate({ lat: -33.86, lon: 151.21 });

  expect(unprojectPoint(point)).toEqual({
    lat: expect.closeTo(-33.86, 9),
    lon: expect.closeTo(151.21, 9),
  });
});
