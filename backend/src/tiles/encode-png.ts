import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import type { Rgb } from './tile-colors';

// sharp and the canvas cannot write a given palette, and fast-png compresses in JavaScript, which
// doubles the rendering time. zlib compresses on the thread pool.
const deflateAsync = promisify(deflate);

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
/** Deflate compression, standard filters and no interlacing. */
const DEFAULT_METHODS = [0, 0, 0];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Prefixes each row with filter type 0 (none). */
function buildScanlines(indexes: Uint8Array, sizePx: number): Uint8Array {
  const scanlines = new Uint8Array((sizePx + 1) * sizePx);
  for (let row = 0; row < sizePx; row++) {
    scanlines.set(indexes.subarray(row * sizePx, (row + 1) * sizePx), row * (sizePx + 1) + 1);
  }
  return scanlines;
}

/** Encodes an opaque square image. `indexes` holds one index into `palette` for each pixel. */
export async function encodePalettePng(
  indexes: Uint8Array,
  sizePx: number,
  palette: Rgb[],
): Promise<Buffer> {
  const format = Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, ...DEFAULT_METHODS]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(sizePx), encodeUint32(sizePx), format])),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
    encodeChunk('IDAT', await deflateAsync(buildScanlines(indexes, sizePx))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
