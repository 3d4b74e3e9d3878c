import { File } from 'expo-file-system';
import { deviceFileStore as files } from './file-store';

const BYTES = new Uint8Array([1, 2, 3]);
const SOURCE = { url: 'https://guide.example/files/a.jpg', byteSize: BYTES.length };
const downloadOptions = { signal: new AbortController().signal, onProgress: jest.fn() };

function mockDownload(bytes: Uint8Array, error?: Error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
    const file = new File(destination.uri);
    file.write(bytes);
    options?.onProgress?.({ bytesWritten: bytes.length, totalBytes: -1 });
    if (error) throw error;
    return file;
  });
}

afterEach(() => files.deletePath('offline'));

describe('deviceFileStore', () => {
  it('resolves a path in the document directory', () => {
    expect(files.getUri('offline/package')).toBe('file:///mock/document/offline/package');
  });

  it('reads what it wrote below missing directories', async () => {
    await files.writeBytes('offline/12/1/1.png', BYTES);

    expect(await files.readBytes('offline/12/1/1.png')).toEqual(BYTES);
  });

  it('lists files and directories by name', async () => {
    await files.writeBytes('offline/a.jpg', BYTES);
    await files.writeBytes('offline/tiles/1.png', BYTES);

    expect((await files.listNames('offline')).sort()).toEqual(['a.jpg', 'tiles']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await files.listNames('offline')).toEqual([]);
  });

  it('deletes a directory with its contents', async () => {
    await files.writeBytes('offline/tiles/1.png', BYTES);

    await files.deletePath('offline/tiles');

    expect(await files.listNames('offline')).toEqual([]);
  });

  it('moves a complete download to its path', async () => {
    mockDownload(BYTES);

    await files.downloadFile(SOURCE, 'offline/a.jpg', downloadOptions);

    expect(await files.listNames('offline')).toEqual(['a.jpg']);
  });

  it('reports the received bytes', async () => {
    mockDownload(BYTES);

    await files.downloadFile(SOURCE, 'offline/a.jpg', downloadOptions);

    expect(downloadOptions.onProgress).toHaveBeenCalledWith(3);
  });

  it.each([
    ['the wrong size', undefined, /Expected 3 bytes/],
    ['a connection loss', new Error('Connection reset'), /Connection reset/],
  ])('leaves no file after a download with %s', async (_case, error, expectedMessage) => {
    mockDownload(BYTES.slice(0, 1), error);

    await expect(files.downloadFile(SOURCE, 'offline/a.jpg', downloadOptions)).rejects.toThrow(
      expectedMessage,
    );

    expect(await files.listNames('offline')).toEqual([]);
  });
});
