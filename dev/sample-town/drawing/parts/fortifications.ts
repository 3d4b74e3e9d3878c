import type { Random } from '../../random';
import { COLORS, shadeColor, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  getPointedArchPath,
  getRoundArchPath,
  type Markup,
} from '../svg';
import { drawWindow } from './houses';
import {
  drawBattlements,
  drawClock,
  drawCupola,
  drawFlag,
  drawRoundTower,
  drawShield,
  drawStonework,
  drawWall,
} from './masonry';

export function drawCurtainWall(x: number, width: number, height: number, random: Random): Markup {
  return [
    drawWall(x, width, height, COLORS.stone, random),
    drawBattlements(x, -height, width, COLORS.stone),
    drawRect(x, 14 - height, width, 4, SOFT_SHADOW),
  ];
}

function drawKeep(random: Random): Markup {
  const sideColor = shadeColor(COLORS.stone);
  return [
    drawAt(0, -290, 1.5, drawFlag(COLORS.red)),
    drawWall(50, 56, 290, sideColor, random),
    drawBattlements(50, -290, 56, sideColor),
    drawCurtainWall(-90, 140, 290, random),
    [-58, -20, 18].map((x) => [
      drawPath(getRoundArchPath(x, -222, 22, 40), COLORS.paleStone),
      drawPath(
        getRoundArchPath(x, -224, 14, 33) + getRoundArchPath(x, -172, 9, 24),
        COLORS.litGlass,
      ),
    ]),
    drawAt(-98, 0, 1, drawRoundTower(38, 322, 'cone', random)),
  ];
}

export function drawCastle(random: Random): Markup {
  return [
    drawAt(160, 0, 1, drawRoundTower(54, 226, 'cone', random)),
    drawRect(-210, -150, 110, 60, shadeColor(COLORS.stone)),
    drawPath('M-216-146l20-44h96v44z', COLORS.slate),
    drawKeep(random),
    drawGradient('M-117-210h223v110h-223zM133-190h54v90h-54z', ['#2a287000', SHADOW]),
    drawCurtainWall(-240, 480, 104, random),
    [-204, 78].map((x) => drawPath(`M${x} -104h14l40 104h-54z`, SHADOW)),
    drawCurtainWall(-40, 80, 136, random),
    drawPath(getPointedArchPath(0, 0, 56, 84), COLORS.paleStone),
    drawPath(getPointedArchPath(0, 0, 42, 72), COLORS.litGlass),
    drawLine('M-12-60v30M0-70v40M12-60v30M-17-52h34M-20-39h40', COLORS.timber, 2.6),
    drawPath('M-30-136h10l12 50-22 40z', SOFT_SHADOW),
    drawAt(0, -102, 0.75, drawShield()),
    [-54, 54].map((x) => drawAt(x, 0, 1, drawRoundTower(50, 154, 'battlements', random))),
    drawAt(-240, 0, 1, drawRoundTower(74, 176, 'cone', random)),
    drawAt(244, 0, 1, drawRoundTower(78, 164, 'battlements', random)),
  ];
}

/** The arch is open, so the background shows through it. */
export function drawTownGate(random: Random): Markup {
  const archPath = getPointedArchPath(0, 0, 92, 140);
  return [
    drawPath(archPath + getPointedArchPath(-5, 0, 72, 122), shadeColor(shadeColor(COLORS.stone))),
    drawLine('M-26-118v16M-9-132v30M9-132v30M26-118v16M-32-110h64', COLORS.timber, 3),
    drawPath(`M-80 0v-250h160V0z${archPath}`, COLORS.stone),
    drawAt(0, -150, 1, drawStonework(-70, 140, 96, random)),
    drawPath(getPointedArchPath(0, 0, 114, 156) + archPath, COLORS.paleStone),
    drawAt(0, -298, 0.7, drawCupola()),
    drawPath('M-88-248l34-54h108l34 54z', COLORS.slate),
    drawPath('M-80-248h160v9H-52l6 130-20 109h-14z', SOFT_SHADOW),
    drawAt(0, -215, 1, drawClock()),
    drawAt(0, -174, 0.85, drawShield()),
    [-40, 40].map((x) => drawAt(x, -186, 0.8, drawWindow(0, 0, random))),
    [-106, 106].map((x) => drawAt(x, 0, 1, drawRoundTower(84, 244, 'cone', random))),
  ];
}
