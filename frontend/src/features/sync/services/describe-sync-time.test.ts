import i18next from 'i18next';
import { initializeI18n } from '@/services/i18n';
import { describeSyncTime } from './describe-sync-time';

beforeAll(initializeI18n);

it.each([
  ['2027-01-11T00:05', { day: 'today', time: '00:05' }],
  ['2027-01-10T23:55', { day: 'yesterday', time: '23:55' }],
  ['2027-01-09T14:05', { day: '9 Jan', time: '14:05' }],
])("describes %s on the phone's clock as %j on 11 January", (syncTime, expected) => {
  expect(describeSyncTime(Date.parse(syncTime), Date.parse('2027-01-11T00:10'), i18next.t)).toEqual(
    expected,
  );
});
