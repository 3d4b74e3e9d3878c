import type { CategoryDetails, CategoryIcon, CategoryInput, FormEdit } from '@lookabout/domain';
import { apiClient, fetchJson } from '@/services/api-client';

export function fetchCategories(): Promise<CategoryDetails[]> {
  return fetchJson('/categories');
}

export function fetchIcons(search: string): Promise<CategoryIcon[]> {
  return fetchJson('/icons', { search });
}

export async function createCategory(input: CategoryInput): Promise<void> {
  await apiClient.post('/categories', input);
}

export async function updateCategory(
  categoryId: string,
  edit: FormEdit<CategoryInput>,
): Promise<void> {
  await apiClient.put(`/categories/${categoryId}`, edit);
}

export async function deleteCategory(categoryId: string): Promise<void> {
  await apiClient.delete(`/categories/${categoryId}`);
}
