export interface RemoteFile {
  url: string;
  byteSize: number;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

/**
 * Paths are relative to the app's document directory, whose location can change between launches.
 * A write or a download creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  /** The URI has no trailing slash, also when `path` is a directory. */
  getUri: (path: string) => string;
  /** Names of the direct children, files and directories. Empty for a missing directory. */
  listNames: (directoryPath: string) => Promise<string[]>;
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Rejects, leaving `path` unchanged, unless a 2xx response has exactly `source.byteSize` bytes. */
  downloadFile: (source: RemoteFile, path: string, options: DownloadOptions) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  getFreeByteCount: () => Promise<number>;
}
