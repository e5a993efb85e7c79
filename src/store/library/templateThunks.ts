import type { Scope, Template, TemplateDraft } from '../../domain/records';
import type { Result } from '../../domain/result';
import { UNCATEGORIZED_KEYS } from '../../domain/treeRows';
import { loadCategoryPaths } from '../../services/cache/categoryQueries';
import {
  removeTemplate,
  writeFavorite,
  writeRecentUse,
  writeTemplate,
} from '../../services/library/templateEdits';
import { selectAccount } from '../session/sessionSlice';
import { treeRowsExpanded } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { libraryChanged } from './librarySlice';
import { runEdit } from './runEdit';

/** Expands the rows above a template, so that Home shows it. */
function expandCategoryPath({
  scope,
  categoryId,
}: TemplateDraft): AppThunk<void> {
  return async (dispatch, _getState, { cache }) => {
    const paths = await loadCategoryPaths(cache, [categoryId ?? '']);
    const keys = paths.get(categoryId ?? '')?.map(({ id }) => id);
    dispatch(treeRowsExpanded(keys ?? [UNCATEGORIZED_KEYS[scope]]));
  };
}

/** Resolves to the template's id. `original` is the template as the editor opened it. */
export function saveTemplate(
  draft: TemplateDraft,
  original?: Template,
): AppThunk<Result<string>> {
  return async dispatch => {
    const result = await dispatch(
      runEdit(original?.scope ?? draft.scope, cache =>
        writeTemplate(cache, draft, original),
      ),
    );
    if (result.ok) {
      // The template is saved even if its rows stay collapsed.
      await dispatch(expandCategoryPath(draft)).catch(() => undefined);
    }
    return result;
  };
}

export function copyTemplate(
  { title, body, shortcut, source }: Template,
  scope: Scope,
): AppThunk<Result<string>> {
  return saveTemplate({
    scope,
    categoryId: null,
    title,
    body,
    shortcut: shortcut ?? '',
    source,
  });
}

export function deleteTemplate(original: Template): AppThunk<Result> {
  return runEdit(original.scope, cache => removeTemplate(cache, original));
}

export function setFavorite(
  templateId: string,
  isFavorite: boolean,
): AppThunk<Result> {
  return runEdit('personal', cache =>
    writeFavorite(cache, templateId, isFavorite),
  );
}

/** Starts no sync, and a failure is not worth interrupting the user's message. */
export function recordTemplateUse(templateId: string): AppThunk<void> {
  return async (dispatch, getState, { cache }) => {
    if (selectAccount(getState())) {
      await writeRecentUse(cache, templateId).catch(() => undefined);
      dispatch(libraryChanged());
    }
  };
}
