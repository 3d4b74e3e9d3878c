import { createHash } from 'node:crypto';
import { MAX_PHOTO_BYTE_SIZE, MAX_PHOTO_SIZE_MB } from '@lookabout/domain';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { DomainError, InvalidInputError, LimitExceededError } from '../core/errors';

const MAX_PHOTO_MEGAPIXELS = 100;
const MAX_PHOTO_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
/** sharp reports AVIF as "heif". SVG is left out: its rendering time has no bound. */
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'tiff', 'gif']);

const MAX_DISPLAY_BYTE_SIZE = 140_000;
/** Tried in order, until the result is within `MAX_DISPLAY_BYTE_SIZE`. */
const DISPLAY_ENCODINGS = [
  { sizePx: 1280, quality: 82 },
  { sizePx: 1280, quality: 70 },
  { sizePx: 1280, quality: 58 },
  { sizePx: 1024, quality: 52 },
  { sizePx: 900, quality: 45 },
  { sizePx: 720, quality: 40 },
];
const THUMBNAIL_SIZE_PX = 256;
const THUMBNAIL_QUALITY = 70;

/** Two upright JPEG images without metadata. */
export interface ProcessedPhoto {
  /** SHA-256 of the original file. */
  sourceHash: string;
  display: Buffer;
  width: number;
  height: number;
  /** Square. */
  thumbnail: Buffer;
}

export function assertPhotoSize(byteSize: number, fileName: string): void {
  if (byteSize <= MAX_PHOTO_BYTE_SIZE) return;
  throw new LimitExceededError(
    `"${fileName}" is larger than ${MAX_PHOTO_SIZE_MB} MB. Save a smaller copy of it.`,
  );
}

function limitSize(image: Sharp, sizePx: number): Sharp {
  return image.clone().resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes `content` once, to upright and opaque pixels of the largest display size. */
async function decodePhoto(content: Buffer, fileName: string): Promise<Sharp> {
  // Phone cameras write files with harmless defects, which the default `failOn` rejects.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  if (!PHOTO_FORMATS.has(format)) throw new Error(`Unsupported image format "${format}".`);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new LimitExceededError(
      `"${fileName}" has more than ${MAX_PHOTO_MEGAPIXELS} megapixels. Save a smaller copy of it.`,
    );
  }

  const { data, info } = await limitSize(image, DISPLAY_ENCODINGS[0].sizePx)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function encodeDisplayImage(
  image: Sharp,
  [{ sizePx, quality }, ...smallerEncodings] = DISPLAY_ENCODINGS,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const result = await limitSize(image, sizePx)
    .jpeg({ quality, mozjpeg: true })
    .toBuffer({ resolveWithObject: true });
  const isFinal = result.data.length <= MAX_DISPLAY_BYTE_SIZE || smallerEncodings.length === 0;
  return isFinal ? result : encodeDisplayImage(image, smallerEncodings);
}

/** `fileName` names the file in the error that refuses it. */
export async function processPhoto(content: Buffer, fileName: string): Promise<ProcessedPhoto> {
  assertPhotoSize(content.length, fileName);
  const image = await decodePhoto(content, fileName).catch((error: unknown) => {
    if (error instanceof DomainError) throw error;
    throw new InvalidInputError(
      `"${fileName}" is damaged or is not a photo. Use a JPEG, PNG, WebP, AVIF, TIFF or GIF file.`,
    );
  });

  const { data: display, info } = await encodeDisplayImage(image);
  const thumbnail = await image
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
    .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
    .toBuffer();
  const sourceHash = createHash('sha256').update(content).digest('hex');
  return { sourceHash, display, width: info.width, height: info.height, thumbnail };
}
