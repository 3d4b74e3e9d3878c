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
  | 'building'
  | 'buildingOutline'
  | 'road'
  | 'majorRoad'
  | 'pedestrian'
  | 'casing'
  | 'tunnel'
  | 'path'
  | 'railway'
  | 'label'
  | 'districtLabel'
  | 'waterLabel'
  | 'parkLabel';

/** Values have the form "#rrggbb". */
export type TileColors = Record<ColorRole, string>;

export function parseColor(color: string): Rgb {
  const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
  return [red, green, blue];
}

/** Returns `from` at `share` 0 and `to` at `share` 1. */
export function mixColors(from: string, to: string, share: number): string {
  const toRgb = parseColor(to);
  const channels = parseColor(from).map((value, index) =>
    Math.round(value + (toRgb[index] - value) * share),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Derives every colour of a tile from the design tokens of `theme`. */
export function getTileColors(theme: ThemeName): TileColors {
  const { land, water, green, building, road, path, label } = MAP_COLORS[theme];
  const { text, primary, success } = THEME_COLORS[theme];
  const yellow = CATEGORY_COLORS.sights;
  const isDark = theme === 'dark';
  return {
    land,
    water,
    park: green,
    wood: mixColors(green, land, 0.2),
    meadow: mixColors(green, land, 0.55),
    pitch: mixColors(green, success, 0.07),
    sand: mixColors(land, yellow, 0.14),
    building,
    buildingOutline: mixColors(building, isDark ? land : path, 0.55),
    road,
    majorRoad: isDark ? mixColors(road, label, 0.22) : mixColors(road, yellow, 0.24),
    pedestrian: isDark ? path : road,
    casing: isDark ? land : mixColors(building, path, 0.55),
    tunnel: mixColors(land, path, 0.35),
    path: isDark ? road : path,
    railway: mixColors(land, label, 0.38),
    label,
    districtLabel: mixColors(label, text, 0.55),
    waterLabel: mixColors(label, primary, 0.45),
    parkLabel: mixColors(label, success, isDark ? 0.4 : 0.7),
  };
}
