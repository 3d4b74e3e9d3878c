import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCategories } from '../services/categories.api';
import { indexCategories, type IndexedCategory } from '../services/category-index';

/** Each table row reads the categories, and must not refetch them when it mounts. */
const STALE_TIME_MS = 30_000;

export function useCategories(): UseQueryResult<Map<string, IndexedCategory>> {
  return useQuery({
    queryKey: ['categories'],
    queryFn: async () => indexCategories(await fetchCategories()),
    staleTime: STALE_TIME_MS,
  });
}

export function useCategory(categoryId: string | null): IndexedCategory | undefined {
  const categoriesById = useCategories().data;
  return categoryId ? categoriesById?.get(categoryId) : undefined;
}
