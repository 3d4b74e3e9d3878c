import { createRequire } from 'node:module';
import opentype from 'opentype.js';
import { SHADOW } from '../../drawing/palette';
import { drawAt, drawPath, type Markup } from '../../drawing/svg';

const FONT = opentype.loadSync(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/young-serif/400Regular/YoungSerif_400Regular.ttf',
  ),
);
const MAX_FONT_SIZE = 64;

/** Draws `text` as outlines, centred on the origin, so that no system font is involved. */
export function drawLettering(text: string, maxWidth: number, color: string): Markup {
  const widthPerFontSize = FONT.getAdvanceWidth(text, 1);
  const fontSize = Math.min(MAX_FONT_SIZE, maxWidth / widthPerFontSize);
  const path = FONT.getPath(
    text,
    (-widthPerFontSize * fontSize) / 2,
    fontSize * 0.33,
    fontSize,
  ).toPathData(1);
  return [
    '<g fill-rule="nonzero">',
    drawAt(2, 3, 1, drawPath(path, SHADOW)),
    drawPath(path, color),
    '</g>',
  ];
}
