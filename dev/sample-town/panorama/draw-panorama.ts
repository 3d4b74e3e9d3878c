import { applyLight, LIGHTS } from '../drawing/light';
import { ACCENT_COLORS } from '../drawing/palette';
import { drawDog, drawPerson, drawPigeon } from '../drawing/parts/figures';
import { drawPlanter, drawTree } from '../drawing/parts/plants';
import { drawBirds, drawCloud } from '../drawing/parts/sky';
import {
  drawBench,
  drawCafeTable,
  drawParasol,
  drawStall,
  drawStreetLamp,
} from '../drawing/parts/street-furniture';
import {
  createSvgDocument,
  drawAt,
  drawGradient,
  drawMirrored,
  drawSeries,
  type Markup,
} from '../drawing/svg';
import { createRandom, type Random } from '../random';
import { drawBuildings, LANDMARK_BEARINGS_DEG } from './buildings';
import { drawPaving } from './paving';
import { drawAtBearing, getRingPath, PANORAMA_HEIGHT, PANORAMA_WIDTH } from './projection';

const RANDOM_SEED = 3;

/** Something that stands on the paving. */
interface Prop {
  bearingDeg: number;
  depressionDeg: number;
  content: Markup;
}

function drawSkyDome(random: Random): Markup {
  const cloudCount = 20;
  return [
    drawGradient(getRingPath(-75, 3), ['#1f74c0', ...LIGHTS.day.sky]),
    drawSeries(cloudCount, (index) => {
      const elevationDeg = [24, 46, 33, 60][index % 4] + random.getNumber(-3, 3);
      return drawAtBearing(
        (360 * index) / cloudCount,
        -elevationDeg,
        elevationDeg / 58,
        drawCloud(LIGHTS.day, index),
      );
    }),
    [2, 130, 250].map((bearingDeg) => drawAtBearing(bearingDeg, -40, 0.7, drawBirds())),
  ];
}

function createProps(random: Random): Prop[] {
  const scatterProps = (
    bearingsDeg: number[],
    depressionRangeDeg: [number, number],
    drawProp: (index: number) => Markup,
  ): Prop[] =>
    bearingsDeg.map((bearingDeg, index) => ({
      bearingDeg,
      depressionDeg: random.getNumber(...depressionRangeDeg),
      content: drawProp(index),
    }));
  const spreadBearings = (count: number): number[] =>
    Array.from({ length: count }, (_, index) => (360 * (index + random.getNumber(0, 0.8))) / count);
  const turnRandomly = (content: Markup): Markup =>
    random.getBoolean(0.5) ? content : drawMirrored(content);
  const stallBearingsDeg = [
    LANDMARK_BEARINGS_DEG['Withenford Market'],
    316,
    58,
    150,
    174,
    216,
    254,
  ];
  return [
    ...scatterProps(stallBearingsDeg, [12, 16], (index) =>
      drawStall(ACCENT_COLORS[index % ACCENT_COLORS.length], random),
    ),
    ...scatterProps([6, 294, 201], [9, 10], (index) => [
      drawParasol(ACCENT_COLORS[index + 1]),
      drawCafeTable(random),
    ]),
    ...scatterProps([133, 237], [8, 9], () => drawAt(0, 0, 1.3, drawTree(random))),
    ...scatterProps([356, 44, 90, 188, 267], [13, 17], drawStreetLamp),
    ...scatterProps([122, 232, 72], [22, 26], drawBench),
    ...scatterProps(spreadBearings(22), [7.5, 12], () => turnRandomly(drawPerson(random))),
    ...scatterProps([350, 13, 53, 88, 139, 146, 177, 200, 249, 269, 301, 326], [20, 27], (index) =>
      turnRandomly([drawPerson(random), index % 5 === 1 ? drawAt(50, 2, 1, drawDog()) : []]),
    ),
    ...scatterProps([337, 36, 102, 162, 214, 286], [33, 38], () => drawPlanter(random)),
    ...scatterProps(spreadBearings(15), [38, 50], () =>
      drawAt(0, 0, 0.65, turnRandomly(drawPigeon())),
    ),
  ];
}

function drawProps(random: Random): Markup {
  return createProps(random)
    .sort((a, b) => a.depressionDeg - b.depressionDeg)
    .map(({ bearingDeg, depressionDeg, content }) =>
      drawAtBearing(bearingDeg, depressionDeg, 0.36 + depressionDeg * 0.036, content),
    );
}

/** Returns the seamless equirectangular view from the start position, with the horizon at half height. */
export function drawPanoramaSvg(): string {
  const random = createRandom(RANDOM_SEED);
  const content = [
    drawSkyDome(random),
    drawPaving(random),
    drawBuildings(random),
    drawProps(random),
  ];
  return createSvgDocument(PANORAMA_WIDTH, PANORAMA_HEIGHT, applyLight(LIGHTS.day, 0, content));
}
