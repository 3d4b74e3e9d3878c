import { CUSTOM_CATEGORY_COLOR, MIN_TILE_ZOOM } from '@lookabout/domain';

export const ZOOMS = { min: MIN_TILE_ZOOM, town: 16, street: 17, max: 19 } as const;

export const MARKER_Z_INDEXES = { userHalo: 1, place: 2, userDot: 3, selection: 4 } as const;

export const DROPPED_PIN_APPEARANCE = { icon: 'map-marker', color: CUSTOM_CATEGORY_COLOR };
