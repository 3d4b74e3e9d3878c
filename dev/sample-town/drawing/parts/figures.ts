import type { Random } from '../../random';
import { ACCENT_COLORS, COLORS, HIGHLIGHT, shadeColor, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawMirrored,
  drawPath,
  drawRect,
  type Markup,
} from '../svg';

const SKIN_COLORS = ['#f6c9a4', '#eab48a', '#c98a5e', '#8d5a3c'];
const HAIR_COLORS = ['#2e2230', '#6b3d26', '#c9772f', '#e3dcd2'];

function drawHead(skinColor: string, random: Random): Markup {
  const hairColor = random.pickItem(HAIR_COLORS);
  const shortHair = drawPath('M-6-88q-4-13 6-13q8 0 8 7q-6-2-9 1l-1 5z', hairColor);
  return [
    drawRect(-2, -88, 5, 8, shadeColor(skinColor)),
    drawEllipse(1, -92, 6.2, 7.4, skinColor),
    drawPath('M6.6-93l2 3.4-2.4 1z', skinColor),
    drawCircle(4.4, -92.2, 0.7, COLORS.iron),
    shortHair,
    random.pickItem([
      [],
      drawPath('M-6-95q-5 12-3 18q7 1 8-6v-12z', hairColor),
      drawCircle(-6, -99, 3.8, hairColor),
      [drawPath('M-6-97q0-8 7-8t7 8z', COLORS.stone), drawEllipse(1, -97, 12, 2, COLORS.stone)],
    ]),
  ];
}

/** A walking adult who faces right and is 100 units tall. */
export function drawPerson(random: Random): Markup {
  const skinColor = random.pickItem(SKIN_COLORS);
  const coatColor = random.pickItem(ACCENT_COLORS);
  const hasDress = random.getBoolean(0.45);
  const legColor = hasDress
    ? skinColor
    : random.pickItem([COLORS.iron, COLORS.slate, COLORS.timber]);
  const legWidth = hasDress ? 4.4 : 7;
  const bag = [
    drawLine('M-11-36q4-16 8 0', COLORS.timber, 1.2),
    drawPath('M-15-37h16l-2 14h-12z', random.pickItem([COLORS.wood, COLORS.white])),
  ];
  return [
    drawEllipse(16, 0, 30, 3.4, SOFT_SHADOW),
    drawLine('M-2-46l-2 23-7 18', shadeColor(legColor), legWidth),
    drawLine('M3-46l5 21 2 21', legColor, legWidth),
    drawLine('M-13-4l6 3M9-2h7', COLORS.iron, 4),
    drawLine('M5-76l5 16 7 8', shadeColor(coatColor), 5),
    drawCircle(18, -50, 2.6, skinColor),
    drawPath(
      hasDress ? 'M-8-78q8-8 16 0l-1 17 10 32q-17 6-33 0l10-32z' : 'M-9-78q9-8 18 0l2 36h-21z',
      coatColor,
    ),
    drawPath(hasDress ? 'M4-81l4 3-1 17 10 32-10 2-4-34z' : 'M4-81l5 3 2 36h-7z', SOFT_SHADOW),
    random.getBoolean(0.5) ? bag : [],
    drawCircle(-7, -45, 2.6, skinColor),
    drawLine('M-5-76l-4 15 2 12', shadeColor(coatColor), 5),
    drawHead(skinColor, random),
  ];
}

/** Draws a person for each of `placements`, facing left and right alternately. */
export function drawPeople(
  placements: [x: number, y: number, scale: number][],
  random: Random,
): Markup {
  return placements.map(([x, y, scale], index) =>
    drawAt(x, y, scale, index % 2 === 0 ? drawPerson(random) : drawMirrored(drawPerson(random))),
  );
}

/** An adult who sits on a chair, faces right and holds a cup. */
export function drawSeatedPerson(random: Random): Markup {
  const skinColor = random.pickItem(SKIN_COLORS);
  const coatColor = random.pickItem(ACCENT_COLORS);
  return [
    drawLine('M-15-54l3 28-3 26M-12-26h22l3 26', COLORS.timber, 2.4),
    drawLine('M-2-32h20l2 27', COLORS.iron, 7.5),
    drawLine('M19-2h8', COLORS.timber, 4),
    drawPath('M-9-62q9-8 18 0l1 30h-20z', coatColor),
    drawLine('M0-59l7 13 11-5', shadeColor(coatColor), 5),
    drawRect(20, -58, 6, 6, COLORS.white),
    drawCircle(20, -53, 2.6, skinColor),
    drawAt(0, 16, 1, drawHead(skinColor, random)),
  ];
}

export function drawDog(): Markup {
  return [
    drawEllipse(8, 0, 26, 3, SOFT_SHADOW),
    drawLine('M-13-16l-4 15M-9-16l2 15M8-16l-1 15M12-16l4 15M-15-22q-7-3-7-11', COLORS.wood, 3.6),
    drawLine('M-11-19h21l5-9', COLORS.wood, 11),
    drawLine('M16-30l9 2', COLORS.wood, 7),
    drawLine('M13-32l-2 7M28-29h.1', COLORS.timber, 3.6),
  ];
}

export function drawSwan(): Markup {
  return [
    drawEllipse(0, 2, 50, 5, HIGHLIGHT),
    drawLine('M24-8c14-14-10-28-2-42q6-7 12 1', COLORS.white, 7),
    drawPath('M35-52l11 9-13-2z', COLORS.tile),
    drawPath('M-42-24q14 6 20-2q22-10 36 10l16 2q2 14-12 15h-36q-18-4-24-25z', COLORS.white),
    drawPath('M-28-14q18 8 36-2q-4 14-20 13q-12-2-16-11z', SOFT_SHADOW),
  ];
}

export function drawPigeon(): Markup {
  return [
    drawEllipse(6, 0, 22, 3, SOFT_SHADOW),
    drawLine('M-1-8v8h4M5-8l2 8h4', COLORS.tile, 1.4),
    drawPath('M-27-12l28-12q2-13 10-12q6 1 5 9q6 20-14 21q-12 0-29-6z', '#9aa6c4'),
    drawPath('M-21-13q16-14 27-8q0 13-27 8z', COLORS.slate),
    drawLine('M6-25q4 3 9 1', COLORS.teal, 3),
    drawPath('M15-33l6 3-6 1z', COLORS.gold),
    drawCircle(12, -32, 1, COLORS.iron),
  ];
}
