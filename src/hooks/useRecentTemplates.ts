import type { Template } from '../domain/records';
import { loadRecentTemplates } from '../services/cache/templateQueries';
import { useCacheQuery, type CacheRead, type Query } from './useCacheQuery';

const readTemplates: CacheRead<Template[]> = ({ cache }) =>
  loadRecentTemplates(cache);

export function useRecentTemplates(): Query<Template[]> {
  return useCacheQuery('recent', readTemplates);
}
