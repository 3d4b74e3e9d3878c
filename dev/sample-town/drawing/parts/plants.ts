import type { Random } from '../../random';
import { COLORS, FLOWER_COLORS, FOLIAGE_COLORS, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRadially,
  drawRect,
  drawRotated,
  drawSeries,
  joinMarkup,
  type Markup,
} from '../svg';

const [DEEP_LEAF, DARK_LEAF, LEAF, BRIGHT_LEAF] = FOLIAGE_COLORS;
const SCALLOP_COUNT = 11;

function drawLeafMass(x: number, y: number, radius: number, fill: string, random: Random): string {
  const points = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
    const angleRad = ((index + random.getNumber(-0.25, 0.25)) * 2 * Math.PI) / SCALLOP_COUNT;
    const distance = radius * random.getNumber(0.86, 1.04);
    return `${Math.round(x + Math.cos(angleRad) * distance)} ${Math.round(y + Math.sin(angleRad) * distance * 0.76)}`;
  });
  const arcRadius = Math.round(radius * 0.32);
  return drawPath(`M${[...points, points[0]].join(`A${arcRadius} ${arcRadius} 0 0 1 `)}`, fill);
}

type Clump = [x: number, y: number, radius: number];

/** Paints one tone of all `clumps` at a time, so that they merge. The light is from the upper left. */
function drawCanopy(clumps: Clump[], random: Random): Markup {
  return FOLIAGE_COLORS.map((color, toneIndex) =>
    clumps.map(([x, y, radius]) => {
      const shift = radius * toneIndex * random.getNumber(0.11, 0.17);
      return drawLeafMass(x - shift, y - shift, radius * (1 - toneIndex * 0.22), color, random);
    }),
  );
}

export function drawFoliage(x: number, y: number, radius: number, random: Random): Markup {
  return drawCanopy([[x, y, radius]], random);
}

function drawLooseLeaves(color: string, random: Random): string {
  const leaves = drawSeries(34, () => {
    const [angleRad, distance] = [random.getNumber(0, 2 * Math.PI), random.getNumber(20, 104)];
    return `M${Math.round(Math.cos(angleRad) * distance)} ${Math.round(Math.sin(angleRad) * distance * 0.8 - 182)}q0-5 7-5q0 5-7 5z`;
  });
  return drawPath(joinMarkup(leaves), color);
}

export function drawTree(random: Random): Markup {
  const drawTier = (y: number, xs: number[]): Markup =>
    drawCanopy(
      xs.map((x) => [
        x + random.getNumber(-7, 7),
        y + random.getNumber(-13, 13),
        random.getNumber(28, 42),
      ]),
      random,
    );
  return [
    drawEllipse(50, 0, 96, 9, SOFT_SHADOW),
    drawLeafMass(6, -168, 98, DEEP_LEAF, random),
    drawPath(
      'M-15 0q9-30 6-72l-36-44 8-4 34 32 4-50h10v56l36-36 6 6-42 48q-2 40 7 64z',
      COLORS.timber,
    ),
    drawTier(-246, [-22, 18]),
    drawTier(-212, [-58, -20, 20, 56]),
    drawTier(-170, [-82, -44, -6, 48, 82]),
    drawTier(-128, [-84, -48, 50, 86]),
    [DARK_LEAF, LEAF, BRIGHT_LEAF].map((color) => drawLooseLeaves(color, random)),
  ];
}

export function drawPoplar(): Markup {
  return [
    drawRect(-3, -24, 6, 24, COLORS.timber),
    drawPath('M0-230C22-190 34-110 28-56Q24-16 0-16T-28-56C-34-110-22-190 0-230z', DEEP_LEAF),
    drawPath(
      'M0-230q12 40 2 62q12 30 0 56q10 30-4 52q4 30-8 43Q-25-22-28-56C-34-110-22-190 0-230z',
      LEAF,
    ),
  ];
}

/** Bushes or distant tree tops from the origin to `width`. */
export function drawThicket(width: number, random: Random): Markup {
  const drawRow = (pitch: number, minY: number, maxY: number): Markup =>
    drawCanopy(
      Array.from({ length: Math.ceil(width / pitch) }, (_, index) => [
        (index + random.getNumber(-0.3, 0.3)) * pitch,
        random.getNumber(minY, maxY),
        random.getNumber(28, 54),
      ]),
      random,
    );
  return [drawRow(74, -54, -26), drawRow(48, -22, -4)];
}

export function drawBlossoms(width: number, height: number, random: Random): Markup {
  const colors = [random.pickItem(FLOWER_COLORS.slice(0, 2)), random.pickItem(FLOWER_COLORS)];
  return colors.map((color, index) => {
    const dots = drawSeries(
      Math.round((width * height) / 170),
      () =>
        `M${Math.round(random.getNumber(-width / 2, width / 2))} ${Math.round(random.getNumber(-height, 0))}h.1`,
    );
    return drawLine(joinMarkup(dots), color, 8 - index * 2.5);
  });
}

export function drawPlanter(random: Random): Markup {
  return [
    drawEllipse(22, 0, 48, 7, SOFT_SHADOW),
    drawPath('M-32-44h64l-7 42q-25 7-50 0z', COLORS.wood),
    drawPath('M12-44h20l-7 42-16 3z', SHADOW),
    drawLine('M-29-28q29 6 58 0M-26-11q26 6 52 0', COLORS.timber, 2.5),
    drawFoliage(0, -62, 42, random),
    drawAt(0, -44, 1, drawBlossoms(64, 42, random)),
  ];
}

/** Tall grass with flower heads from the origin to `width`, for a foreground. */
export function drawWildflowers(width: number, random: Random): Markup {
  return drawSeries(Math.round(width / 7), (index) => {
    const [lean, height] = [random.getNumber(-22, 22), random.getNumber(36, 112)];
    const flower = [
      drawRadially(5, drawCircle(0, -5, 4.4, random.pickItem(FLOWER_COLORS))),
      drawCircle(0, 0, 2.8, COLORS.gold),
    ];
    return [
      drawPath(
        `M${index * 7} 0q0 ${-height * 0.6} ${lean} ${-height}q${4 - lean} ${height * 0.4} ${8 - lean} ${height}z`,
        random.pickItem([DEEP_LEAF, DARK_LEAF, LEAF]),
      ),
      random.getBoolean(0.36) ? drawAt(index * 7 + lean, -height, 1, flower) : [],
    ];
  });
}

export function drawReeds(random: Random): Markup {
  return drawSeries(30, (index) => {
    const [x, lean, height] = [
      index * 6 - 90,
      random.getNumber(-44, 44),
      random.getNumber(80, 210),
    ];
    return [
      drawPath(
        `M${x} 0q0 ${-height * 0.7} ${lean} ${-height}Q${x + 5} ${-height * 0.6} ${x + 8} 0z`,
        random.pickItem([DEEP_LEAF, DEEP_LEAF, DARK_LEAF, LEAF]),
      ),
      index % 5 === 0
        ? [
            drawLine(`M${x} 0v${-height - 14}`, DEEP_LEAF, 2.5),
            drawLine(`M${x} ${-height}v28`, COLORS.timber, 9),
          ]
        : [],
    ];
  });
}

/** A leafy branch that hangs into the picture from its top left corner. */
export function drawBough(random: Random): Markup {
  const drawLeaves = (color: string, count: number): Markup =>
    drawSeries(count, () => {
      const x = random.getNumber(-10, 370);
      const y = random.getNumber(-20, 190 - x * 0.42);
      return drawAt(
        x,
        y,
        random.getNumber(0.8, 1.3),
        drawRotated(random.getNumber(-70, 30), drawPath('M0 0q17 18 0 44q-17-26 0-44z', color)),
      );
    });
  return [
    drawLeaves(DEEP_LEAF, 130),
    drawLine('M-10 40q150 30 340-10M60 52q50 40 70 100M170 50q50 20 80 56', COLORS.timber, 6),
    drawLeaves(DARK_LEAF, 70),
    drawLeaves(LEAF, 40),
    drawLeaves(BRIGHT_LEAF, 12),
  ];
}

/** A climber that leans to the right and narrows towards `height`. */
export function drawIvy(height: number, random: Random): Markup {
  return drawSeries(Math.round(height / 3), () => {
    const ratio = random.getNumber(0, 1);
    const x = ratio * 44 + random.getNumber(-26, 26) * (1.3 - ratio);
    return drawLeafMass(
      x,
      -ratio * height,
      random.getNumber(8, 15),
      random.pickItem([DEEP_LEAF, DARK_LEAF, LEAF]),
      random,
    );
  });
}
