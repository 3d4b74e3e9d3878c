import { CATEGORY_COLORS, MAP_COLORS, THEME_COLORS, type ThemeName } from '@lookabout/domain';

export type Rgb = [red: number, green: number, blue: number];

export type ColorRole =
  | 'land'
  | 'water'
  | 'park'
  | 'wood'
  | 'meadow'
  | 'pitch'
  | 'sand'
  | 'builtUp'
  | 'building'
  | 'buildingOutline'
  | 'road'
  | 'majorRoad'
  | 'pedestrian'
  | 'casing'
  | 'majorRoadCasing'
  | 'tunnel'
  | 'path'
  | 'railway'
  | 'label'
  | 'roadHalo'
  | 'majorRoadHalo'
  | 'districtLabel'
  | 'waterLabel'
  | 'parkLabel';

/** Values have the form "#rrggbb". */
export type TileColors = Record<ColorRole, string>;

export function parseColor(color: string): Rgb {
  const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
  return [red, green, blue];
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function mixColors(from: string, to: string, fraction: number): string {
  const toRgb = parseColor(to);
  const channels = parseColor(from).map((value, index) =>
    Math.round(value + (toRgb[index] - value) * fraction),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Derives every colour of a tile from the design tokens of `theme`. */
export function getTileColors(theme: ThemeName): TileColors {
  const { land, water, green, building, road, path, label } = MAP_COLORS[theme];
  const { text, primary, success } = THEME_COLORS[theme];
  const yellow = CATEGORY_COLORS.sights;
  const isDark = theme === 'dark';
  const majorRoad = isDark ? mixColors(road, label, 0.22) : mixColors(road, yellow, 0.28);
  return {
    land,
    water,
    park: green,
    wood: mixColors(green, land, 0.2),
    meadow: mixColors(green, land, 0.55),
    pitch: mixColors(green, success, 0.07),
    sand: isDark ? mixColors(building, yellow, 0.08) : mixColors(land, yellow, 0.12),
    builtUp: mixColors(land, building, 0.6),
    building,
    buildingOutline: mixColors(building, isDark ? land : path, 0.55),
    road,
    majorRoad,
    pedestrian: isDark ? path : road,
    casing: isDark ? land : path,
    majorRoadCasing: isDark ? land : mixColors(path, yellow, 0.35),
    tunnel: mixColors(land, path, 0.7),
    path: isDark ? road : mixColors(path, label, 0.08),
    railway: mixColors(land, label, 0.38),
    label,
    roadHalo: isDark ? land : road,
    majorRoadHalo: isDark ? land : majorRoad,
    districtLabel: mixColors(label, text, 0.55),
    waterLabel: mixColors(label, primary, isDark ? 0.3 : 0.45),
    parkLabel: mixColors(label, success, isDark ? 0.3 : 0.7),
  };
}
