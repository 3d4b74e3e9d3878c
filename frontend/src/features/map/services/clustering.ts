import { projectCoordinate, type MercatorPoint } from '@lookabout/domain';
import type { CatalogPlace } from '@/features/places';
import { computeWorldSize, computeZoom } from '@/services/map-projection';
import type { MapViewport } from '../types';
import { computeViewportBox, containsPoint } from './viewport';

/** Least distance in points between two markers, on at least one axis. */
export const MARKER_SPACING = 54;
export const MAX_MARKER_COUNT = 150;
/** Markers this far outside the viewport are ready before a pan reveals them. */
const VIEWPORT_MARGIN = 96;
const LEVEL_STEP = 0.5;
/** Google reports a whole zoom level with a rounding error. */
const ZOOM_TOLERANCE = 0.05;
/** A split spreads the places this much further than it must, so that fewer presses reach them. */
const SPLIT_SPREAD = 1.5;

export interface PlacePoint extends MercatorPoint {
  place: CatalogPlace;
}

/** One marker. It stands at the first of its places, which has the highest rank. */
export interface Cluster extends MercatorPoint {
  places: CatalogPlace[];
}

/** Markers are squares, so the longer axis decides whether two overlap. */
function computeChebyshevDistance(a: MercatorPoint, b: MercatorPoint): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

export function projectPlaces(places: CatalogPlace[]): PlacePoint[] {
  return places.map((place) => {
    const { x, y } = projectCoordinate(place);
    return { x, y, place };
  });
}

/** Clusters change only at multiples of `LEVEL_STEP`. */
export function getClusterLevel(zoom: number): number {
  return Math.floor((zoom + ZOOM_TOLERANCE) / LEVEL_STEP) * LEVEL_STEP;
}

/**
 * Takes `points` in order: each joins the nearest cluster within `MARKER_SPACING`, or starts one.
 * The viewport plays no part, so a pan never changes a cluster.
 */
export function clusterPoints(points: PlacePoint[], level: number): Cluster[] {
  // A cell is as wide as the spacing, so it holds at most one cluster.
  const cellSize = MARKER_SPACING / computeWorldSize(level);
  const columnCount = Math.ceil(1 / cellSize);
  const neighbourOffsets = [0, -columnCount, columnCount].flatMap((row) => [row, row - 1, row + 1]);
  const clustersByCell = new Map<number, Cluster>();

  for (const point of points) {
    const cell = Math.floor(point.y / cellSize) * columnCount + Math.floor(point.x / cellSize);
    let nearestCluster: Cluster | undefined;
    let nearestDistance = cellSize;
    for (const offset of neighbourOffsets) {
      const cluster = clustersByCell.get(cell + offset);
      if (!cluster) continue;
      const distance = computeChebyshevDistance(cluster, point);
      if (distance <= nearestDistance) {
        nearestCluster = cluster;
        nearestDistance = distance;
      }
      // Clusters are a cell apart, so none can be nearer than this one.
      if (distance < cellSize / 2) break;
    }
    if (nearestCluster) nearestCluster.places.push(point.place);
    else clustersByCell.set(cell, { x: point.x, y: point.y, places: [point.place] });
  }
  return [...clustersByCell.values()];
}

/** Past `MAX_MARKER_COUNT`, keeps the cluster of the highest rank and those nearest the centre. */
export function selectVisibleClusters(clusters: Cluster[], viewport: MapViewport): Cluster[] {
  const box = computeViewportBox(viewport, VIEWPORT_MARGIN);
  const visibleClusters = clusters.filter((cluster) => containsPoint(box, cluster));
  if (visibleClusters.length <= MAX_MARKER_COUNT) return visibleClusters;

  const center = projectCoordinate(viewport.center);
  const [firstCluster, ...otherClusters] = visibleClusters;
  otherClusters.sort(
    (a, b) => computeChebyshevDistance(a, center) - computeChebyshevDistance(b, center),
  );
  return [firstCluster, ...otherClusters].slice(0, MAX_MARKER_COUNT);
}

/** A zoom level at which `cluster` falls apart, or null if it holds together at `maxZoom`. */
export function findSplitZoom(cluster: Cluster, maxZoom: number): number | null {
  const radius = projectPlaces(cluster.places).reduce(
    (maxDistance, point) => Math.max(maxDistance, computeChebyshevDistance(cluster, point)),
    0,
  );
  if (computeZoom(radius, MARKER_SPACING) >= maxZoom) return null;
  return Math.min(Math.ceil(computeZoom(radius, MARKER_SPACING * SPLIT_SPREAD)), maxZoom);
}
