import upperFirst from 'lodash/upperFirst';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { AiRequestButton } from '../components/ai/AiRequestButton';
import { DraftList } from '../components/ai/DraftList';
import { useWritingOptions } from '../components/ai/useWritingOptions';
import { WritingChips } from '../components/ai/WritingChips';
import { TextField } from '../components/forms/TextField';
import { AppBar } from '../components/layout/AppBar';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { LoadingRows } from '../components/ui/LoadingRows';
import { SectionCaption } from '../components/ui/SectionCaption';
import { useAnnouncement } from '../components/ui/useAnnouncement';
import { spacing } from '../constants/layout';
import { MAX_AI_INPUT_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import type { TemplateDraft } from '../domain/records';
import { useAiDrafts } from '../hooks/useAiDrafts';
import { formatCount } from '../utils/formatCount';
import { truncateCodePoints } from '../utils/text';

interface Props {
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
  onEditDraft: (
    fields: Pick<TemplateDraft, 'title' | 'body' | 'source'>,
  ) => void;
  onBack: () => void;
}

function suggestTitle(prompt: string): string {
  const [firstLine = ''] = prompt.trim().split('\n');
  return truncateCodePoints(upperFirst(firstLine), MAX_TITLE_LENGTH).trim();
}

export function GeneratorScreen({
  onUnsavedChange,
  onEditDraft,
  onBack,
}: Props): ReactNode {
  const ai = useAiDrafts('template');
  const writing = useWritingOptions();
  const scrollRef = useRef<ScrollView>(null);
  const [prompt, setPrompt] = useState('');
  const [tappedDraft, setTappedDraft] = useState<string>();
  const selectedDraft =
    ai.drafts.find(draft => draft === tappedDraft) ?? ai.drafts[0];
  const hasPrompt = prompt.trim() !== '';
  const hasDrafts = selectedDraft !== undefined;

  useEffect(
    () => onUnsavedChange(hasPrompt || hasDrafts),
    [hasPrompt, hasDrafts, onUnsavedChange],
  );
  useAnnouncement(
    hasDrafts && !ai.isLoading && ai.errorMessage === null
      ? `${formatCount(ai.drafts.length, 'draft')} ready`
      : null,
  );

  function scrollToDrafts({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    // A focused prompt or a notice above the drafts must stay in view.
    if (!Keyboard.isVisible() && ai.errorMessage === null && !ai.isOffline) {
      scrollRef.current?.scrollTo({ y: layout.y, animated: false });
    }
  }

  return (
    <ScreenLayout
      header={<AppBar title="Generate with AI" onBack={onBack} />}
      footer={
        hasDrafts &&
        !ai.isLoading && (
          <Button
            label="Edit and save"
            onPress={() =>
              onEditDraft({
                title: suggestTitle(prompt),
                body: selectedDraft,
                source: 'ai',
              })
            }
          />
        )
      }
      sheet={writing.pickerSheet}
    >
      <ScrollContent ref={scrollRef}>
        <Card style={styles.form}>
          <TextField
            label="What is the template for?"
            placeholder="For example: remind a customer of an overdue invoice"
            value={prompt}
            lengthLimit={MAX_AI_INPUT_LENGTH}
            multiline
            onChangeText={setPrompt}
            style={styles.prompt}
          />
          <WritingChips
            {...writing.options}
            isDisabled={ai.isLoading}
            onOpenPicker={writing.openPicker}
          />
          <AiRequestButton
            ai={ai}
            label={hasDrafts ? 'Generate again' : 'Generate'}
            loadingLabel="Generating…"
            icon={hasDrafts ? RefreshCw : Sparkles}
            variant={hasDrafts ? 'tinted' : 'primary'}
            isDisabled={!hasPrompt}
            onPress={() => {
              Keyboard.dismiss();
              ai.requestDrafts({ text: prompt, ...writing.options });
            }}
          />
        </Card>
        {ai.isLoading && <LoadingRows label="Writing drafts" rowCount={3} />}
        {hasDrafts && !ai.isLoading && (
          <View onLayout={scrollToDrafts}>
            <SectionCaption>Choose a draft</SectionCaption>
            <DraftList
              drafts={ai.drafts}
              selectedDraft={selectedDraft}
              onSelect={setTappedDraft}
            />
          </View>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs, padding: spacing.md },
  prompt: { minHeight: 84, maxHeight: 200 },
});
