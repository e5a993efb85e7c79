import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import type { Result } from '../../domain/result';
import { TextField } from '../forms/TextField';
import { useAsyncAction } from '../forms/useAsyncAction';
import { Button } from '../ui/Button';

interface Props {
  /** For a parent that focuses the input itself. */
  inputRef?: Ref<TextInput>;
  label: string;
  initialName?: string;
  submitLabel: string;
  saveName: (name: string) => Promise<Result<unknown>>;
  onClose: () => void;
}

export function CategoryNameForm({
  inputRef,
  label,
  initialName = '',
  submitLabel,
  saveName,
  onClose,
}: Props): ReactNode {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isRunning, runAction } = useAsyncAction();

  function submitName(): void {
    runAction(async () => {
      const result = await saveName(name);
      if (result.ok) {
        onClose();
      } else {
        setErrorMessage(result.message);
      }
    });
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={label}
        aria-label="Category name"
        value={name}
        lengthLimit={MAX_CATEGORY_NAME_LENGTH}
        errorMessage={errorMessage}
        autoFocus={inputRef === undefined}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={text => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitName}
      />
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="neutral"
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={submitLabel}
          isLoading={isRunning}
          onPress={submitName}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
