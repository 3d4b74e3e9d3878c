import { toRadians } from '@lookabout/domain';
import { COMPASS_POINTS } from '../../constants';

// The panorama is a ring of tiles, one for each compass point. In a tile, y = 0 is the horizon.

export const TILE_ANGLE_DEG = 360 / COMPASS_POINTS.length;
export const TILE_WIDTH = 300;
export const TILE_HEIGHT = 280;

export const DUSK_COLORS = {
  sky: ['#0a0f1e', '#141a4a', '#3b2072', '#a02a78', '#ff7a59'],
  sun: '#ffc46b',
  hills: '#43236e',
  farRoofs: '#281c56',
  nearRoofs: '#0f1430',
  windows: '#8d7448',
  ground: ['#1b1f4d', '#0a0f1e'],
} as const;

export const STARS_PATH =
  'M22-252h2v2h-2zM71-204h2v2h-2zM104-270h3v3h-3zM139-178h2v2h-2zM178-236h2v2h-2zM221-196h3v3h-3zM252-264h2v2h-2zM284-218h2v2h-2z';
export const SUN_PATH = 'M98-96a52 52 0 1 1 104 0a52 52 0 1 1-104 0z';
export const MOON_PATH = 'M150-276a17 17 0 1 0 16 24a15 15 0 0 1-16-24z';

/** Each shape is `SHAPE_WIDTH` wide. Its paths are relative to its lower left corner. */
const SHAPE_WIDTH = 30;
const SHAPES = {
  cottage: { outline: 'v-18l15-15 15 15v18', windows: 'm12-19h5v6h-5z' },
  gable: { outline: 'v-34l15-20 15 20v34', windows: 'm7-31h4v6h-4zm12 11h4v6h-4z' },
  stepped: {
    outline: 'v-32h4v-7h4v-7h4v-7h6v7h4v7h4v7h4v32',
    windows: 'm13-38h4v6h-4zm-6 14h4v6h-4z',
  },
  mansard: { outline: 'v-26l5-12h13v-7h4v7h3l5 12v26', windows: 'm6-23h4v6h-4zm14 0h4v6h-4z' },
  tree: { outline: 'h13v-9a11 11 0 0 1-7-17a9 9 0 1 1 18 0a11 11 0 0 1-7 17v9', windows: '' },
  spire: {
    outline: 'v-30h5v-28l9-36v-8h2v8l9 36v28h5v30',
    windows: 'm13-50a2 2 0 0 1 4 0v8h-4z',
  },
  tower: { outline: 'h3v-52l-3-4v-10h6v5h6v-5h6v5h6v-5h6v10l-3 4v52', windows: 'm13-44h4v8h-4z' },
} as const;

type ShapeName = keyof typeof SHAPES;

// The length of each row divides the number of shapes in the ring, so the ring has no seam.
// prettier-ignore
const NEAR_ROW: ShapeName[] = [
  'gable', 'mansard', 'cottage', 'tree', 'stepped', 'gable', 'mansard', 'spire', 'cottage', 'gable',
  'tree', 'tree', 'mansard', 'stepped', 'cottage', 'tower', 'mansard', 'gable', 'cottage', 'tree',
];
// prettier-ignore
const FAR_ROW: ShapeName[] = [
  'mansard', 'gable', 'stepped', 'cottage', 'mansard', 'gable', 'cottage', 'mansard',
  'gable', 'stepped', 'spire', 'mansard', 'cottage', 'gable', 'mansard', 'cottage',
];
const FAR_ROW_ELEVATION = 14;
const SHAPES_PER_TILE = TILE_WIDTH / SHAPE_WIDTH;
const HILL_SAMPLE_WIDTH = 10;

interface TilePaths {
  hills: string;
  farRoofs: string;
  nearRoofs: string;
  windows: string;
}

/** Includes the first shape of the next tile, because the far row is shifted to the left. */
function drawRow(
  row: ShapeName[],
  part: 'outline' | 'windows',
  tileIndex: number,
  origin: { x: number; y: number },
): string {
  return Array.from({ length: SHAPES_PER_TILE + 1 }, (_, index) => {
    const shape = SHAPES[row[(tileIndex * SHAPES_PER_TILE + index) % row.length]];
    return `M${origin.x + index * SHAPE_WIDTH} ${origin.y}${shape[part]}`;
  }).join('');
}

function computeHillHeight(bearingDeg: number): number {
  const angleRad = toRadians(bearingDeg);
  return (
    88 + 18 * Math.sin(3 * angleRad + 2) + 11 * Math.sin(7 * angleRad) + 4 * Math.sin(17 * angleRad)
  );
}

function drawHills(tileIndex: number): string {
  const points = Array.from({ length: TILE_WIDTH / HILL_SAMPLE_WIDTH + 1 }, (_, index) => {
    const x = index * HILL_SAMPLE_WIDTH;
    return `L${x} ${-computeHillHeight((tileIndex + x / TILE_WIDTH) * TILE_ANGLE_DEG)}`;
  });
  return `M0 0${points.join('')}V0z`;
}

export function drawTile(tileIndex: number): TilePaths {
  const nearOrigin = { x: 0, y: 0 };
  const farOrigin = { x: -SHAPE_WIDTH / 2, y: 1 - FAR_ROW_ELEVATION };
  const farBase = `M0 0v${-FAR_ROW_ELEVATION}h${TILE_WIDTH}V0z`;
  return {
    hills: drawHills(tileIndex),
    farRoofs: farBase + drawRow(FAR_ROW, 'outline', tileIndex, farOrigin),
    nearRoofs: drawRow(NEAR_ROW, 'outline', tileIndex, nearOrigin),
    windows: drawRow(NEAR_ROW, 'windows', tileIndex, nearOrigin),
  };
}
