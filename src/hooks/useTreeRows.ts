import { useCallback } from 'react';
import type { Scope } from '../domain/records';
import type { TreeRow } from '../domain/treeRows';
import { loadTreeRows } from '../services/cache/templateQueries';
import { treeRowToggled } from '../store/settings/settingsSlice';
import { useBoundActions } from './useBoundActions';
import { useDeviceSetting } from './useDeviceSettings';
import { usePagedQuery, type PagedQuery, type PageRead } from './usePagedQuery';

const TREE_ACTIONS = { toggleRow: treeRowToggled };

/** The visible rows of Home's tree, with the remembered expansion. */
export function useTreeRows(
  scope: Scope,
): PagedQuery<TreeRow> & { toggleRow(key: string): void } {
  const expandedKeys = useDeviceSetting('expandedKeys');
  const readPage = useCallback<PageRead<TreeRow>>(
    ({ cache }, page) => loadTreeRows(cache, scope, expandedKeys, page),
    [expandedKeys, scope],
  );
  return {
    ...usePagedQuery(scope, readPage),
    ...useBoundActions(TREE_ACTIONS),
  };
}
