import { buildRoute, parseLine, parsePosition } from '../../../../test/route-builders';
import type { RouteOptions, RoutePlan } from '../types';
import { createTripState, reduceTripState, type TripEvent, type TripFix } from './trip-state';
import { computeTripStatus } from './trip-status';

const ROUTE = buildRoute('0,0 0,400');
const SERVER_PLAN: RoutePlan = { isFound: true, route: ROUTE, isFromServer: true };
const PHONE_PLAN: RoutePlan = { isFound: true, route: ROUTE, isFromServer: false };
const OFFLINE_PLAN: RoutePlan = { isFound: false, reason: 'offline', isFromServer: false };
const FAILED_PLAN: RoutePlan = { ...OFFLINE_PLAN, reason: 'server_unavailable' };

class TestTrip {
  state = createTripState(parsePosition('0,400'), {
    isOnline: true,
    isStepFree: false,
    graphPath: null,
  });

  addFixes(line: string, fields: Partial<TripFix> = {}) {
    for (const position of parseLine(line)) {
      const fix = { position, isApproximate: false, isFarFromTown: false, ...fields };
      this.dispatchEvent({ type: 'fixChanged', fix });
    }
    return this;
  }

  changeOptions(changes: Partial<RouteOptions>) {
    return this.dispatchEvent({
      type: 'optionsChanged',
      options: { ...this.state.options, ...changes },
    });
  }

  receivePlan(plan: RoutePlan, request = this.state.pendingRequest) {
    if (!request) throw new Error('Expected a pendingRequest, but it is null.');
    return this.dispatchEvent({ type: 'planReceived', request, plan });
  }

  dispatchEvent(event: TripEvent) {
    this.state = reduceTripState(this.state, event);
    return this;
  }

  getPhase() {
    return computeTripStatus(this.state).phase;
  }
}

function startTrip(plan = SERVER_PLAN, options: Partial<RouteOptions> = {}) {
  return new TestTrip().changeOptions(options).addFixes('0,0').receivePlan(plan);
}

describe('planning', () => {
  it('keeps the request of the first fix while further fixes arrive', () => {
    const { state } = new TestTrip().addFixes('0,0 0,5 0,10 0,15');

    expect(state.pendingRequest).toMatchObject({
      from: parsePosition('0,0'),
      to: parsePosition('0,400'),
    });
  });

  it('matches a plan to the latest fix', () => {
    const { state } = new TestTrip().addFixes('0,0 0,50').receivePlan(SERVER_PLAN);

    expect(computeTripStatus(state)).toMatchObject({
      progress: { remainingM: expect.closeTo(350, 0) },
    });
  });

  it('ignores the plan of a superseded request', () => {
    const trip = new TestTrip().addFixes('0,0');
    const staleRequest = trip.state.pendingRequest;

    trip.changeOptions({ isStepFree: true }).receivePlan(SERVER_PLAN, staleRequest);

    expect(trip.getPhase()).toBe('planning');
  });

  it('starts when a distant user reaches the town', () => {
    const trip = new TestTrip().addFixes('0,-90000', { isFarFromTown: true });

    expect(trip.addFixes('0,0').state.pendingRequest?.from).toEqual(parsePosition('0,0'));
  });

  it('resumes the route after a loss of the position', () => {
    const trip = startTrip().dispatchEvent({ type: 'fixChanged', fix: null });

    expect(trip.addFixes('0,50').getPhase()).toBe('onRoute');
  });
});

describe('replanning', () => {
  it.each([
    ['3 fixes 31 m off the route', '31,50 31,51 31,52', 'replanning'],
    ['2 fixes 31 m off the route', '31,50 31,51', 'onRoute'],
    ['3 fixes 29 m off the route', '29,50 29,51 29,52', 'onRoute'],
    ['3 fixes off the route that are not consecutive', '31,50 31,51 0,52 31,53', 'onRoute'],
  ])('after %s (%s), the phase is %s', (_, line, expectedPhase) => {
    expect(startTrip().addFixes(line).getPhase()).toBe(expectedPhase);
  });

  it('does not replan on a long walk to the first way', () => {
    const trip = new TestTrip().addFixes('90,0').receivePlan(SERVER_PLAN);

    expect(trip.addFixes('85,0 80,0 75,0').getPhase()).toBe('onRoute');
  });

  it('repeats a failed request after the user has moved on', () => {
    expect(startTrip(FAILED_PLAN).addFixes('0,31 0,32 0,33').state.pendingRequest).not.toBeNull();
  });

  it('does not repeat a failed request while the user stands still', () => {
    expect(startTrip(FAILED_PLAN).addFixes('0,1 0,2 0,1').state.pendingRequest).toBeNull();
  });
});

describe('without a connection', () => {
  function leaveRouteOffline() {
    return startTrip()
      .changeOptions({ isOnline: false })
      .addFixes('40,50 40,51 40,52')
      .receivePlan(OFFLINE_PLAN);
  }

  it('falls back to the straight line away from the route', () => {
    expect(leaveRouteOffline().getPhase()).toBe('fallback');
  });

  it('resumes the route when the user returns to it', () => {
    expect(leaveRouteOffline().addFixes('10,60').getPhase()).toBe('onRoute');
  });
});

describe('a change of options', () => {
  it('never keeps a route with steps as the step-free one', () => {
    const trip = startTrip().changeOptions({ isStepFree: true }).receivePlan(FAILED_PLAN);

    expect(trip.getPhase()).toBe('fallback');
  });

  it('requests a new route when steps are allowed again', () => {
    const trip = startTrip(SERVER_PLAN, { isStepFree: true });

    expect(trip.changeOptions({ isStepFree: false }).state.pendingRequest?.isStepFree).toBe(false);
  });

  it('keeps the step-free route when steps are allowed offline', () => {
    const trip = startTrip(SERVER_PLAN, { isStepFree: true }).changeOptions({ isOnline: false });

    trip.changeOptions({ isStepFree: false }).receivePlan(OFFLINE_PLAN);

    expect(trip.getPhase()).toBe('onRoute');
  });

  it('skips a server that has just failed when the graph is enabled', () => {
    const { state } = startTrip(FAILED_PLAN).changeOptions({ graphPath: 'graph.bin' });

    expect(state.pendingRequest?.isServerSkipped).toBe(true);
  });

  it('asks the server again after a reconnection', () => {
    const trip = startTrip(PHONE_PLAN, { isOnline: false, graphPath: 'graph.bin' });

    trip.changeOptions({ isOnline: true }).changeOptions({ graphPath: null });

    expect(trip.state.pendingRequest?.isServerSkipped).toBe(false);
  });
});

describe('arrival', () => {
  it.each([
    ['0,380.2', 'arrived'],
    ['0,379.8', 'onRoute'],
  ])('at %s, the phase is %s', (position, expectedPhase) => {
    expect(startTrip().addFixes(position).getPhase()).toBe(expectedPhase);
  });

  it("is measured to the place, not to the route's end", () => {
    const trip = startTrip({ ...SERVER_PLAN, route: buildRoute('0,0 0,350') });

    expect(trip.addFixes('0,350').getPhase()).toBe('onRoute');
  });

  it('holds when the user walks on', () => {
    expect(startTrip().addFixes('0,390 0,500').getPhase()).toBe('arrived');
  });

  it('needs no route for a trip that starts at the place', () => {
    expect(new TestTrip().addFixes('0,390').state).toMatchObject({
      hasArrived: true,
      pendingRequest: null,
    });
  });
});
