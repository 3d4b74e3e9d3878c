import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  CATEGORY_ICON_COLOR,
  FONT_SIZES,
  MAP_COLORS,
  SHAPE,
  SPACING,
  THEME_COLORS,
  type ThemeName,
} from '@lookabout/domain';

const ROOT_FONT_SIZE_PX = 16;
const HASH_LENGTH = 16;
const LOGO_URL = new URL('../../../design/logo.svg', import.meta.url);
/** In cascade order. */
const STYLE_FILE_NAMES = ['base.css', 'layout.css', 'hero.css', 'lists.css', 'place.css'];

/** A file that is served from memory, at a `path` that contains the hash of its `content`. */
interface Asset {
  path: string;
  contentType: string;
  content: string;
}

function createAsset(fileName: string, contentType: string, content: string): Asset {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
  return { path: `/assets/${hash}/${fileName}`, contentType, content };
}

function readStyleFile(fileName: string): string {
  return readFileSync(new URL(`styles/${fileName}`, import.meta.url), 'utf8');
}

/** Declares each token as the custom property `--{prefix}-{name}`. */
function declareTokens(prefix: string, tokens: object, unit = ''): string {
  const declarations = Object.entries(tokens).map(
    ([name, value]) => `--${prefix}-${name}: ${value}${unit};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

function declareColors(theme: ThemeName): string {
  return declareTokens('color', {
    ...THEME_COLORS[theme],
    land: MAP_COLORS[theme].land,
    categoryIcon: CATEGORY_ICON_COLOR,
  });
}

function buildStylesheet(): string {
  const fontSizesRem = Object.fromEntries(
    Object.entries(FONT_SIZES).map(([name, sizePx]) => [name, sizePx / ROOT_FONT_SIZE_PX]),
  );
  return [
    declareColors('light'),
    `@media screen and (prefers-color-scheme: dark) { ${declareColors('dark')} }`,
    declareTokens('space', SPACING, 'px'),
    declareTokens('shape', SHAPE, 'px'),
    declareTokens('font', fontSizesRem, 'rem'),
    ...STYLE_FILE_NAMES.map(readStyleFile),
  ].join('\n');
}

function buildFavicon(): string {
  const { primary, onPrimary } = THEME_COLORS.light;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20" color="${onPrimary}">
    <rect width="20" height="20" rx="4" fill="${primary}"/>
    <svg x="3" y="3" width="14" height="14">${readFileSync(LOGO_URL, 'utf8')}</svg>
  </svg>`;
}

export const STYLESHEET = createAsset('guide.css', 'text/css; charset=utf-8', buildStylesheet());
export const FAVICON = createAsset('favicon.svg', 'image/svg+xml', buildFavicon());

/** Each package has an index.css that declares its font files. */
export const FONT_PACKAGES = [
  { name: '@fontsource-variable/space-grotesk', path: '/assets/space-grotesk' },
  { name: '@fontsource/jersey-25', path: '/assets/jersey-25' },
];
