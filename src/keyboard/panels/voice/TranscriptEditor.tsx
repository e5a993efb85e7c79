import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import type { TextBuffer } from '../../input/TextBuffer';
import { useKeyboard } from '../../KeyboardContext';
import { PanelInput } from '../../PanelInput';
import { useBufferText, usePasteTarget } from '../../panelState';
import { ButtonRow } from '../shared/ButtonRow';
import { PanelFrame } from '../shared/PanelFrame';

interface Props {
  buffer: TextBuffer;
  onDiscard: () => void;
}

export function TranscriptEditor({ buffer, onDiscard }: Props): ReactNode {
  const keyboard = useKeyboard();
  const text = useBufferText(buffer);
  usePasteTarget(buffer);
  useAnnouncement('Transcript ready');

  async function insertTranscript(): Promise<void> {
    const { sessionId, memory } = keyboard.state.get();
    if (await keyboard.insertText(text, { sessionId })) {
      memory.clearPanel('voice');
    }
  }

  return (
    <PanelFrame
      controls={
        <ButtonRow>
          <Button label="Discard" variant="neutral" onPress={onDiscard} />
          <Button
            label="Insert"
            isDisabled={text.trim() === ''}
            onPress={() => insertTranscript()}
          />
        </ButtonRow>
      }
    >
      <PanelInput
        buffer={buffer}
        label="Transcript"
        isMultiline
        autoFocus
        capitalization="sentences"
        style={styles.input}
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
