import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ReadOnlyTemplate } from '../components/editor/ReadOnlyTemplate';
import {
  TemplateEditor,
  type EditorCallbacks,
} from '../components/editor/TemplateEditor';
import { getDraftFields } from '../components/editor/useTemplateForm';
import { AppBar } from '../components/layout/AppBar';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Button } from '../components/ui/Button';
import { LoadErrorView } from '../components/ui/LoadErrorView';
import { LoadingRows } from '../components/ui/LoadingRows';
import { StatusView } from '../components/ui/StatusView';
import { canEditScope, type Template } from '../domain/records';
import { useSession } from '../hooks/useSession';
import { useTemplate } from '../hooks/useTemplate';

interface Props extends EditorCallbacks {
  templateId: string;
  onCopied: (copyId: string) => void;
}

function describeRemoteChange(
  original: Template,
  current: Template | null | undefined,
): string | undefined {
  if (current === null) {
    return 'This template has been deleted.';
  }
  const hasChanged =
    current !== undefined &&
    (current.title !== original.title || current.body !== original.body);
  return hasChanged
    ? 'This template has changed since you opened it. If you save, both versions are kept.'
    : undefined;
}

/** A saved template: its editor, or the read-only view when the user cannot change it. */
export function TemplateScreen({
  templateId,
  onCopied,
  ...editorCallbacks
}: Props): ReactNode {
  const { account } = useSession();
  const { data: template, hasFailed, retry } = useTemplate(templateId);
  // Set once, so that neither a sync nor a role change replaces the open form.
  const [original, setOriginal] = useState<Template>();
  if (!original && template && canEditScope(account, template.scope)) {
    setOriginal(template);
  }

  if (original) {
    return (
      <TemplateEditor
        {...editorCallbacks}
        initialFields={getDraftFields(original)}
        original={original}
        warning={describeRemoteChange(original, template)}
      />
    );
  }
  if (template) {
    return (
      <ReadOnlyTemplate
        template={template}
        onCopied={onCopied}
        onBack={editorCallbacks.onCancel}
      />
    );
  }
  return (
    <ScreenLayout
      header={<AppBar title="Template" onBack={editorCallbacks.onCancel} />}
    >
      <ScrollContent>
        {template === null && (
          <StatusView
            icon={Trash}
            title="No longer available"
            message="This template has been deleted."
          >
            <Button
              label="Back to templates"
              onPress={editorCallbacks.onCancel}
            />
          </StatusView>
        )}
        {template === undefined &&
          (hasFailed ? (
            <LoadErrorView
              title="Couldn’t load this template"
              onRetry={retry}
            />
          ) : (
            <LoadingRows label="Loading the template" rowCount={3} />
          ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
