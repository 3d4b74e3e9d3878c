import { IMPORT_FIELDS, type ColumnMapping } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { listColumns, suggestMapping } from './column-mapping';
import { isPlaceHeader, matchHeader } from './header-matching';
import { HEADER_SYNONYMS } from './header-synonyms';
import { readCsv } from './read-csv';

const PROSE = 'A water mill from 1720 that still grinds flour on every market day';

function mapColumns(lines: string[], corrections?: ColumnMapping) {
  return suggestMapping(
    listColumns(readCsv(Buffer.from(lines.join('\n')), isPlaceHeader)),
    corrections,
  );
}

describe('HEADER_SYNONYMS', () => {
  it('gives each synonym to one field', () => {
    const synonyms = IMPORT_FIELDS.flatMap((field) => HEADER_SYNONYMS[field].split(','));

    expect(synonyms.filter((synonym) => matchHeader(synonym).length !== 1)).toEqual([]);
  });
});

describe('suggestMapping', () => {
  it.each([
    ['Bezeichnung', 'Breitengrad', 'Laengengrad', 'ÖFFNUNGSZEITEN'],
    ['Nom du lieu', 'Latitude (WGS84)', 'Longitude (WGS84)', 'Horaires'],
    ['denominazione', 'latitudine', 'longitudine', 'orari_apertura'],
    ['shopName', 'Y', 'X', 'openingHours'],
    ['名称', '緯度', '経度', '営業時間'],
  ])('maps %s, %s, %s and %s', (name, lat, lon, hours) => {
    const mapping = mapColumns([[name, lat, lon, hours].join(';'), 'Mill;49.4;8.7;daily']);

    expect(mapping).toEqual({ name, lat, lon, hours });
  });

  it('prefers geographic to projected coordinates', () => {
    const mapping = mapColumns(['x;y;wgs_x;wgs_y', '440825;4473983;-3.7;40.4']);

    expect(mapping).toEqual({ lon: 'wgs_x', lat: 'wgs_y' });
  });

  it('prefers the description column that is filled in', () => {
    const mapping = mapColumns(['name;description;long description', 'A;x;a', 'B;;b', 'C;;c']);

    expect(mapping.description).toBe('long description');
  });

  it('recognizes prose and web addresses under unknown headers', () => {
    const mapping = mapColumns(['name;blurb;ref', `Mill;${PROSE};https://mill.example`]);

    expect(mapping).toEqual({ name: 'name', description: 'blurb', website: 'ref' });
  });

  it.each([
    ['Internal notes', PROSE],
    ['image_url', 'https://mill.example/front.jpg'],
    ['Location', 'By the river'],
    ['No.', '1'],
    ['Address ID', '20229243'],
  ])('leaves the column %s unmapped', (header, value) => {
    expect(mapColumns([`${header};name`, `${value};Mill`])).toEqual({ name: 'name' });
  });

  it('keeps corrections and suggests the other fields', () => {
    const mapping = mapColumns(['name;title;tel;city', 'a;b;123;c'], {
      name: 'title',
      phone: null,
    });

    expect(mapping).toEqual({ name: 'title', phone: null, city: 'city' });
  });

  it('lists the headers when a correction names none of them', () => {
    expect(() => mapColumns(['name;city'], { phone: 'tel' })).toThrow(
      'The file has no column "tel". Its columns are: name, city.',
    );
  });
});
