import { describe, expect, it } from 'vitest';
import { buildSchedule, buildSpecialHours } from '../../test/builders';
import { listComingExceptions, listWeekHours } from './hours-table';

const SUNDAY = '2027-01-10';

describe('listWeekHours', () => {
  it('lists seven days from today', () => {
    const days = listWeekHours(buildSchedule({ weekday: 1 }), SUNDAY);

    expect(days.map((day) => day.intervals.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  it('shows special hours on their day', () => {
    const schedule = {
      ...buildSchedule({ weekday: 1 }),
      specialHours: [
        buildSpecialHours({ startDate: '2027-01-11', endDate: '2027-01-11', note: 'Stocktaking' }),
      ],
    };

    expect(listWeekHours(schedule, SUNDAY)[1]).toEqual({
      date: '2027-01-11',
      intervals: [],
      isException: true,
      note: 'Stocktaking',
    });
  });

  it('marks no exception during a season that spans the week', () => {
    const specialHours = [buildSpecialHours({ startDate: '2026-11-01', endDate: '2027-03-31' })];

    const days = listWeekHours({ ...buildSchedule({ weekday: 1 }), specialHours }, SUNDAY);

    expect(days.filter((day) => day.isException)).toEqual([]);
  });
});

describe('listComingExceptions', () => {
  it('lists the ranges beyond this week, earliest first', () => {
    const specialHours = ['2027-05-01', '2027-01-16', '2027-01-17'].map((date) =>
      buildSpecialHours({ startDate: date, endDate: date }),
    );

    const exceptions = listComingExceptions({ openingHours: [], specialHours }, SUNDAY);

    expect(exceptions.map((exception) => exception.startDate)).toEqual([
      '2027-01-17',
      '2027-05-01',
    ]);
  });
});
