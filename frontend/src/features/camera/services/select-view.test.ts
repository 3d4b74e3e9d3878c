import { buildMarker, buildPose } from '../../../../test/overlay-builders';
import { createViewSelector, getDirection, selectView } from './select-view';

function buildMarkers(...bearingsDeg: number[]) {
  return bearingsDeg.map((bearingDeg, index) => buildMarker(`place-${index}`, { bearingDeg }));
}

const NORTH_BEARINGS_DEG = Array<number>(25).fill(0);

describe('selectView', () => {
  it.each([
    [0, 30, 'markers'],
    [0, 330, 'markers'],
    [350, 10, 'markers'],
    [0, 30.01, 'noneInView'],
    [0, 329.99, 'noneInView'],
  ])('at heading %d° and bearing %d° has the kind "%s"', (headingDeg, bearingDeg, kind) => {
    expect(selectView(buildMarkers(bearingDeg), buildPose({ headingDeg })).kind).toBe(kind);
  });

  it('keeps the nearest 25 and counts all in view', () => {
    const markers = buildMarkers(...NORTH_BEARINGS_DEG, 0, 0);

    expect(selectView(markers, buildPose())).toMatchObject({
      markers: markers.slice(0, 25),
      inViewCount: 27,
    });
  });

  it('applies the field of view before the limit', () => {
    const markers = buildMarkers(...NORTH_BEARINGS_DEG, 180);

    expect(selectView(markers, buildPose({ headingDeg: 180 }))).toMatchObject({
      markers: [markers[25]],
    });
  });

  it.each([
    [[120, 300], 'left'],
    [[240, 60], 'right'],
  ])('suggests the shorter turn for bearings %j', (bearingsDeg, turnSide) => {
    expect(selectView(buildMarkers(...bearingsDeg), buildPose())).toEqual({
      kind: 'noneInView',
      turnSide,
    });
  });

  it.each([
    [-50, 'markers'],
    [-70, 'phoneFlat'],
  ])('at pitch %d° has the kind "%s"', (pitchDeg, kind) => {
    expect(selectView(buildMarkers(0), buildPose({ pitchDeg })).kind).toBe(kind);
  });
});

describe('getDirection', () => {
  it.each([
    [340, 'left'],
    [5, 'ahead'],
    [20, 'right'],
  ])('describes bearing %d° at heading 0° as "%s"', (bearingDeg, direction) => {
    expect(getDirection(bearingDeg, 0)).toBe(direction);
  });
});

describe('createViewSelector', () => {
  it('returns the same view while a marker crosses the picture', () => {
    const selectCachedView = createViewSelector(buildMarkers(0));
    const initialView = selectCachedView(buildPose({ headingDeg: 335 }));

    expect(selectCachedView(buildPose({ headingDeg: 25 }))).toBe(initialView);
  });

  it('returns the same view when sensor noise changes only the count', () => {
    const selectCachedView = createViewSelector(buildMarkers(...NORTH_BEARINGS_DEG, 0, 30.5));
    const initialView = selectCachedView(buildPose());

    expect(selectCachedView(buildPose({ headingDeg: 1 }))).toBe(initialView);
  });

  it('updates the count after a turn that keeps the nearest 25', () => {
    const selectCachedView = createViewSelector(buildMarkers(...NORTH_BEARINGS_DEG, 0, 32));
    selectCachedView(buildPose());

    expect(selectCachedView(buildPose({ headingDeg: 3 }))).toMatchObject({ inViewCount: 27 });
  });
});
