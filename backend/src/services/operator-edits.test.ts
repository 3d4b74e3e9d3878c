import { buildSchedule, TOWN_CENTER } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { applyOperatorEdit, applyOsmFields } from './operator-edits';
import { createPlaceRecord } from './place-records';

const MUSEUM = createPlaceRecord({
  id: 'place-1',
  categoryId: 'museum',
  name: 'Museum',
  ...TOWN_CENTER,
});

it('protects only the fields that an edit changes', () => {
  expect(applyOperatorEdit(MUSEUM, { name: 'Museum', city: 'Testford' }).editedFields).toEqual([
    'city',
  ]);
});

it('keeps the protection of earlier edits', () => {
  const record = applyOperatorEdit(MUSEUM, { name: 'Town Museum' });

  expect(applyOperatorEdit(record, { city: 'Testford' }).editedFields).toEqual(['name', 'city']);
});

it('protects both coordinates when one changes', () => {
  expect(applyOperatorEdit(MUSEUM, { lat: 49.5 }).editedFields).toEqual(['lat', 'lon']);
});

it('protects edited hours against a new OSM expression', () => {
  const record = applyOperatorEdit(MUSEUM, buildSchedule({ weekday: 2 }));

  expect(applyOsmFields(record, { hoursExpression: '24/7' }).hoursExpression).toBeNull();
});

it('takes from OSM only the fields that the operator has not edited', () => {
  const record = applyOperatorEdit(MUSEUM, { name: 'Town Museum' });

  expect(applyOsmFields(record, { name: 'Stadtmuseum', city: 'Testford' })).toMatchObject({
    name: 'Town Museum',
    city: 'Testford',
  });
});

it.each([
  ['clears the expression of edited hours', buildSchedule({ weekday: 2 }), null],
  ['keeps the expression when other fields change', { name: 'Town Museum' }, '24/7'],
  [
    'takes the expression that comes with new hours',
    { ...buildSchedule({}), hoursExpression: 'Mo 09:00-18:00' },
    'Mo 09:00-18:00',
  ],
])('%s', (_case, edit, expectedExpression) => {
  const record = applyOperatorEdit({ ...MUSEUM, hoursExpression: '24/7' }, edit);

  expect(record.hoursExpression).toBe(expectedExpression);
});
