import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { spacing } from '../../../constants/layout';
import type { FieldContent } from '../../input/FieldEditor';
import { useKeyboard } from '../../KeyboardContext';
import { ButtonRow } from '../shared/ButtonRow';
import { PanelFrame } from '../shared/PanelFrame';
import { useIsPanelShort } from '../shared/useIsPanelShort';
import { useInsertion } from '../useInsertion';
import { TextCard } from './TextCard';

interface Props {
  header: ReactNode;
  original: string;
  translation: string;
  languageLabel: string;
  /** What the field held at the Translate tap. Null hides Replace. */
  replaceableContent: FieldContent | null;
}

export function TranslationPreview({
  header,
  original,
  translation,
  languageLabel,
  replaceableContent,
}: Props): ReactNode {
  const keyboard = useKeyboard();
  const { startInsertion } = useInsertion();
  const isShort = useIsPanelShort();
  useAnnouncement('Translation ready');

  async function replaceContent(content: FieldContent): Promise<void> {
    const { memory } = keyboard.state.get();
    if (await keyboard.replaceField(content, translation)) {
      memory.clearPanel('translate');
    } else {
      keyboard.showNotice('The text has changed, so it was not replaced');
    }
  }

  return (
    <PanelFrame
      header={header}
      controls={
        <ButtonRow>
          <Button
            label="Insert"
            variant={replaceableContent ? 'tinted' : 'primary'}
            onPress={() =>
              startInsertion({
                title: 'Translation',
                text: translation,
                returnTo: 'translate',
              })
            }
          />
          {replaceableContent && (
            <Button
              label="Replace text"
              onPress={() => replaceContent(replaceableContent)}
            />
          )}
        </ButtonRow>
      }
    >
      <View style={styles.cards}>
        {!isShort && <TextCard label="Original" text={original} isMuted />}
        <TextCard
          label="Translation"
          caption={languageLabel}
          text={translation}
          isHighlighted
          style={styles.translation}
        />
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: spacing.sm },
  translation: { flex: 2 },
});
