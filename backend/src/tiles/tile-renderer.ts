import { TILE_SIZE_PX, type ThemeName } from '@lookabout/domain';
import { createCanvas } from '@napi-rs/canvas';
import { drawFeatures } from './draw-features';
import { encodePalettePng } from './encode-png';
import { drawLabels } from './labels/draw-labels';
import type { Label } from './labels/layout-labels';
import type { MapFeature } from './map-features';
import { Palette } from './palette';
import { getTileColors } from './tile-colors';
import type { TileAddress } from './tile-grid';

export interface TileContent {
  address: TileAddress;
  features: MapFeature[];
  labels: Label[];
}

export interface Tile extends TileAddress {
  theme: ThemeName;
  png: Buffer;
}

export function createTileRenderer(theme: ThemeName): (content: TileContent) => Promise<Tile> {
  const colors = getTileColors(theme);
  const palette = new Palette(colors);
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext('2d');

  return async ({ address, features, labels }) => {
    const surface = { context, address, colors };
    context.reset();
    drawFeatures(surface, features);
    drawLabels(surface, labels);
    const indexes = palette.quantizePixels(canvas.data());
    const png = await encodePalettePng(indexes, TILE_SIZE_PX, palette.entries);
    return { ...address, theme, png };
  };
}
