import { expect, it } from 'vitest';
import { computeAngleDifference, normalizeHeading } from './angles';

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 90, 0],
  [0, 330, -30],
])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(computeAngleDifference(fromDeg, toDeg)).toBe(expectedDeg);
});

it.each([
  [-10, 350],
  [360, 0],
  [725, 5],
])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeHeading(angleDeg)).toBe(expectedDeg);
});
