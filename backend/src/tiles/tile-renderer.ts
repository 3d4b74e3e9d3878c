import { TILE_SIZE_PX, type ThemeName } from '@lookabout/domain';
import { createCanvas } from '@napi-rs/canvas';
import { encode as encodePng } from 'fast-png';
import { drawFeatures } from './draw-features';
import { drawLabels } from './labels/draw-labels';
import type { Label } from './labels/layout-labels';
import type { MapFeature } from './map-features';
import { Palette } from './palette';
import { getTileColors } from './tile-colors';
import type { TileAddress } from './tile-grid';

/** The library's default level gives files that are a tenth larger. */
const COMPRESSION_LEVEL = 6;

export interface TileContent {
  address: TileAddress;
  features: MapFeature[];
  labels: Label[];
}

export interface Tile extends TileAddress {
  theme: ThemeName;
  png: Buffer;
}

export function createTileRenderer(theme: ThemeName): (content: TileContent) => Tile {
  const colors = getTileColors(theme);
  const palette = new Palette(colors);
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext('2d');

  return ({ address, features, labels }) => {
    const surface = { context, address, colors };
    context.reset();
    drawFeatures(surface, features);
    drawLabels(surface, labels);
    const png = encodePng(
      {
        width: TILE_SIZE_PX,
        height: TILE_SIZE_PX,
        channels: 1,
        palette: palette.entries,
        data: palette.quantizePixels(canvas.data()),
      },
      { zlib: { level: COMPRESSION_LEVEL } },
    );
    return { ...address, theme, png: Buffer.from(png) };
  };
}
