import type { CategoryNode } from '../categories/category-tree';
import { groupBy } from '../group-by';
import type { CatalogPlace } from './build-catalog';

/** Shops come before other businesses, and larger categories before smaller ones. */
export function listBusinessCategories(places: CatalogPlace[]): CategoryNode[] {
  const businesses = places.filter((place) => place.isBusiness);
  return [...groupBy(businesses, (place) => place.category)]
    .map(([category, { length }]) => ({
      category,
      placeCount: length,
      rank: category.pathIds[0] === 'retail' ? 0 : 1,
    }))
    .sort((a, b) => a.rank - b.rank || b.placeCount - a.placeCount)
    .map(({ category }) => category);
}
