import { expect, it } from 'vitest';
import type { OsmTags } from '../extract';
import { isBusinessCategory, readPlaceDetails } from './place-details';

function readCafe(tags: OsmTags) {
  return readPlaceDetails(tags, { categoryId: 'cafe', parentCategoryId: 'food', precedence: 0 });
}

it('names a place by its brand when it has no name', () => {
  expect(readCafe({ brand: 'Bean There' }).name).toBe('Bean There');
});

it('takes the first of several phone numbers', () => {
  expect(readCafe({ phone: '+49 6221 111; +49 6221 222' }).phone).toBe('+49 6221 111');
});

it('reads the contact namespace', () => {
  expect(readCafe({ 'contact:email': 'hello@cafe.example' }).email).toBe('hello@cafe.example');
});

it('adds the scheme to a website', () => {
  expect(readCafe({ website: 'cafe.example' }).website).toBe('https://cafe.example');
});

it('drops contacts that cannot be opened', () => {
  const details = readCafe({ phone: 'none', email: 'ask us', website: 'javascript:alert(1)' });

  expect(details).toMatchObject({ phone: null, email: null, website: null });
});

it.each([
  ['limited', 'limited'],
  ['designated', 'yes'],
  ['unknown', null],
])('maps wheelchair=%s to %s', (wheelchair, expectedAccess) => {
  expect(readCafe({ wheelchair }).wheelchair).toBe(expectedAccess);
});

it('lists cuisines, diets and other names as keywords', () => {
  const tags = { cuisine: 'coffee_shop;cake', 'diet:vegan': 'yes', 'name:en': 'Lime Tree' };

  expect(readCafe(tags).keywords).toEqual(['coffee shop', 'cake', 'vegan', 'Lime Tree']);
});

it('omits a keyword that the name contains', () => {
  expect(readCafe({ name: 'Café Linden', alt_name: 'cafe linden' }).keywords).toEqual([]);
});

it.each([
  ['books', 'retail', true],
  ['pharmacy', 'facilities', true],
  ['toilets', 'facilities', false],
  ['museum', 'sights', false],
])('counts %s in %s as a business: %s', (categoryId, parentCategoryId, expected) => {
  expect(isBusinessCategory(categoryId, parentCategoryId)).toBe(expected);
});
