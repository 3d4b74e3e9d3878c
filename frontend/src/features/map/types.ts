import type { Coordinate, MercatorPoint } from '@lookabout/domain';
import type { MapCamera, MapSize } from '@/adapters/map';
import type { CatalogPlace } from '@/features/places';

/** Heights in points of the controls that cover the map's upper and lower edge. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewport extends MapCamera, MapSize {}

/** What the uncovered part of the map is asked to show. */
export interface MapFocus {
  /** Not empty. */
  coordinates: Coordinate[];
  /** Without it, the zoom fits `coordinates`. */
  zoom?: number;
}

/** Both requests hold, also through a change of padding, until the user moves the map. */
export interface TownMapHandle {
  /** Whether a request or the user has replaced the initial camera. */
  hasMoved: boolean;
  /** Keeps the current zoom unless `zoom` is given. */
  moveTo: (coordinate: Coordinate, zoom?: number) => void;
  /** `coordinates` must not be empty. */
  fitCoordinates: (coordinates: Coordinate[]) => void;
}

/** The fallback map's camera, in the form that the UI thread interpolates. */
export type MercatorCamera = Record<keyof MercatorPoint | 'zoom', number>;

/** What the card shows: a place, or the coordinate of a long press. */
export interface MapSelection {
  coordinate: Coordinate;
  place?: CatalogPlace;
  /** The zoom at which to show it, if not the current one. */
  zoom?: number;
}
