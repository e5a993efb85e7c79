import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { useKeyboard } from '../KeyboardContext';
import type { Emoji } from './emojiCatalog';

interface Props {
  emoji: Emoji;
  width: number;
}

export const EmojiButton = memo(function EmojiButton({ emoji, width }: Props) {
  const { colors } = useTheme();
  const keyboard = useKeyboard();
  return (
    <Touchable
      aria-label={emoji.name}
      onPress={() => keyboard.insertEmoji(emoji.text)}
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
