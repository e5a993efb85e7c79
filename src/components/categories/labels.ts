import type { Scope } from '../../domain/records';

export const SCOPE_LABELS: Record<Scope, string> = {
  personal: 'Personal',
  company: 'Company',
};

export const UNCATEGORIZED_LABEL = 'Uncategorized';

export function formatCategoryPath(names: readonly string[]): string {
  return names.length === 0 ? UNCATEGORIZED_LABEL : names.join(' › ');
}
