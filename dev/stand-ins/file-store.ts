import type { FileStore } from '@/adapters/file-store';
import { createPreviewApiClient } from './network';

const WORKER_URL = '/file-store-worker.js';
const CACHE_NAME = 'app-files';

function getUri(path: string): string {
  return `${location.origin}/${CACHE_NAME}/${path}`;
}

/** Resolves once the worker answers this page's requests, which needs a claim after a first or forced load. */
async function startWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register(WORKER_URL);
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    active?.postMessage('claim');
  });
}

/** Keeps files in Cache Storage, from where a service worker serves them at their URIs. */
export async function createPreviewFileStore(): Promise<FileStore> {
  await startWorker();
  const cache = await caches.open(CACHE_NAME);
  const client = createPreviewApiClient();

  async function listDescendants(directoryPath: string): Promise<string[]> {
    const prefix = `${getUri(directoryPath)}/`;
    const urls = (await cache.keys()).map((request) => request.url);
    return urls.filter((url) => url.startsWith(prefix)).map((url) => url.slice(prefix.length));
  }

  function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return cache.put(getUri(path), new Response(bytes.slice()));
  }

  return {
    getUri,
    writeBytes,
    async listNames(directoryPath) {
      const relativePaths = await listDescendants(directoryPath);
      return [...new Set(relativePaths.map((relativePath) => relativePath.split('/')[0]))];
    },
    async readBytes(path) {
      const response = await cache.match(getUri(path));
      if (!response) throw new Error(`File "${path}" does not exist.`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async downloadFile({ url, byteSize }, path, { signal, onProgress }) {
      const { data } = await client.get<ArrayBuffer>(url, {
        responseType: 'arraybuffer',
        timeout: 0,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (data.byteLength !== byteSize) {
        throw new Error(`${url} has ${data.byteLength} bytes; expected ${byteSize}.`);
      }
      await writeBytes(path, new Uint8Array(data));
    },
    async deletePath(path) {
      const descendantPaths = (await listDescendants(path)).map((name) => `${path}/${name}`);
      await Promise.all(
        [path, ...descendantPaths].map((filePath) => cache.delete(getUri(filePath))),
      );
    },
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
