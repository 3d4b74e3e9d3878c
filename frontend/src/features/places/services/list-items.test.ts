import { buildCatalog, BUILT_IN_CATEGORIES } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import { buildListItems } from './list-items';

const CATALOG = buildCatalog(
  {
    categories: BUILT_IN_CATEGORIES,
    places: [
      buildNearbyPlace('Abbey', { categoryId: 'museum', distanceM: 300 }),
      buildNearbyPlace('Mill', { categoryId: 'museum', distanceM: 200 }),
      buildNearbyPlace('Kettle', { categoryId: 'cafe', distanceM: 100 }),
    ],
  },
  'en',
);

function listItemIds(options) {
  const items = buildListItems(CATALOG.places, {
    rootCategories: CATALOG.categoryTree.roots,
    position: TOWN_CENTER,
    expandedCategoryIds: [],
    ...options,
  });
  return items.map((item) => (item.place ?? item.category).id);
}

it('orders sections by their nearest place, and rows by distance', () => {
  expect(listItemIds({ sort: 'distance' })).toEqual(['food', 'Kettle', 'sights', 'Mill', 'Abbey']);
});

it('orders sections by sortOrder, and rows by name', () => {
  expect(listItemIds({ sort: 'name' })).toEqual(['sights', 'Abbey', 'Mill', 'food', 'Kettle']);
});

it('sorts by name without a position', () => {
  expect(listItemIds({ sort: 'distance', position: null })).toEqual([
    'sights',
    'Abbey',
    'Mill',
    'food',
    'Kettle',
  ]);
});
