import { applyShade, type Light } from '../drawing/light';
import {
  ACCENT_COLORS,
  COLORS,
  shadeColor,
  SHADOW,
  SOFT_SHADOW,
  WALL_COLORS,
} from '../drawing/palette';
import { drawBlossoms, drawFoliage } from '../drawing/parts/plants';
import { drawLantern } from '../drawing/parts/street-furniture';
import {
  drawAt,
  drawLine,
  drawMirrored,
  drawPath,
  drawSeries,
  getPolygonPath,
  type Markup,
} from '../drawing/svg';
import type { Random } from '../random';

const VANISHING_POINT = { x: 600, y: 660 };
/** At depth 1: the wall's distance from the street's axis, and the ground's distance below the eye. */
const WALL_OFFSET = 640;
const EYE_HEIGHT = 230;
/** The depths at which one house ends and the next begins, from far to near. */
const PARTY_WALL_DEPTHS = [3.7, 2.95, 2.3, 1.75, 1.3, 0.92];
const STOREY_BASES = [330, 560];

/** Maps a fraction of a house's width, a height and a distance from its wall to picture coordinates. */
type Projection = (ratio: number, height: number, overhang?: number) => [x: number, y: number];

function createProjection(nearDepth: number, farDepth: number): Projection {
  return (ratio, height, overhang = 0) => {
    const depth = nearDepth + (farDepth - nearDepth) * ratio;
    return [(overhang - WALL_OFFSET) / depth, (EYE_HEIGHT - height) / depth];
  };
}

function getPanelPath(
  project: Projection,
  from: number,
  to: number,
  bottom: number,
  top: number,
): string {
  return getPolygonPath([
    project(from, bottom),
    project(from, top),
    project(to, top),
    project(to, bottom),
  ]);
}

function drawUpperWindow(project: Projection, ratio: number, base: number, random: Random): Markup {
  const glassColor = random.pickItem([COLORS.litGlass, COLORS.glass]);
  return [
    drawPath(getPanelPath(project, ratio - 0.02, ratio + 0.2, base + 14, base + 30), SHADOW),
    drawPath(
      getPanelPath(project, ratio - 0.01, ratio + 0.19, base + 28, base + 176),
      COLORS.white,
    ),
    [0.01, 0.097].map((offset) =>
      [40, 106].map((height) =>
        drawPath(
          getPanelPath(
            project,
            ratio + offset,
            ratio + offset + 0.073,
            base + height,
            base + height + 59,
          ),
          glassColor,
        ),
      ),
    ),
  ];
}

function drawShop(project: Projection, color: string): Markup {
  const stripeCount = 9;
  return [
    drawPath(getPanelPath(project, 0.04, 0.96, 0, 310), color),
    [0.1, 0.38].map((ratio) =>
      drawPath(getPanelPath(project, ratio, ratio + 0.25, 64, 240), COLORS.litGlass),
    ),
    drawPath(getPanelPath(project, 0.72, 0.9, 0, 240), shadeColor(color)),
    drawSeries(stripeCount, (index) => {
      const [from, to] = [0.05 + index * 0.1, 0.15 + index * 0.1];
      const stripePath = getPolygonPath([
        project(from, 305),
        project(to, 305),
        project(to, 250, 80),
        project(to, 230, 80),
        project(from, 230, 80),
        project(from, 250, 80),
      ]);
      return drawPath(stripePath, index % 2 === 0 ? color : COLORS.white);
    }),
    drawPath(
      getPolygonPath([
        project(0.05, 305),
        project(0.05, 250, 80),
        project(0.05, 230, 80),
        project(0.05, 230),
      ]),
      shadeColor(color),
    ),
  ];
}

function drawFacade(index: number, colorOffset: number, random: Random): Markup {
  const [farDepth, nearDepth] = PARTY_WALL_DEPTHS.slice(index);
  const project = createProjection(nearDepth, farDepth);
  const eavesHeight = random.getNumber(770, 850);
  const gable = [project(0, eavesHeight), project(0.5, eavesHeight + 240), project(1, eavesHeight)];
  const overhang = [
    project(1, eavesHeight, 36),
    project(0.5, eavesHeight + 240, 36),
    project(0, eavesHeight, 36),
  ];
  const basket = [
    drawLine('M0 0h46v22M0 20L22 0', COLORS.iron, 2.4),
    drawFoliage(46, 42, 24, random),
    drawAt(46, 54, 0.7, drawBlossoms(56, 40, random)),
  ];
  const lantern = [
    drawLine('M0 20h40M0 44l26-24', COLORS.iron, 2.4),
    drawAt(40, 20, 1, drawLantern()),
  ];
  return [
    drawPath(
      getPolygonPath([project(0, 0), ...gable, project(1, 0)]),
      WALL_COLORS[(index + colorOffset) % WALL_COLORS.length],
    ),
    drawPath(getPolygonPath([...gable, ...overhang]), COLORS.timber),
    drawLine(`M${overhang.join(' ')}`, COLORS.tile, 16 / nearDepth),
    drawPath(getPanelPath(project, 0, 0.03, 0, eavesHeight), SHADOW),
    drawPath(
      getPanelPath(project, 0.42, 0.58, eavesHeight + 10, eavesHeight + 100),
      COLORS.litGlass,
    ),
    STOREY_BASES.map((base) => [
      drawPath(getPanelPath(project, 0, 1, base - 16, base - 4), SOFT_SHADOW),
      [0.12, 0.41, 0.7].map((ratio) => drawUpperWindow(project, ratio, base, random)),
    ]),
    drawShop(project, ACCENT_COLORS[(index + colorOffset) % ACCENT_COLORS.length]),
    drawAt(
      ...project(0.96, 470),
      2.2 / farDepth,
      (index + colorOffset) % 2 === 0 ? basket : lantern,
    ),
  ];
}

/** Both sides of a street in one-point perspective. Its far end spans x = 430 to 770 at y = 722. */
export function drawStreetPerspective(light: Light, random: Random): Markup {
  const drawSide = (colorOffset: number): Markup =>
    drawSeries(PARTY_WALL_DEPTHS.length - 1, (index) => drawFacade(index, colorOffset, random));

  return drawAt(VANISHING_POINT.x, VANISHING_POINT.y, 1, [
    drawPath('M-173 62h90l-30 14 50 8-70 16 70 16-100 18 90 24-130 24 100 34-90 24H-660z', SHADOW),
    applyShade(light, drawSide(0)),
    drawMirrored(drawSide(5)),
  ]);
}
