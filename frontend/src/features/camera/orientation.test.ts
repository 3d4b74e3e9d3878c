import { toRadians } from '@lookabout/domain';
import {
  computeCameraPose,
  computeMeanHeading,
  convertRotation,
  convertVectors,
} from './orientation';

function buildRotation(alphaDeg: number, betaDeg: number, gammaDeg = 0) {
  return { alpha: toRadians(alphaDeg), beta: toRadians(betaDeg), gamma: toRadians(gammaDeg) };
}

describe('computeCameraPose', () => {
  it.each([
    ['android', -90],
    ['ios', 180],
  ] as const)('faces east on %s at alpha %d°', (platform, alphaDeg) => {
    expect(computeCameraPose(buildRotation(alphaDeg, 80), platform)).toEqual({
      cameraHeadingDeg: expect.closeTo(90),
      pitchDeg: expect.closeTo(-10),
      rollDeg: expect.closeTo(0),
    });
  });

  it('keeps the heading past vertical, where alpha and gamma flip', () => {
    expect(computeCameraPose(buildRotation(90, 80, 180), 'android')).toEqual({
      cameraHeadingDeg: expect.closeTo(90),
      pitchDeg: expect.closeTo(10),
      rollDeg: expect.closeTo(0),
    });
  });

  it('keeps the heading of an upright phone that is rolled', () => {
    expect(computeCameraPose(buildRotation(180, 60, 90), 'android')).toEqual({
      cameraHeadingDeg: expect.closeTo(90),
      pitchDeg: expect.closeTo(0),
      rollDeg: expect.closeTo(30),
    });
  });

  it('returns null at gimbal lock', () => {
    expect(computeCameraPose(buildRotation(0, 90), 'ios')).toBeNull();
  });
});

describe('convertRotation', () => {
  it.each([
    ['android', 30],
    ['ios', 300],
  ] as const)('gives the top edge of a flat phone on %s', (platform, expectedDeg) => {
    expect(convertRotation(buildRotation(-30, 0), platform)?.topEdgeHeadingDeg).toBeCloseTo(
      expectedDeg,
    );
  });
});

describe('convertVectors', () => {
  it('faces east when upright with north to the left', () => {
    expect(convertVectors({ x: 0, y: 1, z: 0 }, { x: -20, y: -44, z: 0 })).toMatchObject({
      cameraHeadingDeg: expect.closeTo(90),
      pitchDeg: expect.closeTo(0),
      rollDeg: expect.closeTo(0),
    });
  });

  it('points its top edge west when flat with north to the right', () => {
    expect(convertVectors({ x: 0, y: 0, z: 1 }, { x: 20, y: 0, z: -44 })).toMatchObject({
      topEdgeHeadingDeg: expect.closeTo(270),
      pitchDeg: expect.closeTo(-90),
    });
  });

  it('has a positive roll with the right edge lower', () => {
    expect(convertVectors({ x: -1, y: 1, z: 0 }, { x: 0, y: 0, z: -20 })?.rollDeg).toBeCloseTo(45);
  });

  it('returns null without a magnetic field', () => {
    expect(convertVectors({ x: 0, y: 1, z: 0 }, { x: 0, y: 0, z: 0 })).toBeNull();
  });
});

describe('computeMeanHeading', () => {
  it('averages 358, 359, 0, 1 and 2 to north', () => {
    expect(computeMeanHeading([358, 359, 0, 1, 2])).toBeCloseTo(0);
  });

  it('returns a positive heading west of north', () => {
    expect(computeMeanHeading([340, 0])).toBeCloseTo(350);
  });
});
