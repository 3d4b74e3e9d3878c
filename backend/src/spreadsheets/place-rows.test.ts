import type { ImportField } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { readPlaceRows } from './place-rows';

function readCells(cells: Partial<Record<ImportField, string>>, countryCode: string | null = null) {
  const headers = Object.keys(cells);
  const table = { headers, rows: [{ rowNumber: 2, cells: Object.values(cells) }] };
  const mapping = Object.fromEntries(headers.map((header) => [header, header]));
  return readPlaceRows(table, mapping, countryCode)[0].cells;
}

describe('readPlaceRows', () => {
  it.each([
    [{ street: 'Mayor', streetType: 'Calle', houseNumber: '5' }, null, 'Calle Mayor 5'],
    [{ houseNumber: '12.0', street: 'Mill Lane' }, null, '12 Mill Lane'],
    [{ houseNumber: '12', street: '12 Mill Lane' }, null, '12 Mill Lane'],
    [{ houseNumber: '12', street: 'Mühlweg' }, 'DE', 'Mühlweg 12'],
    [{ street: 'Straße des 17. Juni', houseNumber: '17' }, 'DE', 'Straße des 17. Juni 17'],
    [{ street: 'rue du Moulin', houseNumber: '3' }, 'FR', '3 rue du Moulin'],
  ])('composes the street of %j in country %s', (cells, countryCode, expectedStreet) => {
    expect(readCells(cells, countryCode).street).toBe(expectedStreet);
  });

  it('follows the coordinate order that the header names', () => {
    const table = { headers: ['Lng/Lat'], rows: [{ rowNumber: 2, cells: ['8.7, 49.4'] }] };

    const [row] = readPlaceRows(table, { coordinates: 'Lng/Lat' }, null);

    expect(row.cells).toMatchObject({ lat: '49.4', lon: '8.7' });
  });

  it('joins source and licence to the credit', () => {
    const cells = readCells({
      description: 'A mill.',
      descriptionCredit: 'Archive',
      descriptionLicence: 'CC0',
    });

    expect(cells.descriptionCredit).toBe('Archive, CC0');
  });

  it('credits no empty description', () => {
    expect(readCells({ description: '', descriptionLicence: 'CC0' }).descriptionCredit).toBe('');
  });

  it('does not credit the stored description to a file without descriptions', () => {
    expect(readCells({ descriptionCredit: 'Survey' }).descriptionCredit).toBeUndefined();
  });

  it('joins days and times to an hours expression', () => {
    expect(readCells({ openDays: 'Mo-Fr', opens: '09:00', closes: '18:00' }).hours).toBe(
      'Mo-Fr 09:00-18:00',
    );
  });

  it.each([
    [{ openDays: '', opens: '09:00', closes: '18:00' }, '09:00-18:00'],
    [{ hours: 'Mo-Fr 09:00-18:00', hoursText: 'Summer only' }, 'Mo-Fr 09:00-18:00\nSummer only'],
  ])('keeps the hours of %j as text', (cells, hoursText) => {
    expect(readCells(cells)).toMatchObject({ hours: '', hoursText });
  });
});
