import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { EmojiButton } from './EmojiButton';
import { getSkinToneVariants, type Emoji } from './emojiCatalog';

interface Props {
  emoji: Emoji;
  onClose: () => void;
}

/** Covers its parent with the skin tones of `emoji`. */
export function SkinTonePicker({ emoji, onClose }: Props): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        role="button"
        aria-label="Close skin tones"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <View
        role="group"
        aria-label="Skin tones"
        style={[styles.row, outline, { backgroundColor: colors.keyBackground }]}
      >
        {getSkinToneVariants(emoji).map(variant => (
          <EmojiButton
            key={variant.text}
            emoji={variant}
            width={MIN_TOUCH_TARGET}
            onInsert={onClose}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.lg },
});
