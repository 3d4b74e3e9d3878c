import { describe, expect, it } from 'vitest';
import { formatCell } from './format-cell';

describe('formatCell', () => {
  it.each([
    [null, ''],
    [' a\r\nb ', 'a\nb'],
    [170.0, '170'],
    [false, 'false'],
    [['tea', 'cake'], 'tea; cake'],
    [new Date('1899-12-30T17:19:59.999Z'), '17:20'],
    [new Date('2027-01-11T00:00:00Z'), '2027-01-11'],
  ])('formats %j as %j', (value, expectedText) => {
    expect(formatCell(value)).toBe(expectedText);
  });
});
