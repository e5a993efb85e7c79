import type { ReactNode } from 'react';
import type { Template } from '../../domain/records';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { CategoryManagerSheet } from '../categories/CategoryManagerSheet';
import { CategoryPicker } from '../categories/CategoryPicker';
import { DestructiveActionSheet } from '../sheets/DestructiveActionSheet';
import { useShowToast } from '../toasts/ToastContext';
import { ShortcutSheet } from './ShortcutSheet';
import type { TemplateForm } from './useTemplateForm';

const DELETION_MESSAGES = {
  personal: 'It is removed from all your devices. This can’t be undone.',
  company: 'It is removed for everyone in your company. This can’t be undone.',
};

export type EditorSheetName =
  'category' | 'categoryManager' | 'shortcut' | 'deletion';

interface Props {
  name: EditorSheetName;
  form: TemplateForm;
  original?: Template;
  /** Opens another sheet, or closes this one. */
  onChangeSheet: (name: EditorSheetName | null) => void;
  onDeleted?: () => void;
}

export function EditorSheet({
  name,
  form: { draft, errors, updateDraft },
  original,
  onChangeSheet,
  onDeleted,
}: Props): ReactNode {
  const { data: tree } = useCategoryTree(draft.scope);
  const { deleteTemplate } = useLibraryActions();
  const showToast = useShowToast();
  const closeSheet = (): void => onChangeSheet(null);

  switch (name) {
    case 'category':
      return (
        <CategoryPicker
          roots={tree?.roots ?? []}
          value={draft.categoryId}
          onSelect={categoryId => updateDraft({ categoryId })}
          onManage={() => onChangeSheet('categoryManager')}
          onClose={closeSheet}
        />
      );
    case 'categoryManager':
      return (
        <CategoryManagerSheet
          scope={draft.scope}
          onClose={() => onChangeSheet('category')}
        />
      );
    case 'shortcut':
      return (
        <ShortcutSheet
          value={draft.shortcut}
          errorMessage={errors.shortcut}
          onChangeText={shortcut => updateDraft({ shortcut })}
          onClose={closeSheet}
        />
      );
    case 'deletion':
      return (
        original && (
          <DestructiveActionSheet
            title="Delete this template?"
            message={DELETION_MESSAGES[original.scope]}
            confirmLabel="Delete"
            action={() => deleteTemplate(original)}
            onSuccess={() => {
              showToast({ kind: 'success', title: 'Template deleted' });
              onDeleted?.();
            }}
            onCancel={closeSheet}
          />
        )
      );
  }
}
