import { getOpenState } from '@lookabout/domain';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createHoursConverter, getHolidayWarning } from './hours-converter';

const NOW = new Date('2027-01-11T12:00Z');
const HOLIDAY_REGION = { countryCode: 'DE', region: 'Baden-Württemberg' };

function convertHours(expression: string, now = NOW) {
  return createHoursConverter(HOLIDAY_REGION, now)(expression);
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('weekly hours', () => {
  it.each([
    ['Mo,Tu 09:00-18:00', ['1 09:00-18:00', '2 09:00-18:00']],
    ['We 09:00-12:00,14:00-18:00', ['3 09:00-12:00', '3 14:00-18:00']],
    ['Su 20:00-02:00', ['7 20:00-02:00']],
    ['Fr 18:00-00:00', ['5 18:00-24:00']],
    ['Fr 20:00-3:00', ['5 20:00-03:00']],
    ['Fr 18:00-01:00, Sa 18:00-03:00', ['5 18:00-01:00', '6 18:00-03:00']],
    ['Fr 06:00-24:00; Sa 00:00-24:00', ['5 06:00-24:00', '6 00:00-24:00']],
    ['Di,Do 10-17', ['2 10:00-17:00', '4 10:00-17:00']],
    ['Mo 9am-5pm', ['1 09:00-17:00']],
  ])('converts %s', (expression, expectedRows) => {
    const { openingHours } = convertHours(expression);

    expect(openingHours.map((row) => `${row.weekday} ${row.opens}-${row.closes}`)).toEqual(
      expectedRows,
    );
  });

  it('never closes for 24/7', () => {
    expect(getOpenState(convertHours('24/7'), '2027-01-11T00:00')).toEqual({
      status: 'open',
      nextChangeAt: null,
    });
  });

  it('clears all hours for a blank expression', () => {
    expect(convertHours(' ')).toEqual({
      openingHours: [],
      specialHours: [],
      hoursText: null,
      hoursExpression: null,
    });
  });
});

describe('special hours', () => {
  it('closes on a public holiday and names it', () => {
    expect(convertHours('Mo-Fr 09:00-18:00; PH off').specialHours).toContainEqual({
      startDate: '2027-05-06',
      endDate: '2027-05-06',
      opens: null,
      closes: null,
      note: 'Christi Himmelfahrt',
    });
  });

  it('has none when the holiday hours equal the weekly hours', () => {
    expect(convertHours('Mo-Su 18:00-02:00, PH 18:00-02:00').specialHours).toEqual([]);
  });

  it('expresses a season as one range', () => {
    expect(convertHours('09:00-17:00; Jul-Aug 09:00-20:00').specialHours).toEqual([
      {
        startDate: '2027-07-01',
        endDate: '2027-08-31',
        opens: '09:00',
        closes: '20:00',
        note: null,
      },
    ]);
  });

  it('is closed between the dates of a monthly opening', () => {
    expect(getOpenState(convertHours('Su[3] 14:00-17:00'), '2027-01-24T15:00')).toEqual({
      status: 'closed',
      nextChangeAt: '2027-02-21T14:00',
    });
  });

  it('covers one year from the last day of a month', () => {
    const hours = convertHours('09:00-18:00; Mar 31 off', new Date('2027-03-31T23:00Z'));

    expect(getOpenState(hours, '2028-03-31T12:00').status).toBe('closed');
  });

  it.each([
    ['Baden-Württemberg', 'closed'],
    ['DE-BW', 'closed'],
    ['BW', 'closed'],
    ['Berlin', 'open'],
    [null, 'open'],
  ])('on Epiphany in region %s is %s', (region, expectedStatus) => {
    const hours = createHoursConverter({ countryCode: 'DE', region }, NOW)('09:00-18:00; PH off');

    expect(getOpenState(hours, '2028-01-06T12:00').status).toBe(expectedStatus);
  });
});

describe('inexact expressions', () => {
  it.each([
    ['a comment', 'Mo-Fr 09:00-12:00 "by appointment"'],
    ['an open end', 'Mo-Sa 18:00+'],
    ['an unknown state', 'Mo 09:00-12:00 unknown'],
    ['a solar time', 'sunrise-sunset'],
    ['days without times', 'Mo-Fr'],
    ['a closing hour that may be in the afternoon', 'Mo-Fr 9:00-5:00'],
    ['a rule that cuts off the previous night', '19:00-02:00; Mo off'],
    ['an opening hour that may be in the evening', 'Mon-Sat 6-11pm'],
    ['a second interval after a semicolon', 'Mo-Fr 09:00-12:00; 14:00-18:00'],
    ['a Spanish Sunday that is a German Thursday', 'Lu-Do 10:00-20:00'],
    ['a Czech Saturday that is a German Sunday', 'Po-So 09:00-17:00'],
    ['a French Tuesday that is an English month', 'Lun 09:00-12:00; Mar 10:00-18:00'],
    ['only a state', 'open'],
    ['no opening at all', 'off'],
    ['an invalid time', 'Mo 06:60-16:30'],
    ['free text', 'Ask at the town hall'],
    ['more than 1,000 characters', `${'Mo 09:00-10:00; '.repeat(70)}Tu off`],
  ])('keeps the text of an expression with %s', (_, expression) => {
    expect(convertHours(expression)).toMatchObject({
      openingHours: [],
      specialHours: [],
      hoursText: expression,
    });
  });

  it('keeps the text of a German weekday in France', () => {
    const hours = createHoursConverter({ countryCode: 'FR', region: null })('Sa-Di 10:00-18:00');

    expect(hours.hoursText).toBe('Sa-Di 10:00-18:00');
  });

  it('logs no error for holidays without known dates', () => {
    const logError = vi.spyOn(console, 'error');

    createHoursConverter({ countryCode: 'DE', region: null })('09:00-18:00; SH off');

    expect(logError).not.toHaveBeenCalled();
  });

  it('keeps the text of a holiday rule without a country', () => {
    expect(createHoursConverter(null)('09:00-18:00; PH off').hoursText).toBe('09:00-18:00; PH off');
  });
});

describe('the time zone of the process', () => {
  const expression = 'Mo-Su 22:00-02:30, PH 10:00-12:00';

  it.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Auckland'])(
    'has no effect as %s',
    (timeZone) => {
      const expectedHours = { ...convertHours(expression), hoursText: null };
      vi.stubEnv('TZ', timeZone);

      expect(convertHours(expression)).toEqual(expectedHours);
    },
  );

  it('is restored after a conversion', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    convertHours(expression);

    expect(NOW.getHours()).toBe(13);
  });
});

describe('getHolidayWarning', () => {
  it('is null for a known region', () => {
    expect(getHolidayWarning(HOLIDAY_REGION)).toBeNull();
  });

  it('is null in a country that has only regional holidays', () => {
    expect(getHolidayWarning({ countryCode: 'GB', region: 'England' })).toBeNull();
  });

  it('names a misspelled region', () => {
    expect(getHolidayWarning({ countryCode: 'DE', region: 'Bavaria' })).toContain('"Bavaria"');
  });

  it('names a country without holiday dates', () => {
    expect(getHolidayWarning({ countryCode: 'AQ', region: null })).toContain(
      'No public holidays are known for AQ',
    );
  });
});
