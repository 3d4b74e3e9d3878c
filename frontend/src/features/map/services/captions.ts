import type { CatalogPlace } from '@/features/places';
import { computeWorldSize } from '@/services/map-projection';
import { ZOOMS } from '../constants';
import type { Cluster } from './clustering';
import { isProminent, isShownAsPin } from './place-ranking';

// Every length in this file is in points.

export const CAPTION_FONT = { fontSize: 11, lineHeight: 13 };
/** Distance from a pin's centre down to its caption. */
export const CAPTION_OFFSET = 19;
const MEAN_CHARACTER_WIDTH = 6.2;
/** The caption's padding. The width also has a reserve for wide characters. */
const CAPTION_MARGINS = { width: 18, height: 2 };
const MAX_CAPTION_WIDTH = 136;
const MAX_SINGLE_LINE_LENGTH = 14;
/** A longer first line would be cut off, so it breaks earlier. */
const MAX_LINE_LENGTH = 17;
/** Half the edge of the square that a pin with its badge, or a bubble, covers. */
const MARKER_RADIUS = 22;

interface Box {
  centerX: number;
  top: number;
  width: number;
  height: number;
}

/** One line, or two that break at the space nearest the middle. */
export function splitCaptionLines(title: string): string[] {
  const spaceIndexes = [...title.matchAll(/ /g)].map(({ index }) => index);
  if (title.length <= MAX_SINGLE_LINE_LENGTH || spaceIndexes.length === 0) return [title];

  const targetIndex = Math.min(title.length / 2, MAX_LINE_LENGTH);
  const [breakIndex] = spaceIndexes.sort(
    (a, b) => Math.abs(a - targetIndex) - Math.abs(b - targetIndex),
  );
  return [title.slice(0, breakIndex), title.slice(breakIndex + 1)];
}

export function estimateCaptionSize(lines: string[]): Pick<Box, 'width' | 'height'> {
  const textWidth = Math.max(...lines.map((line) => line.length)) * MEAN_CHARACTER_WIDTH;
  return {
    width: Math.min(Math.ceil(textWidth) + CAPTION_MARGINS.width, MAX_CAPTION_WIDTH),
    height: lines.length * CAPTION_FONT.lineHeight + CAPTION_MARGINS.height,
  };
}

function overlapsBox(a: Box, b: Box): boolean {
  return (
    a.top < b.top + b.height &&
    b.top < a.top + a.height &&
    Math.abs(a.centerX - b.centerX) < (a.width + b.width) / 2
  );
}

/** The card names the selected place, and the icon says all about an unnamed one. */
function needsCaption(cluster: Cluster, level: number, selectedPlace?: CatalogPlace): boolean {
  const [place] = cluster.places;
  if (place === selectedPlace || place.name === '') return false;
  return level >= ZOOMS.street ? isShownAsPin(cluster) : isProminent(place);
}

/** The clusters whose caption covers no marker and no caption of an earlier cluster at `level`. */
export function selectCaptionedClusters(
  clusters: Cluster[],
  level: number,
  selectedPlace?: CatalogPlace,
): Set<Cluster> {
  const worldSize = computeWorldSize(level);
  const occupiedBoxes = clusters.map(({ x, y }) => ({
    centerX: x * worldSize,
    top: y * worldSize - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    // The box ends above the marker's own caption.
    height: MARKER_RADIUS + CAPTION_OFFSET - 1,
  }));
  const captionedClusters = new Set<Cluster>();

  for (const cluster of clusters) {
    if (!needsCaption(cluster, level, selectedPlace)) continue;
    const captionBox = {
      centerX: cluster.x * worldSize,
      top: cluster.y * worldSize + CAPTION_OFFSET,
      ...estimateCaptionSize(splitCaptionLines(cluster.places[0].title)),
    };
    if (occupiedBoxes.some((box) => overlapsBox(box, captionBox))) continue;
    occupiedBoxes.push(captionBox);
    captionedClusters.add(cluster);
  }
  return captionedClusters;
}
