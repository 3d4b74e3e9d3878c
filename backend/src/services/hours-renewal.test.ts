import { buildSchedule } from '@lookabout/domain/test';
import { beforeEach, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storeTown } from '../../test/store-content';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { getCurrentRevision } from './content-transaction';
import { renewSpecialHours } from './hours-renewal';
import { applyOperatorEdit } from './operator-edits';
import { loadPlaceRecords } from './place-records';

let database: Database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
  await storeTown(database);
  await storePlaces(database, { hoursExpression: '09:00-18:00; PH off; Jan-Mar off' });
  await renewSpecialHours(database, new Date('2027-01-01'));
});

it('adds the holidays of the following year', async () => {
  await renewSpecialHours(database, new Date('2027-11-01'));

  const [place] = await loadPlaceRecords(database);
  expect(place.specialHours.map((row) => row.startDate)).toContain('2028-10-03');
});

it('keeps the version within one month', async () => {
  const revision = await getCurrentRevision(database);

  await renewSpecialHours(database, new Date('2027-01-31'));

  expect(await getCurrentRevision(database)).toEqual(revision);
});

it('keeps hours that the operator entered', async () => {
  const [place] = await loadPlaceRecords(database);
  await storePlaces(database, applyOperatorEdit(place, buildSchedule({ opens: '11:00' })));

  await renewSpecialHours(database, new Date('2027-11-01'));

  expect(await loadPlaceRecords(database)).toMatchObject([{ openingHours: [{ opens: '11:00' }] }]);
});
