import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { SearchResult } from '../domain/search';
import {
  searchTemplates,
  type SearchFilter,
} from '../services/cache/templateSearch';
import { usePagedQuery, type PagedQuery, type PageRead } from './usePagedQuery';

/** Shorter than the gap between typed keys, so only a held backspace is debounced. */
const SEARCH_DEBOUNCE_MS = 60;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const updateText = useMemo(
    () => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS, { leading: true }),
    [],
  );
  useEffect(() => {
    updateText(text);
  }, [text, updateText]);
  useEffect(() => updateText.cancel, [updateText]);
  return debouncedText;
}

/** The results of the previous text stay until those of `text` are loaded. */
export function useTemplateSearch(
  text: string,
  filter: SearchFilter,
): PagedQuery<SearchResult> {
  const currentText = text.trim();
  const debouncedText = useDebouncedText(currentText);
  const query = currentText && (debouncedText || currentText);
  const readPage = useCallback<PageRead<SearchResult>>(
    ({ cache, vocabulary }, page) =>
      searchTemplates(cache, vocabulary, query, filter, page),
    [filter, query],
  );
  return usePagedQuery(filter, query ? readPage : null, `${filter}/${query}`);
}
