import { describe, expect, it } from 'vitest';
import { buildXlsxFile, formatRowsXml } from '../../test/import-files';
import { isPlaceHeader } from './header-matching';
import { readXlsx } from './read-xlsx';

const PLACES_XML = formatRowsXml([
  ['Our list'],
  [],
  ['name', 'lat', 'postcode'],
  ['Mill', 49.41, '01067'],
]);

async function readSheets(sheets: Record<string, string>) {
  return readXlsx((await buildXlsxFile(sheets)).bytes, isPlaceHeader);
}

describe('readXlsx', () => {
  it('reads cells as text with their row number', async () => {
    expect(await readSheets({ Places: PLACES_XML })).toEqual({
      headers: ['name', 'lat', 'postcode'],
      rows: [{ rowNumber: 4, cells: ['Mill', '49.41', '01067'] }],
    });
  });

  it.each([
    ['00000', '01067'],
    ['00\\-000', '01-067'],
    ['000', '1067'],
    ['0.00', '1067'],
  ])('reads 1067 in the number format %s as %s', async (numberFormat, expectedCell) => {
    const rowXml = '<row r="5"><c r="A5"><v>7</v></c><c r="C5" s="1"><v>1067</v></c></row>';
    const { bytes } = await buildXlsxFile({ Places: PLACES_XML + rowXml }, numberFormat);

    const { rows } = await readXlsx(bytes, isPlaceHeader);

    expect(rows[1].cells).toEqual(['7', '', expectedCell]);
  });

  it('selects the sheet that holds places', async () => {
    const table = await readSheets({ Cover: formatRowsXml([['Read me']]), Places: PLACES_XML });

    expect(table.sheetName).toBe('Places');
  });

  it('ignores formatted empty cells beyond the limits', async () => {
    const table = await readSheets({
      Places: `${PLACES_XML}<row r="60000"><c r="XFD60000" s="0"/></row>`,
    });

    expect(table.rows).toHaveLength(1);
  });

  it.each([
    ['<row r="60000"><c r="A60000"><v>1</v></c></row>', 'more than 50,000 rows'],
    ['<row r="2000000000"/>', 'more than 50,000 rows'],
    ['<row r="1"><c r="XFD1"><v>1</v></c></row>', 'more than 500 columns'],
  ])('refuses %s', async (rowsXml, message) => {
    await expect(readSheets({ Places: rowsXml })).rejects.toThrow(message);
  });

  it('refuses a small file that inflates beyond the limit', async () => {
    await expect(readSheets({ Places: ' '.repeat(101 * 1024 * 1024) })).rejects.toThrow(
      'more than 100 MB',
    );
  });
});
