import type { Notice } from '../../domain/records';
import type { Change, ChangeResult, RejectionCode } from '../api/types';

const REJECTION_REASONS: Partial<Record<RejectionCode, string>> = {
  forbidden: 'Only managers can change the company library.',
  category_not_empty: 'It isn’t empty any more, so it was kept.',
  depth_exceeded: 'Categories can only go three levels deep.',
  limit_reached: 'Your company’s library is full.',
  scope_mismatch: 'Its category belongs to another library.',
};

function getSubject(change: Change, result: ChangeResult): string {
  const name =
    ('title' in change && change.title) ||
    ('name' in change && change.name) ||
    result.template?.title ||
    result.category?.name;
  return name ? `“${name}”` : 'an item';
}

function describeRejection(change: Change, result: ChangeResult): Notice {
  const reason =
    REJECTION_REASONS[result.code ?? 'invalid'] ??
    'The server didn’t accept it.';
  return {
    kind: 'error',
    title: `Couldn’t sync your change to ${getSubject(change, result)}`,
    message:
      change.kind === 'template.upsert'
        ? `${reason} Your text is kept in Personal.`
        : reason,
  };
}

function describeConflict(change: Change, result: ChangeResult): Notice {
  const title = `Someone else also changed ${getSubject(change, result)}`;
  if (result.outcome === 'conflict_won') {
    return {
      kind: 'info',
      title,
      message: 'Your change was the latest, so it was kept.',
    };
  }
  const hasCopy =
    change.kind === 'template.upsert' &&
    (change.title !== result.template?.title ||
      change.body !== result.template.body);
  return {
    kind: 'info',
    title,
    message: hasCopy
      ? 'Their change was the latest. Your text is kept in Personal as a conflicted copy.'
      : 'Their change was the latest, so it was kept.',
  };
}

/** A rejection has a notice, and so has a conflict on a company record. */
export function describeResult(
  change: Change,
  result: ChangeResult,
): Notice | null {
  // The star of a deleted template disappears with it, which needs no explanation.
  if (result.code === 'template_not_found') {
    return null;
  }
  if (result.outcome === 'rejected') {
    return describeRejection(change, result);
  }
  const scope = (result.template ?? result.category)?.scope;
  return result.outcome !== 'applied' && scope === 'company'
    ? describeConflict(change, result)
    : null;
}
