import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { normalizeSearchText } from '@lookabout/domain';
import { InvalidInputError } from '../core/errors';
import { parseOsmId } from '../spreadsheets/cell-values';
import { assertFileSize } from '../spreadsheets/limits';
import { readCsv } from '../spreadsheets/read-csv';
import type { ImageTexts } from './place-images';

const COLUMN_KEYS = ['file', 'osmid', 'placeid', 'caption', 'credit', 'licence', 'license'];
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

export interface PhotoListRow {
  rowNumber: number;
  /** Relative to the CSV file. */
  file: string;
  osmId: string;
  placeId: string;
  texts: ImageTexts;
}

function toColumnKey(header: string): string {
  return normalizeSearchText(header).replaceAll(' ', '');
}

/** Reads the CSV file that assigns photos to places. */
export async function readPhotoList(
  csvPath: string,
  countryCode?: string,
): Promise<PhotoListRow[]> {
  assertFileSize((await stat(csvPath)).size);
  const { headers, rows } = readCsv(
    await readFile(csvPath),
    (cell) => COLUMN_KEYS.includes(toColumnKey(cell)),
    countryCode,
  );
  const keys = headers.map(toColumnKey);
  if (!keys.includes('file') || !(keys.includes('osmid') || keys.includes('placeid'))) {
    throw new InvalidInputError(
      `"${basename(csvPath)}" needs the column "file", and the column "osm_id" or "place_id".`,
    );
  }

  return rows.map(({ rowNumber, cells }) => {
    const getCell = (key: string): string =>
      (cells[keys.indexOf(key)] ?? '').replace(CONTROL_CHARACTERS, ' ').trim();
    const creditParts = ['credit', 'licence', 'license'].map(getCell).filter(Boolean);
    return {
      rowNumber,
      file: getCell('file').replaceAll('\\', '/'),
      osmId: parseOsmId(getCell('osmid')) ?? getCell('osmid'),
      placeId: getCell('placeid'),
      texts: {
        caption: getCell('caption') || undefined,
        credit: creditParts.join(', ') || undefined,
      },
    };
  });
}
