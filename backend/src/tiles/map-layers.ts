import { MAX_TILE_ZOOM } from '@lookabout/domain';
import type { AreaKind, FeatureKind, Level, LineKind } from './feature-kinds';
import type { ColorRole } from './tile-colors';

/** One width for each zoom from `MIN_TILE_ZOOM` to `MAX_TILE_ZOOM`. Width 0 hides the line. */
type WidthsPx = number[];

interface BaseLayer {
  kind: FeatureKind;
  level: Level;
  color: ColorRole;
}

export interface FillLayer extends BaseLayer {
  type: 'fill';
  minZoom: number;
  maxZoom: number;
}

export interface StrokeLayer extends BaseLayer {
  type: 'stroke';
  widthsPx: WidthsPx;
  lineCap: 'round' | 'butt';
  dashPx: number[];
}

const LINE_WIDTHS_PX: Record<LineKind, WidthsPx> = {
  majorRoad: [4, 5, 7, 11, 17, 26],
  mediumRoad: [2.5, 4, 5.5, 9, 14, 22],
  minorRoad: [0, 1.5, 3, 5.5, 10, 17],
  pedestrianStreet: [0, 1.5, 3, 5, 9, 15],
  serviceRoad: [0, 0, 0, 2, 4, 8],
  path: [0, 0, 0, 1.2, 1.8, 2.6],
  steps: [0, 0, 0, 2.5, 5, 8],
  railway: [1.5, 1.5, 2, 2.5, 3.5, 4.5],
  minorRailway: [0, 0, 0, 0, 1, 1.5],
  river: [3, 4, 6, 8, 12, 16],
  stream: [0, 0, 1.5, 2, 3, 4],
  pier: [0, 0, 1, 2, 3.5, 6],
  cityWall: [0, 0, 0, 2, 3, 5],
};

/** From the bottom to the top. */
const ROADS: [LineKind, ColorRole][] = [
  ['serviceRoad', 'pedestrian'],
  ['pedestrianStreet', 'pedestrian'],
  ['minorRoad', 'road'],
  ['mediumRoad', 'road'],
  ['majorRoad', 'majorRoad'],
];

const TUNNEL_KINDS: LineKind[] = [
  'pedestrianStreet',
  'minorRoad',
  'mediumRoad',
  'majorRoad',
  'railway',
];
const TUNNEL_WIDTH_FRACTION = 0.4;

const BUILDING_OUTLINE_WIDTHS_PX: WidthsPx = [0, 0, 0, 0, 0, 1.2];
const SQUARE_OUTLINE_WIDTHS_PX: WidthsPx = [0, 0, 0, 2, 2, 2.5];
const CASING_WIDTHS_PX: WidthsPx = [1.5, 1.5, 1.5, 2, 2, 2.5];
const BRIDGE_CASING_WIDTHS_PX: WidthsPx = [2, 2, 2.5, 3, 4, 6];
const FOOTBRIDGE_WIDTHS_PX: WidthsPx = [0, 0, 2, 4, 6, 9];
const RAILWAY_DASH_WIDTHS_PX: WidthsPx = [0, 0, 0, 0, 1.5, 2];

function createFill(kind: AreaKind, color: ColorRole, minZoom: number): FillLayer {
  return { type: 'fill', kind, level: 'ground', color, minZoom, maxZoom: MAX_TILE_ZOOM };
}

function createOutline(kind: AreaKind, color: ColorRole, widthsPx: WidthsPx): StrokeLayer {
  return { type: 'stroke', kind, level: 'ground', color, widthsPx, lineCap: 'round', dashPx: [] };
}

function createLine(kind: LineKind, level: Level, color: ColorRole): StrokeLayer {
  const widthsPx = LINE_WIDTHS_PX[kind];
  return { type: 'stroke', kind, level, color, widthsPx, lineCap: 'round', dashPx: [] };
}

function addDashes(layer: StrokeLayer, dashPx: number[]): StrokeLayer {
  return { ...layer, lineCap: 'butt', dashPx };
}

function createTunnel(kind: LineKind): StrokeLayer {
  const widthsPx = LINE_WIDTHS_PX[kind].map((widthPx) => widthPx * TUNNEL_WIDTH_FRACTION);
  return addDashes({ ...createLine(kind, 'tunnel', 'tunnel'), widthsPx }, [14, 8]);
}

function createRoadCasings(level: Level): StrokeLayer[] {
  const isBridge = level === 'bridge';
  const casingWidthsPx = isBridge ? BRIDGE_CASING_WIDTHS_PX : CASING_WIDTHS_PX;
  return ROADS.map(([kind]) => ({
    ...createLine(kind, level, kind === 'majorRoad' ? 'majorRoadCasing' : 'casing'),
    // A round cap would draw an arc across the road that continues on the ground.
    lineCap: isBridge ? 'butt' : 'round',
    widthsPx: LINE_WIDTHS_PX[kind].map((widthPx, index) =>
      widthPx === 0 ? 0 : widthPx + casingWidthsPx[index],
    ),
  }));
}

function createRoads(level: Level): StrokeLayer[] {
  return ROADS.map(([kind, color]) => createLine(kind, level, color));
}

function createPaths(level: Level): StrokeLayer[] {
  return [
    createLine('path', level, 'path'),
    addDashes(createLine('steps', level, 'path'), [2.5, 2.5]),
  ];
}

function createRailways(level: Level): StrokeLayer[] {
  const dashes = { ...createLine('railway', level, 'land'), widthsPx: RAILWAY_DASH_WIDTHS_PX };
  return [
    createLine('minorRailway', level, 'railway'),
    createLine('railway', level, 'railway'),
    addDashes(dashes, [14, 14]),
  ];
}

/** In drawing order. A combination of kind and level that has no layer is not drawn. */
export const MAP_LAYERS: (FillLayer | StrokeLayer)[] = [
  { ...createFill('builtUp', 'builtUp', 12), maxZoom: 13 },
  createFill('meadow', 'meadow', 13),
  createFill('wood', 'wood', 12),
  createFill('park', 'park', 12),
  createFill('sand', 'sand', 13),
  createFill('pitch', 'pitch', 15),
  createFill('sea', 'water', 12),
  createLine('stream', 'ground', 'water'),
  createLine('river', 'ground', 'water'),
  createFill('water', 'water', 12),
  createFill('pierArea', 'land', 13),
  createLine('pier', 'ground', 'land'),

  ...TUNNEL_KINDS.map(createTunnel),
  createOutline('square', 'casing', SQUARE_OUTLINE_WIDTHS_PX),
  ...createRoadCasings('ground'),
  createFill('square', 'pedestrian', 15),
  createFill('building', 'building', 14),
  createOutline('building', 'buildingOutline', BUILDING_OUTLINE_WIDTHS_PX),
  createLine('cityWall', 'ground', 'building'),
  addDashes(createLine('path', 'tunnel', 'path'), [4, 5]),
  ...createPaths('ground'),
  ...createRoads('ground'),
  ...createRailways('ground'),

  createLine('river', 'bridge', 'water'),
  { ...createLine('path', 'bridge', 'land'), widthsPx: FOOTBRIDGE_WIDTHS_PX, lineCap: 'butt' },
  ...createRoadCasings('bridge'),
  { ...createFill('square', 'pedestrian', 14), level: 'bridge' },
  ...createPaths('bridge'),
  ...createRoads('bridge'),
  ...createRailways('bridge'),
];
