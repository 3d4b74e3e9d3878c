import { projectCoordinate, unprojectPoint, type MercatorPoint } from '@lookabout/domain';
import { clamp } from 'react-native-reanimated';
import type { MapCamera } from '@/adapters/map';
import { computeWorldSize, type ScreenOffset } from '@/services/map-projection';
import { ZOOMS } from '../constants';
import type { MercatorCamera } from '../types';
import type { MercatorBox } from './viewport';

export function projectCamera({ center, zoom }: MapCamera): MercatorCamera {
  return { ...projectCoordinate(center), zoom };
}

export function unprojectCamera(camera: MercatorCamera): MapCamera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

/**
 * The offset of `point` from the view's centre. Native transforms are 32-bit floats, which resolve
 * a world position to only 8 points at zoom 19, so they receive nothing but such differences.
 */
export function computeScreenOffset(camera: MercatorCamera, point: MercatorPoint): ScreenOffset {
  'worklet';
  const worldSize = computeWorldSize(camera.zoom);
  return { x: (point.x - camera.x) * worldSize, y: (point.y - camera.y) * worldSize };
}

/** Drags the map by `offset`. The centre cannot leave `limits`, or move further from them. */
export function panCamera(
  { x, y, zoom }: MercatorCamera,
  offset: ScreenOffset,
  limits: MercatorBox,
): MercatorCamera {
  'worklet';
  const worldSize = computeWorldSize(zoom);
  return {
    x: clamp(x - offset.x / worldSize, Math.min(x, limits.min.x), Math.max(x, limits.max.x)),
    y: clamp(y - offset.y / worldSize, Math.min(y, limits.min.y), Math.max(y, limits.max.y)),
    zoom,
  };
}

/** Enlarges the map by `scale` around the point at `focalOffset` from the view's centre. */
export function scaleCamera(
  camera: MercatorCamera,
  scale: number,
  focalOffset: ScreenOffset,
  maxZoom: number,
): MercatorCamera {
  'worklet';
  const zoom = clamp(camera.zoom + Math.log2(scale), ZOOMS.min, maxZoom);
  const shift = 1 / computeWorldSize(camera.zoom) - 1 / computeWorldSize(zoom);
  return { x: camera.x + focalOffset.x * shift, y: camera.y + focalOffset.y * shift, zoom };
}
