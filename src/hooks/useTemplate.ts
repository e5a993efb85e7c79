import { useCallback } from 'react';
import type { Template } from '../domain/records';
import { loadTemplate } from '../services/cache/templateQueries';
import { useCacheQuery, type CacheRead, type Query } from './useCacheQuery';

/** The data is null for a deleted or unknown template, and follows every sync. */
export function useTemplate(id: string | undefined): Query<Template | null> {
  const read = useCallback<CacheRead<Template | null>>(
    async ({ cache }) => (id ? loadTemplate(cache, id) : null),
    [id],
  );
  return useCacheQuery(id ?? '', read);
}
