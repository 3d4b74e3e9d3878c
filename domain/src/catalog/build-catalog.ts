import { getCategoryName } from '../categories/built-in-categories';
import {
  buildCategoryTree,
  getCategoryPath,
  type CategoryNode,
  type CategoryTree,
} from '../categories/category-tree';
import type { Schedule } from '../hours/schedule';
import type { Category, Place, PlaceImage } from '../schemas/content';
import { buildSearchIndex, type SearchEntry } from '../search/place-search';
import { buildVocabulary, type Vocabulary } from '../search/spelling-suggestions';

/** A place with its hours, and its images in gallery order. */
export interface StoredPlace extends Omit<Place, 'imageIds' | 'updatedAt' | 'deleted'>, Schedule {
  images: PlaceImage[];
}

export interface CatalogPlace extends StoredPlace {
  /** The name, or the category's name for an unnamed place. */
  title: string;
  category: CategoryNode;
}

/** The content in one language. */
export interface Catalog {
  categoryTree: CategoryTree;
  /** Sorted by title. */
  places: CatalogPlace[];
  placesById: Map<string, CatalogPlace>;
  /** In the order of `places`. */
  searchIndex: SearchEntry<CatalogPlace>[];
  /** Builds the vocabulary on first use; only a search without a match needs it. */
  getVocabulary: () => Vocabulary;
}

export function buildCatalog(
  content: { categories: Category[]; places: StoredPlace[] },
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
    // With the spread last, all places share one hidden class, which keeps property reads fast.
    return category ? { category, title: place.name || category.name, ...place } : [];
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
