import Color from 'color';
import { COLORS, FOLIAGE_COLORS, shadeColor } from './palette';
import { joinMarkup, type Markup } from './svg';

export interface Light {
  /** From the zenith to the horizon. */
  sky: string[];
  cloud: [lit: string, shaded: string];
  /** From the far bank to the foreground. */
  water: [far: string, near: string];
  haze: string;
  /** The colours that a black and a white surface take on. */
  blackPoint: string;
  whitePoint: string;
  /** The white point of a picture's subject: floodlit at night, or in the last sunlight. */
  subjectWhitePoint?: string;
  celestialBody: 'sun' | 'moon' | null;
  areLampsOn: boolean;
  foliage: string[];
}

const DAY: Light = {
  sky: ['#2f8fd0', '#7cc7e8', '#e6f4e6'],
  cloud: ['#fffdf5', '#cfe3f3'],
  water: ['#7cc6d6', '#17699c'],
  haze: '#a9d3e6',
  blackPoint: '#040a20',
  whitePoint: '#fffdf6',
  celestialBody: null,
  areLampsOn: false,
  foliage: FOLIAGE_COLORS,
};

export const LIGHTS = {
  day: DAY,
  morning: {
    ...DAY,
    sky: ['#7db4d8', '#d5dfdc', '#ffdfb0'],
    cloud: ['#fff6e6', '#f0cfc8'],
    water: ['#e3dfc6', '#3f8aa6'],
    haze: '#d9d9d6',
    blackPoint: '#161c3c',
    whitePoint: '#fff3de',
    celestialBody: 'sun',
  },
  autumn: {
    ...DAY,
    sky: ['#3f98a8', '#a5d3c8', '#fdeabf'],
    cloud: ['#fff6df', '#e6d8c2'],
    water: ['#a9cfc0', '#1f6a7c'],
    haze: '#d5d8bf',
    blackPoint: '#1e0e1e',
    whitePoint: '#ffefd2',
    foliage: ['#8c3a2e', '#c85a2b', '#ee8f2f', '#fbc84c'],
  },
  sunset: {
    ...DAY,
    sky: ['#393583', '#b0508e', '#f67d68', '#ffc873'],
    cloud: ['#ffc596', '#e57f8c'],
    water: ['#f7ac7c', '#4a3d86'],
    haze: '#b96a9e',
    blackPoint: '#240f3e',
    whitePoint: '#f7bfa6',
    subjectWhitePoint: '#ffe9c0',
    foliage: ['#0c4650', '#146e58', '#3c9a50', '#96c84a'],
    celestialBody: 'sun',
    areLampsOn: true,
  },
  night: {
    ...DAY,
    sky: ['#0b1440', '#1c3577', '#4a6bb0'],
    cloud: ['#4561a5', '#2d4689'],
    water: ['#31509a', '#0b1440'],
    haze: '#2f4a91',
    blackPoint: '#050824',
    whitePoint: '#8290d2',
    subjectWhitePoint: '#ecc79f',
    celestialBody: 'moon',
    areLampsOn: true,
  },
} satisfies Record<string, Light>;

const SURFACE_COLOR_PATTERN = /#[\da-f]{6}\b/gi;

/** Returns `color` in `rgb()` notation, which `applyLight` leaves unchanged. */
export function formatRgbColor(color: string): string {
  return Color(color).rgb().string();
}

function getLitColor(surfaceColor: string, light: Light, hazeRatio: number): string {
  const isLamp = surfaceColor === COLORS.litGlass || surfaceColor === COLORS.lampHalo;
  if (isLamp && light.areLampsOn) return formatRgbColor(COLORS.lampHalo);
  if (surfaceColor === COLORS.lampHalo) return 'transparent';

  const seasonalColor = light.foliage[FOLIAGE_COLORS.indexOf(surfaceColor)] ?? surfaceColor;
  const black = Color(light.blackPoint).array();
  const white = Color(light.whitePoint).array();
  const channels = Color(seasonalColor)
    .array()
    .map((value, index) => black[index] + ((white[index] - black[index]) * value) / 255);
  return formatRgbColor(Color(channels).mix(Color(light.haze), hazeRatio).hex());
}

/**
 * Converts the six-digit hex colours of `content` to `light`, and fades them by `hazeRatio` (0 to 1)
 * for distance. The results are fixed, so the innermost of nested calls takes effect.
 */
export function applyLight(light: Light, hazeRatio: number, content: Markup): string {
  const litColors = new Map<string, string>();
  return joinMarkup(content).replace(SURFACE_COLOR_PATTERN, (surfaceColor) => {
    const litColor = litColors.get(surfaceColor) ?? getLitColor(surfaceColor, light, hazeRatio);
    litColors.set(surfaceColor, litColor);
    return litColor;
  });
}

/** Makes `content` stand out from its surroundings after sunset. */
export function applySubjectLight(light: Light, content: Markup): string {
  return applyLight(
    { ...light, whitePoint: light.subjectWhitePoint ?? light.whitePoint },
    0,
    content,
  );
}

/** Lights `content` as a surface that faces away from the sun. */
export function applyShade(light: Light, content: Markup): string {
  return applyLight({ ...light, whitePoint: shadeColor(light.whitePoint) }, 0, content);
}
