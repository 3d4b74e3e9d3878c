import { expect, it } from 'vitest';
import { countryCodeSchema, legalTextsSchema, timeZoneSchema } from './town';

it('converts a country code to upper case', () => {
  expect(countryCodeSchema.parse('mc')).toBe('MC');
});

it.each(['Germany', 'XX', 'D'])('rejects the country code %s', (code) => {
  expect(countryCodeSchema.safeParse(code).success).toBe(false);
});

it('rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Europe/Testford').success).toBe(false);
});

it('rejects a blank privacy policy', () => {
  const { error } = legalTextsSchema.safeParse({ privacyPolicy: ' ', legalNotice: '' });

  expect(error?.issues).toMatchObject([{ path: ['privacyPolicy'] }]);
});
