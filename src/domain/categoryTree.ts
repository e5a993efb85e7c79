import type { Category } from './records';

export interface CategoryNode extends Category {
  /** 1 for a top-level category. */
  level: number;
  /** The names from the top-level category to this one. */
  path: string[];
  children: CategoryNode[];
  templateCount: number;
  /** `templateCount` plus that of all descendants. */
  totalCount: number;
}

export interface CategoryTree {
  roots: CategoryNode[];
  nodesById: ReadonlyMap<string, CategoryNode>;
  uncategorizedCount: number;
  totalCount: number;
}

/** Template counts by category id; the key null counts those without a category. */
type TemplateCounts = ReadonlyMap<string | null, number>;

function compareCategories(first: Category, second: Category): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

function sumTotalCounts(nodes: CategoryNode[]): number {
  return nodes.reduce((sum, node) => sum + node.totalCount, 0);
}

/** Lists `nodes` and their descendants, each parent before its children. */
export function flattenCategories(nodes: CategoryNode[]): CategoryNode[] {
  return nodes.flatMap(node => [node, ...flattenCategories(node.children)]);
}

/**
 * A pull can deliver a record before its parent, so a category with an unknown
 * parent is top-level and a template with an unknown category is uncategorized.
 */
export function buildCategoryTree(
  categories: Category[],
  templateCounts: TemplateCounts,
): CategoryTree {
  const categoryIds = new Set<string | null>(categories.map(({ id }) => id));
  const childrenByParentId = new Map<string | null, Category[]>();
  for (const category of [...categories].sort(compareCategories)) {
    const parentId = categoryIds.has(category.parentId)
      ? category.parentId
      : null;
    const siblings = childrenByParentId.get(parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(parentId, siblings);
  }

  function buildNodes(
    parentId: string | null,
    parentPath: string[],
  ): CategoryNode[] {
    return (childrenByParentId.get(parentId) ?? []).map(category => {
      const path = [...parentPath, category.name];
      const children = buildNodes(category.id, path);
      const templateCount = templateCounts.get(category.id) ?? 0;
      return {
        ...category,
        parentId,
        level: path.length,
        path,
        children,
        templateCount,
        totalCount: templateCount + sumTotalCounts(children),
      };
    });
  }

  const roots = buildNodes(null, []);
  const totalCount = [...templateCounts.values()].reduce(
    (sum, count) => sum + count,
    0,
  );
  return {
    roots,
    nodesById: new Map(flattenCategories(roots).map(node => [node.id, node])),
    uncategorizedCount: totalCount - sumTotalCounts(roots),
    totalCount,
  };
}
