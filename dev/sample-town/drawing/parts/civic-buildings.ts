import type { Random } from '../../random';
import { COLORS, HIGHLIGHT, shadeColor, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawRotated,
  drawScaled,
  drawSeries,
  getRoundArchPath,
  type Markup,
} from '../svg';
import { drawWindow, drawWindowBox } from './houses';
import {
  drawClock,
  drawColumn,
  drawCupola,
  drawFlag,
  drawPlinth,
  drawShield,
  drawWall,
} from './masonry';

function drawPediment(baseY: number, halfWidth: number, height: number): Markup {
  const path = `M${-halfWidth} ${baseY}l${halfWidth} ${-height}l${halfWidth} ${height}z`;
  return [
    drawPath(path, COLORS.stone),
    drawAt(0, 6, 1, drawLine(path, SOFT_SHADOW, 7)),
    drawLine(path, COLORS.white, 7),
  ];
}

/** A ribbed spiral shell with a radius of about 100. */
export function drawAmmonite(): Markup {
  const ribCount = 130;
  return drawSeries(ribCount, (index) => {
    const rib = [
      drawEllipse(0, -76, 13, 31, '#9a5f35'),
      drawEllipse(1.5, -76, 10.5, 30, '#e3ae68'),
      drawEllipse(-2, -82, 3.5, 19, '#f9dfa8'),
    ];
    return drawRotated(index * 10 + 190, drawAt(0, 0, 0.978 ** (ribCount - index), rib));
  });
}

export function drawMuseum(random: Random): Markup {
  const drawBanner = (x: number, color: string): Markup => [
    drawPath(`M${x - 16} -184h32v104l-16-12-16 12z`, color),
    drawAt(x, -152, 0.14, drawAmmonite()),
    drawLine(`M${x - 9} -124h18m-15 9h12`, COLORS.white, 2.6),
  ];
  return [
    drawAt(0, -352, 0.6, drawCupola()),
    drawPath('M-88-270a88 86 0 0 1 176 0z', '#5fb8a2'),
    drawPath('M0-356a88 86 0 0 1 88 86H42q0-60-42-86z', SOFT_SHADOW),
    drawLine('M0-355q-52 26-56 84M0-355q-18 30-18 84', HIGHLIGHT, 3),
    drawRect(-94, -272, 188, 80, COLORS.paleStone),
    drawWall(-290, 580, 190, COLORS.stone, random),
    drawSeries(48, (index) => drawRect(-286 + index * 12, -210, 6, 20, COLORS.paleStone)),
    drawLine('M-290-211h580M-292-190h584M-290-96h580', COLORS.paleStone, 6),
    [-254, -196, 196, 254].map((x) =>
      [-28, -116].map((y) => drawAt(x, y, 1.35, drawWindow(0, 0, random))),
    ),
    drawPath('M-150-190h300l26 30V0h-326z', SHADOW),
    drawPath(getRoundArchPath(0, -24, 38, 104), COLORS.litGlass),
    drawGlow(0, -80, 170, COLORS.lampHalo),
    drawBanner(-56, COLORS.red),
    drawBanner(56, COLORS.teal),
    drawSeries(6, (index) => drawColumn(-140 + index * 56, -24, 19, 166)),
    drawRect(-158, -212, 316, 24, COLORS.paleStone),
    drawPediment(-214, 164, 66),
    drawAt(0, -240, 0.2, drawAmmonite()),
    drawPlinth(380),
  ];
}

export function drawGuildhall(random: Random): Markup {
  const bayXs = [-128, -64, 0, 64, 128];
  return [
    drawAt(0, -322, 1.05, drawCupola()),
    drawRect(-28, -324, 56, 70, COLORS.white),
    drawRect(18, -324, 10, 70, SOFT_SHADOW),
    drawAt(-2, -297, 1, drawClock()),
    drawPath('M-178-200l52-70h252l52 70z', COLORS.slate),
    drawPath('M28-270h22l50 70H28zM126-270l52 70h-40z', SOFT_SHADOW),
    drawWall(-168, 336, 200, COLORS.brick, random),
    drawWall(-168, 336, 96, COLORS.paleStone, random),
    drawSeries(6, (index) =>
      [-168, 152].map((x) => drawRect(x, -194 + index * 17, 16, 11, COLORS.paleStone)),
    ),
    bayXs.map((x) => [
      drawPath(getRoundArchPath(x, 0, 46, 78), shadeColor(COLORS.stone)),
      drawPath(getRoundArchPath(x + 3, 0, 34, 68), COLORS.litGlass),
      drawLine(`M${x + 3} -68v67m-17-48h34`, COLORS.iron, 1.6),
      drawAt(x, -122, 1.4, [drawWindow(0, 0, random), drawWindowBox(random)]),
    ]),
    drawLine('M-166-194h332M-166-91h332', SOFT_SHADOW, 7),
    drawLine('M-176-200h352M-170-97h340', COLORS.white, 7),
    drawPediment(-202, 84, 46),
    drawAt(0, -221, 0.75, drawShield()),
    drawAt(-124, -270, 1, drawFlag(COLORS.red)),
  ];
}

export function drawMarketCross(): Markup {
  return [
    drawEllipse(50, 0, 150, 11, SOFT_SHADOW),
    [-54, 0, 54].map((x) => drawRect(x - 6, -132, 12, 110, shadeColor(COLORS.stone))),
    drawGlow(0, -96, 120, COLORS.lampHalo),
    [-82, -32, 32, 82].map((x) => drawColumn(x, -24, 14, 106)),
    drawPlinth(240),
    drawRect(-94, -140, 188, 12, COLORS.timber),
    drawAt(0, -206, 0.75, drawCupola()),
    drawPath('M-112-138q62-26 94-70h36q32 44 94 70z', COLORS.tile),
    drawLine('M-82-153h164M-58-168h116M-40-183h80M-28-196h56', SOFT_SHADOW, 1.8),
    drawPath('M42-138Q16-170 7-208h11q32 44 94 70z', SHADOW),
    drawPath('M-42-138q26-32 35-70h-11q-32 44-94 70z', HIGHLIGHT),
  ];
}

export function drawBandstand(): Markup {
  const roofPath = 'M-138-150C-90-166-70-216 0-232C70-216 90-166 138-150z';
  return [
    drawLine('M-76-36v-112M0-36v-112M76-36v-112', shadeColor(COLORS.white), 4),
    drawGlow(0, -100, 140, COLORS.lampHalo),
    drawSeries(29, (index) => drawLine(`M${index * 8 - 112} -36v-26`, COLORS.white, 1.6)),
    drawLine('M-114-36v-112M-44-36v-112M44-36v-112M114-36v-112M-114-63h228', COLORS.white, 5),
    drawLine('M-114-116q35-48 70 0q44-48 88 0q35-48 70 0', COLORS.white, 3),
    drawRect(-122, -36, 244, 36, COLORS.brick),
    drawRect(44, -36, 78, 36, SHADOW),
    drawLine('M-124-36h248', COLORS.paleStone, 6),
    drawPath(roofPath, COLORS.red),
    drawScaled(0.66, 1, drawPath(roofPath, COLORS.white)),
    drawScaled(0.26, 1, drawPath(roofPath, COLORS.red)),
    drawPath('M0-232C70-216 90-166 138-150H50Q36-200 0-232z', SOFT_SHADOW),
    drawSeries(23, (index) => drawCircle(index * 12 - 132, -148, 6, COLORS.white)),
    drawLine('M0-232v-34M14-258h-30q-6 4 0 8h22M14-262v8', COLORS.gold, 3),
  ];
}
