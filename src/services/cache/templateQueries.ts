import type { Scope, SyncState, Template } from '../../domain/records';
import {
  buildOutline,
  sliceOutline,
  type TemplateRange,
  type TreeRow,
} from '../../domain/treeRows';
import type { SqlValue } from '../../platform/types';
import type { Cache } from './Cache';
import { loadCategoryTree } from './categoryQueries';
import type { StoredTemplate } from './recordWrites';
import { selectSyncState, type Page } from './sql';

const RECENT_TEMPLATE_COUNT = 5;

export const IS_FAVORITE = `EXISTS (
  SELECT 1 FROM favorite WHERE favorite.id = template.id AND favorite.is_deleted = 0
)`;

const TEMPLATE_COLUMNS = `template.id AS id, scope, NULLIF(category_id, '') AS categoryId,
  title, body, shortcut, source, template.updated_at AS updatedAt,
  ${IS_FAVORITE} AS isFavorite, ${selectSyncState('template')} AS syncState`;

interface TemplateRow extends StoredTemplate {
  isFavorite: number;
  syncState: SyncState;
}

/** `clauses` is the statement from `FROM` on, and names the table `template`. */
export async function selectTemplates(
  cache: Cache,
  clauses: string,
  parameters: SqlValue[],
): Promise<Template[]> {
  const rows = await cache.query<TemplateRow>(
    `SELECT ${TEMPLATE_COLUMNS} ${clauses}`,
    parameters,
  );
  return rows.map(({ isFavorite, syncState, ...template }) => ({
    ...template,
    isFavorite: isFavorite === 1,
    isPending: syncState !== 'synced',
  }));
}

export async function loadTemplate(
  cache: Cache,
  id: string,
): Promise<Template | null> {
  const [template] = await selectTemplates(
    cache,
    'FROM template WHERE id = ?',
    [id],
  );
  return template ?? null;
}

/** A `categoryId` of null also lists the templates whose category is not in the cache. */
export function loadCategoryTemplates(
  cache: Cache,
  scope: Scope,
  categoryId: string | null,
  { offset, limit }: Page,
): Promise<Template[]> {
  const categoryCondition = categoryId
    ? 'category_id = ?'
    : `category_id IN (
        SELECT category_id FROM template_count
        WHERE scope = ? AND category_id NOT IN (SELECT id FROM category)
      )`;
  return selectTemplates(
    cache,
    `FROM template INDEXED BY template_by_category WHERE scope = ? AND ${categoryCondition}
      ORDER BY category_id, search_title LIMIT ? OFFSET ?`,
    [scope, categoryId ?? scope, limit, offset],
  );
}

export function loadFavoriteTemplates(
  cache: Cache,
  { offset, limit }: Page,
): Promise<Template[]> {
  return selectTemplates(
    cache,
    `FROM favorite CROSS JOIN template ON template.id = favorite.id
      WHERE is_deleted = 0 ORDER BY favorite.updated_at DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Leaves out favorites, which the keyboard lists just above. */
export function loadRecentTemplates(cache: Cache): Promise<Template[]> {
  return selectTemplates(
    cache,
    `FROM recent_use CROSS JOIN template ON template.id = recent_use.template_id
      WHERE NOT ${IS_FAVORITE} ORDER BY recent_use.sequence DESC LIMIT ?`,
    [RECENT_TEMPLATE_COUNT],
  );
}

async function loadRangeRows(
  cache: Cache,
  scope: Scope,
  { categoryId, depth, offset, count }: TemplateRange,
): Promise<TreeRow[]> {
  const templates = await loadCategoryTemplates(cache, scope, categoryId, {
    offset,
    limit: count,
  });
  return templates.map(template => ({
    type: 'template',
    key: template.id,
    template,
    depth,
  }));
}

/** Loads one page of the flattened tree, reading only the templates on that page. */
export async function loadTreeRows(
  cache: Cache,
  scope: Scope,
  expandedKeys: readonly string[],
  { offset, limit }: Page,
): Promise<TreeRow[]> {
  const tree = await loadCategoryTree(cache, scope);
  const outline = buildOutline(tree, scope, new Set(expandedKeys));
  const rows = await Promise.all(
    sliceOutline(outline, offset, limit).map(entry =>
      entry.type === 'range' ? loadRangeRows(cache, scope, entry) : [entry],
    ),
  );
  return rows.flat();
}
