import type { ReactNode } from 'react';
import type { Template } from '../../domain/records';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { CategoryPicker } from '../categories/CategoryPicker';
import { NewCategorySheet } from '../categories/NewCategorySheet';
import { DestructiveActionSheet } from '../sheets/DestructiveActionSheet';
import { useShowToast } from '../toasts/ToastContext';
import { ShortcutSheet } from './ShortcutSheet';
import type { TemplateForm } from './useTemplateForm';

const DELETION_MESSAGES = {
  personal: 'It is removed from all your devices. This can’t be undone.',
  company: 'It is removed for everyone in your company. This can’t be undone.',
};

export type EditorSheetName =
  'category' | 'newCategory' | 'shortcut' | 'deletion';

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
          onCreate={() => onChangeSheet('newCategory')}
          onClose={closeSheet}
        />
      );
    case 'newCategory':
      return (
        <NewCategorySheet
          scope={draft.scope}
          onCreated={categoryId => updateDraft({ categoryId })}
          onClose={closeSheet}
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
