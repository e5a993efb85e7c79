import { useCallback } from 'react';
import type { CategoryTree } from '../domain/categoryTree';
import type { Scope } from '../domain/records';
import { loadCategoryTree } from '../services/cache/categoryQueries';
import { useCacheQuery, type CacheRead, type Query } from './useCacheQuery';

export function useCategoryTree(scope: Scope): Query<CategoryTree> {
  const read = useCallback<CacheRead<CategoryTree>>(
    ({ cache }) => loadCategoryTree(cache, scope),
    [scope],
  );
  return useCacheQuery(scope, read);
}
