import { buildRoute, formatLine, parsePosition } from '../../../../test/route-builders';
import {
  computeRouteProgress,
  computeStraightProgress,
  createTrackedRoute,
  trackPosition,
} from './route-progress';

const ROUTE = buildRoute('0,0 0,100 200,100', [
  { maneuver: 'depart', streetName: 'High Street', pointIndex: 0 },
  { maneuver: 'right', streetName: 'Mill Lane', pointIndex: 1 },
  { maneuver: 'arrive', streetName: null, pointIndex: 2 },
]);

function computeProgressAt(position: string, { from = '0,0', to = '200,100', route = ROUTE } = {}) {
  const request = { from: parsePosition(from), to: parsePosition(to) };
  const coordinate = parsePosition(position);
  return computeRouteProgress(
    trackPosition(createTrackedRoute(route, request, 'server'), coordinate),
    coordinate,
  );
}

describe('remaining distance', () => {
  it('is measured along the route', () => {
    expect(computeProgressAt('0,40').remainingM).toBeCloseTo(260, 0);
  });

  it('includes the walk to the first way', () => {
    expect(computeProgressAt('-80,0', { from: '-80,0' }).remainingM).toBeCloseTo(380, 0);
  });

  it('includes the walk from the last way to the place', () => {
    expect(computeProgressAt('0,0', { to: '200,160' }).remainingM).toBeCloseTo(360, 0);
  });

  it('includes the walk back to the route from more than 30 m beside it', () => {
    expect(computeProgressAt('-50,40').remainingM).toBeCloseTo(310, 0);
  });

  it('grows again when the user passes the place', () => {
    expect(computeProgressAt('225,100').remainingM).toBeCloseTo(25, 0);
  });
});

describe('remaining path', () => {
  it('starts on the route for a fix beside it', () => {
    expect(formatLine(computeProgressAt('-12,40').remainingPath)).toBe(
      '0,40 0,100 200,100 200,100',
    );
  });

  it("leads directly to the place past the route's end", () => {
    expect(formatLine(computeProgressAt('210,120', { to: '200,160' }).remainingPath)).toBe(
      '210,120 200,160',
    );
  });

  it('leads over the only point of a route without length', () => {
    const progress = computeProgressAt('0,0', { to: '30,40', route: buildRoute('0,40') });

    expect(formatLine(progress.remainingPath)).toBe('0,0 0,40 30,40');
  });
});

describe('bearing', () => {
  it('follows the street, whatever the deviation of the fix', () => {
    expect(computeProgressAt('50,112', { to: '200,160' }).bearingDeg).toBeCloseTo(90, 0);
  });

  it('follows the street at once on a trip that starts beside it', () => {
    expect(computeProgressAt('-10,0', { from: '-10,0' }).bearingDeg).toBeCloseTo(0, 0);
  });

  it('turns before a corner', () => {
    expect(computeProgressAt('0,92.5').bearingDeg).toBeCloseTo(45, -1);
  });

  it("points at the place past the route's end", () => {
    expect(computeProgressAt('220,140', { to: '200,160' }).bearingDeg).toBeCloseTo(315, 0);
  });
});

describe('turns', () => {
  it('lists the turns ahead with their distances', () => {
    expect(computeProgressAt('0,40').turns).toEqual([
      { maneuver: 'right', streetName: 'Mill Lane', distanceM: expect.closeTo(60, 0) },
      { maneuver: 'arrive', streetName: null, distanceM: expect.closeTo(260, 0) },
    ]);
  });

  it('keeps a turn 4 m past it', () => {
    expect(computeProgressAt('4,100').turns[0]).toMatchObject({ maneuver: 'right', distanceM: 0 });
  });

  it('drops a turn 6 m past it', () => {
    expect(computeProgressAt('6,100').turns).toMatchObject([{ maneuver: 'arrive' }]);
  });

  it('starts with steps at the first point', () => {
    const route = buildRoute('0,0 200,100', [
      { maneuver: 'steps', streetName: null, pointIndex: 0 },
    ]);

    expect(computeProgressAt('0,0', { route }).turns[0].maneuver).toBe('steps');
  });

  it('has the arrival for a route without instructions', () => {
    expect(computeProgressAt('0,0', { route: buildRoute('0,0 200,100') }).turns).toMatchObject([
      { maneuver: 'arrive' },
    ]);
  });
});

describe('computeStraightProgress', () => {
  it('has the direct distance and bearing', () => {
    expect(computeStraightProgress(parsePosition('0,0'), parsePosition('300,400'))).toMatchObject({
      kind: 'straightLine',
      remainingM: expect.closeTo(500, 0),
      bearingDeg: expect.closeTo(37, 0),
    });
  });
});
