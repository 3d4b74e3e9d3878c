import { buildCategoryTree, BUILT_IN_CATEGORIES } from '@lookabout/domain';
import { toggleCategory } from './category-selection';

const TREE = buildCategoryTree(BUILT_IN_CATEGORIES);

it.each([
  ['adds a second category', ['sights'], 'food', ['sights', 'food']],
  ['narrows a parent to its sub-category', ['food'], 'cafe', ['cafe']],
  ['widens the last sub-category to its parent', ['cafe'], 'cafe', ['food']],
  ['removes one of two sub-categories', ['cafe', 'restaurant'], 'cafe', ['restaurant']],
  ['removes a parent with its sub-categories', ['cafe', 'sights'], 'food', ['sights']],
])('%s', (_, selectedIds, toggledId, expectedIds) => {
  expect(toggleCategory(TREE, selectedIds, TREE.nodesById.get(toggledId))).toEqual(expectedIds);
});
