import { v4 as createUuid } from 'uuid';
import { MAX_CATEGORY_LEVEL } from '../../constants/limits';
import type { CategoryNode, CategoryTree } from '../../domain/categoryTree';
import type { Category, Scope } from '../../domain/records';
import { SUCCESS, type Result } from '../../domain/result';
import { validateCategoryName } from '../../domain/validation';
import type { Cache, Transaction } from '../cache/Cache';
import { loadCategoryTree } from '../cache/categoryQueries';
import {
  deleteRecords,
  putCategories,
  type StoredCategory,
} from '../cache/recordWrites';
import { createVersion, enqueueEdit } from '../sync/enqueueEdit';

export type CategoryDraft = Pick<Category, 'scope' | 'parentId' | 'name'>;

const MISSING_CATEGORY = {
  ok: false,
  message: 'This category has been deleted',
} as const;

function editTree<Value>(
  cache: Cache,
  scope: Scope,
  edit: (tree: CategoryTree, transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  return cache.write(async transaction =>
    edit(await loadCategoryTree(cache, scope), transaction),
  );
}

function getChildren(
  tree: CategoryTree,
  parentId: string | null,
): CategoryNode[] {
  return parentId ? (tree.nodesById.get(parentId)?.children ?? []) : tree.roots;
}

async function upsertCategory(
  cache: Cache,
  transaction: Transaction,
  tree: CategoryTree,
  { id, scope, parentId, name, sortIndex }: Omit<StoredCategory, 'updatedAt'>,
): Promise<Result<string>> {
  const siblingNames = getChildren(tree, parentId)
    .filter(sibling => sibling.id !== id)
    .map(sibling => sibling.name);
  const message = validateCategoryName(name, siblingNames);
  if (message) {
    return { ok: false, message };
  }
  const current = tree.nodesById.get(id);
  const category = {
    id,
    scope,
    parentId,
    name: name.trim(),
    sortIndex,
    updatedAt: createVersion(current?.updatedAt),
  };
  putCategories(transaction, [category]);
  await enqueueEdit(
    cache,
    transaction,
    {
      kind: 'category.upsert',
      ...category,
      baseUpdatedAt: current?.updatedAt ?? null,
    },
    current ? 'pendingUpdate' : 'pendingCreate',
  );
  return { ok: true, value: id };
}

/** Adds a category after its siblings, and returns its id. */
export function createCategory(
  cache: Cache,
  draft: CategoryDraft,
): Promise<Result<string>> {
  return editTree(cache, draft.scope, async (tree, transaction) => {
    const parent = draft.parentId ? tree.nodesById.get(draft.parentId) : null;
    if (parent === undefined) {
      return MISSING_CATEGORY;
    }
    if (parent && parent.level >= MAX_CATEGORY_LEVEL) {
      return { ok: false, message: 'Categories can only go three levels deep' };
    }
    const lastSibling = getChildren(tree, draft.parentId).at(-1);
    return upsertCategory(cache, transaction, tree, {
      ...draft,
      id: createUuid(),
      sortIndex: lastSibling ? lastSibling.sortIndex + 1 : 0,
    });
  });
}

export function writeCategoryName(
  cache: Cache,
  { id, scope }: Category,
  name: string,
): Promise<Result<string>> {
  return editTree(cache, scope, async (tree, transaction) => {
    const current = tree.nodesById.get(id);
    return current
      ? upsertCategory(cache, transaction, tree, { ...current, name })
      : MISSING_CATEGORY;
  });
}

export function removeCategory(
  cache: Cache,
  { id, scope }: Category,
): Promise<Result> {
  return editTree(cache, scope, async (tree, transaction) => {
    const current = tree.nodesById.get(id);
    if (!current) {
      return SUCCESS;
    }
    if (current.totalCount > 0) {
      return { ok: false, message: 'Move or delete its templates first' };
    }
    if (current.children.length > 0) {
      return { ok: false, message: 'Delete its subcategories first' };
    }
    deleteRecords(transaction, 'category', [id]);
    await enqueueEdit(
      cache,
      transaction,
      {
        kind: 'category.delete',
        id,
        baseUpdatedAt: current.updatedAt,
        updatedAt: createVersion(current.updatedAt),
      },
      'pendingDelete',
    );
    return SUCCESS;
  });
}

export function writeCategoryOrder(
  cache: Cache,
  scope: Scope,
  orderedIds: string[],
): Promise<Result> {
  return editTree(cache, scope, async (tree, transaction) => {
    for (const [sortIndex, id] of orderedIds.entries()) {
      const current = tree.nodesById.get(id);
      if (current && current.sortIndex !== sortIndex) {
        putCategories(transaction, [{ ...current, sortIndex }]);
        await enqueueEdit(
          cache,
          transaction,
          { kind: 'category.reorder', id, sortIndex },
          'pendingUpdate',
        );
      }
    }
    return SUCCESS;
  });
}
