import JSZip from 'jszip';

/** A constant timestamp gives equal entries an equal hash, so phones do not download them again. */
const ENTRY_DATE = new Date('2000-01-01T00:00:00Z');

export interface ZipEntry {
  path: string;
  content: Uint8Array;
}

/** Entries are stored uncompressed: inflating would take the phone four times as long. */
export function createZipArchive(entries: ZipEntry[]): Promise<Buffer> {
  const zip = new JSZip();
  for (const { path, content } of entries) {
    zip.file(path, content, { date: ENTRY_DATE, createFolders: false });
  }
  return zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
}
