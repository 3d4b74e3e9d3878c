import { computeAngleDifference, groupBy } from '@lookabout/domain';
import { computeMeanHeading } from '../orientation';
import type { VisibleMarker } from '../types';
import {
  clamp,
  GROUP_SLOT_WIDTH,
  type NeighborAngles,
  type OverlayMetrics,
} from './overlay-geometry';

const GROUP_SECTOR_DEG = 15;

export interface Label extends VisibleMarker {
  row: number;
  neighborAngles: NeighborAngles;
}

/** The markers without a label in one fixed sector of the compass. */
export interface MarkerGroup {
  sectorIndex: number;
  bearingDeg: number;
  markers: VisibleMarker[];
}

function findSmallestPositive(values: number[]): number | null {
  const positiveValues = values.filter((value) => value > 0);
  return positiveValues.length > 0 ? Math.min(...positiveValues) : null;
}

export function listLabels(markers: VisibleMarker[]): Label[] {
  return markers.flatMap((marker) => {
    const { row, bearingDeg } = marker;
    if (row === null) return [];
    const offsetsDeg = markers
      .filter((other) => other.row === row)
      .map((other) => computeAngleDifference(bearingDeg, other.bearingDeg));
    const neighborAngles = {
      leftDeg: findSmallestPositive(offsetsDeg.map((offsetDeg) => -offsetDeg)),
      rightDeg: findSmallestPositive(offsetsDeg),
    };
    return { ...marker, row, neighborAngles };
  });
}

/** Returns the groups from left to right. Each lies wholly within its sector, so none overlap. */
export function listGroups(markers: VisibleMarker[], metrics: OverlayMetrics): MarkerGroup[] {
  const marginDeg = GROUP_SLOT_WIDTH / 2 / metrics.pointsPerDegree;
  const markersBySector = groupBy(
    markers.filter(({ row }) => row === null),
    ({ bearingDeg }) => Math.floor(bearingDeg / GROUP_SECTOR_DEG),
  );
  return [...markersBySector]
    .map(([sectorIndex, members]) => ({
      sectorIndex,
      markers: members,
      bearingDeg: clamp(
        computeMeanHeading(members.map((member) => member.bearingDeg)),
        sectorIndex * GROUP_SECTOR_DEG + marginDeg,
        (sectorIndex + 1) * GROUP_SECTOR_DEG - marginDeg,
      ),
    }))
    .sort((a, b) => computeAngleDifference(b.bearingDeg, a.bearingDeg));
}
