import Color from 'color';

/** Surface colours at midday. `applyLight` converts them to a picture's time of day. */
export const COLORS = {
  stone: '#f0d6a4',
  paleStone: '#faecd0',
  brick: '#cf6a48',
  tile: '#d4573b',
  slate: '#55688f',
  timber: '#4a3230',
  wood: '#a8703f',
  iron: '#222b45',
  white: '#fffaf0',
  gold: '#f5bd3c',
  red: '#d93f3a',
  teal: '#1f8a8a',
  blue: '#3470b5',
  pink: '#f08a9b',
  green: '#2b6e4f',
  paving: '#e8d2ae',
  grass: '#a3c653',
  darkGrass: '#4f9a52',
  glass: '#4c6f99',
  /** A window or lantern that is lit after sunset. */
  litGlass: '#3d5c87',
  /** The halo of a lamp, which is invisible by day. */
  lampHalo: '#ffd27e',
};

/** From shade to full sun. */
export const FOLIAGE_COLORS = ['#1f5c52', '#357f4f', '#6aa84a', '#abcf5c'];
export const WALL_COLORS = [
  '#f9e3b4',
  '#f3ab92',
  '#f6c964',
  '#a9d0c6',
  '#fbf0dc',
  '#9fc0e0',
  '#d9805c',
];
export const ROOF_COLORS = [COLORS.tile, COLORS.slate, '#b8482f', '#e07a45'];
export const ACCENT_COLORS = [
  COLORS.red,
  COLORS.teal,
  COLORS.gold,
  COLORS.blue,
  COLORS.pink,
  COLORS.green,
];
export const FLOWER_COLORS = ['#ef4d5a', '#ff9db4', '#ffd44d', '#fff6ea'];

/** Translucent overlays. The sun is on the left in every picture. */
export const SHADOW = '#2a28704d';
export const SOFT_SHADOW = '#2a287024';
export const HIGHLIGHT = '#fff6dc30';

export function shadeColor(color: string): string {
  return Color(color).mix(Color('#2f2c74'), 0.32).hex();
}
