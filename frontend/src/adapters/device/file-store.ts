/* eslint-disable @typescript-eslint/require-await -- `async` turns the exceptions of expo-file-system's synchronous calls into rejections */
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../file-store';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function getUri(path: string): string {
  return Paths.join(Paths.document, path);
}

async function deletePath(path: string): Promise<void> {
  const uri = getUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}

export const deviceFileStore: FileStore = {
  getUri,
  deletePath,
  async listNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `list` would create one native object per entry.
    return directory.exists ? (directory.info().files ?? []) : [];
  },
  readBytes: async (path) => getFile(path).bytes(),
  async writeBytes(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },
  async downloadFile({ url, byteSize }, path, { signal, onProgress }) {
    // Android writes directly to the destination, so a failed download leaves a partial file.
    const partialPath = `${path}.partial`;
    const partialFile = getFile(partialPath);
    createParentDirectory(partialFile);
    try {
      const file = await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      if (file.size !== byteSize) {
        throw new Error(`Expected ${byteSize} bytes from ${url}, received ${file.size}.`);
      }
      await file.move(getFile(path), { overwrite: true });
    } finally {
      await deletePath(partialPath);
    }
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
