import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { fontFamilies, textSizes } from '../../theme/typography';
import { Icon } from '../ui/Icon';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur'
> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  icon,
  trailing,
  isInvalid = false,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, outline } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : outline.borderColor;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.controlBackground,
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} />
        </View>
      )}
      <TextInput
        disableFullscreenUI
        placeholderTextColor={colors.foregroundMuted}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multilineInput,
          { color: colors.foreground },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  icon: { paddingStart: spacing.md },
  input: {
    ...textSizes.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingStart: spacing.sm },
  multilineInput: { verticalAlign: 'top' },
});
