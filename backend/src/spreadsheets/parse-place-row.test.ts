import { BUILT_IN_CATEGORIES } from '@lookabout/domain';
import { buildPlace, buildTown } from '@lookabout/domain/test';
import { describe, expect, it } from 'vitest';
import { createHoursConverter } from '../osm/hours/hours-converter';
import { createCategoryLookup } from './category-lookup';
import { parsePlaceRow } from './parse-place-row';
import type { ExportablePlace, PlaceCells } from './place-cells';

const MONDAY_HOURS = [{ weekday: 1, opens: '09:00', closes: '18:00', note: null }];
const CLOSURE = {
  startDate: '2027-08-01',
  endDate: '2027-08-14',
  opens: null,
  closes: null,
  note: null,
};
const CONTEXT = {
  bounds: buildTown().bounds,
  countryCode: 'DE',
  findCategoryId: createCategoryLookup(BUILT_IN_CATEGORIES),
  convertHours: createHoursConverter(null),
};

function parseCells(cells: PlaceCells, storedFields: Partial<ExportablePlace> = {}) {
  const row = { rowNumber: 2, cells, isExported: false, hasSurplusCells: false };
  const storedPlace = {
    ...buildPlace(),
    osmId: null,
    hoursExpression: null,
    openingHours: [],
    specialHours: [],
    ...storedFields,
  };
  return parsePlaceRow(row, storedPlace, CONTEXT);
}

describe('parsePlaceRow', () => {
  it('removes a value whose cell is empty', () => {
    expect(parseCells({ phone: '' }, { phone: '123456' }).edit).toEqual({ phone: null });
  });

  it('keeps required values whose cells are empty', () => {
    expect(parseCells({ name: '', category: '', lat: '', lon: '', isBusiness: '' }).edit).toEqual(
      {},
    );
  });

  it('leaves out an invalid contact detail with a warning', () => {
    expect(parseCells({ website: 'javascript:alert(1)' })).toEqual({
      edit: {},
      errors: [],
      warnings: [{ field: 'website', message: expect.stringContaining('is left out') }],
    });
  });

  it.each([
    ['email', 'a@mill.example / b@mill.example', 'a@mill.example'],
    ['email', 'a@mill.example.', 'a@mill.example'],
    ['phone', 'From 9 to 15: 06221 123456', '06221 123456'],
  ])('extracts the %s from %j', (field, cell, expectedValue) => {
    expect(parseCells({ [field]: cell }).edit).toEqual({ [field]: expectedValue });
  });

  it('ignores a coordinate that was only rounded', () => {
    expect(parseCells({ lat: '49.41000001', lon: '8.71' }).edit).toEqual({});
  });

  it.each([
    [{ lat: '8.71', lon: '49.41' }, 'lat', 'are swapped'],
    [{ lat: '52.5', lon: '13.4' }, 'lat', 'outside the town'],
    [{ lat: 'north', lon: '8.71' }, 'lat', '"north" cannot be used'],
    [{ lat: '49.41', lon: '' }, 'lon', 'longitude is missing'],
    [{ name: 'x'.repeat(256) }, 'name', 'at most 255 characters'],
    [{ hours: 'x'.repeat(2001) }, 'hours', 'at most 2000 characters'],
    [{ weeklyHours: 'daily' }, 'weeklyHours', 'such as Mo 09:00-18:00'],
    [{ specialHours: '2027-08-14..2027-08-01 closed' }, 'specialHours', 'before the first day'],
  ])('rejects invalid cells (case %#)', (cells, field, message) => {
    expect(parseCells(cells).errors).toEqual([
      { field, message: expect.stringContaining(message) },
    ]);
  });

  it('converts hours in OSM syntax', () => {
    expect(parseCells({ hours: 'Mo 09:00-18:00' }).edit).toMatchObject({
      openingHours: MONDAY_HOURS,
      hoursText: null,
    });
  });

  it.each(['By appointment', 'Mo-Fr', '10:00-18:00', '10:00～18:00', '10h à 18h'])(
    'keeps the hours %j as text',
    (hours) => {
      expect(parseCells({ hours }).edit).toMatchObject({ openingHours: [], hoursText: hours });
    },
  );

  it('keeps entered special hours when the weekly hours change', () => {
    const { edit } = parseCells({ hours: 'Mo 09:00-18:00' }, { specialHours: [CLOSURE] });

    expect(edit).toMatchObject({ openingHours: MONDAY_HOURS, specialHours: [CLOSURE] });
  });

  it('warns that schedule cells are not used beside an expression', () => {
    const cells = { hours: 'Mo 09:00-18:00', weeklyHours: 'Tu 10:00-12:00' };

    const result = parseCells(cells, { hoursExpression: cells.hours, openingHours: MONDAY_HOURS });

    expect(result.warnings).toMatchObject([{ field: 'weeklyHours' }]);
  });

  it('uses the schedule cells once the expression is emptied', () => {
    const cells = {
      hours: '',
      weeklyHours: 'Mo 09:00-18:00',
      specialHours: '2027-08-01..2027-08-14 closed',
    };

    const { edit } = parseCells(cells, {
      hoursExpression: 'Mo 09:00-18:00',
      openingHours: MONDAY_HOURS,
    });

    expect(edit).toMatchObject({
      hoursExpression: null,
      openingHours: MONDAY_HOURS,
      specialHours: [CLOSURE],
    });
  });
});
