import {
  applyLight,
  applySubjectLight,
  formatRgbColor,
  LIGHTS,
  type Light,
} from '../../drawing/light';
import {
  COLORS,
  HIGHLIGHT,
  shadeColor,
  SHADOW,
  SOFT_SHADOW,
  WALL_COLORS,
} from '../../drawing/palette';
import { drawDog, drawPerson } from '../../drawing/parts/figures';
import { drawAwning, drawWindow, drawWindowBox } from '../../drawing/parts/houses';
import { drawWall } from '../../drawing/parts/masonry';
import { drawBlossoms, drawIvy, drawPlanter } from '../../drawing/parts/plants';
import { drawCafeTable, drawLantern } from '../../drawing/parts/street-furniture';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawLine,
  drawMirrored,
  drawPath,
  drawRect,
  drawRotated,
  drawScaled,
  drawSeries,
  getCirclePath,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import { drawCobbles, PICTURE_WIDTH } from '../backdrops';
import type { Display } from './displays';
import { drawIcon } from './goods';
import { drawLettering } from './lettering';
import {
  drawShelf,
  drawShopWindow,
  INTERIOR_COLORS,
  WINDOW_HEIGHT,
  WINDOW_WIDTH,
} from './shop-window';

/** The paints that the `shopfront` of a place can name. */
export const PAINTS = {
  black: { woodwork: '#2b2f42', lettering: '#f7cd62' },
  blue: { woodwork: '#3f7fbf', lettering: '#fffaf0' },
  cream: { woodwork: '#efdcb4', lettering: '#5a2f2a' },
  green: { woodwork: '#25664c', lettering: '#f9d878' },
  mustard: { woodwork: '#e8ab33', lettering: '#3a2630' },
  navy: { woodwork: '#26407a', lettering: '#f9d878' },
  plum: { woodwork: '#73305c', lettering: '#fde9c4' },
  red: { woodwork: '#b93435', lettering: '#fde9c4' },
  rose: { woodwork: '#ee9aa6', lettering: '#5a2440' },
  teal: { woodwork: '#1c8486', lettering: '#fffaf0' },
};

interface Shop {
  name: string;
  paint: { woodwork: string; lettering: string };
  display: Display;
}

const PAVEMENT_Y = 790;

// The functions below draw around the middle of the shop's threshold, with the door on the right.

function drawTimberedWall(): Markup {
  const beams = drawLine(
    'M0-320v80M76-320v80M140-320v80M202-320V-3M0-244h202M0-250l76-70M140-250l62-70M150-110h52l-52 100',
    COLORS.timber,
    8,
  );
  return [drawRect(-206, -320, 412, 320, COLORS.paleStone), beams, drawMirrored(beams)];
}

function drawGlazingBars(color: string, random: Random): Markup {
  const arches = [80, 240, 400].map((x) =>
    getRoundArchPath(x, WINDOW_HEIGHT, 152, WINDOW_HEIGHT - 4),
  );
  const transomLights = drawSeries(12, (index) =>
    drawRect(index * 40 + 2, 0, 36, 34, [COLORS.teal, COLORS.gold, COLORS.red][index % 3]),
  );
  return random.pickItem([
    drawLine(`M160 0v${WINDOW_HEIGHT}M320 0v${WINDOW_HEIGHT}M0 40h${WINDOW_WIDTH}`, color, 6),
    drawPath(`M0 0h${WINDOW_WIDTH}v${WINDOW_HEIGHT}H0z${arches.join('')}`, color),
    [drawRect(0, 0, WINDOW_WIDTH, 42, color), transomLights],
  ]);
}

function drawBuilding(random: Random): Markup {
  const [wallColor, leftColor, rightColor] = [0, 1, 2].map(() => random.pickItem(WALL_COLORS));
  return drawAt(0, 0, 2.5, [
    drawWall(-240, 50, 320, shadeColor(leftColor), random),
    drawWall(190, 50, 320, shadeColor(rightColor), random),
    random.getBoolean(0.3) ? drawTimberedWall() : drawWall(-206, 412, 320, wallColor, random),
    [-108, 0, 108].map((x) =>
      drawAt(x, -262, 1.6, [drawWindow(0, 0, random), drawWindowBox(random)]),
    ),
    drawLine('M-206-320V-2M206-320V-2', COLORS.iron, 4),
  ]);
}

function drawDoor({ paint }: Shop): Markup {
  return [
    drawRect(170, -430, 170, 430, shadeColor(paint.woodwork)),
    applyLight(LIGHTS.day, 0, [
      drawGradient('M196-320h118v180H196zM196-350a59 62 0 0 1 118 0z', INTERIOR_COLORS),
      drawLine('M230-250l25-26 25 26', COLORS.timber, 1.6),
      drawRect(207, -252, 96, 32, COLORS.white),
      drawAt(255, -236, 0.36, drawLettering('Welcome', 230, COLORS.red)),
    ]),
    drawLine('M255-350v-62m0 62l-42-44m42 44l42-44', shadeColor(paint.woodwork), 4),
    drawLine('M198-104h114v72H198z', paint.woodwork, 4),
    drawLine('M236-122h38M184-170v30', COLORS.gold, 8),
    drawRect(160, -10, 190, 14, COLORS.paleStone),
  ];
}

function drawWoodwork({ woodwork }: Shop['paint']): Markup {
  return [
    drawPath('M380-570l44 20-16 110V0h-28z', SHADOW),
    drawRect(-380, -560, 760, 560, woodwork),
    drawRect(-400, -582, 800, 24, woodwork),
    drawRect(-400, -582, 800, 8, HIGHLIGHT),
    drawPath('M-380-558h760v10h-760zM-380-446h760v8h-760z', SHADOW),
    drawSeries(3, (index) =>
      drawLine(`M${index * 162 - 332} -82h140v56h-140z`, shadeColor(woodwork), 4),
    ),
    [-380, 352].map((x) => [
      drawRect(x, -438, 28, 438, HIGHLIGHT),
      drawLine(`M${x + 9} -410v320m10 0v-320`, SOFT_SHADOW, 3),
      drawPath(`M${x - 4} -558h36v90q0 30-18 36q-18-6-18-36z`, shadeColor(woodwork)),
    ]),
  ];
}

function drawHangingSign({ paint, display }: Shop): Markup {
  return [
    drawLine('M-62-74H62M-24-74v30M24-74v30', COLORS.iron, 5),
    drawCircle(10, 12, 54, SOFT_SHADOW),
    drawCircle(0, 0, 54, paint.woodwork),
    drawLine(getCirclePath(0, 0, 47), paint.lettering, 2.4),
    drawAt(0, 26, 1, drawIcon(display.emblemPath, paint.lettering)),
  ];
}

function drawPavementDisplay(display: Display, random: Random): Markup {
  switch (display.layout) {
    case 'tables':
      return drawAt(0, 70, 3, drawCafeTable(random));
    case 'shelves':
      return [
        drawEllipse(0, 52, 170, 9, SOFT_SHADOW),
        drawLine('M-140 50l36-76m0 76l-36-76M64 50l36-76m0 76l-36-76', COLORS.timber, 6),
        drawAt(-164, -28, 0.6, drawShelf(display, 4, 0, random)),
      ];
    case 'showcase':
      return drawAt(0, 56, 2.6, drawDog());
  }
}

function drawWallDecoration(random: Random): Markup {
  const climbingRose = drawAt(-30, 0, 1.8, [
    drawIvy(420, random),
    drawIvy(420, random),
    drawRotated(6, drawBlossoms(30, 400, random)),
  ]);
  const lantern = drawAt(0, -370, 2.2, [drawLine('M0 0v16', COLORS.iron, 4), drawLantern()]);
  return random.pickItem([climbingRose, lantern]);
}

function drawDisplayWindow({ paint, display }: Shop, random: Random): Markup {
  const awning = [
    drawRect(-240, 50, WINDOW_WIDTH, 40, SOFT_SHADOW),
    drawAwning(500, 50, 15, paint.woodwork),
  ];
  return [
    drawAt(-WINDOW_WIDTH / 2, -430, 1, [
      drawShopWindow(display, random),
      drawGlazingBars(paint.woodwork, random),
      drawRect(-10, WINDOW_HEIGHT, WINDOW_WIDTH + 20, 12, shadeColor(paint.woodwork)),
    ]),
    random.getBoolean(0.45) ? drawAt(0, -442, 1, awning) : [],
    drawAt(0, 50, 1, drawScaled(1, 0.16, drawGlow(0, 0, 480, COLORS.lampHalo))),
    drawPavementDisplay(display, random),
  ];
}

export function drawShopfront(shop: Shop, light: Light, random: Random): Markup {
  const doorSide = random.pickItem([-1, 1]);
  const passerBy = drawAt(-450 * doorSide, 70, 3.2, drawScaled(doorSide, 1, drawPerson(random)));
  return [
    drawCobbles(PAVEMENT_Y, random),
    drawAt(PICTURE_WIDTH / 2, PAVEMENT_Y, 1, [
      drawBuilding(random),
      drawRect(-600, 0, PICTURE_WIDTH, 14, SOFT_SHADOW),
      applySubjectLight(light, [
        drawWoodwork(shop.paint),
        drawAt(0, -500, 1, drawLettering(shop.name, 650, formatRgbColor(shop.paint.lettering))),
        drawAt(255 * (doorSide - 1), 0, 1, drawDoor(shop)),
        drawAt(-100 * doorSide, 0, 1, drawDisplayWindow(shop, random)),
        drawAt(-452 * doorSide, -420, 1, drawHangingSign(shop)),
      ]),
      drawPath('M600-790v420L60-790z', SOFT_SHADOW),
      drawAt(450 * doorSide, 0, 1, [
        drawWallDecoration(random),
        drawAt(0, 30, 1.8, drawPlanter(random)),
      ]),
      random.getBoolean(0.6) ? passerBy : drawAt(-450 * doorSide, 30, 1.8, drawPlanter(random)),
    ]),
  ];
}
