import { computeCameraPose } from '@/features/camera/orientation';
import { computeDeviceRotation } from './device-rotation';

describe.each(['ios', 'android'] as const)('computeDeviceRotation for %s', (platform) => {
  it.each([
    { headingDeg: 10, pitchDeg: -20, rollDeg: 0 },
    { headingDeg: 135, pitchDeg: 30, rollDeg: 25 },
    { headingDeg: 300, pitchDeg: 0, rollDeg: -40 },
  ])('is the inverse of computeCameraPose at %j', (pose) => {
    expect(computeCameraPose(computeDeviceRotation(pose, platform), platform)).toEqual({
      cameraHeadingDeg: expect.closeTo(pose.headingDeg),
      pitchDeg: expect.closeTo(pose.pitchDeg),
      rollDeg: expect.closeTo(pose.rollDeg),
    });
  });

  it('avoids gimbal lock for an exactly upright phone', () => {
    const rotation = computeDeviceRotation({ headingDeg: 90, pitchDeg: 0, rollDeg: 0 }, platform);

    expect(computeCameraPose(rotation, platform)?.cameraHeadingDeg).toBeCloseTo(90);
  });
});
