import type { Template } from '../domain/records';
import { loadFavoriteTemplates } from '../services/cache/templateQueries';
import { usePagedQuery, type PagedQuery, type PageRead } from './usePagedQuery';

const readPage: PageRead<Template> = ({ cache }, page) =>
  loadFavoriteTemplates(cache, page);

/** Lists the last starred template first. */
export function useFavoriteTemplates(): PagedQuery<Template> {
  return usePagedQuery('favorites', readPage);
}
