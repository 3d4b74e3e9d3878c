import { createFakeFileStore } from '../../../../test/fakes/file-store';
import { createFakeNetwork } from '../../../../test/fakes/network';
import { createFakeRouteApi } from '../../../../test/fakes/route-api';
import { buildGraphFile, parsePosition } from '../../../../test/route-builders';
import type { PlanRequest } from '../types';
import { planRoute } from './plan-route';

const REQUEST: PlanRequest = {
  from: parsePosition('0,0'),
  to: parsePosition('300,400'),
  isStepFree: false,
  isOnline: true,
  isServerSkipped: false,
  graphPath: 'graph.bin',
};

function createAdapters(graphFile = buildGraphFile('0,0 0,400 300,400')) {
  const files = createFakeFileStore();
  files.contentsByPath.set('graph.bin', graphFile);
  return { files, routeApi: createFakeRouteApi(createFakeNetwork('wifi')) };
}

describe('planRoute', () => {
  it('prefers the server to the graph', async () => {
    expect(await planRoute(createAdapters(), REQUEST)).toMatchObject({
      isFound: true,
      isFromServer: true,
    });
  });

  it("accepts the server's refusal", async () => {
    const adapters = createAdapters();
    adapters.routeApi.setResult({ isFound: false, reason: 'no_route' });

    expect(await planRoute(adapters, REQUEST)).toEqual({
      isFound: false,
      reason: 'no_route',
      isFromServer: true,
    });
  });

  it('uses the graph after a server error', async () => {
    const adapters = createAdapters();
    adapters.routeApi.setOutcome('serverError');

    expect(await planRoute(adapters, REQUEST)).toMatchObject({
      route: { distanceM: 700 },
      isFromServer: false,
    });
  });

  it.each([{ isOnline: false }, { isServerSkipped: true }])(
    'sends no request with %o',
    async (fields) => {
      const adapters = createAdapters();

      await planRoute(adapters, { ...REQUEST, ...fields });

      expect(adapters.routeApi.fetchRoute).not.toHaveBeenCalled();
    },
  );

  it('aborts the request after 4 s', async () => {
    jest.useFakeTimers();
    const adapters = createAdapters();
    adapters.routeApi.setOutcome('timeout');
    const onPlan = jest.fn();
    void planRoute(adapters, { ...REQUEST, graphPath: null }).then(onPlan);

    await jest.advanceTimersByTimeAsync(3999);
    expect(onPlan).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining({ reason: 'server_unavailable' }));
  });

  it('reports a corrupt graph', async () => {
    const plan = await planRoute(createAdapters(new Uint8Array(64)), {
      ...REQUEST,
      isOnline: false,
    });

    expect(plan).toMatchObject({ isFound: false, reason: 'unreadable_graph' });
  });
});
