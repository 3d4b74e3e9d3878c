import { parseLine } from '../../../../test/route-builders';
import { projectGroundPath } from './ground-path';

const CHEVRON_TIP_INDEX = 2;

function projectLine(line: string) {
  return projectGroundPath({ remainingPath: parseLine(line), bearingDeg: 0 });
}

function getChevronTips(line: string) {
  return projectLine(line).chevrons.map((chevron) => chevron[CHEVRON_TIP_INDEX]);
}

describe('projectGroundPath', () => {
  it('centres a straight path', () => {
    const azimuthsDeg = getChevronTips('0,0 0,100').map((tip) => Math.abs(tip.azimuthDeg));

    expect(Math.max(...azimuthsDeg)).toBeCloseTo(0);
  });

  it('rises towards the horizon with distance', () => {
    const depressionsDeg = getChevronTips('0,0 0,13').map((tip) => Math.round(tip.depressionDeg));

    expect(depressionsDeg).toEqual([57, 31, 21]);
  });

  it.each([
    ['0,0 0,20 100,20', 63],
    ['0,0 0,20 -100,20', -63],
  ])('bends along %s to an azimuth of %d°', (line, expectedAzimuthDeg) => {
    expect(getChevronTips(line).at(-1)?.azimuthDeg).toBeCloseTo(expectedAzimuthDeg, -1);
  });

  it('draws a long route no farther than a short one', () => {
    expect(getChevronTips('0,0 0,900')).toHaveLength(getChevronTips('0,0 0,100').length);
  });

  it('omits the part that passes behind the user', () => {
    const vertices = projectLine('0,0 0,10 5,10 5,-10 -20,-10').band.flat();

    expect(vertices.filter((vertex) => Math.abs(vertex.azimuthDeg) > 135)).toEqual([]);
  });
});
