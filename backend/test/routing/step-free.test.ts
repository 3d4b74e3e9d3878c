import { expect, it } from 'vitest';
import { RouteTown } from '../route-town';

const STEP_FREE = { isStepFree: true };

function buildDetour() {
  return new RouteTown().addFootway('0,0 200,0 200,50 0,50');
}

it('takes steps by default', () => {
  expect(buildDetour().addSteps('0,0 0,50').getRoute('0,0', '0,50').distanceM).toBe(50);
});

it('avoids steps on a step-free route', () => {
  const town = buildDetour().addSteps('0,0 0,50');

  expect(town.getRoute('0,0', '0,50', STEP_FREE).distanceM).toBe(450);
});

it('avoids a stile on a step-free route', () => {
  const town = buildDetour().addFootway('0,0 0,25 0,50').tagNode('0,25', { barrier: 'stile' });

  expect(town.getRoute('0,0', '0,50', STEP_FREE).distanceM).toBe(450);
});

it('uses the wheelchair ramp of steps', () => {
  const town = buildDetour().addSteps('0,0 0,50', { 'ramp:wheelchair': 'yes' });

  expect(town.getRoute('0,0', '0,50', STEP_FREE).distanceM).toBe(50);
});

it('starts a step-free route on the street, not on a landing beside it', () => {
  const town = buildDetour().addSteps('0,0 0,8').addFootway('0,8 0,12').addSteps('0,12 0,50');

  expect(town.getRouteLine('3,10', '100,0', STEP_FREE)).toBe('3,0 100,0');
});

it('reports no step-free route to a destination that only steps lead to', () => {
  const town = buildDetour().addSteps('0,0 0,-60').addFootway('0,-60 20,-60');

  expect(town.findRoute('100,0', '20,-60', STEP_FREE)).toEqual({
    isFound: false,
    reason: 'no_step_free_route',
  });
});

it('reports no step-free route between parts of town that only steps connect', () => {
  const town = new RouteTown()
    .addFootway('0,0 200,0')
    .addSteps('0,0 0,90')
    .addFootway('0,90 200,90');

  expect(town.findRoute('200,0', '200,90', STEP_FREE)).toEqual({
    isFound: false,
    reason: 'no_step_free_route',
  });
});

it('reports no route when steps would not help either', () => {
  const town = new RouteTown().addFootway('0,0 200,0').addFootway('0,90 200,90');

  expect(town.findRoute('200,0', '200,90', STEP_FREE)).toEqual({
    isFound: false,
    reason: 'no_route',
  });
});
