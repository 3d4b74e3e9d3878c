import { describe, expect, it } from 'vitest';
import { cleanText } from './clean-text';

describe('cleanText', () => {
  it.each([
    ['Caf&eacute; &amp; Bar', 'Café & Bar'],
    ['M&amp;uuml;hle', 'Mühle'],
    ['<p>An <b>old</b> mill.</p><p class="x">Tours<br>daily</p>', 'An old mill.\n\nTours\ndaily'],
    [' Old\u00a0 Mill\0 ', 'Old Mill'],
    ['Cafe\u0301', 'Café'],
    ['n/a', ''],
    ['#REF!', ''],
  ])('cleans %j', (cell, expectedText) => {
    expect(cleanText(cell)).toBe(expectedText);
  });

  it.each([
    '<script>alert(1)</script>',
    'Children <6 free, groups >10',
    'https://example.org/?a=1&copy=2',
  ])('keeps %s', (cell) => {
    expect(cleanText(cell)).toBe(cell);
  });
});
