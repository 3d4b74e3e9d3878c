import { readFileSync } from 'node:fs';
import { computeAngleDifference, groupBy } from '@lookabout/domain';
import {
  findOverlappingBoxes,
  listMarkerBoxes,
  type MarkerBox,
} from '@lookabout/frontend/test/marker-boxes';
import { buildMetrics, buildPose } from '@lookabout/frontend/test/overlay-builders';
import { beforeAll, describe, expect, it } from 'vitest';
import { computeCameraPose } from '@/features/camera/orientation';
import { layOutMarkers } from '@/features/camera/services/layout-markers';
import { HEIDELBERG_MARKTPLATZ, loadHeidelbergCatalog } from '../../benchmarks/heidelberg-catalog';
import { getSampleDataPath, HAS_SAMPLE_DATA } from '../../sample-data';

describe.skipIf(!HAS_SAMPLE_DATA)('orientation vectors', () => {
  it.each(['cameraHeadingDeg', 'pitchDeg', 'rollDeg'] as const)('all give their %s', (angle) => {
    const json = readFileSync(getSampleDataPath('orientation-vectors.json'), 'utf8');
    const { conventions, vectors } = JSON.parse(json);

    for (const { description, rotation, platform, expected } of vectors) {
      const pose = computeCameraPose(rotation, platform)!;
      const errorDeg = Math.abs(computeAngleDifference(expected[angle], pose[angle]));
      expect(errorDeg, `${platform}, ${description}`).toBeLessThan(conventions.toleranceDeg);
    }
  });
});

describe.skipIf(!HAS_SAMPLE_DATA)("a full turn at Heidelberg's Marktplatz, radius 3 km", () => {
  let boxesByHeading: MarkerBox[][];

  beforeAll(async () => {
    const { places } = await loadHeidelbergCatalog();
    const metrics = buildMetrics();
    const markers = layOutMarkers(places, HEIDELBERG_MARKTPLATZ, 3000, metrics);
    boxesByHeading = Array.from({ length: 360 }, (_, headingDeg) =>
      listMarkerBoxes(markers, buildPose({ headingDeg }), metrics),
    );
  });

  it('shows 25 places at each heading', () => {
    const placeCounts = boxesByHeading.map((boxes) => boxes.flatMap((box) => box.placeIds).length);

    expect(new Set(placeCounts)).toEqual(new Set([25]));
  });

  it('has no overlapping markers', () => {
    expect(boxesByHeading.flatMap(findOverlappingBoxes)).toEqual([]);
  });

  it('keeps each place in one row', () => {
    const positions = boxesByHeading
      .flat()
      .flatMap(({ placeIds, top }) => placeIds.map((placeId) => ({ placeId, top })));

    const movedIds = [...groupBy(positions, ({ placeId }) => placeId)]
      .filter(([, [first, ...others]]) => others.some(({ top }) => top !== first.top))
      .map(([placeId]) => placeId);

    expect(movedIds).toEqual([]);
  });
});
