import {
  computeBounds,
  projectCoordinate,
  unprojectPoint,
  type Bounds,
  type MercatorPoint,
} from '@lookabout/domain';
import type { MapCamera, MapSize } from '@/adapters/map';
import { applyScreenOffset, computeWorldSize, computeZoom } from '@/services/map-projection';
import { ZOOMS } from '../constants';
import type { MapFocus, MapPadding, MapViewport } from '../types';

/** Keeps a fitted pin clear of the screen's edge and of the buttons beside it. */
const FIT_MARGINS = { horizontal: 92, vertical: 40 };
const MIN_FIT_LENGTH = 48;

export interface MercatorBox {
  min: MercatorPoint;
  max: MercatorPoint;
}

export function projectBounds({ west, south, east, north }: Bounds): MercatorBox {
  return {
    min: projectCoordinate({ lat: north, lon: west }),
    max: projectCoordinate({ lat: south, lon: east }),
  };
}

/** The area that `viewport` shows, extended by `margin` points on each side. */
export function computeViewportBox(viewport: MapViewport, margin: number): MercatorBox {
  const { x, y } = projectCoordinate(viewport.center);
  const worldSize = computeWorldSize(viewport.zoom);
  const halfWidth = (viewport.width / 2 + margin) / worldSize;
  const halfHeight = (viewport.height / 2 + margin) / worldSize;
  return {
    min: { x: x - halfWidth, y: y - halfHeight },
    max: { x: x + halfWidth, y: y + halfHeight },
  };
}

export function containsPoint({ min, max }: MercatorBox, { x, y }: MercatorPoint): boolean {
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}

function computeFitZoom({ min, max }: MercatorBox, size: MapSize, padding: MapPadding): number {
  const width = size.width - 2 * FIT_MARGINS.horizontal;
  const height = size.height - padding.top - padding.bottom - 2 * FIT_MARGINS.vertical;
  return Math.min(
    computeZoom(max.x - min.x, Math.max(width, MIN_FIT_LENGTH)),
    computeZoom(max.y - min.y, Math.max(height, MIN_FIT_LENGTH)),
    ZOOMS.street,
  );
}

/** The camera that centres `focus` between the paddings. */
export function computeFocusCamera(
  focus: MapFocus,
  { size, padding, maxZoom }: { size: MapSize; padding: MapPadding; maxZoom: number },
): MapCamera {
  const box = projectBounds(computeBounds(focus.coordinates));
  const requestedZoom = focus.zoom ?? computeFitZoom(box, size, padding);
  const zoom = Math.max(ZOOMS.min, Math.min(requestedZoom, maxZoom));
  const center = unprojectPoint({ x: (box.min.x + box.max.x) / 2, y: (box.min.y + box.max.y) / 2 });
  const offset = { x: 0, y: (padding.bottom - padding.top) / 2 };
  return { center: applyScreenOffset(center, offset, zoom), zoom };
}

/** The part of `viewport` between the paddings. */
export function computePaddedViewport(
  viewport: MapViewport,
  { top, bottom }: MapPadding,
): MapViewport {
  const center = applyScreenOffset(viewport.center, { x: 0, y: (top - bottom) / 2 }, viewport.zoom);
  return { ...viewport, center, height: viewport.height - top - bottom };
}
