import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { isPlaceHeader } from './header-matching';
import { readCsv } from './read-csv';

function readText(text: string) {
  return readCsv(Buffer.from(text), isPlaceHeader);
}

describe('readCsv', () => {
  it.each([
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['utf16be', true],
    ['windows-1252', false],
  ])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
    const bytes = iconv.encode('name,city\nCafé España – 5 €,Köln', encoding, { addBOM });

    expect(readCsv(bytes, isPlaceHeader)).toMatchObject({
      headers: ['name', 'city'],
      rows: [{ rowNumber: 2, cells: ['Café España – 5 €', 'Köln'] }],
    });
  });

  it.each([
    ['windows-1252', 'FR', 'Crêperie Bœuf'],
    ['windows-1250', 'CZ', 'Petřín'],
    ['windows-1251', 'UA', 'Музей'],
    ['windows-1253', 'GR', 'Πλάκα'],
    ['windows-1254', 'TR', 'Boğaz'],
    ['windows-1255', 'IL', 'מוזיאון'],
    ['windows-1256', 'EG', 'متحف'],
    ['windows-1257', 'LV', 'Rīga'],
    ['cp874', 'TH', 'วัด'],
    ['shift_jis', 'JP', '高松城'],
    ['euc-kr', 'KR', '경복궁'],
    ['gbk', 'CN', '天坛'],
    ['big5', 'TW', '龍山寺'],
    ['utf8', 'JP', '高松城'],
  ])('decodes %s for a town in %s', (encoding, countryCode, name) => {
    const bytes = iconv.encode(`name,lat\n${name},49`, encoding);

    expect(readCsv(bytes, isPlaceHeader, countryCode).rows[0].cells).toEqual([name, '49']);
  });

  it.each(['utf8', 'windows-1252'])(
    'decodes %s whose only accent is in the last row',
    (encoding) => {
      const bytes = iconv.encode(`name,city\n${'Museum,Ulm\n'.repeat(30_000)}Città,Roma`, encoding);

      expect(readCsv(bytes, isPlaceHeader).rows.at(-1)?.cells).toEqual(['Città', 'Roma']);
    },
  );

  it.each([';', '\t', '|'])('splits at %j despite decimal commas', (delimiter) => {
    const text = 'name;lat;lon\nMill, old;49,41;8,71\n'.replaceAll(';', delimiter);

    expect(readText(text).rows[0].cells).toEqual(['Mill, old', '49,41', '8,71']);
  });

  it('finds the header below title rows', () => {
    const text = 'sep=;\nPlaces, 2027\nTitle;Our shops\n\nname;lat;lon\nMill;49;8';

    expect(readText(text).headers).toEqual(['name', 'lat', 'lon']);
  });

  it('takes the first wide row as the header when no header is known', () => {
    expect(readText('Our list;;\nwhat;north;east\nMill;49;8').headers).toEqual([
      'what',
      'north',
      'east',
    ]);
  });

  it('numbers rows as a spreadsheet program does', () => {
    const { rows } = readText('List\n\nname,description\nMill,"Two\nlines"\n,\nTower,');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('accepts mixed line endings', () => {
    expect(readText('name,city\r\nMill,Ulm\nTower,Ulm\rGate,Ulm').rows).toHaveLength(3);
  });

  it('names blank and repeated headers by their column', () => {
    expect(readText('name,,tel,tel\n').headers).toEqual([
      'name',
      'Column 2',
      'tel',
      'tel (column 4)',
    ]);
  });

  it('names the row of an unclosed quote', () => {
    expect(() => readText('name,city\n"Mill,Ulm\nTower,Ulm')).toThrow('Row 2 has a quotation mark');
  });

  it('refuses binary content', () => {
    expect(() => readCsv(Buffer.alloc(100), isPlaceHeader)).toThrow('cannot be read as text');
  });

  it('accepts 50,000 rows', () => {
    expect(readText(`name,city\n${'Mill,Ulm\n'.repeat(50_000)}`).rows).toHaveLength(50_000);
  });

  it('refuses 50,001 rows', () => {
    expect(() => readText(`name,city\n${'Mill,Ulm\n'.repeat(50_001)}`)).toThrow(
      'more than 50,000 rows',
    );
  });
});
