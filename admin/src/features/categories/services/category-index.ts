import { buildCategoryTree, type CategoryDetails, type CategoryNode } from '@lookabout/domain';

export interface IndexedCategory extends CategoryDetails, Pick<CategoryNode, 'color' | 'pathIds'> {
  /** `placeCount` plus that of all descendants. */
  totalPlaceCount: number;
}

function flattenNodes(nodes: CategoryNode[]): CategoryNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

/** Returns `categories` by id. Each is followed by its descendants. */
export function indexCategories(categories: CategoryDetails[]): Map<string, IndexedCategory> {
  const detailsById = Object.fromEntries(categories.map((category) => [category.id, category]));
  const countPlaces = (node: CategoryNode): number =>
    flattenNodes([node]).reduce((sum, { id }) => sum + detailsById[id].placeCount, 0);

  return new Map(
    flattenNodes(buildCategoryTree(categories).roots).map((node) => [
      node.id,
      {
        ...detailsById[node.id],
        color: node.color,
        pathIds: node.pathIds,
        totalPlaceCount: countPlaces(node),
      },
    ]),
  );
}
