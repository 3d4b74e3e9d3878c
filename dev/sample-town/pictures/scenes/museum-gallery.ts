import { applyLight, LIGHTS } from '../../drawing/light';
import { COLORS, SHADOW, SOFT_SHADOW } from '../../drawing/palette';
import { drawAmmonite } from '../../drawing/parts/civic-buildings';
import { drawPeople } from '../../drawing/parts/figures';
import {
  drawAt,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import { getBandPath, PICTURE_HEIGHT, type Scene } from '../backdrops';
import { drawPriory } from './church-scenes';
import { drawJubileeBridge } from './river-scenes';

function drawPainting(scene: Markup): Markup {
  return [
    drawRect(-50, -40, 1400, 1100, SHADOW),
    drawRect(-100, -100, 1400, 1100, COLORS.gold),
    drawRect(-36, -36, 1272, 972, COLORS.wood),
    drawClipped(getBandPath(0, PICTURE_HEIGHT), scene),
  ];
}

export const drawMuseumGallery: Scene = (_light, random) => [
  drawGradient(getBandPath(0, 700), ['#123f4d', '#1f6f72']),
  drawPath(getBandPath(590, 700), '#17505a'),
  drawLine('M0 590H1200M0 696H1200M0 60H1200', COLORS.stone, 8),
  drawGradient(getBandPath(700, 900), ['#c98d52', '#8a5433']),
  drawSeries(21, (index) =>
    drawLine(`M${index * 60} 702L${index * 110 - 500} 900`, SOFT_SHADOW, 2),
  ),
  drawPath(getRoundArchPath(600, 700, 500, 600), COLORS.paleStone),
  drawGradient(getRoundArchPath(600, 700, 460, 580), ['#5e1f33', '#a83a3c']),
  drawGlow(600, 420, 300, '#ffd9a0'),
  drawAt(
    70,
    280,
    0.18,
    drawPainting(applyLight(LIGHTS.sunset, 0, drawPriory(LIGHTS.sunset, random))),
  ),
  drawAt(914, 280, 0.18, drawPainting(drawJubileeBridge(LIGHTS.day, random))),
  drawEllipse(630, 780, 260, 20, SHADOW),
  drawLine('M550 620v-80M650 620v-80', COLORS.iron, 9),
  drawAt(590, 410, 2, drawAmmonite()),
  drawRect(440, 620, 320, 160, COLORS.paleStone),
  drawPath('M440 630h320v150h-50V646H440z', SOFT_SHADOW),
  drawRect(426, 610, 348, 22, COLORS.white),
  drawRect(550, 680, 100, 44, COLORS.gold),
  drawLine('M566 695h68m-58 14h48', COLORS.timber, 3),
  drawPeople(
    [
      [270, 850, 3.1],
      [900, 840, 3],
      [370, 860, 1.9],
    ],
    random,
  ),
];
