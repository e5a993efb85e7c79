import Folder from 'lucide-react-native/icons/folder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  canEditScope,
  type Template,
  type TemplateDraft,
} from '../../domain/records';
import { normalizeShortcut } from '../../domain/validation';
import { useAiDrafts } from '../../hooks/useAiDrafts';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useSession } from '../../hooks/useSession';
import { AiRequestButton } from '../ai/AiRequestButton';
import { useWritingOptions } from '../ai/useWritingOptions';
import { WritingChips } from '../ai/WritingChips';
import { getCategoryLabel } from '../categories/labels';
import { TextField } from '../forms/TextField';
import { SCOPE_SEGMENTS } from '../home/homeTabs';
import { AppBar } from '../layout/AppBar';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BodyField } from './BodyField';
import { EditorSheet, type EditorSheetName } from './EditorSheet';
import { ImprovementSheet } from './ImprovementSheet';
import { TemplateActions } from './TemplateActions';
import { useTemplateForm, type NewTemplateFields } from './useTemplateForm';

const EDIT_TITLES = { personal: 'Edit template', company: 'Company template' };

export interface EditorCallbacks {
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
  onSaved: (draft: TemplateDraft) => void;
  /** Needed only with an `original`. */
  onDeleted?: () => void;
  onCancel: () => void;
}

interface Props extends EditorCallbacks {
  initialFields: NewTemplateFields;
  /** The template as it was when the editor opened. Undefined for a new one. */
  original?: Template;
  warning?: string;
}

export function TemplateEditor({
  initialFields,
  original,
  warning,
  onUnsavedChange,
  onSaved,
  onDeleted,
  onCancel,
}: Props): ReactNode {
  const form = useTemplateForm({ initialFields, original, onSaved });
  const { draft, errors, hasUnsavedChanges, updateDraft } = form;
  const { account } = useSession();
  const { data: tree } = useCategoryTree(draft.scope);
  const ai = useAiDrafts('improve');
  const writing = useWritingOptions({ hasMessageLanguage: true });
  const scrollRef = useRef<ScrollView>(null);
  const [sheetName, setSheetName] = useState<EditorSheetName | null>(null);
  const shortcut = normalizeShortcut(draft.shortcut);

  useEffect(
    () => onUnsavedChange(hasUnsavedChanges),
    [hasUnsavedChanges, onUnsavedChange],
  );

  function submitForm(): void {
    form.saveDraft(({ title, body }) => {
      if (title || body) {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      } else {
        setSheetName('shortcut');
      }
    });
  }

  const editorSheet = sheetName && (
    <EditorSheet
      name={sheetName}
      form={form}
      original={original}
      onChangeSheet={setSheetName}
      onDeleted={onDeleted}
    />
  );
  const improvementSheet = ai.drafts.length > 0 && (
    <ImprovementSheet
      drafts={ai.drafts}
      onReplace={body => {
        updateDraft({ body, source: 'ai' });
        ai.clearResult();
      }}
      onClose={ai.clearResult}
    />
  );

  return (
    <ScreenLayout
      header={
        <AppBar
          title={original ? EDIT_TITLES[original.scope] : 'New template'}
          leading={
            <Button label="Cancel" variant="mutedText" onPress={onCancel} />
          }
          trailing={<Button label="Save" variant="text" onPress={submitForm} />}
        />
      }
      sheet={editorSheet ?? writing.pickerSheet ?? improvementSheet}
    >
      <ScrollContent ref={scrollRef}>
        {warning !== undefined && (
          <Notice message={warning} severity="warning" />
        )}
        {!original && canEditScope(account, 'company') && (
          <SegmentedControl
            label="Save to"
            segments={SCOPE_SEGMENTS}
            value={draft.scope}
            onChange={scope => {
              if (scope !== draft.scope) {
                updateDraft({ scope, categoryId: null });
              }
            }}
          />
        )}
        <Card style={styles.fields}>
          <TextField
            label="Title"
            placeholder="For example: Delay notice"
            value={draft.title}
            lengthLimit={MAX_TITLE_LENGTH}
            errorMessage={errors.title}
            onChangeText={title => updateDraft({ title })}
          />
          <BodyField
            value={draft.body}
            errorMessage={errors.body}
            onChangeText={body => updateDraft({ body })}
          />
        </Card>
        <ListGroup>
          <ListItem
            icon={Folder}
            label="Category"
            value={getCategoryLabel(tree, draft.categoryId)}
            onPress={() => setSheetName('category')}
          />
          <ListItem
            icon={Zap}
            label="Shortcut"
            value={shortcut ? `/${shortcut}` : 'None'}
            valueColor={errors.shortcut ? 'error' : 'foregroundMuted'}
            description={errors.shortcut}
            onPress={() => setSheetName('shortcut')}
          />
        </ListGroup>
        <Card style={styles.improvement}>
          <WritingChips
            tone={writing.options.tone}
            language={writing.options.language}
            isDisabled={ai.isLoading}
            onOpenPicker={writing.openPicker}
          />
          <AiRequestButton
            ai={ai}
            label="Improve with AI"
            loadingLabel="Improving…"
            icon={Sparkles}
            variant="tinted"
            isDisabled={draft.body.trim() === ''}
            onPress={() =>
              ai.requestDrafts({ text: draft.body, ...writing.options })
            }
          />
        </Card>
        {original && (
          <TemplateActions
            template={{ ...original, ...draft, shortcut: shortcut || null }}
            onDelete={() => setSheetName('deletion')}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
  improvement: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
});
