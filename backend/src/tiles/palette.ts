import { mixColors, parseColor, type ColorRole, type Rgb, type TileColors } from './tile-colors';

/** Euclidean RGB distance. A smaller one gives smoother edges and larger files. */
const MIN_BLEND_DISTANCE = 16;
/** Coarse to fine, so that each pair of colours gets evenly spaced blends. */
const BLEND_SHARES = [1 / 2, 1 / 4, 3 / 4, 1 / 8, 3 / 8, 5 / 8, 7 / 8];
/** Antialiasing blends the other colours with these. */
const BACKGROUND_ROLES: ColorRole[] = ['land', 'road', 'water', 'park'];
const BYTES_PER_PIXEL = 4;

function computeColorDistance(first: Rgb, second: Rgb): number {
  return Math.sqrt(
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2,
  );
}

function listBlends(colors: TileColors): string[] {
  return BLEND_SHARES.flatMap((share) =>
    BACKGROUND_ROLES.flatMap((role) =>
      Object.values(colors).map((color) => mixColors(colors[role], color, share)),
    ),
  );
}

/**
 * The exact colours of a theme and the blends that antialiasing needs. Every tile of the theme has
 * this palette, so flat areas match across tile edges.
 */
export class Palette {
  readonly entries: Rgb[];
  private readonly indexByColor = new Map<number, number>();

  constructor(colors: TileColors) {
    this.entries = [...new Set(Object.values(colors))].map(parseColor);
    for (const blend of listBlends(colors).map(parseColor)) {
      if (Math.min(...this.computeDistances(blend)) >= MIN_BLEND_DISTANCE) this.entries.push(blend);
    }
  }

  /** Returns the index of the nearest entry for each pixel of the opaque image `rgba`. */
  quantizePixels(rgba: Uint8Array): Uint8Array {
    const indexes = new Uint8Array(rgba.length / BYTES_PER_PIXEL);
    let runColor = -1;
    let runIndex = 0;
    for (let pixelIndex = 0; pixelIndex < indexes.length; pixelIndex++) {
      const offset = pixelIndex * BYTES_PER_PIXEL;
      const color = (rgba[offset] << 16) | (rgba[offset + 1] << 8) | rgba[offset + 2];
      if (color !== runColor) {
        runColor = color;
        runIndex = this.indexByColor.get(color) ?? this.cacheNearestIndex(color);
      }
      indexes[pixelIndex] = runIndex;
    }
    return indexes;
  }

  private computeDistances(rgb: Rgb): number[] {
    return this.entries.map((entry) => computeColorDistance(entry, rgb));
  }

  /** `color` has the form 0xrrggbb. */
  private cacheNearestIndex(color: number): number {
    const distances = this.computeDistances([color >> 16, (color >> 8) & 0xff, color & 0xff]);
    const index = distances.indexOf(Math.min(...distances));
    this.indexByColor.set(color, index);
    return index;
  }
}
