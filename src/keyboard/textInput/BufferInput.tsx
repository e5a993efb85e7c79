import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { TextBuffer } from '../input/TextBuffer';
import { useBufferText } from '../panelState';
import { CaretText } from './CaretText';

export interface BufferInputProps {
  buffer: TextBuffer;
  label: string;
  placeholder?: string;
  isMultiline?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface Props extends BufferInputProps {
  isFocused: boolean;
  onFocus?: () => void;
}

/** The look of an input inside the keyboard. */
export function BufferInput({
  buffer,
  label,
  placeholder = label,
  isMultiline = false,
  leading,
  trailing,
  footer,
  style,
  isFocused,
  onFocus,
}: Props): ReactNode {
  const { colors } = useTheme();
  const text = useBufferText(buffer);
  const moveCursorToEnd = (): void => {
    buffer.setCursorIndex(text.length);
    onFocus?.();
  };
  return (
    <View
      style={[
        styles.box,
        isMultiline && styles.multilineBox,
        {
          backgroundColor: colors.cardBackground,
          borderColor: isFocused ? colors.primary : colors.divider,
        },
        style,
      ]}
    >
      <View style={[styles.row, !trailing && styles.rowWithoutTrailing]}>
        {leading}
        <Pressable
          role="searchbox"
          aria-label={label}
          accessibilityValue={{ text }}
          onPress={moveCursorToEnd}
          style={[styles.text, isMultiline && styles.multilineText]}
        >
          <CaretText
            buffer={buffer}
            placeholder={placeholder}
            isMultiline={isMultiline}
            isFocused={isFocused}
            onPress={onFocus}
          />
        </Pressable>
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_TARGET, borderWidth: 1, borderRadius: radii.md },
  multilineBox: { borderRadius: radii.lg },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TOUCH_TARGET - 2,
    minHeight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  rowWithoutTrailing: { paddingRight: spacing.md },
  text: { flex: 1, alignSelf: 'stretch' },
  multilineText: { paddingVertical: 10 },
});
