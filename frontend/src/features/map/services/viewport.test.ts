import { computeDistanceM, offsetCoordinate, projectCoordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import {
  computeFocusCamera,
  computePaddedViewport,
  computeViewportBox,
  containsPoint,
} from './viewport';

const SIZE = { width: 390, height: 760 };

function computeFocusViewport(focus, padding = { top: 100, bottom: 300 }) {
  const camera = computeFocusCamera(focus, { size: SIZE, padding, maxZoom: 19 });
  return computePaddedViewport({ ...camera, ...SIZE }, padding);
}

describe('computeFocusCamera', () => {
  it('centres a coordinate between the paddings', () => {
    const { center } = computeFocusViewport({ coordinates: [TOWN_CENTER], zoom: 16 });

    expect(computeDistanceM(center, TOWN_CENTER)).toBeCloseTo(0);
  });

  it.each([0, 45, 90])('fits two coordinates at a bearing of %d°', (bearingDeg) => {
    const coordinates = [TOWN_CENTER, offsetCoordinate(TOWN_CENTER, bearingDeg, 1500)];

    const box = computeViewportBox(computeFocusViewport({ coordinates }), -30);

    expect(coordinates.map((point) => containsPoint(box, projectCoordinate(point)))).toEqual([
      true,
      true,
    ]);
  });

  it('fits a single coordinate at street zoom', () => {
    expect(computeFocusViewport({ coordinates: [TOWN_CENTER] }).zoom).toBe(17);
  });

  it('fits coordinates when the paddings cover the whole map', () => {
    const coordinates = [TOWN_CENTER, offsetCoordinate(TOWN_CENTER, 0, 300)];

    expect(computeFocusViewport({ coordinates }, { top: 400, bottom: 400 }).zoom).toBeCloseTo(
      14,
      1,
    );
  });

  it.each([
    [5, 12],
    [25, 19],
  ])('limits zoom %d to %d', (zoom, expectedZoom) => {
    expect(computeFocusViewport({ coordinates: [TOWN_CENTER], zoom }).zoom).toBe(expectedZoom);
  });
});
