import type { CategoryNode, CategoryTree } from '@lookabout/domain';

/** Returns the ids whose chips show as selected: `selectedIds` and their ancestors. */
export function getHighlightedIds(tree: CategoryTree, selectedIds: string[]): Set<string> {
  return new Set(selectedIds.flatMap((id) => tree.nodesById.get(id)?.pathIds ?? []));
}

/**
 * Returns the selection after a tap on the chip of `category`. Selecting a sub-category narrows its
 * parent to it; deselecting the last one widens the selection to the parent again.
 */
export function toggleCategory(
  tree: CategoryTree,
  selectedIds: string[],
  category: CategoryNode,
): string[] {
  if (!getHighlightedIds(tree, selectedIds).has(category.id)) {
    return [...selectedIds.filter((id) => !category.pathIds.includes(id)), category.id];
  }
  const remainingIds = selectedIds.filter(
    (id) => !tree.nodesById.get(id)?.pathIds.includes(category.id),
  );
  if (category.parentId === null || getHighlightedIds(tree, remainingIds).has(category.parentId))
    return remainingIds;
  return [...remainingIds, category.parentId];
}
