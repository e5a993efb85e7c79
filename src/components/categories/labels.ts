import type { CategoryTree } from '../../domain/categoryTree';
import type { Scope } from '../../domain/records';

export const SCOPE_LABELS: Record<Scope, string> = {
  personal: 'Personal',
  company: 'Company',
};

export const UNCATEGORIZED_LABEL = 'Uncategorized';

export function formatCategoryPath(names: readonly string[]): string {
  return names.length === 0 ? UNCATEGORIZED_LABEL : names.join(' › ');
}

/** Returns undefined while `tree` is loading. */
export function getCategoryLabel(
  tree: CategoryTree | undefined,
  categoryId: string | null,
): string | undefined {
  const category =
    categoryId === null ? undefined : tree?.nodesById.get(categoryId);
  return tree && formatCategoryPath(category?.path ?? []);
}
