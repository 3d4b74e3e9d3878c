import { computeAngleDifference, groupBy } from '@lookabout/domain';
import { computeMeanHeading } from '../orientation';
import type { Marker } from '../types';
import { clamp, GROUP_SLOT_WIDTH, type OverlayMetrics } from './overlay-geometry';

const GROUP_SECTOR_DEG = 15;

export interface Label extends Marker {
  row: number;
}

/** The markers without a label in one fixed sector of the compass. */
export interface MarkerGroup {
  sectorIndex: number;
  bearingDeg: number;
  markers: Marker[];
}

export function listLabels(markers: Marker[]): Label[] {
  return markers.filter((marker): marker is Label => marker.row !== null);
}

/** Returns the groups from left to right. Each lies wholly within its sector, so none overlap. */
export function listGroups(markers: Marker[], metrics: OverlayMetrics): MarkerGroup[] {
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
