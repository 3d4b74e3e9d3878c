import { MAX_IMPORT_BYTE_SIZE } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { isPlaceHeader } from './header-matching';
import { readTable } from './read-table';

describe('readTable', () => {
  it.each([
    ['places.xls', 1, 'Save it as .csv, .xlsx or .geojson'],
    ['places.XLSX', 1, 'cannot be read as an Excel workbook'],
    ['places.geojson', 0, 'The file is empty'],
    ['places.xlsx', MAX_IMPORT_BYTE_SIZE + 1, 'larger than 20 MB'],
  ])('refuses %s of %i bytes', async (name, byteSize, message) => {
    const file = { name, bytes: Buffer.alloc(byteSize) };

    await expect(readTable(file, isPlaceHeader)).rejects.toThrow(message);
  });
});
