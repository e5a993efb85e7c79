import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  WritingChips,
  type WritingOptionName,
} from '../../../components/ai/WritingChips';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { spacing } from '../../../constants/layout';
import {
  MAX_AI_INPUT_LENGTH,
  MAX_INSTRUCTION_LENGTH,
} from '../../../constants/limits';
import type { TextBuffer } from '../../input/TextBuffer';
import { usePanelLayout } from '../../KeyboardContext';
import { useBufferText } from '../../panelState';
import { MessageInput } from '../shared/MessageInput';
import { PanelFrame } from '../shared/PanelFrame';
import { PanelScrollView } from '../shared/PanelScrollView';
import { ReplyOptionPicker } from './ReplyOptionPicker';
import type { ReplyOptions } from './replyOptions';

interface Props {
  messageBuffer: TextBuffer;
  instructionBuffer: TextBuffer;
  options: ReplyOptions;
  errorMessage: string | null;
  onChangeOptions: (changes: Partial<ReplyOptions>) => void;
  onGenerate: () => void;
}

export function ReplyComposer({
  messageBuffer,
  instructionBuffer,
  options,
  errorMessage,
  onChangeOptions,
  onGenerate,
}: Props): ReactNode {
  const { isCompact } = usePanelLayout();
  const hasMessage = useBufferText(messageBuffer).trim() !== '';
  const instruction = useBufferText(instructionBuffer).trim();
  const [editedOption, setEditedOption] = useState<
    WritingOptionName | 'instruction' | null
  >(null);

  if (editedOption === 'instruction') {
    return (
      <PanelFrame key="instruction">
        <MessageInput
          buffer={instructionBuffer}
          label="Instruction"
          placeholder="For example: offer a replacement, no refund"
          maxLength={MAX_INSTRUCTION_LENGTH}
          autoFocus
          onDone={() => setEditedOption(null)}
        />
      </PanelFrame>
    );
  }
  if (editedOption !== null) {
    return (
      <ReplyOptionPicker
        name={editedOption}
        options={options}
        onSelect={changes => {
          onChangeOptions(changes);
          setEditedOption(null);
        }}
        onBack={() => setEditedOption(null)}
      />
    );
  }
  return (
    <PanelFrame
      controls={
        !isCompact && (
          <>
            {errorMessage !== null && (
              <Notice message={errorMessage} style={styles.notice} />
            )}
            <PanelScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.chips}
            >
              <WritingChips {...options} onOpenPicker={setEditedOption} />
            </PanelScrollView>
            <Button
              label="Generate"
              icon={Sparkles}
              isDisabled={!hasMessage}
              onPress={onGenerate}
            />
          </>
        )
      }
    >
      <MessageInput
        buffer={messageBuffer}
        label="Message to answer"
        placeholder="Paste or type the message you are answering"
        maxLength={MAX_AI_INPUT_LENGTH}
      >
        <Chip
          label={instruction || 'Instruction'}
          aria-label={
            instruction ? `Instruction: ${instruction}` : 'Add instruction'
          }
          icon={instruction ? PencilLine : undefined}
          isTinted={instruction !== ''}
          onPress={() => setEditedOption('instruction')}
        />
      </MessageInput>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0 },
  notice: { marginTop: spacing.xs },
});
