import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/layout';
import type { TextBuffer } from '../input/TextBuffer';
import { useKeyboard } from '../KeyboardContext';
import { useBufferText } from '../panelState';
import { BufferInput } from '../textInput/BufferInput';
import { EmojiButton } from './EmojiButton';
import { createEmojiSearch, type Emoji } from './emojiCatalog';
import { SkinTonePicker } from './SkinTonePicker';

/** The search input and its results, above the keys. */
export function EmojiSearch({ query }: { query: TextBuffer }): ReactNode {
  const keyboard = useKeyboard();
  const [searchEmoji] = useState(createEmojiSearch);
  const [heldEmoji, setHeldEmoji] = useState<Emoji | null>(null);
  const queryText = useBufferText(query);
  const results = searchEmoji(queryText);
  return (
    <>
      <View style={styles.inputRow}>
        <IconButton
          icon={ChevronLeft}
          label="Back to emoji"
          onPress={() => keyboard.openEmojiPicker()}
        />
        <BufferInput
          buffer={query}
          label="Search emoji"
          isFocused
          leading={<Icon icon={Search} />}
          style={styles.input}
        />
      </View>
      {results.length === 0 ? (
        <AppText size="small" color="foregroundMuted" style={styles.noResults}>
          No emoji found. Try another English word.
        </AppText>
      ) : (
        <ScrollView
          key={queryText}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          {results.map(emoji => (
            <EmojiButton
              key={emoji.text}
              emoji={emoji}
              width={MIN_TOUCH_TARGET}
              onShowSkinTones={setHeldEmoji}
            />
          ))}
        </ScrollView>
      )}
      {heldEmoji && (
        <SkinTonePicker emoji={heldEmoji} onClose={() => setHeldEmoji(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingRight: spacing.sm,
  },
  input: { flex: 1 },
  noResults: { marginVertical: 'auto', textAlign: 'center' },
});
