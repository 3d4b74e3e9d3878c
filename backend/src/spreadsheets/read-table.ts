import { extname } from 'node:path';
import { InvalidInputError } from '../core/errors';
import { assertFileSize } from './limits';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';
import { readXlsx } from './read-xlsx';
import type { HeaderPredicate, Table } from './table';

export interface ImportFile {
  /** The extension selects the format. */
  name: string;
  bytes: Buffer;
}

export async function readTable(
  { name, bytes }: ImportFile,
  isKnownHeader: HeaderPredicate,
  countryCode: string | null = null,
): Promise<Table> {
  if (bytes.length === 0) throw new InvalidInputError('The file is empty.');
  assertFileSize(bytes.length);

  switch (extname(name).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return readCsv(bytes, isKnownHeader, countryCode);
    case '.xlsx':
      return await readXlsx(bytes, isKnownHeader);
    case '.geojson':
    case '.json':
      return readGeoJson(bytes, countryCode);
    default:
      throw new InvalidInputError(
        `"${name}" cannot be imported. Save it as .csv, .xlsx or .geojson.`,
      );
  }
}
