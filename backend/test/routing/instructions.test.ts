import { expect, it } from 'vitest';
import { RouteTown } from '../route-town';

const HIGH_STREET = { name: 'High Street' };
const MILL_LANE = { name: 'Mill Lane' };

function buildHighStreet() {
  return new RouteTown().addFootway('0,-100 0,0', HIGH_STREET);
}

it('gives each instruction its street and the index of its point', () => {
  const town = buildHighStreet().addFootway('0,0 50,0 100,0', { name: 'Brückenstraße 𠮷' });

  expect(town.getRoute('0,-100', '100,0').instructions).toEqual([
    { maneuver: 'depart', streetName: 'High Street', pointIndex: 0 },
    { maneuver: 'right', streetName: 'Brückenstraße 𠮷', pointIndex: 1 },
    { maneuver: 'arrive', streetName: null, pointIndex: 3 },
  ]);
});

it.each([
  ['0,100', 'continue'],
  ['60,80', 'slight-right'],
  ['100,0', 'right'],
  ['50,-90', 'sharp-right'],
  ['-60,80', 'slight-left'],
  ['-100,0', 'left'],
  ['-50,-90', 'sharp-left'],
])('classifies a turn from north towards %s as %s', (end, expected) => {
  const town = buildHighStreet().addFootway(`0,0 ${end}`, MILL_LANE);

  expect(town.getTurns('0,-100', end)).toEqual([`${expected} Mill Lane`]);
});

it('omits a bend without a junction', () => {
  const town = buildHighStreet().addFootway('0,0 100,0 100,100', HIGH_STREET);

  expect(town.getTurns('0,-100', '100,100')).toEqual([]);
});

it('omits a side street that the route passes', () => {
  const town = buildHighStreet()
    .addFootway('0,0 0,100', HIGH_STREET)
    .addFootway('0,0 100,0', MILL_LANE);

  expect(town.getTurns('0,-100', '0,100')).toEqual([]);
});

it('announces a street that turns at a junction', () => {
  const town = buildHighStreet()
    .addFootway('0,0 100,0', HIGH_STREET)
    .addFootway('0,0 0,100', MILL_LANE);

  expect(town.getTurns('0,-100', '100,0')).toEqual(['right High Street']);
});

it('announces a fork off an unnamed path that goes straight on', () => {
  const town = new RouteTown().addFootway('0,-100 0,0 0,100').addFootway('0,0 60,80');

  expect(town.getTurns('0,-100', '60,80')).toEqual(['slight-right']);
});

it('omits a gentle bend where every other way turns more', () => {
  const town = new RouteTown().addFootway('0,-100 0,0 60,80').addFootway('0,0 -100,0');

  expect(town.getTurns('0,-100', '60,80')).toEqual([]);
});

it('treats a staggered crossing as going straight', () => {
  const town = buildHighStreet()
    .addFootway('-100,0 0,0 8,0 100,0', { name: 'Ring Road' })
    .addFootway('8,0 8,100', MILL_LANE);

  expect(town.getTurns('0,-100', '8,100')).toEqual(['continue Mill Lane']);
});

it('does not name a street again after an unnamed stretch of it', () => {
  const town = buildHighStreet().addFootway('0,0 0,40').addFootway('0,40 0,140', HIGH_STREET);

  expect(town.getTurns('0,-100', '0,140')).toEqual([]);
});

it.each([
  ['0,30', 'steps'],
  ['-30,0', 'steps-left'],
  ['30,0', 'steps-right'],
])('announces steps towards %s as %s', (end, expected) => {
  expect(buildHighStreet().addSteps(`0,0 ${end}`).getTurns('0,-100', end)).toEqual([expected]);
});

it('announces steps at the start of the route', () => {
  expect(buildHighStreet().addSteps('0,0 0,20').getTurns('0,0', '0,20')).toEqual(['steps']);
});

it('announces two flights with a landing once', () => {
  const town = buildHighStreet().addSteps('0,0 0,20').addFootway('0,20 0,25').addSteps('0,25 0,45');

  expect(town.getTurns('0,-100', '0,45')).toEqual(['steps']);
});

it('announces each of two distant flights', () => {
  const town = buildHighStreet()
    .addSteps('0,0 0,20')
    .addFootway('0,20 0,300')
    .addSteps('0,300 0,320');

  expect(town.getTurns('0,-100', '0,320')).toEqual(['steps', 'steps']);
});

it('names a sidewalk after the street that it runs along', () => {
  const town = buildHighStreet()
    .addFootway('0,0 100,0', { footway: 'sidewalk' })
    .addFootway('50,2 50,100', { name: 'Side Street' })
    .addWay('0,8 100,8', { highway: 'residential', ...MILL_LANE });

  expect(town.getTurns('0,-100', '100,0')).toEqual(['right Mill Lane']);
});

it('names a sidewalk after a street whose carriageway is closed to walkers', () => {
  const town = buildHighStreet()
    .addFootway('0,0 100,0', { footway: 'sidewalk' })
    .addWay('0,8 100,8', { highway: 'primary', foot: 'use_sidepath', ...MILL_LANE });

  expect(town.getTurns('0,-100', '100,0')).toEqual(['right Mill Lane']);
});

it('says which side to keep where a street forks narrowly', () => {
  const town = buildHighStreet()
    .addFootway('0,0 0,100', HIGH_STREET)
    .addFootway('0,0 -25,100', HIGH_STREET);

  expect(town.getTurns('0,-100', '0,100')).toEqual(['slight-right High Street']);
});
