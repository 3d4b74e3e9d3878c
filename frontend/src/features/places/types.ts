import type { CategoryNode, CategoryTree, SearchEntry, Vocabulary } from '@lookabout/domain';
import type { StoredPlace } from '@/features/content';

export interface CatalogPlace extends StoredPlace {
  /** The name, or the category's name for an unnamed place. */
  title: string;
  category: CategoryNode;
}

/** The content in the app's language. */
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

export interface FilterSelection {
  /** Empty for all categories. */
  categoryIds: string[];
  isOpenNowOnly: boolean;
  isBusinessOnly: boolean;
}
