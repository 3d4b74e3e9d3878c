import { describe, expect, it } from 'vitest';
import { buildCategory } from '../../test/builders';
import { CATEGORY_COLORS } from '../design/tokens';
import { BUILT_IN_CATEGORIES, getCategoryName } from './built-in-categories';

describe('BUILT_IN_CATEGORIES', () => {
  it('has unique ids', () => {
    const ids = BUILT_IN_CATEGORIES.map((category) => category.id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it('has one top-level category per category colour', () => {
    const roots = BUILT_IN_CATEGORIES.filter((category) => category.parentId === null);

    expect(roots.map((category) => category.id).sort()).toEqual(
      Object.keys(CATEGORY_COLORS).sort(),
    );
  });
});

describe('getCategoryName', () => {
  const pharmacy = buildCategory({ id: 'pharmacy', name: 'Pharmacy' });

  it.each([
    ['en', 'Pharmacy'],
    ['de', 'Apotheke'],
    ['fr-CH', 'Pharmacie'],
    ['ja', 'Pharmacy'],
  ])('names a built-in category in language %s', (language, expectedName) => {
    expect(getCategoryName(pharmacy, language)).toBe(expectedName);
  });

  it('keeps the name of a renamed category', () => {
    expect(getCategoryName({ ...pharmacy, name: 'Chemist' }, 'de')).toBe('Chemist');
  });

  it('keeps the name of a custom category', () => {
    expect(getCategoryName(buildCategory({ id: 'vineyards', name: 'Vineyards' }), 'de')).toBe(
      'Vineyards',
    );
  });
});
