import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { PAGE_SIZE } from '../constants/limits';
import type { AppServices } from '../services/appServices';
import type { Page } from '../services/cache/sql';
import { useCacheQuery, type CacheRead, type Query } from './useCacheQuery';

export interface PagedQuery<Item> extends Omit<Query<never>, 'data'> {
  items: Item[];
  hasMore: boolean;
  loadMore(): void;
}

export type PageRead<Item> = (
  services: AppServices,
  page: Page,
) => Promise<Item[]>;

interface LoadedPages<Item> {
  readPage: PageRead<Item>;
  revision: number;
  items: Item[];
  hasMore: boolean;
}

const NO_ITEMS: never[] = [];

/**
 * Like `useCacheQuery`, for a list. `loadMore` reads one more page; a change of the
 * library or of `readPage` reloads as many items as were loaded for `listKey`.
 */
export function usePagedQuery<Item>(
  subject: string,
  readPage: PageRead<Item> | null,
  listKey = subject,
): PagedQuery<Item> {
  const [request, setRequest] = useState({ listKey, itemCount: PAGE_SIZE });
  const itemCount = request.listKey === listKey ? request.itemCount : PAGE_SIZE;
  const lastLoaded = useRef<LoadedPages<Item> | undefined>(undefined);

  const read = useMemo<CacheRead<LoadedPages<Item>> | null>(
    () =>
      readPage &&
      (async (services, revision) => {
        const last = lastLoaded.current;
        const validItems =
          last?.readPage === readPage && last.revision === revision
            ? last.items.slice(0, itemCount)
            : [];
        const offset = validItems.length;
        const limit = itemCount - offset;
        const newItems = await readPage(services, { offset, limit });
        return {
          readPage,
          revision,
          items: [...validItems, ...newItems],
          hasMore: newItems.length === limit,
        };
      }),
    [itemCount, readPage],
  );
  const { data, ...query } = useCacheQuery(subject, read);
  // A layout effect runs before the query's effect, so another user's items are never reused.
  useLayoutEffect(() => {
    lastLoaded.current = data;
  }, [data]);

  const loadMore = useCallback(() => {
    if (data?.hasMore) {
      setRequest({ listKey, itemCount: data.items.length + PAGE_SIZE });
    }
  }, [data, listKey]);

  return {
    ...query,
    items: data?.items ?? NO_ITEMS,
    hasMore: data?.hasMore ?? false,
    loadMore,
  };
}
