import { expect, it } from 'vitest';
import { RouteTown } from '../route-town';

const OUTLINE = '0,0 80,0 80,60 0,60 0,0';
const CENTRAL_BLOCK = '30,20 60,20 60,50 30,50 30,20';
const SQUARE_TAGS = { highway: 'pedestrian', area: 'yes' };

function buildApproaches() {
  return new RouteTown().addFootway('-50,0 0,0').addFootway('80,60 130,60');
}

it('crosses a square in a straight line', () => {
  const town = buildApproaches().addWay(OUTLINE, SQUARE_TAGS);

  expect(town.getRouteLine('-50,0', '130,60')).toBe('-50,0 0,0 80,60 130,60');
});

it('crosses a square to a destination at its side', () => {
  const town = buildApproaches().addWay(OUTLINE, SQUARE_TAGS);

  expect(town.getRoute('0,0', '40,65').distanceM).toBeLessThan(85);
});

it('follows a circular street that is not an area', () => {
  const town = buildApproaches().addWay(OUTLINE, { highway: 'pedestrian' });

  expect(town.getRoute('0,0', '80,60').distanceM).toBe(140);
});

it('walks around a hole in a square', () => {
  const town = buildApproaches().addMultipolygon(
    { outer: OUTLINE, inner: CENTRAL_BLOCK },
    { highway: 'pedestrian' },
  );

  expect(town.getRouteLine('0,0', '80,60')).toBe('0,0 60,20 80,60');
});

it('does not walk through a building that stands on a square', () => {
  const town = buildApproaches()
    .addWay(OUTLINE, SQUARE_TAGS)
    .addWay(CENTRAL_BLOCK, { building: 'church' });

  expect(town.getRoute('0,0', '80,60').distanceM).toBeGreaterThanOrEqual(108);
});

it('stays inside an L-shaped square', () => {
  const town = buildApproaches().addWay('0,0 80,0 80,60 60,60 60,20 0,20 0,0', SQUARE_TAGS);

  expect(town.getRouteLine('0,0', '80,60')).toBe('0,0 60,20 80,60');
});

it.each([
  ['to', '-50,0', '55,15', 3],
  ['from', '55,15', '-50,0', 3],
  ['between', '15,40', '55,15', 2],
])('walks straight %s positions inside a square', (_, from, to, expectedPointCount) => {
  const town = buildApproaches().addWay(OUTLINE, SQUARE_TAGS);

  expect(town.getRoute(from, to).points).toHaveLength(expectedPointCount);
});

it('walks straight to a position on a square that has a building', () => {
  const town = buildApproaches()
    .addWay(OUTLINE, SQUARE_TAGS)
    .addWay(CENTRAL_BLOCK, { building: 'church' });

  expect(town.getRoute('-50,0', '64,10').points).toHaveLength(3);
});

it('takes no shortcut through a building on a square', () => {
  const town = buildApproaches()
    .addWay(OUTLINE, SQUARE_TAGS)
    .addWay(CENTRAL_BLOCK, { building: 'church' });

  expect(town.getRouteLine('-50,0', '75,45')).toMatch(/ \d+,0 7\d,4\d$/);
});

it('takes no shortcut through a hole between positions inside a square', () => {
  const town = buildApproaches().addMultipolygon(
    { outer: OUTLINE, inner: CENTRAL_BLOCK },
    { highway: 'pedestrian' },
  );

  expect(town.getRouteLine('15,25', '72,25')).toMatch(/ 30,(20|50) .*60,\1 /);
});

it('takes no shortcut outside a square between two of its corners', () => {
  const town = buildApproaches().addWay('0,0 80,0 80,60 60,60 60,20 0,20 0,0', SQUARE_TAGS);

  expect(town.getRoute('-5,25', '55,65').distanceM).toBe(100);
});
