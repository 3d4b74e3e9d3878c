import { mixColors, parseColor, type ColorRole, type Rgb, type TileColors } from './tile-colors';

/** Euclidean RGB distance. A smaller one gives smoother edges and larger files. */
const MIN_BLEND_DISTANCE = 16;
/** Coarse to fine, so that each pair of colours gets evenly spaced blends. */
const BLEND_FRACTIONS = [1 / 2, 1 / 4, 3 / 4, 1 / 8, 3 / 8, 5 / 8, 7 / 8];
/** Antialiasing blends the other colours with these. */
const BACKGROUND_ROLES: ColorRole[] = ['land', 'road', 'water', 'park'];
const OPAQUE_ALPHA = 255;

/** Returns the four RGBA bytes as one integer, in the processor's byte order. */
function packPixel(rgb: Rgb): number {
  return new Int32Array(Uint8Array.of(...rgb, OPAQUE_ALPHA).buffer)[0];
}

function unpackPixel(pixel: number): Rgb {
  const [red, green, blue] = new Uint8Array(Int32Array.of(pixel).buffer);
  return [red, green, blue];
}

function computeColorDistance(first: Rgb, second: Rgb): number {
  return Math.sqrt(
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2,
  );
}

function listBlends(colors: TileColors): string[] {
  return BLEND_FRACTIONS.flatMap((fraction) =>
    BACKGROUND_ROLES.flatMap((role) =>
      Object.values(colors).map((color) => mixColors(colors[role], color, fraction)),
    ),
  );
}

/**
 * The exact colours of a theme and the blends that antialiasing needs. The tiles of the theme have
 * no other colours, so flat areas match across tile edges.
 */
export class Palette {
  readonly entries: Rgb[];
  private readonly nearestPixelCache = new Map<number, number>();

  constructor(colors: TileColors) {
    this.entries = [...new Set(Object.values(colors))].map(parseColor);
    for (const blend of listBlends(colors).map(parseColor)) {
      if (Math.min(...this.computeDistances(blend)) >= MIN_BLEND_DISTANCE) this.entries.push(blend);
    }
  }

  /** Returns a copy of the opaque image `rgba`, with each pixel replaced by the nearest entry. */
  quantizePixels(rgba: Uint8Array): Uint8Array {
    const quantizedRgba = new Uint8Array(rgba);
    const pixels = new Int32Array(quantizedRgba.buffer);
    let runPixel = 0;
    let nearestPixel = 0;
    for (let index = 0; index < pixels.length; index++) {
      if (pixels[index] !== runPixel) {
        runPixel = pixels[index];
        nearestPixel = this.nearestPixelCache.get(runPixel) ?? this.cacheNearestPixel(runPixel);
      }
      pixels[index] = nearestPixel;
    }
    return quantizedRgba;
  }

  private computeDistances(rgb: Rgb): number[] {
    return this.entries.map((entry) => computeColorDistance(entry, rgb));
  }

  private cacheNearestPixel(pixel: number): number {
    const distances = this.computeDistances(unpackPixel(pixel));
    const nearestPixel = packPixel(this.entries[distances.indexOf(Math.min(...distances))]);
    this.nearestPixelCache.set(pixel, nearestPixel);
    return nearestPixel;
  }
}
