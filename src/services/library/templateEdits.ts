import { v4 as createUuid } from 'uuid';
import type { Template, TemplateDraft } from '../../domain/records';
import { SUCCESS, type Result } from '../../domain/result';
import { normalizeShortcut, validateTemplate } from '../../domain/validation';
import type { Cache, Transaction } from '../cache/Cache';
import {
  deleteRecords,
  putFavorites,
  putTemplates,
  type StoredTemplate,
} from '../cache/recordWrites';
import { loadTemplate } from '../cache/templateQueries';
import { putEntry } from '../sync/changeQueue';
import { createVersion, enqueueEdit } from '../sync/enqueueEdit';

type TemplateContent = Omit<StoredTemplate, 'id' | 'updatedAt'>;

const MAX_RECENT_USE_COUNT = 30;

function hasSameContent(
  first: TemplateContent,
  second: TemplateContent,
): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.shortcut === second.shortcut &&
    first.categoryId === second.categoryId
  );
}

/**
 * Returns the version that the user saw. If a sync has changed the content since,
 * the server then detects a conflict and keeps the text that the user did not see.
 */
function getBaseVersion(
  original: Template,
  current: Template | null,
): string | null {
  if (current && hasSameContent(original, current)) {
    return current.updatedAt;
  }
  // A pending version came from the device's clock and means nothing to the server.
  return original.isPending ? null : original.updatedAt;
}

/** Returns the id of the new template. */
export function createTemplate(
  transaction: Transaction,
  content: TemplateContent,
): string {
  const template = { ...content, id: createUuid(), updatedAt: createVersion() };
  putTemplates(transaction, [template]);
  putEntry(
    transaction,
    { kind: 'template.upsert', ...template, baseUpdatedAt: null },
    { syncState: 'pendingCreate' },
  );
  return template.id;
}

async function updateTemplate(
  cache: Cache,
  transaction: Transaction,
  content: TemplateContent,
  original: Template,
): Promise<void> {
  const current = await loadTemplate(cache, original.id);
  // An unchanged form must not overwrite what a sync brought meanwhile.
  if (current && hasSameContent(content, original)) {
    return;
  }
  const updatedAt = createVersion((current ?? original).updatedAt);
  const template = { ...content, id: original.id, updatedAt };
  const baseUpdatedAt = getBaseVersion(original, current);
  putTemplates(transaction, [template]);
  await enqueueEdit(
    cache,
    transaction,
    { kind: 'template.upsert', ...template, baseUpdatedAt },
    'pendingUpdate',
  );
}

/** `original` is the template as the editor opened it; without one, a template is created. */
export async function writeTemplate(
  cache: Cache,
  draft: TemplateDraft,
  original?: Template,
): Promise<Result<string>> {
  const [message] = Object.values(validateTemplate(draft));
  if (message) {
    return { ok: false, message };
  }
  const scope = original?.scope ?? draft.scope;
  return cache.write(async transaction => {
    // The category can have been deleted while the editor was open.
    const [category] = await cache.query<{ id: string }>(
      'SELECT id FROM category WHERE id = ? AND scope = ?',
      [draft.categoryId ?? '', scope],
    );
    const content = {
      scope,
      categoryId: category?.id ?? null,
      title: draft.title.trim(),
      body: draft.body,
      shortcut: normalizeShortcut(draft.shortcut) || null,
      source: draft.source,
    };
    if (!original) {
      return { ok: true, value: createTemplate(transaction, content) };
    }
    await updateTemplate(cache, transaction, content, original);
    return { ok: true, value: original.id };
  });
}

export function removeTemplate(
  cache: Cache,
  original: Template,
): Promise<Result> {
  const { id } = original;
  return cache.write(async transaction => {
    const current = await loadTemplate(cache, id);
    if (!current) {
      return SUCCESS;
    }
    deleteRecords(transaction, 'template', [id]);
    await enqueueEdit(
      cache,
      transaction,
      {
        kind: 'template.delete',
        id,
        baseUpdatedAt: getBaseVersion(original, current),
        updatedAt: createVersion(current.updatedAt),
      },
      'pendingDelete',
    );
    return SUCCESS;
  });
}

export function writeFavorite(
  cache: Cache,
  templateId: string,
  isFavorite: boolean,
): Promise<Result> {
  return cache.write(async transaction => {
    const [current] = await cache.query<{ updatedAt: string }>(
      'SELECT updated_at AS updatedAt FROM favorite WHERE id = ?',
      [templateId],
    );
    const updatedAt = createVersion(current?.updatedAt);
    const deleted = !isFavorite;
    putFavorites(transaction, [{ templateId, deleted, updatedAt }]);
    await enqueueEdit(
      cache,
      transaction,
      {
        kind: 'favorite.set',
        id: templateId,
        deleted,
        baseUpdatedAt: current?.updatedAt ?? null,
        updatedAt,
      },
      current ? 'pendingUpdate' : 'pendingCreate',
    );
    return SUCCESS;
  });
}

/** Recent use stays on the device, so it queues no change. */
export function writeRecentUse(
  cache: Cache,
  templateId: string,
): Promise<void> {
  return cache.write(transaction => {
    transaction.statements.push(
      [
        'INSERT OR REPLACE INTO recent_use (template_id) VALUES (?)',
        [templateId],
      ],
      [
        `DELETE FROM recent_use WHERE sequence NOT IN (
          SELECT sequence FROM recent_use ORDER BY sequence DESC LIMIT ?
        )`,
        [MAX_RECENT_USE_COUNT],
      ],
    );
  });
}
