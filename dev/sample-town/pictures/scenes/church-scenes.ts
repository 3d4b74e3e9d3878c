import { applyShade, applySubjectLight } from '../../drawing/light';
import { COLORS, shadeColor, SOFT_SHADOW } from '../../drawing/palette';
import { drawChurch, drawPrioryRuins, drawRoseWindow } from '../../drawing/parts/churches';
import { drawPeople } from '../../drawing/parts/figures';
import { drawColumn } from '../../drawing/parts/masonry';
import { drawBough, drawThicket, drawTree, drawWildflowers } from '../../drawing/parts/plants';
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
  drawTranslucent,
  getPointedArchPath,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import {
  drawCobbles,
  drawHills,
  drawLawn,
  drawSky,
  drawTreeLine,
  getBandPath,
  type Scene,
} from '../backdrops';
import { drawStreetPerspective } from '../street-perspective';

export const drawChurchyard: Scene = (light, random) => [
  drawSky(light, 720, [180, 480], random),
  drawHills(light, 700),
  drawTreeLine(light, 730, random),
  drawLawn(724, random),
  drawPath('M360 750h560l170 34H470z', SOFT_SHADOW),
  drawPath('M384 750h56q20 60 170 90t170 60H470q30-50-30-84t-56-66z', COLORS.paving),
  drawAt(430, 752, 1.2, drawChurch(random)),
  [
    [690, 800],
    [770, 812],
    [850, 796],
    [270, 806],
  ].map(([x, y]) => [
    drawEllipse(x + 18, y, 30, 4, SOFT_SHADOW),
    drawPath(getRoundArchPath(x + 5, y, 26, 42), shadeColor(COLORS.paleStone)),
    drawPath(getRoundArchPath(x, y, 26, 42), COLORS.paleStone),
  ]),
  drawAt(110, 820, 1.7, drawTree(random)),
  drawAt(1090, 830, 1.9, drawTree(random)),
  drawPeople(
    [
      [520, 850, 1.05],
      [572, 856, 1.1],
    ],
    random,
  ),
  [-10, 850].map((x) => drawAt(x, 912, 0.85, drawWildflowers(440, random))),
];

export const drawChurchStreet: Scene = (light, random) => [
  drawSky(light, 720, [480, 470], random),
  drawTreeLine(light, 716, random),
  drawCobbles(710, random),
  applySubjectLight(light, drawAt(610, 716, 1.14, drawChurch(random))),
  drawStreetPerspective(light, random),
  drawPeople(
    [
      [560, 740, 0.7],
      [720, 790, 1.15],
      [470, 850, 1.7],
      [540, 856, 1.6],
    ],
    random,
  ),
];

export const drawNave: Scene = (_light, random) => {
  const glassColors = [COLORS.blue, COLORS.red, COLORS.gold, '#4fb4ea', COLORS.teal];
  const drawLancet = (x: number): Markup => {
    const path = getPointedArchPath(x, 730, 52, 150);
    const panes = drawSeries(32, (index) =>
      drawRect(
        x - 26 + (index % 4) * 13,
        580 + Math.floor(index / 4) * 19,
        11.5,
        17.5,
        random.pickItem(glassColors),
      ),
    );
    return [drawPath(path, COLORS.iron), drawClipped(path, panes), drawLine(path, COLORS.stone, 6)];
  };
  const vaultColors = ['#6d5578', '#4a3c66', '#2c2750'];
  return [
    drawGradient(getBandPath(0, 780), ['#6a5480', '#b98f86']),
    drawGlow(600, 340, 460, '#ffd9a0'),
    drawAt(600, 340, 2.1, drawRoseWindow()),
    [440, 520, 600, 680, 760].map(drawLancet),
    drawGradient(getBandPath(770, 900), ['#a5808a', '#5a4670']),
    drawSeries(60, () =>
      drawEllipse(
        random.getNumber(480, 720),
        random.getNumber(785, 895),
        22,
        5,
        `${random.pickItem(glassColors)}80`,
      ),
    ),
    [0, 1, 2].map((index) =>
      drawGradient(`M${450 + index * 110} 300h70l${60 + index * 40} 600h-150z`, [
        '#ffe9c000',
        '#ffe9c030',
        '#ffe9c008',
      ]),
    ),
    vaultColors.map((color, index) => {
      const archPath = getPointedArchPath(
        600,
        800 + index * 50,
        640 + index * 210,
        860 + index * 190,
      );
      return [
        drawPath(`M0-400H1200V${800 + index * 50}H0z${archPath}`, color),
        drawLine(archPath.replace('z', ''), '#ffd9a038', 12),
        [-1, 1].map((side) =>
          drawTranslucent(
            0.42 - index * 0.1,
            drawColumn(
              600 + side * (345 + index * 110),
              800 + index * 50,
              40 + index * 8,
              330 + index * 70,
            ),
          ),
        ),
      ];
    }),
    drawSeries(3, (row) =>
      [-1, 1].map((side) => {
        const [x, y] = [600 + side * (90 + row * 44), 790 + row * 38];
        return [
          drawRect(x, y, side * (250 + row * 110), 70, COLORS.timber),
          drawLine(`M${x} ${y + 70}v-78m0 8h${side * (250 + row * 110)}`, COLORS.wood, 7 + row * 2),
        ];
      }),
    ),
  ];
};

export const drawPriory: Scene = (light, random) => [
  drawSky(light, 730, [600, 520], random),
  drawHills(light, 760),
  drawTreeLine(light, 770, random),
  drawLawn(756, random),
  drawPath('M130 780h940l130 70H700l-40-40H540l-20 40H200z', SOFT_SHADOW),
  drawAt(
    600,
    782,
    1.6,
    light.celestialBody === 'sun'
      ? applyShade(light, drawPrioryRuins(random))
      : drawPrioryRuins(random),
  ),
  [60, 1010].map((x) => drawAt(x, 800, 1, drawThicket(200, random))),
  drawPeople(
    [
      [690, 840, 1.15],
      [746, 844, 1.05],
    ],
    random,
  ),
  drawBough(random),
  drawAt(-10, 920, 0.85, drawWildflowers(1440, random)),
];
