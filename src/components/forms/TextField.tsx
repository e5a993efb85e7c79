import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { CharacterCounter } from '../ui/CharacterCounter';
import { Notice } from '../ui/Notice';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  value: string;
  errorMessage?: string | null;
  /** Shows a counter. Longer text is accepted, so that a paste is never cut off. */
  lengthLimit?: number;
}

export function TextField({
  label,
  errorMessage,
  lengthLimit,
  ...inputProps
}: Props): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText
          size="small"
          weight="semibold"
          color="foregroundMuted"
          style={styles.label}
        >
          {label}
        </AppText>
        {lengthLimit !== undefined && (
          <CharacterCounter text={inputProps.value} maxLength={lengthLimit} />
        )}
      </View>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(errorMessage)}
        {...inputProps}
      />
      {errorMessage ? <Notice message={errorMessage} isPlain /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
