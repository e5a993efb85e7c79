import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { useKeyboard } from '../KeyboardContext';
import type { Emoji } from './emojiCatalog';

interface Props {
  emoji: Emoji;
  width: number;
  onInsert?: () => void;
  /** Called at a long press of an emoji that takes a skin tone. */
  onShowSkinTones?: (emoji: Emoji) => void;
}

export const EmojiButton = memo(function EmojiButton({
  emoji,
  width,
  onInsert,
  onShowSkinTones,
}: Props) {
  const { colors } = useTheme();
  const keyboard = useKeyboard();
  const insertEmoji = (): void => {
    keyboard.insertEmoji(emoji.text);
    onInsert?.();
  };
  const showSkinTones = (): void => onShowSkinTones?.(emoji);
  return (
    <Touchable
      aria-label={emoji.name}
      onPress={insertEmoji}
      {...(emoji.lightSkinText !== undefined && {
        onLongPress: showSkinTones,
        accessibilityActions: [{ name: 'longpress', label: 'Skin tones' }],
        onAccessibilityAction: showSkinTones,
      })}
      style={[styles.button, { width }]}
    >
      <Text
        allowFontScaling={false}
        // Android applies the text color's alpha to emoji.
        style={[styles.emoji, { color: colors.foreground }]}
      >
        {emoji.text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  emoji: { fontSize: 28, lineHeight: 36 },
});
