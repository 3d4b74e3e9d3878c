import { buildCategory } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { indexCategories } from './category-index';

const CATEGORIES = [
  buildCategory({ id: 'food', sortOrder: 2 }),
  buildCategory({ id: 'sights', sortOrder: 1 }),
  buildCategory({ id: 'museum', parentId: 'sights' }),
].map((category) => ({
  ...category,
  iconPath: '',
  placeCount: 2,
  isActive: true,
  isProtected: false,
}));

it('orders each category before its descendants', () => {
  expect([...indexCategories(CATEGORIES).keys()]).toEqual(['sights', 'museum', 'food']);
});

it('counts the places of descendants', () => {
  expect(indexCategories(CATEGORIES).get('sights')?.totalPlaceCount).toBe(4);
});
