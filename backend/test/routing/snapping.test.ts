import { expect, it } from 'vitest';
import { RouteTown } from '../route-town';

function buildParallelWays(southTags = {}) {
  return new RouteTown().addFootway('0,0 200,0', southTags).addFootway('200,0 200,60 0,60');
}

it('starts and ends at the nearest points of a way, between its nodes', () => {
  const town = new RouteTown().addFootway('0,0 500,0');

  expect(town.getRouteLine('120,10', '380,-150')).toBe('120,0 380,0');
});

it('reports no route from a position more than 300 m from any way', () => {
  const town = new RouteTown().addFootway('0,0 500,0');

  expect(town.findRoute('0,310', '500,0')).toEqual({ isFound: false, reason: 'no_route' });
});

it('does not start on an isolated fragment', () => {
  const town = new RouteTown().addFootway('0,0 500,0').addFootway('90,30 110,30');

  expect(town.getRouteLine('100,30', '500,0')).toBe('100,0 500,0');
});

it.each([
  { barrier: 'wall' },
  { barrier: 'fence' },
  { waterway: 'river' },
  { natural: 'coastline' },
  { natural: 'cliff' },
])('does not cross %o to reach its first way', (tags) => {
  const town = buildParallelWays().addWay('-50,5 190,5', tags);

  expect(town.getRouteLine('50,10', '0,60')).toBe('50,60 0,60');
});

it('does not cross a water multipolygon after its last way', () => {
  const town = buildParallelWays().addMultipolygon(
    { outer: '-50,2 190,2 190,8 -50,8 -50,2' },
    { natural: 'water' },
  );

  expect(town.getRouteLine('0,60', '50,10')).toBe('0,60 50,60');
});

it('crosses a stream that runs underground', () => {
  const town = buildParallelWays().addWay('-50,5 190,5', { waterway: 'stream', tunnel: 'culvert' });

  expect(town.getRouteLine('50,10', '0,0')).toBe('50,0 0,0');
});

it.each([{ tunnel: 'yes' }, { highway: 'corridor' }])('does not start inside %o', (tags) => {
  expect(buildParallelWays(tags).getRouteLine('50,10', '0,60')).toBe('50,60 0,60');
});

it('starts on a bridge from a position on it', () => {
  expect(buildParallelWays({ bridge: 'yes' }).getRouteLine('50,4', '0,0')).toBe('50,0 0,0');
});

it('does not start on a bridge from a position beside it', () => {
  expect(buildParallelWays({ bridge: 'yes' }).getRouteLine('50,25', '0,60')).toBe('50,60 0,60');
});

it('ends beside a pond that surrounds the destination', () => {
  const town = new RouteTown()
    .addFootway('0,0 200,0')
    .addWay('95,5 105,5 105,15 95,15 95,5', { natural: 'water' });

  expect(town.getRouteLine('0,0', '100,10')).toBe('0,0 100,0');
});

it('ends on the street outside a fenced yard', () => {
  const town = new RouteTown()
    .addFootway('0,0 200,0')
    .addWay('50,5 150,5 150,90 50,90 50,5', { barrier: 'fence' });

  expect(town.getRouteLine('0,0', '100,60')).toBe('0,0 100,0');
});

it('reports no route to the middle of a lake', () => {
  const town = new RouteTown()
    .addFootway('0,0 200,0')
    .addWay('0,5 200,5 200,200 0,200 0,5', { natural: 'water' });

  expect(town.findRoute('0,0', '100,100')).toEqual({ isFound: false, reason: 'no_route' });
});
