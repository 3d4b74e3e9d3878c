import { buildContentFeed, buildPlace } from '@lookabout/domain/test';
import axios, {
  AxiosError,
  type AxiosProgressEvent,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createApiClient } from './api-client';
import { createContentApi } from './content.api';
import { STALL_TIMEOUT_MS } from './stall-timeout';

const NO_REVISION = { contentVersion: 0, revisionId: null };
const FEED_JSON = JSON.stringify(buildContentFeed());

function createApi(sendBody: (request: InternalAxiosRequestConfig) => Promise<string>) {
  const client = createApiClient('https://guide.example');
  client.defaults.adapter = async (config) => ({
    data: await sendBody(config),
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
  });
  return createContentApi(client);
}

function buildProgressEvent(responseText: string, headers: Record<string, string> = {}) {
  const target = { responseText, getResponseHeader: (name: string) => headers[name] ?? null };
  return { event: { target } } as AxiosProgressEvent;
}

describe('fetchContent', () => {
  it('returns the feed', async () => {
    const api = createApi(async () => FEED_JSON);

    expect(await api.fetchContent(NO_REVISION, jest.fn())).toEqual(buildContentFeed());
  });

  it('ignores a field that a newer server adds', async () => {
    const api = createApi(async () => JSON.stringify({ ...buildContentFeed(), events: [] }));

    expect(await api.fetchContent(NO_REVISION, jest.fn())).toEqual(buildContentFeed());
  });

  it.each([
    [NO_REVISION, 'https://guide.example/content?since=0'],
    [
      { contentVersion: 7, revisionId: 'abc' },
      'https://guide.example/content?since=7&revisionId=abc',
    ],
  ])('requests the changes after %j from %s', async (revision, expectedUrl) => {
    const sendBody = jest.fn().mockResolvedValue(FEED_JSON);

    await createApi(sendBody).fetchContent(revision, jest.fn());

    expect(axios.getUri(sendBody.mock.calls[0][0])).toBe(expectedUrl);
  });

  it.each([
    [0.25, { 'X-Uncompressed-Length': '8' }],
    [0, undefined],
  ])('reports progress %d for 2 characters with headers %j', async (expected, headers) => {
    const onProgress = jest.fn();
    const api = createApi(async ({ onDownloadProgress }) => {
      onDownloadProgress?.(buildProgressEvent('{"', headers));
      return FEED_JSON;
    });

    await api.fetchContent(NO_REVISION, onProgress);

    expect(onProgress).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['a truncated reply', FEED_JSON.slice(0, -20)],
    ["a captive portal's page", '<!doctype html><title>Hotel Wi-Fi</title>'],
    ['an empty reply', ''],
    ['an invalid place', JSON.stringify(buildContentFeed({ places: [buildPlace({ lat: 91 })] }))],
  ])('fails with "invalidResponse" for %s', async (_case, body) => {
    const result = createApi(async () => body).fetchContent(NO_REVISION, jest.fn());

    await expect(result).rejects.toMatchObject({ reason: 'invalidResponse' });
  });

  it.each([
    ['refused', { status: 503 } as AxiosResponse],
    ['unreachable', undefined],
  ])('fails with "%s" when the response is %j', async (reason, response) => {
    const api = createApi(() => Promise.reject(Object.assign(new AxiosError(), { response })));

    await expect(api.fetchContent(NO_REVISION, jest.fn())).rejects.toMatchObject({ reason });
  });

  it('fails with "timeout" on a stalled connection', async () => {
    jest.useFakeTimers();
    const api = createApi(async () => {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS);
      return FEED_JSON;
    });

    await expect(api.fetchContent(NO_REVISION, jest.fn())).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it('completes a slow download while data keeps arriving', async () => {
    jest.useFakeTimers();
    const api = createApi(async ({ onDownloadProgress }) => {
      for (const responseText of ['{', '{"', '{"c']) {
        jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
        onDownloadProgress?.(buildProgressEvent(responseText));
      }
      return FEED_JSON;
    });

    expect(await api.fetchContent(NO_REVISION, jest.fn())).toEqual(buildContentFeed());
  });

  it("disables the client's limit on the total time", async () => {
    const sendBody = jest.fn().mockResolvedValue(FEED_JSON);

    await createApi(sendBody).fetchContent(NO_REVISION, jest.fn());

    expect(sendBody).toHaveBeenCalledWith(expect.objectContaining({ timeout: 0 }));
  });
});
