import type { OrientationSample } from '@/adapters/sensors';
import { computeDeviceRotation } from '../../../../test/fakes/device-rotation';
import { createOrientationFilter } from './orientation-filter';

const GIMBAL_LOCK_SAMPLE: OrientationSample = {
  kind: 'rotation',
  platform: 'ios',
  rotation: { alpha: 2, beta: Math.PI / 2, gamma: 0 },
};

function buildRotationSample(headingDeg: number): OrientationSample {
  const rotation = computeDeviceRotation({ headingDeg, pitchDeg: -10, rollDeg: -5 }, 'ios');
  return { kind: 'rotation', platform: 'ios', rotation };
}

function buildVectorSample(accelerationX: number): OrientationSample {
  return {
    kind: 'vectors',
    acceleration: { x: accelerationX, y: 1, z: 0 },
    magneticField: { x: -20, y: -44, z: 0 },
  };
}

function filterSamples(samples: OrientationSample[]) {
  return samples.map(createOrientationFilter()).at(-1);
}

it('averages the last 5 headings', () => {
  const samples = [200, 10, 20, 30, 40, 50].map(buildRotationSample);

  expect(filterSamples(samples)?.cameraHeadingDeg).toBeCloseTo(30);
});

it('keeps the sign of pitch and roll', () => {
  expect(filterSamples([buildRotationSample(90)])).toMatchObject({
    pitchDeg: expect.closeTo(-10),
    rollDeg: expect.closeTo(-5),
  });
});

it('leaves a sample at gimbal lock out of the mean', () => {
  const samples = [buildRotationSample(10), GIMBAL_LOCK_SAMPLE, buildRotationSample(30)];

  expect(filterSamples(samples)?.cameraHeadingDeg).toBeCloseTo(20);
});

it('starts at the first raw vectors', () => {
  expect(filterSamples([buildVectorSample(0)])?.cameraHeadingDeg).toBeCloseTo(90);
});

it('attenuates a spike of 1 g in the raw acceleration', () => {
  const samples = [0, 0, 0, 0, -1].map(buildVectorSample);

  expect(filterSamples(samples)?.rollDeg).toBeCloseTo(1.1, 1);
});
