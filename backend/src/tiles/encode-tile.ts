import { TILE_SIZE_PX } from '@lookabout/domain';
import sharp from 'sharp';

/** Below this effort, sharp rounds colours even if they all fit the palette. */
const MIN_LOSSLESS_EFFORT = 4;

/** Encodes `rgba`, opaque and of at most 256 colours, as a palette PNG on the thread pool. */
export function encodeTile(rgba: Uint8Array): Promise<Buffer> {
  return sharp(rgba, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, dither: 0, effort: MIN_LOSSLESS_EFFORT })
    .toBuffer();
}
