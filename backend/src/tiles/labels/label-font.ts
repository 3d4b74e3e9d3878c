import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { create as parseFont, type Font } from 'fontkit';
import type { OsmTags } from '../../osm/extract';
import type { LabelStyle } from './label-styles';

/** In order of preference. Space Grotesk has Latin letters only; Inter adds Greek and Cyrillic. */
const FONT_FILES = {
  'Map Space Grotesk': '@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf',
  'Map Inter': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
};
const NAME_KEYS = ['name', 'name:en', 'int_name'];
const ROMANIZED_NAME_KEY_PATTERN = /^name:.+(-Latn|_rm|_pinyin)/;
const MAX_NAME_LENGTH = 60;
const REFERENCE_FONT_SIZE_PX = 1000;

const fonts = Object.entries(FONT_FILES).map(([family, specifier]) => {
  const filePath = createRequire(import.meta.url).resolve(specifier);
  GlobalFonts.registerFromPath(filePath, family);
  const { characterSet } = parseFont(readFileSync(filePath)) as Font;
  return { family, characters: new Set(String.fromCodePoint(...characterSet)) };
});
const measuringContext = createCanvas(1, 1).getContext('2d');
const widthCacheEm = new Map<string, number>();

export interface LabelName {
  text: string;
  /** Has a glyph for each character of `text`. */
  fontFamily: string;
}

export interface MeasuredText {
  widthPx: number;
  /** `centerPx` counts from the start of the text. */
  characters: { character: string; centerPx: number }[];
}

function findFontFamily(text: string): string | undefined {
  const requiredCharacters = [...text, ...text.toUpperCase()];
  return fonts.find(({ characters }) => requiredCharacters.every((item) => characters.has(item)))
    ?.family;
}

/**
 * Returns the first of the local, English, international and romanized names in `tags` that one
 * of the bundled fonts can draw. System fonts are not used, because they differ between servers.
 */
export function selectLabelName(tags: OsmTags): LabelName | undefined {
  if (!tags.name) return undefined;

  const romanizedKeys = Object.keys(tags).filter((key) => ROMANIZED_NAME_KEY_PATTERN.test(key));
  for (const key of [...NAME_KEYS, ...romanizedKeys]) {
    const text = tags[key]?.normalize().replaceAll(/\s+/g, ' ').trim();
    if (!text || text.length > MAX_NAME_LENGTH) continue;
    const fontFamily = findFontFamily(text);
    if (fontFamily) return { text, fontFamily };
  }
  return undefined;
}

export function setFont(context: SKRSContext2D, fontFamily: string, fontSizePx: number): void {
  context.font = `${fontSizePx}px "${fontFamily}"`;
  // The default is the host's language, which selects other glyph variants.
  context.lang = 'en';
}

function measureWidthEm(text: string, fontFamily: string): number {
  const cacheKey = `${fontFamily}/${text}`;
  let widthEm = widthCacheEm.get(cacheKey);
  if (widthEm === undefined) {
    setFont(measuringContext, fontFamily, REFERENCE_FONT_SIZE_PX);
    widthEm = measuringContext.measureText(text).width / REFERENCE_FONT_SIZE_PX;
    widthCacheEm.set(cacheKey, widthEm);
  }
  return widthEm;
}

/** Positions the characters of `name` on a straight line, with the kerning of each pair. */
export function measureText({ text, fontFamily }: LabelName, style: LabelStyle): MeasuredText {
  const measureWidthPx = (part: string): number =>
    measureWidthEm(part, fontFamily) * style.fontSizePx;
  const characters: MeasuredText['characters'] = [];
  let endPx = -style.letterSpacingPx;
  let previous = '';
  for (const character of style.isUppercase ? text.toUpperCase() : text) {
    endPx +=
      style.letterSpacingPx + measureWidthPx(previous + character) - measureWidthPx(previous);
    characters.push({ character, centerPx: endPx - measureWidthPx(character) / 2 });
    previous = character;
  }
  return { widthPx: endPx, characters };
}
