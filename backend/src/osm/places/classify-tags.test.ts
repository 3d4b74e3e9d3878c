import { expect, it } from 'vitest';
import { classifyTags } from './classify-tags';

it.each([
  [{ tourism: 'museum', amenity: 'university' }, 'sights', 'museum'],
  [{ historic: 'castle', tourism: 'attraction' }, 'sights', 'castle'],
  [{ historic: 'yes', tourism: 'attraction' }, 'sights', 'landmark'],
  [{ amenity: 'place_of_worship', religion: 'christian' }, 'sights', 'church'],
  [{ amenity: 'place_of_worship', religion: 'muslim' }, 'sights', 'worship'],
  [{ historic: 'castle', tourism: 'hotel' }, 'facilities', 'hotel'],
  [{ amenity: 'cafe', cuisine: 'coffee_shop; ice_cream' }, 'food', 'ice-cream'],
  [{ shop: 'balloon' }, 'retail', 'shop'],
  [{ shop: 'hairdresser' }, 'trade', 'hairdresser'],
  [{ railway: 'halt' }, 'infrastructure', 'station'],
])('classifies %o as %s, %s', (tags, parentCategoryId, categoryId) => {
  expect(classifyTags({ name: 'Linden', ...tags })).toMatchObject({ parentCategoryId, categoryId });
});

it.each([
  [{ amenity: 'toilets' }, 'toilets'],
  [{ amenity: 'parking' }, 'parking'],
  [{ highway: 'bus_stop' }, 'bus-stop'],
])('keeps the unnamed %o', (tags, categoryId) => {
  expect(classifyTags(tags)?.categoryId).toBe(categoryId);
});

it.each([
  { amenity: 'restaurant' },
  { amenity: 'parking', parking: 'street_side' },
  { amenity: 'parking', capacity: '4' },
])('drops the unnamed %o', (tags) => {
  expect(classifyTags(tags)).toBeNull();
});

it.each([
  { tourism: 'information', information: 'guidepost' },
  { tourism: 'information', information: 'board' },
  { amenity: 'bench' },
  { amenity: 'parking', access: 'private' },
  { amenity: 'parking', access: 'customers' },
  { amenity: 'toilets', access: 'customers' },
  { shop: 'vacant' },
  { shop: 'no' },
  { amenity: 'cafe', disused: 'yes' },
  { historic: 'memorial', memorial: 'plaque' },
  { tourism: 'attraction', attraction: 'animal' },
])('drops %o although it has a name', (tags) => {
  expect(classifyTags({ name: 'Linden', ...tags })).toBeNull();
});
