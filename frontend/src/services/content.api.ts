import { contentFeedSchema, type ContentFeed } from '@lookabout/domain';
import { isAxiosError, type AxiosInstance, type AxiosProgressEvent } from 'axios';
import { runWithStallTimeout } from './stall-timeout';
import { TransferError } from './transfer-error';

export type ContentRevision = Pick<ContentFeed, 'contentVersion' | 'revisionId'>;

export interface ContentApi {
  /** Fetches the changes after `since`. Rejects with a `TransferError`. `fraction` is in [0, 1]. */
  fetchContent: (
    since: ContentRevision,
    onProgress: (fraction: number) => void,
  ) => Promise<ContentFeed>;
}

/** The event's own `loaded` and `total` are unusable for a gzipped body, so this counts the text. */
function getReceivedFraction({ event }: AxiosProgressEvent): number {
  const { target: request } = event as { target?: XMLHttpRequest };
  const totalLength = Number(request?.getResponseHeader('X-Uncompressed-Length'));
  return request && totalLength > 0 ? Math.min(request.responseText.length / totalLength, 1) : 0;
}

function throwTransferError(cause: unknown): never {
  const status = isAxiosError(cause) ? cause.response?.status : undefined;
  throw status
    ? new TransferError('refused', `GET /content returned status ${status}.`, { cause })
    : new TransferError('unreachable', 'GET /content received no response.', { cause });
}

function parseFeed(body: unknown): ContentFeed {
  const { data: feed, error: cause } = contentFeedSchema.safeParse(body);
  if (feed) return feed;
  throw new TransferError('invalidResponse', 'GET /content returned no valid feed.', { cause });
}

export function createContentApi(client: AxiosInstance): ContentApi {
  return {
    async fetchContent({ contentVersion, revisionId }, onProgress) {
      const response = await runWithStallTimeout((signal, resetTimeout) =>
        client
          .get<unknown>('/content', {
            params: { since: contentVersion, revisionId },
            timeout: 0,
            signal,
            onDownloadProgress(event) {
              resetTimeout();
              onProgress(getReceivedFraction(event));
            },
          })
          .catch(throwTransferError),
      );
      return parseFeed(response.data);
    },
  };
}
