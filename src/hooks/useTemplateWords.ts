import { useEffect, useMemo, useRef } from 'react';
import type { WordList } from '../services/cache/WordList';
import { selectSyncAttemptCount } from '../store/sync/syncSlice';
import { useCacheQuery, type CacheRead } from './useCacheQuery';

const readWords: CacheRead<WordList> = ({ vocabulary }) =>
  vocabulary.loadWords();

/** Tells whether a word occurs in the cached templates. The object keeps its identity. */
export function useTemplateWords(isEnabled: boolean): Pick<WordList, 'has'> {
  // A pulled page can cause a scan of the index, so this follows whole syncs.
  // Every edit starts a sync.
  const { data } = useCacheQuery(
    'words',
    isEnabled ? readWords : null,
    selectSyncAttemptCount,
  );
  const words = useRef(data);
  useEffect(() => {
    words.current = data;
  }, [data]);
  return useMemo(
    () => ({ has: word => words.current?.has(word) ?? false }),
    [],
  );
}
