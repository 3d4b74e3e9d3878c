import type { MercatorPoint } from '@lookabout/domain';
import type { Glyph } from './glyph';
import { measureText, type LabelName } from './label-font';
import type { LabelStyle } from './label-styles';

const MAX_ROW_LENGTH = 16;
const LINE_HEIGHT_EM = 1.2;

/** Breaks `text` after the space or hyphen nearest to its middle, until each row is short. */
function wrapText(text: string): string[] {
  const breakIndex = [...text.matchAll(/[ -](?=.)/g)]
    .map((match) => match.index + 1)
    .sort((first, second) => Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2))
    .at(0);
  if (text.length <= MAX_ROW_LENGTH || breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex), text.slice(breakIndex)].flatMap((row) => wrapText(row.trim()));
}

/** Centres `name` on `anchorPx` in horizontal rows. */
export function layOutAtPoint(
  name: LabelName,
  style: LabelStyle,
  anchorPx: MercatorPoint,
): Glyph[] {
  const rows = wrapText(name.text);
  return rows.flatMap((text, rowIndex) => {
    const { widthPx, characters } = measureText({ ...name, text }, style);
    const y = anchorPx.y + (rowIndex - (rows.length - 1) / 2) * style.fontSizePx * LINE_HEIGHT_EM;
    return characters.map(({ character, centerPx }) => ({
      character,
      x: anchorPx.x + centerPx - widthPx / 2,
      y: Math.round(y),
      angleDeg: 0,
    }));
  });
}
