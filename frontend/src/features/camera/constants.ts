/** The angle that the picture's width spans. */
export const FIELD_OF_VIEW_DEG = 60;
export const MAX_MARKER_COUNT = 25;
export const RADIUS_STEP_M = 100;

/** Clockwise from north. */
export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
