import { describe, expect, it } from 'vitest';
import { buildOpeningHours, buildPlace, buildSpecialHours } from '../../test/builders';
import { placeInputSchema } from './place-input';

function parseInput(overrides: object) {
  return placeInputSchema.safeParse({
    ...buildPlace(),
    openingHours: [],
    specialHours: [],
    ...overrides,
  });
}

describe('placeInputSchema', () => {
  it('parses blank optional text to null', () => {
    expect(parseInput({ phone: ' ', email: '' }).data).toMatchObject({ phone: null, email: null });
  });

  it('accepts a place without a name', () => {
    expect(parseInput({ name: '' }).success).toBe(true);
  });

  it('counts an emoji as one character', () => {
    expect(parseInput({ name: '🏰'.repeat(255) }).success).toBe(true);
  });

  it.each([
    ['name', 'x'.repeat(256), 'Use at most 255 characters'],
    ['name', 'a\0b', 'Remove the unreadable characters from this text'],
    ['categoryId', '', 'Choose a category'],
    ['lat', 91, 'Enter a latitude from -90 to 90, such as 49.4106'],
    ['lon', NaN, 'Enter a longitude from -180 to 180, such as 8.7153'],
    ['phone', 'ask inside', 'Enter a phone number such as +49 6221 123456'],
    ['email', 'museum', 'Enter an e-mail address such as name@example.org'],
    ['website', 'javascript:alert(1)', 'Enter a web address such as www.example.org'],
    ['openingHours', [buildOpeningHours({ opens: '24:00' })], 'Enter a time from 00:00 to 23:59'],
    ['openingHours', [buildOpeningHours({ weekday: 8 })], 'Choose a day of the week'],
    [
      'specialHours',
      [buildSpecialHours({ endDate: '2027-01-10' })],
      'The last day cannot be before the first day',
    ],
    [
      'specialHours',
      [buildSpecialHours({ endDate: '2027-02-30' })],
      'Enter the last day as a date that exists',
    ],
    [
      'specialHours',
      [buildSpecialHours({ opens: '10:00' })],
      'Enter both times, or neither if the place is closed',
    ],
  ])('explains invalid %s (case %#)', (field, value, message) => {
    expect(parseInput({ [field]: value }).error?.issues).toMatchObject([{ message }]);
  });
});
