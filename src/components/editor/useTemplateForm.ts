import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Template, TemplateDraft } from '../../domain/records';
import { validateTemplate, type TemplateErrors } from '../../domain/validation';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useAsyncAction } from '../forms/useAsyncAction';
import { useShowToast } from '../toasts/ToastContext';

export type NewTemplateFields = Pick<TemplateDraft, 'scope'> &
  Partial<TemplateDraft>;

export interface TemplateForm {
  draft: TemplateDraft;
  errors: TemplateErrors;
  hasUnsavedChanges: boolean;
  updateDraft: (changes: Partial<TemplateDraft>) => void;
  saveDraft: (onInvalid: (errors: TemplateErrors) => void) => void;
}

interface Options {
  initialFields: NewTemplateFields;
  /** The template as it was when the form opened. Undefined for a new one. */
  original?: Template;
  onSaved: (draft: TemplateDraft) => void;
}

const EMPTY_FIELDS = {
  categoryId: null,
  title: '',
  body: '',
  shortcut: '',
  source: 'manual',
} as const;

export function getDraftFields(template: Template): TemplateDraft {
  const { scope, categoryId, title, body, shortcut, source } = template;
  return { scope, categoryId, title, body, shortcut: shortcut ?? '', source };
}

export function useTemplateForm({
  initialFields,
  original,
  onSaved,
}: Options): TemplateForm {
  const { saveTemplate } = useLibraryActions();
  const showToast = useShowToast();
  const { runAction } = useAsyncAction();
  const [draft, setDraft] = useState<TemplateDraft>({
    ...EMPTY_FIELDS,
    ...initialFields,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const errors = validateTemplate(draft);
  const savedDraft = original
    ? getDraftFields(original)
    : { ...EMPTY_FIELDS, scope: draft.scope };
  const hasUnsavedChanges = !shallowEqual(draft, savedDraft);

  // An empty required field is an error only once the user has tried to save.
  function getVisibleError(name: 'title' | 'body'): string | undefined {
    return hasSubmitted || draft[name].trim() !== '' ? errors[name] : undefined;
  }

  async function storeDraft(): Promise<void> {
    const result = await saveTemplate(draft, original);
    if (result.ok) {
      showToast({ kind: 'success', title: 'Template saved' });
      onSaved(draft);
    } else {
      showToast({ kind: 'error', title: result.message });
    }
  }

  function saveDraft(onInvalid: (errors: TemplateErrors) => void): void {
    setHasSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      onInvalid(errors);
    } else if (original && !hasUnsavedChanges) {
      // Saving the unchanged text would overwrite an edit that synced meanwhile.
      onSaved(draft);
    } else {
      runAction(storeDraft);
    }
  }

  return {
    draft,
    errors: {
      title: getVisibleError('title'),
      body: getVisibleError('body'),
      shortcut: errors.shortcut,
    },
    hasUnsavedChanges,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    saveDraft,
  };
}
