import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { LANGUAGE_OPTIONS } from '../../../constants/languages';
import { spacing } from '../../../constants/layout';
import { MAX_AI_INPUT_LENGTH } from '../../../constants/limits';
import { getOptionLabel } from '../../../constants/options';
import { listPlaceholders } from '../../../domain/placeholders';
import { useAiDrafts } from '../../../hooks/useAiDrafts';
import { usePreferences } from '../../../hooks/usePreferences';
import type { FieldContent } from '../../input/FieldEditor';
import { usePanelLayout } from '../../KeyboardContext';
import {
  useBufferText,
  usePanelBuffer,
  usePasteTarget,
  useRetainedState,
} from '../../panelState';
import { LanguagePicker } from '../shared/LanguagePicker';
import { MessageInput } from '../shared/MessageInput';
import { OfflineStatus } from '../shared/OfflineStatus';
import { PanelFrame } from '../shared/PanelFrame';
import { ProgressView } from '../shared/ProgressView';
import { FieldTextCard } from './FieldTextCard';
import { TranslateHeader, type TranslationSource } from './TranslateHeader';
import { TranslationPreview } from './TranslationPreview';
import { useFieldContent } from './useFieldContent';

interface SentInput {
  text: string;
  source: TranslationSource;
  fieldContent: FieldContent | null;
}

/** Replace skips the fill-in step, so it must not add placeholders to the field. */
function getReplaceableContent({
  text,
  source,
  fieldContent,
}: SentInput): FieldContent | null {
  const canReplace =
    fieldContent !== null &&
    fieldContent.text !== '' &&
    !fieldContent.isTruncated &&
    (source === 'field' || listPlaceholders(text).length === 0);
  return canReplace ? fieldContent : null;
}

export function TranslatePanel(): ReactNode {
  const ai = useAiDrafts('translate');
  const { isCompact } = usePanelLayout();
  const { preferences } = usePreferences();
  const fieldContent = useFieldContent();
  const buffer = usePanelBuffer('translate.text');
  const pastedText = useBufferText(buffer);
  const [chosenSource, setChosenSource] = useState<TranslationSource>();
  const [language, setLanguage] = useRetainedState(
    'translate.language',
    preferences.outputLanguage,
  );
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const [sentInput, setSentInput] = useState<SentInput>();

  function changeSource(nextSource: TranslationSource): void {
    ai.clearResult();
    setChosenSource(nextSource);
  }
  usePasteTarget(buffer, () => changeSource('pasted'));

  if (fieldContent === undefined) {
    return null;
  }
  const fieldText = fieldContent?.text ?? '';
  if (chosenSource === undefined) {
    setChosenSource(fieldText.trim() && !pastedText ? 'field' : 'pasted');
    return null;
  }
  const source = chosenSource;
  const text = source === 'field' ? fieldText : pastedText;
  const languageLabel = getOptionLabel(LANGUAGE_OPTIONS, language);

  function translateText(): void {
    setSentInput({ text, source, fieldContent: fieldContent ?? null });
    // A translation keeps the tone and the emoji of its source.
    ai.requestDrafts({ text, language, tone: 'neutral', emojiRange: 'many' });
  }

  if (ai.isLoading) {
    return (
      <ProgressView
        label={`Translating into ${languageLabel}…`}
        rowCount={2}
        onCancel={ai.cancelRequest}
      />
    );
  }
  if (isPickingLanguage) {
    return (
      <LanguagePicker
        value={language}
        onSelect={nextLanguage => {
          ai.clearResult();
          setLanguage(nextLanguage);
          setIsPickingLanguage(false);
        }}
        onBack={() => setIsPickingLanguage(false)}
      />
    );
  }

  const header = !isCompact && (
    <TranslateHeader
      source={source}
      languageLabel={languageLabel}
      onChangeSource={changeSource}
      onOpenLanguages={() => setIsPickingLanguage(true)}
    />
  );
  const [translation] = ai.drafts;
  if (translation !== undefined && sentInput !== undefined) {
    return (
      <TranslationPreview
        header={header}
        original={sentInput.text}
        translation={translation}
        languageLabel={languageLabel}
        replaceableContent={getReplaceableContent(sentInput)}
      />
    );
  }
  if (ai.isOffline) {
    return <OfflineStatus hasInput={text !== ''} />;
  }
  return (
    <PanelFrame
      header={header}
      controls={
        !isCompact && (
          <View style={styles.controls}>
            {ai.errorMessage !== null && <Notice message={ai.errorMessage} />}
            <Button
              label="Translate"
              aria-label={`Translate into ${languageLabel}`}
              icon={Languages}
              isDisabled={text.trim() === ''}
              onPress={translateText}
            />
          </View>
        )
      }
    >
      {source === 'field' ? (
        <FieldTextCard content={fieldContent} />
      ) : (
        <MessageInput
          buffer={buffer}
          label="Pasted text"
          placeholder="Paste or type the text to translate"
          maxLength={MAX_AI_INPUT_LENGTH}
        />
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.xs },
});
