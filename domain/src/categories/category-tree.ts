import { CATEGORY_COLORS, CUSTOM_CATEGORY_COLOR } from '../design/tokens';
import { groupBy } from '../group-by';
import type { Category } from '../schemas/content';

export interface CategoryNode extends Category {
  /** Ids from the top-level category down to this one. */
  pathIds: string[];
  /** Colour of the top-level category. */
  color: string;
  children: CategoryNode[];
}

export interface CategoryTree {
  roots: CategoryNode[];
  nodesById: Map<string, CategoryNode>;
}

const COLORS_BY_ROOT_ID = new Map<string, string>(Object.entries(CATEGORY_COLORS));

/** Siblings are ordered by `sortOrder`. */
export function buildCategoryTree(categories: Category[]): CategoryTree {
  const sortedCategories = [...categories].sort((a, b) => a.sortOrder - b.sortOrder);
  const categoriesByParentId = groupBy(sortedCategories, (category) => category.parentId);
  const nodesById = new Map<string, CategoryNode>();

  const buildNodes = (parentId: string | null, parentPathIds: string[]): CategoryNode[] =>
    (categoriesByParentId.get(parentId) ?? []).map((category) => {
      const pathIds = [...parentPathIds, category.id];
      const color = COLORS_BY_ROOT_ID.get(pathIds[0]) ?? CUSTOM_CATEGORY_COLOR;
      const node = { ...category, pathIds, color, children: buildNodes(category.id, pathIds) };
      nodesById.set(node.id, node);
      return node;
    });

  return { roots: buildNodes(null, []), nodesById };
}

/** Returns `categoryIds` and all their descendants. Ids that are not in `tree` are dropped. */
export function expandCategoryIds(tree: CategoryTree, categoryIds: string[]): Set<string> {
  const nodes = [...tree.nodesById.values()].filter((node) =>
    node.pathIds.some((id) => categoryIds.includes(id)),
  );
  return new Set(nodes.map((node) => node.id));
}

/** Returns the nodes from the top-level category down to `categoryId`. */
export function getCategoryPath(tree: CategoryTree, categoryId: string): CategoryNode[] {
  const pathIds = tree.nodesById.get(categoryId)?.pathIds ?? [];
  return pathIds.flatMap((id) => tree.nodesById.get(id) ?? []);
}
