import sharp from 'sharp';

/** Returns a plain image; the caller chooses its format. */
export function buildImage({ width = 60, height = 40, color = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 4, background: color } });
}

export function buildPng(color = 'red') {
  return buildImage({ color }).png().toBuffer();
}
