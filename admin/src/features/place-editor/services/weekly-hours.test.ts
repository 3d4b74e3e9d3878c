import { buildOpeningHours } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { copyDayHours } from './weekly-hours';

const MONDAY = buildOpeningHours({ weekday: 1, closes: '18:00' });
const SATURDAY = buildOpeningHours({ weekday: 6, closes: '13:00' });

it('replaces the hours of a target day', () => {
  expect(copyDayHours([MONDAY, SATURDAY], 1, [1, 6])).toEqual([MONDAY, { ...MONDAY, weekday: 6 }]);
});

it('keeps the hours of other days', () => {
  expect(copyDayHours([MONDAY, SATURDAY], 1, [2])).toContainEqual(SATURDAY);
});
