import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { MAX_CATEGORY_LEVEL } from '../../constants/limits';
import {
  buildCategoryTree,
  type CategoryTree,
} from '../../domain/categoryTree';
import type { Scope, SyncState } from '../../domain/records';
import type { Cache } from './Cache';
import type { StoredCategory } from './recordWrites';
import { MAX_PARAMETER_COUNT, repeatParameter, selectSyncState } from './sql';

export async function loadCategoryTree(
  cache: Cache,
  scope: Scope,
): Promise<CategoryTree> {
  const [categories, counts] = await Promise.all([
    cache.query<StoredCategory & { syncState: SyncState }>(
      `SELECT id, scope, parent_id AS parentId, name, sort_index AS sortIndex,
        updated_at AS updatedAt, ${selectSyncState('category')} AS syncState
      FROM category WHERE scope = ?`,
      [scope],
    ),
    cache.query<{ categoryId: string; count: number }>(
      'SELECT category_id AS categoryId, count FROM template_count WHERE scope = ?',
      [scope],
    ),
  ]);
  return buildCategoryTree(
    categories.map(({ syncState, ...category }) => ({
      ...category,
      isPending: syncState !== 'synced',
    })),
    new Map(counts.map(({ categoryId, count }) => [categoryId || null, count])),
  );
}

type PathSegment = Pick<StoredCategory, 'id' | 'name'>;

function selectPathSegments(
  cache: Cache,
  categoryIds: string[],
): Promise<(PathSegment & { leafId: string })[]> {
  return cache.query(
    `WITH RECURSIVE segment (leaf_id, distance, id, name, parent_id) AS (
      SELECT id, 1, id, name, parent_id FROM category
        WHERE id IN (${repeatParameter(categoryIds.length)})
      UNION ALL
      SELECT leaf_id, distance + 1, parent.id, parent.name, parent.parent_id
        FROM segment JOIN category AS parent ON parent.id = segment.parent_id
        WHERE distance < ${MAX_CATEGORY_LEVEL}
    )
    SELECT leaf_id AS leafId, id, name FROM segment ORDER BY distance DESC`,
    categoryIds,
  );
}

/** Returns the categories from the top level down to each of `categoryIds`. */
export async function loadCategoryPaths(
  cache: Cache,
  categoryIds: string[],
): Promise<Map<string, PathSegment[]>> {
  const segments = await Promise.all(
    chunk(categoryIds, MAX_PARAMETER_COUNT).map(idChunk =>
      selectPathSegments(cache, idChunk),
    ),
  );
  return new Map(
    Object.entries(groupBy(segments.flat(), ({ leafId }) => leafId)),
  );
}
