import type { Scope, Template } from '../../domain/records';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { SCOPE_LABELS } from '../categories/labels';
import { useAsyncAction } from '../forms/useAsyncAction';
import { useShowToast } from '../toasts/ToastContext';

/** Returns a function that copies a template to `scope` and reports the outcome in a toast. */
export function useCopyTemplate(
  onCopied?: (copyId: string) => void,
): (template: Template, scope: Scope) => void {
  const { copyTemplate } = useLibraryActions();
  const { runAction } = useAsyncAction();
  const showToast = useShowToast();
  return (template, scope) =>
    runAction(async () => {
      const result = await copyTemplate(template, scope);
      if (result.ok) {
        showToast({
          kind: 'success',
          title: `Copied to ${SCOPE_LABELS[scope]}`,
        });
        onCopied?.(result.value);
      } else {
        showToast({ kind: 'error', title: result.message });
      }
    });
}
