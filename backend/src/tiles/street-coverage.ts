import { projectCoordinate, type Coordinate } from '@lookabout/domain';
import type { OsmExtract } from '../osm/extract';
import { getWayLines } from '../osm/geometry';
import { computeBox, mergeBoxes, type Box } from './boxes';
import { getLineKind } from './feature-kinds';
import { forEachInTimeSlices } from '../core/time-slices';

const MAX_SAMPLE_COUNT = 100;

/** Where an extract has streets. Its ferry routes and borders may reach far beyond them. */
export interface StreetCoverage {
  /** In Mercator units. */
  box: Box;
  /** On roads only, because most paths and tracks may lie in woods. */
  samples: Coordinate[];
}

export async function computeStreetCoverage(extract: OsmExtract): Promise<StreetCoverage> {
  let box = computeBox([]);
  const roadStarts: Coordinate[] = [];
  await forEachInTimeSlices(extract.ways.values(), (way) => {
    if (!way.tags.highway) return;
    for (const line of getWayLines(extract, way)) {
      box = mergeBoxes(box, computeBox(line.map(projectCoordinate)));
      if (getLineKind(way.tags) !== 'path') roadStarts.push(line[0]);
    }
  });

  const stride = Math.ceil(roadStarts.length / MAX_SAMPLE_COUNT);
  return { box, samples: roadStarts.filter((_, index) => index % stride === 0) };
}
