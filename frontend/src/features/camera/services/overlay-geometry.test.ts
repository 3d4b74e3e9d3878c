import { buildMetrics } from '../../../../test/overlay-builders';
import {
  computeBaselineY,
  computeHorizonY,
  computeLabelLeft,
  computeSingleRowMetrics,
  projectBearing,
} from './overlay-geometry';

const METRICS = buildMetrics({ width: 360, height: 760 });

it.each([
  [320, 0],
  [350, 180],
  [10, 300],
  [20, 360],
])('projects bearing %d° at heading 350° to x = %d', (bearingDeg, expectedX) => {
  expect(projectBearing(bearingDeg, 350, METRICS)).toBe(expectedX);
});

it.each([
  [-50, 80],
  [10, 440],
  [50, 680],
])('projects the horizon at pitch %d° to y = %d', (pitchDeg, expectedY) => {
  expect(computeHorizonY(pitchDeg, METRICS)).toBe(expectedY);
});

it('keeps the baseline on the horizon while the labels have room', () => {
  expect(computeBaselineY(10, METRICS)).toBe(440);
});

it('has fewer rows on a small screen', () => {
  expect(buildMetrics({ width: 320, height: 510, freeTop: 72, freeBottom: 342 }).rowCount).toBe(3);
});

it('centres a label on its bearing', () => {
  expect(computeLabelLeft(200, 120, METRICS)).toBe(140);
});

it('moves a label at the edge onto the screen', () => {
  expect(computeLabelLeft(10, 120, METRICS)).toBe(4);
});

it.each([
  ['four rows', 584],
  ['no row', 200],
])('puts a single row directly below the header where there is space for %s', (_, freeBottom) => {
  const metrics = computeSingleRowMetrics(buildMetrics({ freeTop: 100, freeBottom }));

  expect(metrics.rowCount).toBe(1);
  expect(computeBaselineY(-60, metrics)).toBe(176);
});
