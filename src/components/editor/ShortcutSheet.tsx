import { useBottomSheet } from '@gorhom/bottom-sheet';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../constants/layout';
import { TextField } from '../forms/TextField';
import { Sheet } from '../sheets/Sheet';
import { AppText } from '../ui/AppText';

interface FieldProps {
  value: string;
  errorMessage?: string;
  onChangeText: (shortcut: string) => void;
}

interface Props extends FieldProps {
  onClose: () => void;
}

export function ShortcutSheet({ onClose, ...fieldProps }: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  return (
    <Sheet
      title="Shortcut"
      closeLabel="Done"
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <View style={styles.content}>
        <AppText color="foregroundMuted">
          Type a slash and this word in any app, and the keyboard offers the
          template.
        </AppText>
        <ShortcutField ref={inputRef} {...fieldProps} />
      </View>
    </Sheet>
  );
}

function ShortcutField(props: FieldProps & { ref: Ref<TextInput> }): ReactNode {
  const { forceClose } = useBottomSheet();
  return (
    <TextField
      {...props}
      label="Shortcut"
      icon={Zap}
      placeholder="For example: delay"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => forceClose()}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
