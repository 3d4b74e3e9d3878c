import { createRandom, type Random } from '../random';
import type { Feature } from '../town-data';
import { Obstacles } from './obstacles';
import {
  bufferLine,
  closeRing,
  createFrame,
  findPointAlong,
  offsetPoint,
  type Point,
} from './plane-geometry';

export interface House {
  address: string;
  door: Point;
  outline: Point[];
}

type Range = [min: number, max: number];
type HouseDimensions = Record<'widthM' | 'depthM' | 'wingDepthM' | 'setbackM' | 'gapM', Range>;

interface StreetSide {
  streetName: string;
  line: Point[];
  dimensions: HouseDimensions;
  /** Odd house numbers are on the left. */
  isLeft: boolean;
}

const HOUSE_DIMENSIONS: Record<NonNullable<Feature['houses']>, HouseDimensions> = {
  terraced: {
    widthM: [9, 16],
    depthM: [12, 15],
    wingDepthM: [2, 7],
    setbackM: [6.5, 7.3],
    gapM: [0.6, 1],
  },
  detached: {
    widthM: [10, 16],
    depthM: [8, 10],
    wingDepthM: [1, 5],
    setbackM: [10, 14],
    gapM: [5, 12],
  },
};

const CORRIDOR_WIDTH_M = 12;
const RETRY_STEP_M = 1.5;
/** Where a plot is tested for obstacles, as fractions of its width and depth. */
const SAMPLE_FRACTIONS = [0.06, 0.35, 0.65, 0.94];

/** Returns an L-shaped house in a plot's coordinates: along the street, and away from it. */
function createFloorPlan(
  dimensions: HouseDimensions,
  widthM: number,
  random: Random,
): { door: Point; corners: Point[]; samples: Point[] } {
  const frontM = random.getNumber(...dimensions.setbackM);
  const backM = frontM + random.getNumber(...dimensions.depthM);
  const wingBackM = backM + random.getNumber(...dimensions.wingDepthM);
  const wingWidthM = widthM * random.getNumber(0.45, 0.7);
  return {
    door: [widthM / 2, frontM + 1],
    corners: [
      [0, frontM],
      [widthM, frontM],
      [widthM, backM],
      [wingWidthM, backM],
      [wingWidthM, wingBackM],
      [0, wingBackM],
    ],
    samples: SAMPLE_FRACTIONS.flatMap((along) =>
      SAMPLE_FRACTIONS.map((away): Point => [along * widthM, frontM + away * (wingBackM - frontM)]),
    ),
  };
}

/** Fills the free plots of `side` with houses, and adds each house to `obstacles`. */
function buildStreetSide(side: StreetSide, obstacles: Obstacles, random: Random): House[] {
  const { streetName, line, dimensions, isLeft } = side;
  const houses: House[] = [];
  let distanceM = 0;
  while (true) {
    const widthM = random.getNumber(...dimensions.widthM);
    const start = findPointAlong(line, distanceM);
    const end = findPointAlong(line, distanceM + widthM);
    if (!start || !end) return houses;

    const frame = createFrame(start, end);
    const toTownPoint = ([alongM, awayM]: Point): Point =>
      offsetPoint(frame, alongM, isLeft ? awayM : -awayM);
    const { door, corners, samples } = createFloorPlan(dimensions, widthM, random);
    if (obstacles.containsAnyPoint(samples.map(toTownPoint))) {
      distanceM += RETRY_STEP_M;
      continue;
    }

    const houseNumber = 2 * houses.length + (isLeft ? 1 : 2);
    const outline = closeRing(corners.map(toTownPoint));
    houses.push({ address: `${houseNumber} ${streetName}`, door: toTownPoint(door), outline });
    obstacles.addRing(outline);
    distanceM += widthM + random.getNumber(...dimensions.gapM);
  }
}

function getStreetSides({ houses, line, outline, tags }: Feature): StreetSide[] {
  const frontage = line ?? outline;
  if (!houses || !frontage) return [];
  return [true, false].map((isLeft) => ({
    streetName: tags.name,
    line: frontage,
    dimensions: HOUSE_DIMENSIONS[houses],
    isLeft,
  }));
}

/** Lines the streets among `features` with houses. An earlier street gets the corner plots. */
export function generateHouses(features: Feature[]): House[] {
  const obstacles = new Obstacles();
  for (const { line, outline, tags } of features) {
    if (line) obstacles.addRing(bufferLine(line, CORRIDOR_WIDTH_M));
    if (outline && tags.landuse !== 'residential') obstacles.addRing(outline);
  }

  return features
    .flatMap(getStreetSides)
    .flatMap((side, index) => buildStreetSide(side, obstacles, createRandom(index)));
}
