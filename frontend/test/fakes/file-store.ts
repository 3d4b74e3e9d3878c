import type { FileStore } from '@/adapters/file-store';

type FakeResponse = Uint8Array | 'failure' | 'stall';

export interface FakeFileStore extends FileStore {
  contentsByPath: Map<string, Uint8Array>;
  /** The URL of each started download, in order. */
  requestedUrls: string[];
  /** A URL without a response is answered with zeros of the expected size. */
  setResponse: (url: string, response: FakeResponse | undefined) => void;
  setFreeByteCount: (byteCount: number) => void;
}

function waitForAbort(signal: AbortSignal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

export function createFakeFileStore(): FakeFileStore {
  const contentsByPath = new Map<string, Uint8Array>();
  const responsesByUrl = new Map<string, FakeResponse | undefined>();
  const requestedUrls: string[] = [];
  let freeByteCount = Infinity;

  const listDescendants = (directoryPath: string) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  async function writeBytes(path: string, bytes: Uint8Array) {
    if (bytes.length > freeByteCount) throw new Error(`No space left for "${path}".`);
    freeByteCount -= bytes.length;
    contentsByPath.set(path, bytes);
  }

  return {
    contentsByPath,
    requestedUrls,
    setResponse: (url, response) => responsesByUrl.set(url, response),
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    getUri: (path) => `file:///documents/${path}`,
    async listNames(directoryPath) {
      const getChildName = (path: string) => path.slice(directoryPath.length + 1).split('/')[0];
      return [...new Set(listDescendants(directoryPath).map(getChildName))];
    },
    async readBytes(path) {
      const bytes = contentsByPath.get(path);
      if (!bytes) throw new Error(`File "${path}" does not exist.`);
      return new Uint8Array(bytes);
    },
    writeBytes,
    async downloadFile({ url, byteSize }, path, { signal, onProgress }) {
      requestedUrls.push(url);
      const response = responsesByUrl.get(url) ?? new Uint8Array(byteSize);
      if (response === 'stall' && !signal.aborted) await waitForAbort(signal);
      if (signal.aborted || typeof response === 'string' || response.length !== byteSize) {
        throw new Error(`Download of ${url} failed.`);
      }
      onProgress(byteSize);
      await writeBytes(path, response);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listDescendants(path)]) contentsByPath.delete(filePath);
    },
    getFreeByteCount: async () => freeByteCount,
  };
}
