// Composes the README's picture from the output of `npm run screenshots`.
import { join } from 'node:path';
import sharp from 'sharp';
import { VIEWPORTS } from '../browser/phone';
import { ROOT_DIRECTORY, SCREENSHOT_DIRECTORY } from '../paths';

const SCREENSHOT_NAMES = [
  'camera-dark',
  'map-light',
  'list-dark',
  'detail-light',
  'directions-dark',
];
const CORNER_RADIUS_PX = 40;
const GAP_PX = 24;
const BACKGROUND_COLOR = '#39415c';

function renderPhone(name: string): Promise<Buffer> {
  const { width, height } = VIEWPORTS.medium;
  const maskSvg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}"/></svg>`;
  return sharp(join(SCREENSHOT_DIRECTORY, `${name}.png`))
    .resize(width, height)
    .composite([{ input: Buffer.from(maskSvg), blend: 'dest-in' }])
    .toBuffer();
}

const phonePngs = await Promise.all(SCREENSHOT_NAMES.map(renderPhone));
await sharp(phonePngs, {
  join: { across: phonePngs.length, shim: GAP_PX, background: BACKGROUND_COLOR },
})
  .flatten({ background: BACKGROUND_COLOR })
  .extend({
    top: GAP_PX,
    right: GAP_PX,
    bottom: GAP_PX,
    left: GAP_PX,
    background: BACKGROUND_COLOR,
  })
  .png({ palette: true })
  .toFile(join(ROOT_DIRECTORY, 'design/overview.png'));
