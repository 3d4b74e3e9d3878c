import { applyLight, applySubjectLight, type Light } from '../../drawing/light';
import { COLORS, HIGHLIGHT, SHADOW } from '../../drawing/palette';
import { drawSteeple } from '../../drawing/parts/churches';
import { drawPeople } from '../../drawing/parts/figures';
import { drawRooftops } from '../../drawing/parts/houses';
import { drawPlanter, drawThicket } from '../../drawing/parts/plants';
import { drawStreetLamp } from '../../drawing/parts/street-furniture';
import {
  drawAt,
  drawCircle,
  drawGlow,
  drawLine,
  drawPath,
  drawRadially,
  drawRect,
  drawSeries,
  getCirclePath,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import { drawCobbles, drawHills, drawSky, getBandPath, type Scene } from '../backdrops';

function drawWheel(x: number, radius: number): Markup {
  return drawAt(x, -radius, radius / 40, [
    drawCircle(0, 0, 40, COLORS.iron),
    drawRadially(12, drawLine('M0 0v-33', COLORS.red, 3)),
    drawLine(getCirclePath(0, 0, 34), COLORS.red, 4),
    drawCircle(0, 0, 8, COLORS.gold),
  ]);
}

function drawLocomotive(): Markup {
  return [
    drawPath('M-172-150l-4-52h-6v-10h42v10h-6l-4 52z', COLORS.iron),
    drawPath(getRoundArchPath(-50, -150, 40, 42), COLORS.gold),
    drawLine('M-166-118h10', COLORS.iron, 84),
    drawRect(-140, -160, 200, 86, COLORS.green),
    drawRect(-170, -150, 230, 14, HIGHLIGHT),
    drawRect(-140, -100, 200, 26, SHADOW),
    drawLine('M-138-159v84M-84-159v84M-14-159v84', COLORS.gold, 3),
    drawPath('M50-70v-130h104v70h46v60z', COLORS.green),
    drawPath(
      getRoundArchPath(80, -140, 30, 46) + getRoundArchPath(124, -140, 30, 46),
      COLORS.litGlass,
    ),
    drawLine('M64-122h122v38H64z', COLORS.gold, 2.4),
    drawLine('M42-201q60-14 120 0', COLORS.iron, 10),
    drawRect(-196, -66, 396, 34, COLORS.iron),
    drawLine('M-208-70h410M-206-70v22h-14', COLORS.red, 10),
    drawWheel(-160, 24),
    [-76, 18, 112].map((x) => drawWheel(x, 43)),
    drawLine('M-150-48l88 20h188', COLORS.paleStone, 6),
    drawGlow(-206, -90, 90, COLORS.lampHalo),
    drawCircle(-206, -88, 9, COLORS.gold),
  ];
}

function drawCarriage(): Markup {
  return [
    [50, 110].map((x) => drawWheel(x, 24)),
    drawRect(0, -180, 340, 136, '#9c2f3a'),
    drawRect(0, -172, 340, 66, COLORS.paleStone),
    drawSeries(6, (index) => drawRect(16 + index * 54, -162, 38, 46, COLORS.litGlass)),
    drawLine('M2-184h340M-14-48h354', COLORS.iron, 14),
  ];
}

function drawSteam(light: Light, random: Random): Markup {
  const puffs = Array.from({ length: 26 }, (_, index) => ({
    x: index ** 1.6 * 3.6 + random.getNumber(-8, 8),
    y: -Math.sqrt(index) * 50 + random.getNumber(-1.6, 1.6) * index,
    radius: 18 + index * random.getNumber(1.8, 3),
  }));
  return applyLight(light, 0.05, [
    puffs.map(({ x, y, radius }) => drawCircle(x + 5, y + 9, radius, '#d5dcee')),
    puffs.map(({ x, y, radius }) => drawCircle(x - 2, y - 3, radius * 0.92, COLORS.white)),
  ]);
}

export const drawStation: Scene = (light, random) => [
  drawSky(light, 640, [180, 400], random),
  drawHills(light, 580),
  applyLight(light, 0.3, [
    drawAt(210, 640, 0.5, drawSteeple(random)),
    drawAt(0, 650, 0.7, drawRooftops(1800, random)),
  ]),
  applyLight(light, 0.15, drawAt(0, 716, 1, drawThicket(1250, random))),
  drawPath(getBandPath(710, 790), '#8d7f86'),
  drawLine('M0 752H1200', COLORS.iron, 8),
  drawAt(352, 410, 1, drawSteam(light, random)),
  drawAt(
    600,
    748,
    1.55,
    applySubjectLight(light, [drawAt(216, 0, 1, drawCarriage()), drawLocomotive()]),
  ),
  drawCobbles(776, random),
  drawLine('M0 778H1200', COLORS.white, 9),
  drawAt(130, 860, 2.3, drawStreetLamp()),
  drawAt(1090, 885, 1.5, drawPlanter(random)),
  drawPeople(
    [
      [230, 870, 1.8],
      [930, 866, 1.8],
      [300, 874, 1.15],
    ],
    random,
  ),
];
