import type { CategoryNode, CategoryTree } from './categoryTree';
import type { Scope, Template } from './records';

interface CategoryTreeRow {
  type: 'category';
  key: string;
  /** Null for Uncategorized. */
  category: CategoryNode | null;
  depth: number;
  count: number;
  isExpanded: boolean;
}

interface TemplateTreeRow {
  type: 'template';
  key: string;
  template: Template;
  depth: number;
}

export type TreeRow = CategoryTreeRow | TemplateTreeRow;

/** Stands for consecutive template rows that are not loaded yet. */
export interface TemplateRange {
  type: 'range';
  categoryId: string | null;
  depth: number;
  offset: number;
  count: number;
}

type OutlineEntry = CategoryTreeRow | TemplateRange;

/** The keys of the Uncategorized rows, which are expanded on a new device. */
export const UNCATEGORIZED_KEYS: Record<Scope, string> = {
  personal: 'uncategorized-personal',
  company: 'uncategorized-company',
};

/** Lists the visible rows of `tree`: under each category, its children, then its templates. */
export function buildOutline(
  tree: CategoryTree,
  scope: Scope,
  expandedKeys: ReadonlySet<string>,
): OutlineEntry[] {
  function buildEntries(category: CategoryNode | null): OutlineEntry[] {
    const key = category?.id ?? UNCATEGORIZED_KEYS[scope];
    const level = category?.level ?? 1;
    const row: CategoryTreeRow = {
      type: 'category',
      key,
      category,
      depth: level - 1,
      count: category?.totalCount ?? tree.uncategorizedCount,
      isExpanded: expandedKeys.has(key),
    };
    if (!row.isExpanded) {
      return [row];
    }
    const templates: TemplateRange = {
      type: 'range',
      categoryId: category?.id ?? null,
      depth: level,
      offset: 0,
      count: category?.templateCount ?? tree.uncategorizedCount,
    };
    return [
      row,
      ...(category?.children ?? []).flatMap(buildEntries),
      templates,
    ];
  }

  return [
    ...tree.roots.flatMap(buildEntries),
    ...(tree.uncategorizedCount > 0 ? buildEntries(null) : []),
  ];
}

/** Returns the part of `outline` that covers `limit` rows from row `offset`. */
export function sliceOutline(
  outline: OutlineEntry[],
  offset: number,
  limit: number,
): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  let rowIndex = 0;
  for (const entry of outline) {
    const rowCount = entry.type === 'range' ? entry.count : 1;
    const start = Math.max(offset - rowIndex, 0);
    const end = Math.min(offset + limit - rowIndex, rowCount);
    if (start < end) {
      entries.push(
        entry.type === 'range'
          ? { ...entry, offset: start, count: end - start }
          : entry,
      );
    }
    rowIndex += rowCount;
  }
  return entries;
}
