import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient } from './api-client';
import { createRouteApi } from './route.api';

const REQUEST = {
  from: { lat: 49.4141, lon: 8.7095 },
  to: { lat: 51.5, lon: 1e-7 },
  isStepFree: true,
};
const ROUTE_BODY = { distanceM: 12, points: [[49.4141, 8.7095]] };

function createApi(status: number, data: unknown) {
  const client = createApiClient('https://guide.example');
  const sendRequest = jest.fn(async (config: InternalAxiosRequestConfig) => {
    if (!config.validateStatus?.(status)) throw new AxiosError(`Status ${status}`);
    return { status, data, config } as AxiosResponse;
  });
  client.defaults.adapter = sendRequest;
  const { signal } = new AbortController();
  return {
    client,
    signal,
    sendRequest,
    fetchRoute: () => createRouteApi(client).fetchRoute(REQUEST, signal),
  };
}

describe('fetchRoute', () => {
  it('sends both coordinates as decimals', async () => {
    const { client, sendRequest, fetchRoute } = createApi(200, ROUTE_BODY);

    await fetchRoute();

    expect(client.getUri(sendRequest.mock.calls[0][0])).toBe(
      'https://guide.example/route?from=49.414100,8.709500&to=51.500000,0.000000&stepFree=true',
    );
  });

  it('passes the abort signal on', async () => {
    const { signal, sendRequest, fetchRoute } = createApi(200, ROUTE_BODY);

    await fetchRoute();

    expect(sendRequest.mock.calls[0][0].signal).toBe(signal);
  });

  it('accepts a route without instructions', async () => {
    expect(await createApi(200, ROUTE_BODY).fetchRoute()).toEqual({
      isFound: true,
      route: { ...ROUTE_BODY, instructions: [] },
    });
  });

  it('returns the reason of status 422', async () => {
    expect(await createApi(422, { code: 'no_step_free_route' }).fetchRoute()).toEqual({
      isFound: false,
      reason: 'no_step_free_route',
    });
  });

  it.each([
    ['status 500', 500, ROUTE_BODY],
    ["a captive portal's page", 200, '<html>Sign in</html>'],
    ['a route without points', 200, { ...ROUTE_BODY, points: [] }],
    ['an unknown reason', 422, { code: 'flooded' }],
  ])('rejects %s', async (_, status, data) => {
    await expect(createApi(status, data).fetchRoute()).rejects.toThrow();
  });
});
