import { BUILT_IN_CATEGORIES } from '@lookabout/domain';
import { buildCategory } from '@lookabout/domain/test';
import { describe, expect, it } from 'vitest';
import { createCategoryLookup } from './category-lookup';

describe('createCategoryLookup', () => {
  const findCategoryId = createCategoryLookup([
    buildCategory({ id: 'custom-1', name: 'Vineyards' }),
    ...BUILT_IN_CATEGORIES,
  ]);

  it.each([
    ['bus-stop', 'bus-stop'],
    ['PHARMACIES', 'pharmacy'],
    ['Bäckereien', 'bakery'],
    ['Musée', 'museum'],
    ['Garden', 'park'],
    ['Food > Cafés', 'cafe'],
    ['shopping', 'retail'],
    ['vineyard', 'custom-1'],
    ['Spaceports', undefined],
  ])('resolves %s to %s', (text, expectedId) => {
    expect(findCategoryId(text)).toBe(expectedId);
  });
});
