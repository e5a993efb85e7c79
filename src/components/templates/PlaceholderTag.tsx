import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { fontFamilies } from '../../theme/typography';

/** Android ignores the padding of a nested `Text`. */
const NO_BREAK_SPACE = '\u00A0';

interface Props {
  label: string;
  isActive?: boolean;
}

/** A span inside a `Text`, so that it wraps and is read with its sentence. */
export const PlaceholderTag = memo(function PlaceholderTag({
  label,
  isActive = false,
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        styles.tag,
        isActive
          ? { color: colors.onPrimary, backgroundColor: colors.primary }
          : { color: colors.primary, backgroundColor: colors.primaryTint },
      ]}
    >
      {NO_BREAK_SPACE + label + NO_BREAK_SPACE}
    </Text>
  );
});

const styles = StyleSheet.create({
  tag: { fontFamily: fontFamilies.semibold, borderRadius: spacing.xs },
});
