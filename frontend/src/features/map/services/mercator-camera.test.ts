import { computeScreenOffset, panCamera, scaleCamera } from './mercator-camera';

const CAMERA = { x: 0.5, y: 0.25, zoom: 16 };
const LIMITS = { min: { x: 0.4999, y: 0.2499 }, max: { x: 0.5001, y: 0.2501 } };

describe('panCamera', () => {
  it('moves the map with the finger', () => {
    const camera = panCamera(CAMERA, { x: 30, y: -40 }, LIMITS);

    expect(computeScreenOffset(camera, CAMERA)).toEqual({ x: 30, y: -40 });
  });

  it('stops at the limits', () => {
    expect(panCamera(CAMERA, { x: 9000, y: 9000 }, LIMITS)).toMatchObject(LIMITS.min);
  });

  it('does not jump when it starts outside the limits', () => {
    const start = { ...CAMERA, x: 0.75 };

    expect(computeScreenOffset(panCamera(start, { x: 10, y: 0 }, LIMITS), start).x).toBe(10);
  });
});

describe('scaleCamera', () => {
  it('keeps the focal point under the fingers', () => {
    const point = { x: 0.500_005, y: 0.249_99 };
    const { x, y } = computeScreenOffset(CAMERA, point);

    const camera = scaleCamera(CAMERA, 1.7, { x, y }, 19);

    expect(computeScreenOffset(camera, point)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it.each([
    [2, 17],
    [100, 19],
    [0.001, 12],
  ])('turns scale %d into zoom %d', (scale, expectedZoom) => {
    expect(scaleCamera(CAMERA, scale, { x: 0, y: 0 }, 19).zoom).toBe(expectedZoom);
  });
});
