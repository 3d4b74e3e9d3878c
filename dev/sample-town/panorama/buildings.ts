import { applyLight, LIGHTS } from '../drawing/light';
import { COLORS, SOFT_SHADOW } from '../drawing/palette';
import { drawSteeple } from '../drawing/parts/churches';
import { drawGuildhall, drawMarketCross, drawMuseum } from '../drawing/parts/civic-buildings';
import { drawCastle, drawTownGate } from '../drawing/parts/fortifications';
import { drawTerrace, HOUSE_WIDTH } from '../drawing/parts/houses';
import { drawThicket, drawTree } from '../drawing/parts/plants';
import { drawAt, drawPath, type Markup } from '../drawing/svg';
import type { Random } from '../random';
import { drawAtBearing, FRONTAGE_DEPRESSION_DEG, PANORAMA_UNITS_PER_DEGREE } from './projection';

/** The bearings of the drawn sights from the start position, by place name. */
export const LANDMARK_BEARINGS_DEG = {
  'Withenford Castle': 19,
  'Market Cross': 29,
  'Withenford Museum': 79,
  Guildhall: 110,
  'West Gate': 276,
  'Withenford Market': 340,
  "St Aldith's Church": 350,
};

/** The sides of the square. A street leaves it through each gap between them. */
const TERRACES = [
  { fromDeg: -41, toDeg: 39 },
  { fromDeg: 46, toDeg: 71 },
  { fromDeg: 136, toDeg: 186 },
  { fromDeg: 198, toDeg: 234 },
  { fromDeg: 242, toDeg: 267 },
  { fromDeg: 285, toDeg: 311 },
];
const HOUSE_ANGLE_DEG = 13;

function drawTerraces(random: Random): Markup {
  return TERRACES.map(({ fromDeg, toDeg }) => {
    const houseCount = Math.round((toDeg - fromDeg) / HOUSE_ANGLE_DEG);
    const width = houseCount * HOUSE_WIDTH;
    const scale = ((toDeg - fromDeg) * PANORAMA_UNITS_PER_DEGREE) / width;
    return drawAtBearing((fromDeg + toDeg) / 2, FRONTAGE_DEPRESSION_DEG, scale, [
      drawPath(`M${-width / 2} 0h${width}l30 12h${-width}z`, SOFT_SHADOW),
      drawAt((HOUSE_WIDTH - width) / 2, 0, 1, drawTerrace(houseCount, random)),
    ]);
  });
}

function drawStreetEnds(random: Random): Markup {
  return TERRACES.map(({ fromDeg }) =>
    drawAtBearing(fromDeg - 5, 2.5, 0.4, [
      drawAt(30, -60, 1.3, drawTree(random)),
      drawAt(-HOUSE_WIDTH, 0, 1, drawTerrace(3, random)),
    ]),
  );
}

function drawSkylineSights(random: Random): Markup {
  return [
    drawAtBearing(LANDMARK_BEARINGS_DEG['Withenford Castle'], -20, 0.46, [
      drawPath('M-640 400Q-440 200-320-2H320Q440 200 640 400z', COLORS.darkGrass),
      drawCastle(random),
      [0, 1, 2].map((row) =>
        drawAt(-330 - row * 70, 70 + row * 95, 1.5, drawThicket(480 + row * 95, random)),
      ),
    ]),
    drawAtBearing(LANDMARK_BEARINGS_DEG["St Aldith's Church"], -4, 0.72, drawSteeple(random)),
  ];
}

export function drawBuildings(random: Random): Markup {
  return [
    applyLight(LIGHTS.day, 0.2, [drawSkylineSights(random), drawStreetEnds(random)]),
    applyLight(LIGHTS.day, 0.1, [
      drawAtBearing(LANDMARK_BEARINGS_DEG['Withenford Museum'], 3.5, 0.52, drawMuseum(random)),
      drawAtBearing(LANDMARK_BEARINGS_DEG['West Gate'], 3, 0.58, drawTownGate(random)),
    ]),
    drawTerraces(random),
    drawAtBearing(
      LANDMARK_BEARINGS_DEG.Guildhall,
      FRONTAGE_DEPRESSION_DEG,
      1.02,
      drawGuildhall(random),
    ),
    drawAtBearing(LANDMARK_BEARINGS_DEG['Market Cross'], 12, 0.8, drawMarketCross()),
  ];
}
