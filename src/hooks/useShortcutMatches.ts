import { useMemo } from 'react';
import type { Template } from '../domain/records';
import { matchShortcuts } from '../services/cache/templateSearch';
import { useCacheQuery, type CacheRead } from './useCacheQuery';

const NO_MATCHES: Template[] = [];

/** `trigger` is the text after the slash, or null while none is being typed. */
export function useShortcutMatches(trigger: string | null): Template[] {
  const read = useMemo<CacheRead<Template[]> | null>(
    () =>
      trigger === null ? null : ({ cache }) => matchShortcuts(cache, trigger),
    [trigger],
  );
  return useCacheQuery('shortcuts', read).data ?? NO_MATCHES;
}
