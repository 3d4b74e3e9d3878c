import {
  buildCategoryTree,
  buildSearchIndex,
  buildVocabulary,
  getCategoryName,
  getCategoryPath,
  type Vocabulary,
} from '@lookabout/domain';
import type { Content } from '@/features/content';
import type { Catalog, CatalogPlace } from '../types';

export function buildCatalog(
  content: Pick<Content, 'categories' | 'places'>,
  language: string,
): Catalog {
  const categoryTree = buildCategoryTree(
    content.categories.map((category) => ({
      ...category,
      name: getCategoryName(category, language),
    })),
  );
  const categoryTexts = new Map(
    content.categories.map(({ id }) => [
      id,
      getCategoryPath(categoryTree, id)
        .map((node) => node.name)
        .join(' '),
    ]),
  );
  const getCategoryText = (categoryId: string): string => categoryTexts.get(categoryId) ?? '';

  const unsortedPlaces = content.places.flatMap((place): CatalogPlace | [] => {
    const category = categoryTree.nodesById.get(place.categoryId);
    return category ? { ...place, category, title: place.name || category.name } : [];
  });
  const searchIndex = buildSearchIndex(unsortedPlaces, getCategoryText);
  const places = searchIndex.map((entry) => entry.place);

  let vocabulary: Vocabulary | undefined;
  const getVocabulary = (): Vocabulary => {
    vocabulary ??= buildVocabulary(
      places.flatMap((place) => [
        place.title,
        place.street,
        getCategoryText(place.categoryId),
        ...place.keywords,
      ]),
    );
    return vocabulary;
  };

  return {
    categoryTree,
    places,
    placesById: new Map(places.map((place) => [place.id, place])),
    searchIndex,
    getVocabulary,
  };
}
