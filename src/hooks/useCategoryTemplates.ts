import { useCallback } from 'react';
import type { Scope, Template } from '../domain/records';
import { loadCategoryTemplates } from '../services/cache/templateQueries';
import { usePagedQuery, type PagedQuery, type PageRead } from './usePagedQuery';

/** Lists by title. A `categoryId` of null lists Uncategorized. */
export function useCategoryTemplates(
  scope: Scope,
  categoryId: string | null,
): PagedQuery<Template> {
  const readPage = useCallback<PageRead<Template>>(
    ({ cache }, page) => loadCategoryTemplates(cache, scope, categoryId, page),
    [categoryId, scope],
  );
  return usePagedQuery(categoryId ?? scope, readPage);
}
