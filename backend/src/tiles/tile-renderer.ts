import { TILE_SIZE_PX, type ThemeName } from '@lookabout/domain';
import { createCanvas } from '@napi-rs/canvas';
import { drawFeatures } from './draw-features';
import { encodeTile } from './encode-tile';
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

/** Calls of the renderer may overlap: each has finished with the shared canvas when it returns. */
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
    const png = await encodeTile(palette.quantizePixels(canvas.data()));
    return { ...address, theme, png };
  };
}
