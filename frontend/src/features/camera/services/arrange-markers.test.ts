import { computeAngleDifference } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import fc from 'fast-check';
import { findOverlappingBoxes, listMarkerBoxes } from '../../../../test/marker-boxes';
import {
  buildMarker,
  buildMetrics,
  buildPose,
  toCatalogPlace,
} from '../../../../test/overlay-builders';
import { listGroups } from './arrange-markers';
import { layOutMarkers } from './layout-markers';

describe('listGroups', () => {
  function listGroupBearings(...bearingsDeg: number[]) {
    const markers = bearingsDeg.map((bearingDeg) => buildMarker(`${bearingDeg}°`, { bearingDeg }));
    return listGroups(markers, buildMetrics()).map((group) => Math.round(group.bearingDeg));
  }

  it('puts a group at the mean bearing of its members', () => {
    expect(listGroupBearings(4, 10)).toEqual([7]);
  });

  it('orders groups from left to right across north', () => {
    expect(listGroupBearings(8, 352, 22)).toEqual([352, 8, 22]);
  });
});

describe('for any places, pose and screen', () => {
  const placeArbitrary = fc.record({
    distanceM: fc.integer({ min: 0, max: 1200 }),
    bearingDeg: fc.integer({ min: -600, max: 600 }).map((tenths) => tenths / 10),
  });
  const sceneArbitrary = fc
    .record({
      offsets: fc.array(placeArbitrary, { maxLength: 120, size: 'max' }),
      headingDeg: fc.integer({ min: -60, max: 60 }),
      pitchDeg: fc.integer({ min: -60, max: 90 }),
      width: fc.integer({ min: 320, max: 440 }),
      height: fc.integer({ min: 510, max: 960 }),
      headerHeight: fc.integer({ min: 70, max: 180 }),
      footerHeight: fc.integer({ min: 160, max: 210 }),
      fontScale: fc.constantFrom(0.85, 1, 1.15, 2),
      labelWidthShare: fc.constantFrom(0.45, 0.7, 1),
    })
    .map(({ offsets, headingDeg, pitchDeg, labelWidthShare, ...screen }) => {
      const viewport = {
        ...screen,
        freeTop: screen.headerHeight,
        freeBottom: screen.height - screen.footerHeight,
      };
      const metrics = buildMetrics(viewport);
      const places = offsets.map((offset, index) =>
        toCatalogPlace(buildNearbyPlace(`place-${index}`, offset)),
      );
      const markers = layOutMarkers(places, TOWN_CENTER, 1000, metrics);
      const pose = buildPose({ headingDeg, pitchDeg });
      const boxes = listMarkerBoxes(
        markers,
        pose,
        metrics,
        metrics.maxLabelWidth * labelWidthShare,
      );
      return { viewport, metrics, markers, pose, boxes };
    });

  type Scene = typeof sceneArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function assertProperty(checkScene: (scene: Scene) => void) {
    fc.assert(fc.property(sceneArbitrary, checkScene), { seed: 1, numRuns: 300 });
  }

  it('has no overlapping markers', () => {
    assertProperty(({ boxes }) => expect(findOverlappingBoxes(boxes)).toEqual([]));
  });

  it('shows each of the nearest 25 in view once, and no other place', () => {
    assertProperty(({ markers, pose, boxes }) => {
      const expectedIds = markers
        .filter(
          ({ bearingDeg }) => Math.abs(computeAngleDifference(pose.headingDeg, bearingDeg)) <= 30,
        )
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, 25)
        .map(({ place }) => place.id);

      expect(boxes.flatMap((box) => box.placeIds).sort()).toEqual(expectedIds.sort());
    });
  });

  it('keeps all of each marker on the screen', () => {
    assertProperty(({ viewport, boxes }) => {
      expect(boxes.filter(({ left, width }) => left < 0 || left + width > viewport.width)).toEqual(
        [],
      );
    });
  });

  it('puts no marker under the controls', () => {
    assertProperty(({ viewport: { freeTop, freeBottom }, boxes }) => {
      expect(boxes.filter(({ top, height }) => top < freeTop || top + height > freeBottom)).toEqual(
        [],
      );
    });
  });

  it('limits the label rows to a third of the picture', () => {
    assertProperty(({ viewport, metrics }) => {
      expect(metrics.rowCount * metrics.maxLabelHeight).toBeLessThanOrEqual(viewport.height / 3);
    });
  });
});
