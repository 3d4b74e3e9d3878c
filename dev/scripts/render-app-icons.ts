// Renders the app's icons and splash images from design/logo.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { THEME_COLORS } from '@lookabout/domain';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../paths';

const LOGO_SVG = readFileSync(join(ROOT_DIRECTORY, 'design/logo.svg'), 'utf8');
const ASSET_DIRECTORY = join(ROOT_DIRECTORY, 'frontend/assets');
const IMAGE_SIZE_PX = 1024;
/** In the units of logo.svg. */
const LOGO_SIZE = 96;
const SHADOW_OFFSET = 3.5;

interface Asset {
  /** Width of the logo, as a fraction of the image's. */
  logoScale: number;
  color: string;
  shadowColor?: string;
  backgroundColor?: string;
}

const { dark, light } = THEME_COLORS;
const DARK_LOGO = { color: dark.primary, shadowColor: dark.emphasisShadow };
/** The logo's corners stay inside Android's safe zone, a circle of 66 / 108 of the width. */
const ADAPTIVE_LOGO_SCALE = 0.42;

const ASSETS: Record<string, Asset> = {
  'icon.png': { ...DARK_LOGO, logoScale: 0.62, backgroundColor: dark.background },
  'adaptive-icon.png': { ...DARK_LOGO, logoScale: ADAPTIVE_LOGO_SCALE },
  'adaptive-icon-monochrome.png': { color: light.surface, logoScale: ADAPTIVE_LOGO_SCALE },
  'splash-dark.png': { ...DARK_LOGO, logoScale: 0.6 },
  'splash-light.png': { color: light.primary, shadowColor: light.emphasisShadow, logoScale: 0.6 },
};

function drawLogo(color: string, offset: number): string {
  return `<svg x="${offset}" y="${offset}" width="${LOGO_SIZE}" height="${LOGO_SIZE}" color="${color}">${LOGO_SVG}</svg>`;
}

function drawAsset({ logoScale, color, shadowColor }: Asset): string {
  const size = LOGO_SIZE / logoScale;
  const offset = (size - LOGO_SIZE - (shadowColor ? SHADOW_OFFSET : 0)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="0 0 ${size} ${size}">
    ${shadowColor ? drawLogo(shadowColor, offset + SHADOW_OFFSET) : ''}
    ${drawLogo(color, offset)}
  </svg>`;
}

for (const [fileName, asset] of Object.entries(ASSETS)) {
  // The App Store refuses an icon with an alpha channel, which `flatten` removes.
  await sharp(Buffer.from(drawAsset(asset)))
    .flatten(asset.backgroundColor !== undefined && { background: asset.backgroundColor })
    .toFile(join(ASSET_DIRECTORY, fileName));
}
