import { applyLight, applySubjectLight, type Light } from '../../drawing/light';
import { COLORS, SHADOW, SOFT_SHADOW } from '../../drawing/palette';
import { drawSteeple } from '../../drawing/parts/churches';
import { drawGuildhall, drawMarketCross, drawMuseum } from '../../drawing/parts/civic-buildings';
import { drawDog, drawPeople, drawPigeon } from '../../drawing/parts/figures';
import { drawCastle, drawCurtainWall, drawTownGate } from '../../drawing/parts/fortifications';
import { drawRooftops, drawTerrace } from '../../drawing/parts/houses';
import { drawBlossoms, drawPlanter, drawThicket } from '../../drawing/parts/plants';
import {
  drawBunting,
  drawCrate,
  drawStall,
  drawStreetLamp,
} from '../../drawing/parts/street-furniture';
import { drawAt, drawPath, type Markup } from '../../drawing/svg';
import type { Random } from '../../random';
import { drawCobbles, drawRightBough, drawSky, type Scene } from '../backdrops';
import { drawStreetPerspective } from '../street-perspective';

/** Draws `building` on a cobbled street between two terraces. */
function drawStreetFront(light: Light, building: Markup, random: Random): Markup {
  return [
    drawSky(light, 740, [170, 300], random),
    applyLight(
      light,
      0.18,
      [-20, 930].map((x) => drawAt(x, 736, 1.1, drawTerrace(3, random))),
    ),
    drawCobbles(734, random),
    drawPath('M260 750h700l170 36H380z', SOFT_SHADOW),
    applySubjectLight(light, drawAt(600, 752, 1, building)),
    [190, 1010].map((x) => drawAt(x, 830, 1.7, drawStreetLamp())),
    [90, 1110].map((x) => drawAt(x, 880, 1.4, drawPlanter(random))),
    drawPeople(
      [
        [500, 780, 0.9],
        [820, 800, 1.05],
        [350, 850, 1.4],
        [770, 804, 0.7],
      ],
      random,
    ),
    drawAt(430, 854, 1.3, drawDog()),
    [
      [660, 860],
      [720, 876],
    ].map(([x, y]) => drawAt(x, y, 0.8, drawPigeon())),
  ];
}

export const drawMuseumFront: Scene = (light, random) => [
  drawStreetFront(light, drawAt(0, 0, 1.5, drawMuseum(random)), random),
  drawRightBough(random),
];

export const drawGuildhallFront: Scene = (light, random) =>
  drawStreetFront(light, drawAt(0, 0, 1.6, drawGuildhall(random)), random);

export const drawWestGate: Scene = (light, random) => [
  drawSky(light, 740, [150, 380], random),
  applyLight(light, 0.3, [
    drawAt(0, 590, 1.1, drawRooftops(400, random)),
    drawAt(850, 590, 1.1, drawRooftops(400, random)),
    drawAt(600, 720, 0.25, drawSteeple(random)),
    drawAt(490, 744, 0.3, drawTerrace(6, random)),
  ]),
  drawCobbles(740, random),
  drawAt(600, 770, 1.72, [
    [-360, 140].map((x) => drawCurtainWall(x, 220, 110, random)),
    drawPath('M148-110h20l50 110h-70zM-46 0h92l60 50H-20z', SHADOW),
    applySubjectLight(light, drawTownGate(random)),
  ]),
  [-10, 930].map((x) =>
    drawAt(x, 790, 1.1, [
      drawThicket(290, random),
      drawAt(130, 0, 1, drawBlossoms(290, 44, random)),
    ]),
  ),
  [370, 830].map((x) => drawAt(x, 820, 1.35, drawStreetLamp())),
  drawPeople(
    [
      [590, 776, 0.85],
      [700, 860, 1.4],
      [480, 840, 1.25],
    ],
    random,
  ),
  drawRightBough(random),
];

export const drawGateStreet: Scene = (light, random) => [
  drawSky(light, 720, [595, 640], random),
  drawCobbles(706, random),
  applySubjectLight(light, drawAt(600, 722, 1.22, drawTownGate(random))),
  drawStreetPerspective(light, random),
  drawAt(150, 130, 1.2, drawBunting(750, 60)),
  drawPeople(
    [
      [620, 744, 0.7],
      [500, 790, 1.1],
      [720, 860, 1.75],
    ],
    random,
  ),
  drawAt(810, 864, 1.6, drawDog()),
];

export const drawMarketSquare: Scene = (light, random) => [
  drawSky(light, 600, [130, 230], random),
  applyLight(light, 0.34, [
    drawAt(900, 350, 0.55, drawCastle(random)),
    drawAt(700, 400, 0.8, drawThicket(560, random)),
    drawAt(640, 460, 1, drawThicket(600, random)),
  ]),
  applyLight(light, 0.22, drawAt(350, 560, 0.86, drawSteeple(random))),
  applyLight(light, 0.08, drawAt(30, 680, 1.1, drawTerrace(8, random))),
  drawCobbles(678, random),
  drawAt(600, 770, 1.45, applySubjectLight(light, drawMarketCross())),
  drawAt(210, 810, 1.45, applySubjectLight(light, drawStall(COLORS.red, random))),
  drawAt(1000, 820, 1.5, applySubjectLight(light, drawStall(COLORS.teal, random))),
  drawPeople(
    [
      [570, 738, 0.95],
      [400, 840, 1.4],
      [790, 860, 1.55],
      [110, 880, 1.6],
      [736, 866, 1],
    ],
    random,
  ),
  [
    [540, 850],
    [600, 872],
  ].map(([x, y]) => drawAt(x, y, 0.8, drawPigeon())),
  [-60, 600].map((x) => drawAt(x, -6, 1.4, drawBunting(472, 46))),
];

export const drawMarketStall: Scene = (light, random) => [
  drawSky(light, 600, [130, 130], random),
  applyLight(light, 0.3, drawAt(40, 690, 2, drawTerrace(5, random))),
  drawCobbles(688, random),
  drawAt(600, 830, 4.1, [
    drawStall(COLORS.red, random),
    [0, 1].map((variant) => drawAt(variant * 50, 7, 1, drawCrate(variant))),
  ]),
  drawAt(1080, 880, 2.4, drawPlanter(random)),
  drawAt(130, 880, 3.4, drawDog()),
];
