import { computeAngleDifference, toDegrees } from '@lookabout/domain';
import type { Glyph } from './glyph';
import type { MeasuredText } from './label-font';
import type { Polyline } from '../polyline';

const ANCHOR_STEP_PX = 24;
/** A glyph follows the chord over twice this distance, which rounds off the corners of a way. */
const SMOOTHING_RADIUS_PX = 20;
const MAX_GLYPH_TURN_DEG = 14;
const MAX_TOTAL_TURN_DEG = 65;
const MIN_SPACING_FRACTION = 0.92;

/**
 * Returns the distances along a line of `lengthPx` at which a text of `widthPx` can be centred,
 * from the middle outwards.
 */
export function listAnchorDistancesPx(lengthPx: number, widthPx: number): number[] {
  const maxOffsetPx = (lengthPx - widthPx) / 2;
  if (maxOffsetPx < 0) return [];

  const distancesPx = [lengthPx / 2];
  for (let offsetPx = ANCHOR_STEP_PX; offsetPx <= maxOffsetPx; offsetPx += ANCHOR_STEP_PX) {
    distancesPx.push(lengthPx / 2 - offsetPx, lengthPx / 2 + offsetPx);
  }
  return distancesPx;
}

function isWithinTurnLimits(glyphs: Glyph[]): boolean {
  const turnsDeg = glyphs
    .slice(1)
    .map((glyph, index) =>
      Math.abs(computeAngleDifference(glyphs[index].angleDeg, glyph.angleDeg)),
    );
  return (
    turnsDeg.every((turnDeg) => turnDeg <= MAX_GLYPH_TURN_DEG) &&
    turnsDeg.reduce((sumDeg, turnDeg) => sumDeg + turnDeg, 0) <= MAX_TOTAL_TURN_DEG
  );
}

/** Smoothing a zigzag moves glyphs closer together than the font spaces them. */
function hasOverlappingGlyphs(glyphs: Glyph[], { characters }: MeasuredText): boolean {
  return glyphs.slice(1).some((glyph, index) => {
    const spacingPx = Math.hypot(glyph.x - glyphs[index].x, glyph.y - glyphs[index].y);
    const fontSpacingPx = characters[index + 1].centerPx - characters[index].centerPx;
    return spacingPx < fontSpacingPx * MIN_SPACING_FRACTION;
  });
}

/**
 * Centres `text` at `anchorPx` along `line`, reading from left to right. Returns undefined where
 * the line bends too much.
 */
export function layOutAlongLine(
  text: MeasuredText,
  line: Polyline,
  anchorPx: number,
): Glyph[] | undefined {
  const start = line.getPointAt(anchorPx - text.widthPx / 2);
  const end = line.getPointAt(anchorPx + text.widthPx / 2);
  const direction = end.x >= start.x ? 1 : -1;

  const glyphs = text.characters.map(({ character, centerPx }) => {
    const distancePx = anchorPx + direction * (centerPx - text.widthPx / 2);
    const before = line.getPointAt(distancePx - direction * SMOOTHING_RADIUS_PX);
    const center = line.getPointAt(distancePx);
    const after = line.getPointAt(distancePx + direction * SMOOTHING_RADIUS_PX);
    return {
      character,
      x: (before.x + center.x + after.x) / 3,
      y: (before.y + center.y + after.y) / 3,
      angleDeg: toDegrees(Math.atan2(after.y - before.y, after.x - before.x)),
    };
  });
  return isWithinTurnLimits(glyphs) && !hasOverlappingGlyphs(glyphs, text) ? glyphs : undefined;
}
