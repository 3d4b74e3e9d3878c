import { expect, it } from 'vitest';
import { buildCategory } from '../../test/builders';
import { CATEGORY_COLORS, CUSTOM_CATEGORY_COLOR } from '../design/tokens';
import { buildCategoryTree, expandCategoryIds } from './category-tree';

const TREE = buildCategoryTree([
  buildCategory({ id: 'events', sortOrder: 2 }),
  buildCategory({ id: 'food', sortOrder: 1 }),
  buildCategory({ id: 'cafe', parentId: 'food' }),
  buildCategory({ id: 'roastery', parentId: 'cafe' }),
]);

it('orders siblings by sortOrder', () => {
  expect(TREE.roots.map((node) => node.id)).toEqual(['food', 'events']);
});

it('gives a descendant the colour of its top-level category', () => {
  expect(TREE.nodesById.get('roastery').color).toBe(CATEGORY_COLORS.food);
});

it('gives an added top-level category the neutral colour', () => {
  expect(TREE.nodesById.get('events').color).toBe(CUSTOM_CATEGORY_COLOR);
});

it('expands a parent to all its descendants', () => {
  expect(expandCategoryIds(TREE, ['food'])).toEqual(new Set(['food', 'cafe', 'roastery']));
});
