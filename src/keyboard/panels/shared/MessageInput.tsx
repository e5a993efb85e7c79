import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterCounter } from '../../../components/ui/CharacterCounter';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { spacing } from '../../../constants/layout';
import type { TextBuffer } from '../../input/TextBuffer';
import { useKeyboard, usePanelLayout } from '../../KeyboardContext';
import { PanelInput } from '../../PanelInput';
import { useBufferText } from '../../panelState';
import { useIsPanelShort } from './useIsPanelShort';

interface Props {
  buffer: TextBuffer;
  label: string;
  placeholder: string;
  maxLength: number;
  autoFocus?: boolean;
  /** Ends the typing. The default returns to the full panel. */
  onDone?: () => void;
  /** A further chip, shown while the keys are hidden. */
  children?: ReactNode;
}

/** The text that an AI feature works on, with Paste, Clear and a counter. */
export function MessageInput({
  buffer,
  maxLength,
  onDone,
  children,
  ...inputProps
}: Props): ReactNode {
  const keyboard = useKeyboard();
  const text = useBufferText(buffer);
  const { isCompact } = usePanelLayout();
  const hasFooter = !(useIsPanelShort() && isCompact);
  const finishTyping = onDone ?? (() => keyboard.blurInput());
  return (
    <PanelInput
      {...inputProps}
      buffer={buffer}
      isMultiline
      capitalization="sentences"
      enterAction="done"
      onSubmit={finishTyping}
      style={styles.input}
      footer={
        hasFooter && (
          <View style={styles.footer}>
            <View style={styles.fixedChips}>
              <Chip
                label="Paste"
                aria-label={`Paste into ${inputProps.label}`}
                icon={ClipboardPaste}
                isTinted
                onPress={() => keyboard.clipboard.paste(buffer)}
              />
              {text !== '' && (
                <Chip label="Clear" onPress={() => buffer.setText('')} />
              )}
            </View>
            <View style={styles.extraChip}>{!isCompact && children}</View>
            <CharacterCounter text={text} maxLength={maxLength} />
            {isCompact && (
              <Button
                label="Done"
                aria-label="Done typing"
                isCompact
                onPress={finishTyping}
                style={styles.done}
              />
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  fixedChips: { flexDirection: 'row', gap: spacing.xs },
  done: { marginStart: spacing.xs },
  extraChip: { flex: 1, flexDirection: 'row' },
});
