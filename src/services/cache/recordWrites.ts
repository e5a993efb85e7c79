import type { Category, Template } from '../../domain/records';
import type { Transaction } from './Cache';
import { toIndexText } from './indexText';
import { buildDeletes, buildInserts } from './sql';

export type StoredTemplate = Omit<Template, 'isFavorite' | 'isPending'>;
export type StoredCategory = Omit<Category, 'isPending'>;

interface StoredFavorite {
  templateId: string;
  deleted: boolean;
  updatedAt: string;
}

export function deleteRecords(
  transaction: Transaction,
  table: 'template' | 'category' | 'favorite',
  ids: string[],
): void {
  transaction.statements.push(...buildDeletes(table, ids));
}

export function putTemplates(
  transaction: Transaction,
  templates: StoredTemplate[],
): void {
  if (templates.length === 0) {
    return;
  }
  transaction.hasWrittenTemplates = true;
  // INSERT OR REPLACE would not fire the delete trigger.
  deleteRecords(
    transaction,
    'template',
    templates.map(({ id }) => id),
  );
  transaction.statements.push(
    ...buildInserts(
      `INSERT INTO template (id, scope, category_id, source, updated_at, shortcut,
        search_shortcut, title, search_title, search_body, body)`,
      templates.map(template => [
        template.id,
        template.scope,
        template.categoryId ?? '',
        template.source,
        template.updatedAt,
        template.shortcut,
        template.shortcut && toIndexText(template.shortcut),
        template.title,
        toIndexText(template.title),
        toIndexText(template.body),
        template.body,
      ]),
    ),
    // The new rows have the highest docids. One statement for all of them builds
    // one index segment, where a trigger would build one for each INSERT.
    [
      `INSERT INTO template_search (docid, search_title, search_body)
        SELECT docid, search_title, search_body FROM template
        WHERE docid > (SELECT MAX(docid) FROM template) - ?`,
      [templates.length],
    ],
  );
}

export function putCategories(
  transaction: Transaction,
  categories: StoredCategory[],
): void {
  transaction.statements.push(
    ...buildInserts(
      'INSERT OR REPLACE INTO category (id, scope, parent_id, name, sort_index, updated_at)',
      categories.map(category => [
        category.id,
        category.scope,
        category.parentId,
        category.name,
        category.sortIndex,
        category.updatedAt,
      ]),
    ),
  );
}

export function putFavorites(
  transaction: Transaction,
  favorites: StoredFavorite[],
): void {
  transaction.statements.push(
    ...buildInserts(
      'INSERT OR REPLACE INTO favorite (id, is_deleted, updated_at)',
      favorites.map(favorite => [
        favorite.templateId,
        Number(favorite.deleted),
        favorite.updatedAt,
      ]),
    ),
  );
}
