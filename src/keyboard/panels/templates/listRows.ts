import {
  SCOPE_LABELS,
  UNCATEGORIZED_LABEL,
} from '../../../components/categories/labels';
import type { CategoryNode, CategoryTree } from '../../../domain/categoryTree';
import type { Scope, Template } from '../../../domain/records';
import type { SearchResult } from '../../../domain/search';

/** Favorites beyond this count are one tap away, so the categories stay near. */
const MAX_OVERVIEW_FAVORITE_COUNT = 5;

export interface CategoryLocation {
  type: 'category';
  scope: Scope;
  /** Null for the templates without a category. */
  categoryId: string | null;
}

export type ListLocation = CategoryLocation | { type: 'favorites' };

export type ListRow = { key: string } & (
  | { type: 'caption'; title: string }
  | { type: 'template'; template: Template; match?: SearchResult }
  | { type: 'category'; name: string; count: number; target: ListLocation }
  | { type: 'allFavorites' }
);

interface Library {
  favorites: Template[];
  recents: Template[];
  trees: Record<Scope, CategoryTree>;
}

/** Returns no rows for an empty section. */
export function createSection(title: string, rows: ListRow[]): ListRow[] {
  return rows.length === 0
    ? []
    : [{ type: 'caption', key: 'caption', title } as const, ...rows].map(
        row => ({ ...row, key: `${title}/${row.key}` }),
      );
}

export function createTemplateRows(templates: Template[]): ListRow[] {
  return templates.map(template => ({
    type: 'template',
    key: template.id,
    template,
  }));
}

/** Omits the categories that hold nothing to insert. */
export function createCategoryRows(
  scope: Scope,
  nodes: (Pick<CategoryNode, 'name' | 'totalCount'> & { id: string | null })[],
): ListRow[] {
  return nodes
    .filter(node => node.totalCount > 0)
    .map(({ id, name, totalCount }) => ({
      type: 'category',
      key: id ?? name,
      name,
      count: totalCount,
      target: { type: 'category', scope, categoryId: id },
    }));
}

function createScopeSection(scope: Scope, tree: CategoryTree): ListRow[] {
  return createSection(
    SCOPE_LABELS[scope],
    createCategoryRows(scope, [
      ...tree.roots,
      {
        id: null,
        name: UNCATEGORIZED_LABEL,
        totalCount: tree.uncategorizedCount,
      },
    ]),
  );
}

export function createOverviewRows({
  favorites,
  recents,
  trees,
}: Library): ListRow[] {
  const favoriteRows = createTemplateRows(
    favorites.slice(0, MAX_OVERVIEW_FAVORITE_COUNT),
  );
  if (favorites.length > MAX_OVERVIEW_FAVORITE_COUNT) {
    favoriteRows.push({ type: 'allFavorites', key: 'all' });
  }
  return [
    ...createSection('Favorites', favoriteRows),
    ...createSection('Recently used', createTemplateRows(recents)),
    ...createScopeSection('personal', trees.personal),
    ...createScopeSection('company', trees.company),
  ];
}
