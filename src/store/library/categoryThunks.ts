import type { Category } from '../../domain/records';
import type { Result } from '../../domain/result';
import {
  createCategory,
  removeCategory,
  writeCategoryName,
  writeCategoryOrder,
  type CategoryDraft,
} from '../../services/library/categoryEdits';
import type { AppThunk } from '../types';
import { runEdit } from './runEdit';

/** Resolves to the new category's id. */
export function addCategory(draft: CategoryDraft): AppThunk<Result<string>> {
  return runEdit(draft.scope, cache => createCategory(cache, draft));
}

export function renameCategory(
  category: Category,
  name: string,
): AppThunk<Result<string>> {
  return runEdit(category.scope, cache =>
    writeCategoryName(cache, category, name),
  );
}

export function deleteCategory(category: Category): AppThunk<Result> {
  return runEdit(category.scope, cache => removeCategory(cache, category));
}

/** `orderedSiblings` are all children of one parent, in their new order. */
export function reorderCategories(
  orderedSiblings: Category[],
): AppThunk<Result> {
  const scope = orderedSiblings[0]?.scope ?? 'personal';
  const orderedIds = orderedSiblings.map(({ id }) => id);
  return runEdit(scope, cache => writeCategoryOrder(cache, scope, orderedIds));
}
